import { selectPointsSystem } from '@feltnight/domain/points';
import { needsPointsSystem } from '@feltnight/domain/tournament';
import {
  findGuestByClientId,
  getClubDocument,
  getClubPlayer,
  getDocument,
  writeNewGuest,
} from '../common/index.js';

async function readPointsSystem(database, { clubId, leagueId }, transaction) {
  const [club, league] = await Promise.all([
    getDocument(database.doc(`clubs/${clubId}`), transaction),
    leagueId && getDocument(database.doc(`leagues/${leagueId}`), transaction),
  ]);
  return selectPointsSystem(club, league);
}

// Returns `{ playerId, userId, displayName, isNewGuest }`, where a new guest is not stored yet.
async function resolvePlayer(database, clubId, { playerId, displayName, isNewGuest }, transaction) {
  if (
    isNewGuest &&
    !(await findGuestByClientId(database, { clubId, guestId: playerId }, transaction))
  ) {
    return { playerId, userId: null, displayName, isNewGuest };
  }
  const player = await getClubPlayer(database, { clubId, playerId }, transaction);
  return { ...player, isNewGuest: false };
}

/** Adds the fields that must come from the database, and checks the ids that `command` names. */
export async function completeCommand(database, tournament, command, transaction) {
  const { clubId } = tournament;
  const { leagueId = tournament.leagueId } = command;
  const readPlayer = (player) => resolvePlayer(database, clubId, player, transaction);
  const [pointsSystem, entrant, addedPlayers] = await Promise.all([
    needsPointsSystem(command) && readPointsSystem(database, { clubId, leagueId }, transaction),
    command.type === 'addEntrant' && readPlayer(command),
    Promise.all((command.addedPlayers ?? []).map(readPlayer)),
    command.leagueId &&
      getClubDocument(database.doc(`leagues/${command.leagueId}`), clubId, transaction),
  ]);
  return { ...command, ...entrant, pointsSystem, addedPlayers };
}

/** Creates the guests whom a completed `command` enters for the first time. */
export function writeNewGuests(database, clubId, command, transaction) {
  const newGuests = [command, ...command.addedPlayers].filter(({ isNewGuest }) => isNewGuest);
  for (const { playerId, displayName } of newGuests) {
    writeNewGuest(database, { clubId, guestId: playerId, displayName }, transaction);
  }
}
