import { randomUUID } from 'node:crypto';
import { clubIdSchema, idSchema, LIMITS, RefusalError } from '@feltnight/domain/common';
import {
  buildDisplayId,
  isPaired,
  PAIRING_CODE_LIFETIME_MS,
  PAIRING_LIFETIME_MS,
  pairingFormSchema,
} from '@feltnight/domain/displays';
import { object } from 'yup';
import {
  consumeRateLimit,
  deleteAuthUser,
  findClubDocument,
  findUnusedCode,
  getClubDocument,
  getDocument,
  listDocuments,
  queryClub,
} from '../common/index.js';

async function findDisplayByCode(database, code, transaction) {
  const query = database.collection('displays').where('code', '==', code).limit(1);
  const [display = null] = await listDocuments(query, transaction);
  return display;
}

/** Creates an unpaired display. Its token reads nothing else until an organiser pairs it. */
export const requestPairingCode = {
  access: 'anyone',
  schema: object({}),
  async execute({ auth, database }, input, { clientNetwork }) {
    if (clientNetwork) {
      const maxCount = LIMITS.maxPairingCodesPerNetworkPerHour;
      await consumeRateLimit(database, {
        key: `pairing-code:${clientNetwork}`,
        maxCount,
        userMessage: `One network can get ${maxCount} TV codes an hour. Try again later.`,
      });
    }
    const displayId = buildDisplayId(randomUUID());
    const code = await database.runTransaction(async (transaction) => {
      const unusedCode = await findUnusedCode((candidate) =>
        findDisplayByCode(database, candidate, transaction),
      );
      transaction.create(database.doc(`displays/${displayId}`), {
        code: unusedCode,
        clubId: null,
        tournamentId: null,
        expiresAt: new Date(Date.now() + PAIRING_CODE_LIFETIME_MS),
      });
      return unusedCode;
    });
    return { code, customToken: await auth.createCustomToken(displayId) };
  },
};

function assertCanPair({ tournament, display, pairedDisplays }) {
  if (['draft', 'cancelled'].includes(tournament.state)) {
    throw new RefusalError('wrong-state', 'A TV can only show a published tournament.');
  }
  if (!display || display.tournamentId || display.expiresAt <= Date.now()) {
    throw new RefusalError(
      'not-found',
      'No TV is showing that code. Check the screen for a new one.',
    );
  }
  const maxCount = LIMITS.maxDisplayCount;
  if (pairedDisplays.length >= maxCount) {
    throw new RefusalError(
      'too-many-displays',
      `A tournament can have ${maxCount} TVs. Unpair one first.`,
    );
  }
}

async function storePairing(database, { clubId, tournamentId, code }, transaction) {
  const [club, tournament, display, displays] = await Promise.all([
    getDocument(database.doc(`clubs/${clubId}`), transaction),
    getClubDocument(database.doc(`tournaments/${tournamentId}`), clubId, transaction),
    findDisplayByCode(database, code, transaction),
    listDocuments(
      queryClub(database, 'displays', clubId).where('tournamentId', '==', tournamentId),
      transaction,
    ),
  ]);
  const nowMs = Date.now();
  const pairedDisplays = displays.filter((candidate) => isPaired(candidate, nowMs));
  const isRetry = pairedDisplays.some(({ id }) => id === display?.id);
  if (isRetry) return;
  assertCanPair({ tournament, display, pairedDisplays });
  // A display may not read the club's document, which holds the join code.
  transaction.update(database.doc(`displays/${display.id}`), {
    clubId,
    tournamentId,
    clubName: club.name,
    chipSet: club.chipSet ?? [],
    expiresAt: new Date(nowMs + PAIRING_LIFETIME_MS),
  });
}

export const pairDisplay = {
  access: 'organiser',
  schema: clubIdSchema.concat(pairingFormSchema).shape({ tournamentId: idSchema }),
  async execute({ database }, input, { userId }) {
    const maxCount = LIMITS.maxPairingAttemptsPerHour;
    await consumeRateLimit(database, {
      key: `pairing:${userId}`,
      maxCount,
      userMessage: `You can try ${maxCount} TV codes an hour. Try again later.`,
    });
    await database.runTransaction((transaction) => storePairing(database, input, transaction));
  },
};

export const unpairDisplay = {
  access: 'organiser',
  schema: clubIdSchema.shape({ displayId: idSchema }),
  async execute({ database }, { clubId, displayId }) {
    const reference = database.doc(`displays/${displayId}`);
    if (await findClubDocument(reference, clubId)) await reference.delete();
  },
};

/** Deletes the sign-in and the clock probe of a display. Idempotent. */
export async function deleteDisplayAccount({ auth, database }, displayId) {
  await database.doc(`clockProbes/${displayId}`).delete();
  await deleteAuthUser(auth, displayId);
}
