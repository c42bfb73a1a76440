import { createHash } from 'node:crypto';
import { HOUR_MS, RefusalError } from '@feltnight/domain/common';
import { getDocument } from './documents.js';

export function hashSecret(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** The id is a hash, so that the document holds no e-mail address, IP address or user id. */
function getRateLimitReference(database, key) {
  return database.doc(`rateLimits/${hashSecret(key)}`);
}

/** Records one attempt under `key`, or refuses when the last hour already holds `maxCount`. */
export function consumeRateLimit(database, { key, maxCount, userMessage }) {
  const reference = getRateLimitReference(database, key);
  return database.runTransaction(async (transaction) => {
    const nowMs = Date.now();
    const stored = await getDocument(reference, transaction);
    const attemptTimes = (stored?.attemptTimes ?? []).filter((time) => time > nowMs - HOUR_MS);
    if (attemptTimes.length >= maxCount) {
      throw new RefusalError('rate-limited', userMessage, { maxCount });
    }
    transaction.set(reference, {
      attemptTimes: [...attemptTimes, nowMs],
      expiresAt: new Date(nowMs + HOUR_MS),
    });
  });
}
