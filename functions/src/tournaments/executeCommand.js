import { isDeepStrictEqual } from 'node:util';
import {
  createInvalidRequestError,
  createRandomGenerator,
  idSchema,
  RefusalError,
  validateInput,
} from '@feltnight/domain/common';
import { applyCommand, commandSchema, isClockCommand } from '@feltnight/domain/tournament';
import { object } from 'yup';
import {
  assertOrganiser,
  assertSignedIn,
  assertTokenNotRevoked,
  convertToStoredFields,
  getClubDocument,
  getClubPlayer,
  getDocument,
  getMembershipReference,
  incrementResultsRevision,
  listDocuments,
  queryRegistrations,
  readSnapshot,
} from '../common/index.js';

// The console stops applying a pending command once a snapshot lists its id.
const RECENT_COMMAND_COUNT = 20;

const requestSchema = object({
  tournamentId: idSchema,
  commandId: idSchema,
  command: commandSchema,
});

// Adds the fields that must come from the database, and checks the ids that the command names.
async function completeCommand(database, { clubId }, command, transaction) {
  if (command.type === 'startTournament') {
    const { pointsSystem } = await getDocument(database.doc(`clubs/${clubId}`), transaction);
    return { ...command, pointsSystem };
  }
  if (command.type === 'addEntrant') {
    const player = await getClubPlayer(
      database,
      { clubId, playerId: command.playerId },
      transaction,
    );
    return { ...command, ...player };
  }
  if (command.leagueId) {
    await getClubDocument(database.doc(`leagues/${command.leagueId}`), clubId, transaction);
  }
  return command;
}

async function assertUndoable(database, tournament, eventId, transaction) {
  const event = await getDocument(database.doc(`tournamentEvents/${eventId}`), transaction);
  if (event?.tournamentId !== tournament.id || event.isUndone) {
    throw new RefusalError('already-undone', 'That has already been undone.', { eventId });
  }
}

function pickChangedFields(previous, next) {
  return Object.fromEntries(
    Object.entries(next).filter(([key, value]) => !isDeepStrictEqual(previous[key], value)),
  );
}

function writeChanges(database, previous, next, transaction) {
  const { tournament } = next;
  transaction.update(
    database.doc(`tournaments/${tournament.id}`),
    convertToStoredFields(pickChangedFields(previous.tournament, tournament)),
  );
  const previousById = new Map(
    previous.registrations.map((registration) => [registration.id, registration]),
  );
  next.registrations
    .filter((registration) => !isDeepStrictEqual(registration, previousById.get(registration.id)))
    .forEach((registration) =>
      transaction.set(
        database.doc(`registrations/${registration.id}`),
        convertToStoredFields(registration),
      ),
    );
  if (previous.tournament.state === 'finished' || tournament.state === 'finished') {
    incrementResultsRevision(database, tournament.clubId, transaction);
  }
}

function writeEvent(database, { commandId, undoneEventId = null, ...event }, transaction) {
  transaction.create(
    database.doc(`tournamentEvents/${commandId}`),
    convertToStoredFields({ ...event, undoneEventId, isUndone: false }),
  );
  if (undoneEventId) {
    transaction.update(database.doc(`tournamentEvents/${undoneEventId}`), { isUndone: true });
  }
}

async function runCommand(
  database,
  { userId, authToken, tournamentId, commandId, command, nowMs },
  transaction,
) {
  const snapshots = await transaction.getAll(
    database.doc(`tournaments/${tournamentId}`),
    database.doc(`tournamentEvents/${commandId}`),
  );
  const [tournament, storedEvent] = snapshots.map(readSnapshot);
  // A missing tournament gets a non-member's refusal, which hides whether the id exists.
  if (!tournament) assertOrganiser(null);
  const { clubId } = tournament;
  const [membership, registrations] = await Promise.all([
    getDocument(getMembershipReference(database, clubId, userId), transaction),
    isClockCommand(command)
      ? []
      : listDocuments(queryRegistrations(database, tournamentId), transaction),
    assertTokenNotRevoked(database, { userId, authToken }),
  ]);
  assertOrganiser(membership);
  if (storedEvent?.tournamentId === tournamentId) return;
  if (storedEvent) throw createInvalidRequestError({ path: 'commandId' });

  const { undoneEventId } = command;
  if (undoneEventId) await assertUndoable(database, tournament, undoneEventId, transaction);
  const previous = { tournament, registrations };
  const { event, ...next } = applyCommand(
    previous,
    await completeCommand(database, tournament, command, transaction),
    {
      nowMs,
      clubName: membership.clubName,
      generateRandomNumber: createRandomGenerator(commandId),
    },
  );

  const recentCommandIds = [...(tournament.recentCommandIds ?? []), commandId].slice(
    -RECENT_COMMAND_COUNT,
  );
  writeChanges(
    database,
    previous,
    { ...next, tournament: { ...next.tournament, recentCommandIds } },
    transaction,
  );
  const actor = { actorId: userId, actorName: membership.displayName };
  writeEvent(
    database,
    { ...event, ...actor, commandId, undoneEventId, clubId, tournamentId, createdAt: nowMs },
    transaction,
  );
}

/** Applies `data.command` in one transaction. A repeated `data.commandId` changes nothing. */
export async function executeCommand({ database }, { userId, authToken, data }) {
  assertSignedIn(userId);
  if (data?.isWarmUp === true) {
    await database.doc(`users/${userId}`).get();
    return;
  }
  const request = validateInput(requestSchema, data ?? null);
  await database.runTransaction((transaction) =>
    runCommand(database, { ...request, userId, authToken, nowMs: Date.now() }, transaction),
  );
}
