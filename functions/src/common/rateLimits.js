import { createHash } from 'node:crypto';
import { HOUR_MS, RefusalError } from '@feltnight/domain/common';
import { FieldValue } from 'firebase-admin/firestore';
import { getDocument } from './documents.js';

export function hashSecret(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** The id is a hash, so that the document holds no e-mail address, IP address or user id. */
function getRateLimitReference(database, key) {
  return database.doc(`rateLimits/${hashSecret(key)}`);
}

/**
 * Records one attempt under `key` and returns its time, or refuses when the last `windowMs`
 * already holds `maxCount`. It writes, so no read may follow in `transaction`.
 */
export async function recordAttempt(database, limit, transaction) {
  const { key, maxCount, windowMs = HOUR_MS, userMessage } = limit;
  const reference = getRateLimitReference(database, key);
  const nowMs = Date.now();
  const stored = await getDocument(reference, transaction);
  const attemptTimes = (stored?.attemptTimes ?? []).filter((time) => time > nowMs - windowMs);
  if (attemptTimes.length >= maxCount) {
    throw new RefusalError('rate-limited', userMessage, { maxCount, windowMs });
  }
  transaction.set(reference, {
    attemptTimes: [...attemptTimes, nowMs],
    expiresAt: new Date(nowMs + windowMs),
  });
  return nowMs;
}

/** `recordAttempt` in a transaction of its own. */
export function consumeRateLimit(database, limit) {
  return database.runTransaction((transaction) => recordAttempt(database, limit, transaction));
}

/** Takes back the attempt that `consumeRateLimit` recorded at `attemptTime`. */
export function refundRateLimit(database, { key }, attemptTime) {
  return getRateLimitReference(database, key).update({
    attemptTimes: FieldValue.arrayRemove(attemptTime),
  });
}
