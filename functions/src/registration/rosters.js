import { isDeepStrictEqual } from 'node:util';
import {
  listRegisteredPlayers,
  promoteWaitingPlayers,
  resizeRoster,
} from '@feltnight/domain/registration';
import {
  convertToStoredFields,
  getDocument,
  getMembershipReference,
  listDocuments,
  queryRegistrations,
} from '../common/index.js';
import { writeRosterNews } from './rosterNews.js';

async function listWaitingMembers(database, { clubId, waitingList }, transaction) {
  const memberships = await Promise.all(
    waitingList.map(({ playerId }) =>
      getDocument(getMembershipReference(database, clubId, playerId), transaction),
    ),
  );
  return memberships
    .filter((membership) => membership?.status === 'active')
    .map(({ userId, displayName }) => ({ playerId: userId, displayName }));
}

/**
 * Returns `{ tournament, registrations, storedTournament }`. `tournament.waitingList` holds only
 * active members, with their current names. `storedTournament` must come from `transaction`.
 */
export async function readRoster(database, storedTournament, transaction) {
  const [registrations, waitingList] = await Promise.all([
    listDocuments(queryRegistrations(database, storedTournament.id), transaction),
    listWaitingMembers(database, storedTournament, transaction),
  ]);
  return { tournament: { ...storedTournament, waitingList }, registrations, storedTournament };
}

function mapPlayerIdsBySlot(registrations) {
  return new Map(
    listRegisteredPlayers(registrations).map(({ slotIndex, playerId }) => [slotIndex, playerId]),
  );
}

function writeSlots(database, roster, nextRoster, transaction) {
  const { id, clubId } = roster.tournament;
  const getSlotReference = (slotIndex) => database.doc(`tournaments/${id}/slots/${slotIndex}`);
  const storedSlots = mapPlayerIdsBySlot(roster.registrations);
  const nextSlots = mapPlayerIdsBySlot(nextRoster.registrations);
  for (const slotIndex of storedSlots.keys()) {
    if (!nextSlots.has(slotIndex)) transaction.delete(getSlotReference(slotIndex));
  }
  for (const [slotIndex, playerId] of nextSlots) {
    if (storedSlots.get(slotIndex) === playerId) continue;
    transaction.set(getSlotReference(slotIndex), { clubId, playerId });
  }
}

/**
 * Gives the free seats of `changedRoster` to the waiting list, writes whatever then differs from
 * `roster` (the result of `readRoster`), and returns the written roster. Each affected member but
 * `actorId` is told.
 */
export function writeRosterChanges(database, roster, changedRoster, transaction, actorId) {
  const nextRoster = promoteWaitingPlayers(changedRoster, Date.now());
  for (const registration of nextRoster.registrations) {
    if (roster.registrations.includes(registration)) continue;
    const reference = database.doc(`registrations/${registration.id}`);
    transaction.set(reference, convertToStoredFields({ ...registration, answeredAt: Date.now() }));
  }
  writeSlots(database, roster, nextRoster, transaction);
  writeRosterNews(database, { roster, nextRoster, actorId }, transaction);

  const { id, capacity, waitingList } = nextRoster.tournament;
  const { storedTournament } = roster;
  const isUnchanged =
    capacity === storedTournament.capacity &&
    isDeepStrictEqual(waitingList, storedTournament.waitingList);
  if (!isUnchanged) {
    transaction.update(database.doc(`tournaments/${id}`), { capacity, waitingList });
  }
  return nextRoster;
}

/** Sets `capacity`, or refuses when it is below the registered count. */
export function writeRoster(database, roster, { capacity }, transaction) {
  return writeRosterChanges(database, roster, resizeRoster(roster, capacity), transaction);
}

/** Writes `changeRoster(roster, transaction)`. Does nothing unless the tournament is scheduled. */
export function updateScheduledRoster(database, tournamentId, changeRoster) {
  return database.runTransaction(async (transaction) => {
    const tournament = await getDocument(database.doc(`tournaments/${tournamentId}`), transaction);
    if (tournament?.state !== 'scheduled') return;
    const roster = await readRoster(database, tournament, transaction);
    writeRosterChanges(database, roster, await changeRoster(roster, transaction), transaction);
  });
}
