import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updatePassword,
} from 'firebase/auth';
import {
  DELETE_ACCOUNT,
  END_OTHER_SESSIONS,
  EXCHANGE_MAGIC_LINK,
  SEND_MAGIC_LINK,
  UPDATE_DISPLAY_NAME,
} from './operations/index.js';
import { awaitRequest, awaitWrite } from './requests.js';

export function createAccountApi({ auth, executeOperation, generateId }) {
  // The server lets only the same `exchangeId` repeat an exchange.
  const exchangeIdsByToken = new Map();

  function getExchangeId(token) {
    if (!exchangeIdsByToken.has(token)) exchangeIdsByToken.set(token, generateId());
    return exchangeIdsByToken.get(token);
  }

  async function reauthenticateUser({ password }) {
    const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
    await awaitRequest(reauthenticateWithCredential(auth.currentUser, credential));
  }

  return {
    reauthenticateUser,

    /** `request` is `{ email, purpose?, returnPath? }`. */
    sendMagicLink: (request) => executeOperation(SEND_MAGIC_LINK, request),

    /**
     * Consumes `token`, signs in and returns `{ purpose, returnPath, isPasswordChanged }`. After
     * `{ isPasswordRequired, email, purpose }`, repeat it with `{ email, password }` or
     * `{ newPassword }`.
     */
    async redeemMagicLink(token, { email, password, newPassword } = {}) {
      if (password) await awaitRequest(signInWithEmailAndPassword(auth, email, password));
      const input = { token, exchangeId: getExchangeId(token), newPassword };
      const { customToken, ...outcome } = await executeOperation(EXCHANGE_MAGIC_LINK, input);
      if (outcome.isPasswordRequired) return outcome;
      await awaitRequest(signInWithCustomToken(auth, customToken));
      exchangeIdsByToken.delete(token);
      return outcome;
    },

    /** Also ends the account's magic links, and every session that began before the change. */
    async setPassword({ password }) {
      await awaitWrite(updatePassword(auth.currentUser, password));
      await reauthenticateUser({ password });
      await executeOperation(END_OTHER_SESSIONS);
    },

    updateDisplayName: ({ displayName }) => executeOperation(UPDATE_DISPLAY_NAME, { displayName }),

    /** It is refused with `reauthentication-required` after an old sign-in. */
    deleteAccount: () => executeOperation(DELETE_ACCOUNT),
  };
}
