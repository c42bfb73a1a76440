import { profileNameSchema } from '@feltnight/domain/accounts';
import { DAY_MS, LIMITS, RefusalError } from '@feltnight/domain/common';
import { getDocument, recordAttempt } from '../common/index.js';

function buildRenameLimit(userId) {
  const maxCount = LIMITS.maxRenamesPerDay;
  return {
    key: `rename:${userId}`,
    maxCount,
    windowMs: DAY_MS,
    userMessage: `You can change your name ${maxCount} times a day. Try again tomorrow.`,
  };
}

/** A repeated request changes nothing, and does not count against the limit. */
export const updateDisplayName = {
  access: 'user',
  schema: profileNameSchema,
  execute: ({ database }, { displayName }, { userId }) =>
    database.runTransaction(async (transaction) => {
      const reference = database.doc(`users/${userId}`);
      const profile = await getDocument(reference, transaction);
      if (!profile) throw new RefusalError('profile-missing', 'Choose your display name first.');
      if (profile.displayName === displayName) return;
      await recordAttempt(database, buildRenameLimit(userId), transaction);
      transaction.update(reference, { displayName });
    }),
};
