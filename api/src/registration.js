import {
  buildMembershipId,
  buildRegistrationId,
  createNotMemberError,
  createTimeoutError,
  pickRandomItem,
  RefusalError,
  REQUEST_TIMEOUT_MS,
} from '@feltnight/domain/common';
import {
  assertRegistrationOpen,
  assertTournamentScheduled,
  createTournamentFullError,
  isActiveRegistration,
  listFreeSlotIndexes,
  listTakenSlotIndexes,
  WITHDRAWN_REGISTRATION_FIELDS,
} from '@feltnight/domain/registration';
import { buildRegistration } from '@feltnight/domain/tournament';
import {
  collection,
  doc,
  getDocsFromServer,
  runTransaction,
  serverTimestamp,
} from 'firebase/firestore';
import { awaitWrite, catchDenial } from './requests.js';
import { readSnapshot } from './snapshots.js';
import { fetchCurrentDocument } from './transactions.js';

function createReferences(database, { id, clubId }, userId) {
  return {
    tournament: doc(database, 'tournaments', id),
    slots: collection(database, 'tournaments', id, 'slots'),
    registration: doc(database, 'registrations', buildRegistrationId(id, userId)),
    membership: doc(database, 'memberships', buildMembershipId(clubId, userId)),
    profile: doc(database, 'users', userId),
  };
}

/**
 * Calls `writeChanges(transaction, registration)` in a transaction, so a delayed commit cannot
 * replace a later answer. It starts no commit after `deadlineMs`. The rules check the tournament.
 */
function runRegistrationTransaction({ database, references, deadlineMs }, writeChanges) {
  return runTransaction(database, async (transaction) => {
    const registration = readSnapshot(await transaction.get(references.registration));
    if (Date.now() >= deadlineMs) throw createTimeoutError(REQUEST_TIMEOUT_MS);
    return writeChanges(transaction, registration);
  });
}

/** Resolves with `registered`, `full` (judging by `takenSlotIndexes`, which may be a promise) or `denied`. */
function claimSlot(context, { tournament, displayName, takenSlotIndexes }) {
  const { references, userId, clockOffsetMs } = context;
  const request = runRegistrationTransaction(context, async (transaction, registration) => {
    if (isActiveRegistration(registration) && tournament.state !== 'cancelled') return 'registered';
    assertRegistrationOpen(tournament, Date.now() + clockOffsetMs);
    const freeSlotIndexes = listFreeSlotIndexes(tournament.capacity, await takenSlotIndexes);
    if (freeSlotIndexes.length === 0 || tournament.waitingList.length > 0) return 'full';

    const slotIndex = pickRandomItem(freeSlotIndexes, Math.random);
    const player = { playerId: userId, userId, displayName };
    const { id, ...fields } = buildRegistration(tournament, player, serverTimestamp());
    transaction.set(references.registration, {
      ...fields,
      slotIndex,
      answeredAt: serverTimestamp(),
    });
    transaction.set(doc(references.slots, String(slotIndex)), {
      clubId: tournament.clubId,
      playerId: userId,
    });
    return 'registered';
  });
  return catchDenial(request, () => 'denied');
}

async function fetchTakenSlotIndexes({ references }) {
  return (await getDocsFromServer(references.slots)).docs.map(({ id }) => Number(id));
}

// The rules deny a lost race, an outdated copy and a lapsed membership with the same error.
async function fetchClaimInputs(context) {
  const { references } = context;
  const [membership, profile, tournament, takenSlotIndexes] = await Promise.all([
    fetchCurrentDocument(references.membership),
    fetchCurrentDocument(references.profile),
    catchDenial(fetchCurrentDocument(references.tournament), () => null),
    catchDenial(fetchTakenSlotIndexes(context), () => null),
  ]);
  if (membership?.status !== 'active' || !tournament || !takenSlotIndexes)
    throw createNotMemberError();
  return { tournament, displayName: profile.displayName, takenSlotIndexes };
}

// The first attempt trusts the caller's copies, or reads the slots beside the transaction's own
// read, so an uncontested registration takes two round trips.
async function claimSlotWithRetries(context, tournament, { displayName, registrations }) {
  const takenSlotIndexes = registrations
    ? listTakenSlotIndexes(registrations)
    : fetchTakenSlotIndexes(context).catch(() => []);
  const cachedInputs = { tournament, displayName, takenSlotIndexes };
  if ((await claimSlot(context, cachedInputs)) === 'registered') return;
  for (let retryCount = 0; retryCount < tournament.capacity; retryCount += 1) {
    const outcome = await claimSlot(context, await fetchClaimInputs(context));
    if (outcome === 'registered') return;
    if (outcome === 'full') throw createTournamentFullError(tournament);
  }
  throw new RefusalError('registration-denied', "That didn't go through. Try again.", {
    tournamentId: tournament.id,
    retryCount: tournament.capacity,
  });
}

function releaseSlot(context) {
  const { references } = context;
  return runRegistrationTransaction(context, (transaction, registration) => {
    if (!isActiveRegistration(registration)) return;
    transaction.update(references.registration, {
      ...WITHDRAWN_REGISTRATION_FIELDS,
      answeredAt: serverTimestamp(),
    });
    transaction.delete(doc(references.slots, String(registration.slotIndex)));
  });
}

// The rules deny the commit once the tournament has started, or if the slot moved after the read.
function releaseSlotWithRetry(context) {
  return catchDenial(releaseSlot(context), async () => {
    assertTournamentScheduled(await fetchCurrentDocument(context.references.tournament));
    return releaseSlot(context);
  });
}

export function createRegistrationApi({ auth, database }) {
  async function sendRequest(tournament, executeRequest) {
    const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
    await auth.authStateReady();
    const userId = auth.currentUser.uid;
    const references = createReferences(database, tournament, userId);
    return executeRequest({ database, references, userId, deadlineMs });
  }

  return {
    /**
     * Registers the signed-in user, and is safe to repeat. `tournament`, `registrations` and
     * `displayName` are the caller's copies and may be outdated. `registrations` is optional.
     */
    registerForTournament({ tournament, displayName, registrations, clockOffsetMs = 0 }) {
      const cachedInputs = { displayName, registrations };
      return awaitWrite(
        sendRequest(tournament, (context) =>
          claimSlotWithRetries({ ...context, clockOffsetMs }, tournament, cachedInputs),
        ),
      );
    },

    /** Withdraws the signed-in user, and is safe to repeat. */
    withdrawFromTournament: ({ tournament }) =>
      awaitWrite(sendRequest(tournament, releaseSlotWithRetry)),
  };
}
