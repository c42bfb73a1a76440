import {
  createOfflineError,
  createTimeoutError,
  createUnconfirmedError,
  isConnectionError,
  RefusalError,
  REQUEST_TIMEOUT_MS,
} from '@feltnight/domain/common';
import { startTimeout } from './timers.js';

const WRONG_CREDENTIALS_MESSAGE = "That e-mail address and password don't match.";

const USER_MESSAGES = {
  'permission-denied': "You don't have access to this.",
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'Enter a valid e-mail address.',
  'auth/email-already-in-use': 'That address already has an account. Sign in instead.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes and try again.',
  'auth/user-disabled': 'This account has been disabled.',
  'auth/requires-recent-login': 'Sign in again to do this.',
};

// The Functions SDK reports a failed fetch as `functions/internal`. The server reports its own
// failures as `functions/unknown`, so the two stay distinct.
const OFFLINE_CODES = [
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/internal',
  'functions/unavailable',
];

/** Converts a Firebase error with a known cause to a RefusalError, and returns others as is. */
export function normalizeError(error) {
  if (error instanceof RefusalError) return error;
  if (error.details?.userMessage) {
    const { code, userMessage, context } = error.details;
    return new RefusalError(code, userMessage, context);
  }
  if (OFFLINE_CODES.includes(error.code)) return createOfflineError();
  const userMessage = USER_MESSAGES[error.code];
  return userMessage ? new RefusalError(error.code, userMessage) : error;
}

/** Resolves with `request`, or rejects with a normalized error or after `timeoutMs`. */
export async function awaitRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
  let cancelTimeout;
  const timeout = new Promise((_, reject) => {
    cancelTimeout = startTimeout(() => reject(createTimeoutError(timeoutMs)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw normalizeError(error);
  } finally {
    cancelTimeout();
  }
}

/**
 * `awaitRequest` for a request that changes data. Neither a timeout nor a broken connection
 * cancels it, so both reject as unconfirmed, and every write must be safe to repeat.
 */
export function awaitWrite(request, timeoutMs) {
  return awaitRequest(request, timeoutMs).catch((error) => {
    throw isConnectionError(error) ? createUnconfirmedError(error) : error;
  });
}

/** Resolves with `request`, or with `handleDenial(error)` when the security rules deny it. */
export function catchDenial(request, handleDenial) {
  return request.catch((error) => {
    if (error.code === 'permission-denied') return handleDenial(error);
    throw error;
  });
}
