import { joinCodeFormSchema } from '@feltnight/domain/clubs';
import { clubIdSchema, LIMITS, RefusalError } from '@feltnight/domain/common';
import { consumeRateLimit, findUnusedCode, getDocument } from '../common/index.js';

/** Returns a code that no club has. `transaction` locks it until it is stored. */
export function findUnusedJoinCode(database, transaction, generateRandomNumber) {
  const findEntry = (joinCode) => getDocument(database.doc(`joinCodes/${joinCode}`), transaction);
  return findUnusedCode(findEntry, generateRandomNumber);
}

/** Gives `club` a new code and returns it. It writes, so no read may follow in `transaction`. */
export async function replaceJoinCode(database, club, transaction) {
  const joinCode = await findUnusedJoinCode(database, transaction);
  transaction.delete(database.doc(`joinCodes/${club.joinCode}`));
  transaction.create(database.doc(`joinCodes/${joinCode}`), { clubId: club.id });
  transaction.update(database.doc(`clubs/${club.id}`), { joinCode });
  return joinCode;
}

export const rotateJoinCode = {
  access: 'organiser',
  schema: clubIdSchema,
  execute: ({ database }, { clubId }) =>
    database.runTransaction(async (transaction) => {
      const club = await getDocument(database.doc(`clubs/${clubId}`), transaction);
      return { joinCode: await replaceJoinCode(database, club, transaction) };
    }),
};

export const lookUpJoinCode = {
  access: 'user',
  schema: joinCodeFormSchema,
  async execute({ database }, { joinCode }, { userId }) {
    const maxCount = LIMITS.maxJoinCodeLookupsPerHour;
    await consumeRateLimit(database, {
      key: `join-code:${userId}`,
      maxCount,
      userMessage: `You can try ${maxCount} codes an hour. Try again later.`,
    });
    const entry = await getDocument(database.doc(`joinCodes/${joinCode}`));
    const club = entry && (await getDocument(database.doc(`clubs/${entry.clubId}`)));
    if (!club || club.isArchived) {
      throw new RefusalError(
        'not-found',
        'No club has that code. Check it, or ask for the latest one.',
      );
    }
    return { id: club.id, name: club.name, visibility: club.visibility };
  },
};
