import { tournamentIdsSchema } from '@feltnight/domain/planning';
import {
  addToRoster,
  addToWaitingList,
  assertRegistrationOpen,
  assertTournamentScheduled,
  getWaitingPosition,
  promoteWaitingPlayers,
  removeFromRoster,
  removeFromWaitingList,
  rosterPlayerRequestSchema,
} from '@feltnight/domain/registration';
import { getClubDocument, getClubPlayer } from '../common/index.js';
import { readRoster, writeRosterChanges } from './rosters.js';

/** Writes the result of `changeRoster(roster, transaction)` and returns the written roster. */
function updateClubRoster(database, { clubId, tournamentId }, changeRoster) {
  return database.runTransaction(async (transaction) => {
    const reference = database.doc(`tournaments/${tournamentId}`);
    const tournament = await getClubDocument(reference, clubId, transaction);
    assertTournamentScheduled(tournament);
    const roster = await readRoster(database, tournament, transaction);
    const changedRoster = await changeRoster(roster, transaction);
    return writeRosterChanges(database, roster, changedRoster, transaction);
  });
}

/** `waitingPosition` is null when the caller got a seat, because one had become free. */
async function joinWaitingList({ database }, input, { userId }) {
  const { tournament } = await updateClubRoster(database, input, async (roster, transaction) => {
    assertRegistrationOpen(roster.tournament, Date.now());
    const player = await getClubPlayer(database, { ...input, playerId: userId }, transaction);
    return addToWaitingList(roster, player);
  });
  return { waitingPosition: getWaitingPosition(tournament, userId) };
}

async function leaveWaitingList({ database }, input, { userId }) {
  await updateClubRoster(database, input, (roster) => removeFromWaitingList(roster, userId));
}

/** An organiser can register a player after `startsAt`, but not ahead of the waiting list. */
async function registerPlayer({ database }, input) {
  await updateClubRoster(database, input, async (roster, transaction) => {
    const player = await getClubPlayer(database, input, transaction);
    const nowMs = Date.now();
    return addToRoster(promoteWaitingPlayers(roster, nowMs), player, nowMs);
  });
}

async function withdrawPlayer({ database }, input) {
  await updateClubRoster(database, input, (roster) => removeFromRoster(roster, input.playerId));
}

export const registrationOperations = {
  joinWaitingList: { access: 'member', schema: tournamentIdsSchema, execute: joinWaitingList },
  leaveWaitingList: { access: 'member', schema: tournamentIdsSchema, execute: leaveWaitingList },
  registerPlayer: {
    access: 'organiser',
    schema: rosterPlayerRequestSchema,
    execute: registerPlayer,
  },
  withdrawPlayer: {
    access: 'organiser',
    schema: rosterPlayerRequestSchema,
    execute: withdrawPlayer,
  },
};
