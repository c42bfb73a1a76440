import { convertToStoredFields } from '../../functions/src/common/index.js';
import { executeCommand } from '../../functions/src/tournaments/executeCommand.js';
import { createClub, createTournament, generateId, readDocument } from './fixtures.js';
import { database, services } from './stack.js';

/** Runs `command` through the server's own handler, in this process. Returns the command id. */
export async function sendCommand(tournament, organiser, command, commandId = generateId()) {
  const data = { tournamentId: tournament.id, commandId, command };
  await executeCommand(services, { userId: organiser.id, data });
  return commandId;
}

export function readTournament({ id }) {
  return readDocument(`tournaments/${id}`);
}

/** Starts a tournament of `players`. `elapsedMs` backdates the start of its first level. */
export async function createRunningTournament(
  club,
  { organiser, players, elapsedMs, ...overrides },
) {
  const tournament = await createTournament(club, { players, startsAt: Date.now(), ...overrides });
  const checkedInPlayerIds = players.map(({ id }) => id);
  await sendCommand(tournament, organiser, { type: 'startTournament', checkedInPlayerIds });
  if (elapsedMs) {
    const levelStartedAt = Date.now() - elapsedMs;
    await database
      .doc(`tournaments/${tournament.id}`)
      .update(convertToStoredFields({ levelStartedAt }));
  }
  return readTournament(tournament);
}

/** Starts a tournament of a new club's 4 members, and returns them with helpers bound to it. */
export async function createRunningFixture(overrides) {
  const { club, members, organiser } = await createClub({ memberCount: 4 });
  const options = { organiser, players: members, ...overrides };
  const tournament = await createRunningTournament(club, options);
  const executeCommand = (command, commandId) =>
    sendCommand(tournament, organiser, command, commandId);
  const readRegistration = ({ id }) => readDocument(`registrations/${tournament.id}_${id}`);
  return { club, members, organiser, tournament, executeCommand, readRegistration };
}

/** Plays a tournament that `players` finish in their given order, winner first. */
export async function createFinishedTournament(club, options) {
  const tournament = await createRunningTournament(club, options);
  const rankedPlayerIds = options.players.map(({ id }) => id);
  await sendCommand(tournament, options.organiser, { type: 'finishTournament', rankedPlayerIds });
  return readTournament(tournament);
}
