/**
 * An expected refusal of a request. `code` is stable, `userMessage` is shown on screen, and
 * `context` holds the ids and numbers that caused it. It must hold no names or message text,
 * because it is written to logs.
 */
export class RefusalError extends Error {
  constructor(code, userMessage, context = {}) {
    super(`${code} ${JSON.stringify(context)}`);
    this.name = 'RefusalError';
    this.code = code;
    this.userMessage = userMessage;
    this.context = context;
  }
}

export const INVALID_REQUEST_MESSAGE = 'The request is not valid.';

/** Refuses input that no screen sends, so the user has nothing to correct. */
export function createInvalidRequestError(context) {
  return new RefusalError('invalid-input', INVALID_REQUEST_MESSAGE, context);
}

export function createNotMemberError() {
  return new RefusalError('not-a-member', "You're not a member of this club.");
}

export function createOfflineError() {
  return new RefusalError('offline', "You're offline. Check your connection and try again.");
}

export function createTimeoutError(timeoutMs) {
  return new RefusalError('timeout', 'This is taking too long. Try again.', { timeoutMs });
}

/** Returns true when the request may not have reached the server, so a retry can succeed. */
export function isConnectionError(error) {
  return error?.code === 'offline' || error?.code === 'timeout';
}

/** Converts the connection error of a write that was sent, whose outcome is therefore unknown. */
export function createUnconfirmedError({ code, context }) {
  const userMessage = "Not confirmed yet. It may still go through, and it's safe to try again.";
  return Object.assign(new RefusalError(code, userMessage, context), { isUnconfirmed: true });
}

export function describeError(error) {
  return error?.userMessage ?? 'Something went wrong. Try again.';
}
