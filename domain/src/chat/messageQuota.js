import { createRange, LIMITS, MINUTE_MS, RefusalError } from '../common/index.js';

/**
 * A user has `maxMessagesPerMinute` slots, and the rules let a message take one that no message
 * has taken for a minute. Returns the slot of `sentTimes` that has been unused for longest.
 */
export function selectMessageSlot(sentTimes) {
  const slotIds = createRange(LIMITS.maxMessagesPerMinute).map(String);
  return slotIds.sort((first, second) => (sentTimes[first] ?? 0) - (sentTimes[second] ?? 0))[0];
}

/** Returns true when all slots were taken within one minute. It needs no device clock. */
export function isMessageQuotaExhausted(sentTimes) {
  const times = Object.values(sentTimes);
  const isFull = times.length === LIMITS.maxMessagesPerMinute;
  return isFull && Math.max(...times) - Math.min(...times) < MINUTE_MS;
}

export function createMessageLimitError() {
  const maxCount = LIMITS.maxMessagesPerMinute;
  return new RefusalError('rate-limited', `You can send ${maxCount} messages a minute.`, {
    maxCount,
  });
}
