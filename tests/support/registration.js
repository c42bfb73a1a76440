import { listRegisteredPlayers } from '@feltnight/domain/registration';
import { readRoster, writeRoster } from '../../functions/src/registration/index.js';
import { getDocument } from '../../functions/src/common/index.js';
import { createClient } from './clients.js';
import { findDocuments } from './fixtures.js';
import { database } from './stack.js';

export function buildWaitingList(users) {
  return users.map(({ id, displayName }) => ({ playerId: id, displayName }));
}

/** Signs `user` in, and returns their `register(tournament)` and `unregister(tournament)`. */
export async function createPlayerClient(user) {
  const api = await createClient(user);
  return {
    register: (tournament, overrides) =>
      api.registerForTournament({ tournament, displayName: user.displayName, ...overrides }),
    unregister: (tournament) => api.withdrawFromTournament({ tournament }),
  };
}

export async function listRegisteredNames({ id }) {
  const registrations = await findDocuments('registrations', { tournamentId: id });
  return listRegisteredPlayers(registrations)
    .map(({ displayName }) => displayName)
    .sort();
}

/** Returns `{ [slotIndex]: playerId }` as the slots and as the registrations state it. */
export async function readSlotAssignments({ id }) {
  const slots = await findDocuments(`tournaments/${id}/slots`);
  const players = listRegisteredPlayers(await findDocuments('registrations', { tournamentId: id }));
  return {
    bySlots: Object.fromEntries(slots.map((slot) => [slot.id, slot.playerId])),
    byRegistrations: Object.fromEntries(
      players.map(({ slotIndex, playerId }) => [slotIndex, playerId]),
    ),
  };
}

export function changeCapacity({ id }, capacity) {
  return database.runTransaction(async (transaction) => {
    const tournament = await getDocument(database.doc(`tournaments/${id}`), transaction);
    const roster = await readRoster(database, tournament, transaction);
    writeRoster(database, roster, { capacity }, transaction);
  });
}
