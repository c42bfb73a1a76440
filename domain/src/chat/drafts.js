import { formatNumber, LIMITS } from '../common/index.js';

const COUNTER_THRESHOLD = 900;

/** Returns the trimmed `body` of `draft`, its validity, and a counter that is null until near the limit. */
export function inspectDraft(draft) {
  const body = draft.trim();
  const isTooLong = body.length > LIMITS.maxMessageLength;
  const counter = `${formatNumber(body.length)} / ${formatNumber(LIMITS.maxMessageLength)}`;
  return {
    body,
    isTooLong,
    isValid: body.length > 0 && !isTooLong,
    counterLabel:
      body.length < COUNTER_THRESHOLD ? null : `${isTooLong ? 'Too long: ' : ''}${counter}`,
  };
}
