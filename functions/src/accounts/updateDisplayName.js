import { profileNameSchema } from '@feltnight/domain/accounts';
import { DAY_MS, LIMITS } from '@feltnight/domain/common';
import { getProfile, recordAttempt } from '../common/index.js';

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
      const profile = await getProfile(database, userId, transaction);
      if (profile.displayName === displayName) return;
      await recordAttempt(database, buildRenameLimit(userId), transaction);
      transaction.update(database.doc(`users/${userId}`), { displayName });
    }),
};
