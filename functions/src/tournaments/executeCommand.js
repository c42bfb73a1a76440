import { listPersonIds } from '@feltnight/domain/accounts';
import {
  createInvalidRequestError,
  createRandomGenerator,
  idSchema,
  RefusalError,
  validateInput,
} from '@feltnight/domain/common';
import {
  applyCommand,
  buildUnplannedTournament,
  commandSchema,
  getExpiryRefusal,
  isClockCommand,
} from '@feltnight/domain/tournament';
import { object } from 'yup';
import {
  assertOrganiser,
  assertSignedIn,
  assertTokenNotRevoked,
  convertToStoredFields,
  createNotOrganiserError,
  getDocument,
  getMembershipReference,
  listDocuments,
  queryRegistrations,
  readSnapshot,
} from '../common/index.js';
import { completeCommand, writeNewGuests } from './completeCommand.js';
import { writeChanges } from './writeChanges.js';

// The console counts a command as confirmed once a snapshot lists its id.
const RECENT_COMMAND_COUNT = 20;

const requestSchema = object({
  clubId: idSchema.notRequired(),
  tournamentId: idSchema,
  commandId: idSchema,
  command: commandSchema,
});

async function buildNewTournament(database, { clubId, tournamentId, command }, transaction) {
  const club = await getDocument(database.doc(`clubs/${clubId}`), transaction);
  const capacity = command.rankedPlayerIds.length;
  return buildUnplannedTournament(club, { id: tournamentId, capacity, nowMs: Date.now() });
}

// `request.clubId` only saves a round trip: the membership that counts is of the tournament's club.
async function readAuthorizedTournament(database, request, transaction) {
  const { userId, clubId, tournamentId, commandId } = request;
  const references = [
    database.doc(`tournaments/${tournamentId}`),
    database.doc(`tournamentEvents/${commandId}`),
    ...(clubId ? [getMembershipReference(database, clubId, userId)] : []),
  ];
  const [snapshots] = await Promise.all([
    transaction.getAll(...references),
    assertTokenNotRevoked(database, request),
  ]);
  const [tournament, storedEvent, namedMembership] = snapshots.map(readSnapshot);
  if (!tournament && request.command.isNewTournament) {
    assertOrganiser(namedMembership);
    const newTournament = await buildNewTournament(database, request, transaction);
    return { tournament: newTournament, storedEvent, membership: namedMembership, isNew: true };
  }
  // A missing tournament gets a non-member's refusal, which hides whether the id exists.
  if (!tournament) throw createNotOrganiserError();
  const membership =
    clubId === tournament.clubId
      ? namedMembership
      : await getDocument(getMembershipReference(database, tournament.clubId, userId), transaction);
  assertOrganiser(membership);
  return { tournament, storedEvent, membership };
}

// The stored `undoCommand` is used, because the console may have predicted another outcome.
async function readUndoCommand(database, { tournamentId, command }, transaction) {
  const { undoneEventId: eventId, occurredAt } = command;
  const event = await getDocument(database.doc(`tournamentEvents/${eventId}`), transaction);
  if (event?.tournamentId !== tournamentId || event.isUndone || !event.undoCommand) {
    const context = { eventId, isDuplicate: true };
    throw new RefusalError('already-undone', 'That has already been undone.', context);
  }
  return { ...event.undoCommand, occurredAt };
}

function writeEvent(database, { commandId, undoneEventId = null, ...event }, transaction) {
  // An identity rewrite finds a player's events by it.
  const mentionedPlayerIds = listPersonIds([event.details, event.undoCommand]);
  transaction.create(
    database.doc(`tournamentEvents/${commandId}`),
    convertToStoredFields({ ...event, mentionedPlayerIds, undoneEventId, isUndone: false }),
  );
  if (undoneEventId) {
    transaction.update(database.doc(`tournamentEvents/${undoneEventId}`), { isUndone: true });
  }
}

async function readCommandInputs(database, tournament, request, transaction) {
  const command = request.command.undoneEventId
    ? await readUndoCommand(database, request, transaction)
    : request.command;
  return Promise.all([
    completeCommand(database, tournament, command, transaction),
    isClockCommand(command)
      ? []
      : listDocuments(queryRegistrations(database, tournament.id), transaction),
  ]);
}

// Returns the event of the command.
async function runCommand(database, request, transaction) {
  const { userId, tournamentId, commandId } = request;
  const { tournament, storedEvent, membership, isNew } = await readAuthorizedTournament(
    database,
    request,
    transaction,
  );
  if (storedEvent?.tournamentId === tournamentId) return storedEvent;
  if (storedEvent) throw createInvalidRequestError({ path: 'commandId' });
  const [command, registrations] = await readCommandInputs(
    database,
    tournament,
    request,
    transaction,
  );

  // The time is read with the tournament locked, so commands are timed in the order they commit.
  const nowMs = Date.now();
  const expiryRefusal = getExpiryRefusal(command, nowMs);
  if (expiryRefusal) throw expiryRefusal;
  const previous = { tournament, registrations };
  const { event, ...next } = applyCommand(previous, command, {
    nowMs,
    clubName: membership.clubName,
    generateRandomNumber: createRandomGenerator(commandId),
  });

  const { clubId } = tournament;
  const recentCommandIds = [...(tournament.recentCommandIds ?? []), commandId].slice(
    -RECENT_COMMAND_COUNT,
  );
  if (isNew) {
    transaction.create(
      database.doc(`tournaments/${tournamentId}`),
      convertToStoredFields(tournament),
    );
  }
  writeChanges(
    database,
    previous,
    { ...next, tournament: { ...next.tournament, recentCommandIds } },
    transaction,
  );
  writeNewGuests(database, clubId, command, transaction);
  const actor = { actorId: userId, actorName: membership.displayName };
  const { undoneEventId } = request.command;
  writeEvent(
    database,
    { ...event, ...actor, commandId, undoneEventId, clubId, tournamentId, createdAt: nowMs },
    transaction,
  );
  return event;
}

/**
 * Applies `data.command` in one transaction, and returns its event's `{ warning }`. A repeated
 * `data.commandId` changes nothing.
 */
export async function executeCommand({ database }, { userId, authToken, data }) {
  assertSignedIn(userId);
  if (data?.isWarmUp === true) {
    await database.doc(`users/${userId}`).get();
    return null;
  }
  const request = validateInput(requestSchema, data ?? null);
  const { warning = null } = await database.runTransaction((transaction) =>
    runCommand(database, { ...request, userId, authToken }, transaction),
  );
  return { warning };
}
