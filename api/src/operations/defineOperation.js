/** For an operation that rewrites hundreds of documents before it answers. */
export const BULK_REQUEST = { timeoutMs: 60_000 };

/** `name` is a key of `CLUB_OPERATIONS` in `functions/src/operations.js`. */
export function defineClubOperation(name, { timeoutMs } = {}) {
  return { functionName: 'executeClubOperation', name, timeoutMs };
}

/** `name` is a key of `ACCOUNT_OPERATIONS` in `functions/src/operations.js`. */
export function defineAccountOperation(name, { timeoutMs } = {}) {
  return { functionName: 'executeAccountOperation', name, timeoutMs };
}
