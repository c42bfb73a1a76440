import { object } from 'yup';
import { createCodeSchema } from '../clubs/index.js';
import { DAY_MS, MINUTE_MS } from '../common/index.js';

export const PAIRING_CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const PAIRING_LIFETIME_MS = DAY_MS;
export const PAIRED_DISPLAY_PATH = '/tv';

// firestore.rules matches the same prefix. Firebase generates user ids without a hyphen.
const DISPLAY_ID_PREFIX = 'display-';

/** Returns the id under which a TV signs in, which is also that of its `displays` document. */
export function buildDisplayId(uniqueId) {
  return `${DISPLAY_ID_PREFIX}${uniqueId}`;
}

export function isDisplayId(userId) {
  return userId.startsWith(DISPLAY_ID_PREFIX);
}

export function isPaired(display, nowMs) {
  return Boolean(display?.tournamentId) && display.expiresAt > nowMs;
}

export function buildPairingUrl(webUrl, code) {
  return `${webUrl}/pair/${code}`;
}

export const pairingFormSchema = object({ code: createCodeSchema('TV code') });
