import {
  clubIdSchema,
  createInvalidRequestError,
  RefusalError,
  validateInput,
} from '@feltnight/domain/common';
import { HttpsError, onCall } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { assertActiveMember, assertOrganiser, assertSignedIn } from './access.js';
import { getClientNetwork } from './clientNetwork.js';
import { getDocument, getMembershipReference } from './documents.js';
import { assertTokenNotRevoked } from './revocations.js';

const HTTPS_CODES = {
  unauthenticated: 'unauthenticated',
  'not-a-member': 'permission-denied',
  'not-an-organiser': 'permission-denied',
  'not-found': 'not-found',
  'invalid-input': 'invalid-argument',
  'rate-limited': 'resource-exhausted',
};

const MEMBERSHIP_ASSERTIONS = { member: assertActiveMember, organiser: assertOrganiser };

function convertToHttpsError(error) {
  if (error instanceof RefusalError) {
    const { code, userMessage, context } = error;
    const httpsCode = HTTPS_CODES[code] ?? 'failed-precondition';
    return new HttpsError(httpsCode, error.message, { code, userMessage, context });
  }
  logError(error);
  // Not `internal`, which clients also receive when the network fails.
  return new HttpsError('unknown', 'Unhandled error in callable');
}

/**
 * Wraps `handleRequest({ userId, authToken, clientNetwork, data })` so that refusals reach the
 * client intact.
 */
export function createCallable(options, handleRequest) {
  return onCall(options, async ({ auth, data, rawRequest }) => {
    try {
      return await handleRequest({
        userId: auth?.uid ?? null,
        authToken: auth?.token,
        clientNetwork: getClientNetwork(rawRequest.headers),
        data,
      });
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}

/**
 * Runs `operations[data.operation]`. An operation is `{ access, schema, execute }`. `access` is
 * `anyone`, `user`, `member` or `organiser`; the last two are checked against `input.clubId`.
 */
export async function executeOperation(services, operations, { data, ...caller }) {
  const name = data?.operation;
  if (typeof name !== 'string' || !Object.hasOwn(operations, name)) {
    throw createInvalidRequestError({ path: 'operation' });
  }
  const { access, schema, execute } = operations[name];
  if (access !== 'anyone') {
    assertSignedIn(caller.userId);
    await assertTokenNotRevoked(services.database, caller);
  }

  if (access !== 'anyone' && access !== 'user') {
    const { clubId } = validateInput(clubIdSchema, data.input ?? null);
    const reference = getMembershipReference(services.database, clubId, caller.userId);
    MEMBERSHIP_ASSERTIONS[access](await getDocument(reference));
  }
  const input = validateInput(schema, data.input ?? null);
  return (await execute(services, input, caller)) ?? null;
}
