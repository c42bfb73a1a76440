import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  updatePassword,
} from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { DELETE_ACCOUNT, EXCHANGE_MAGIC_LINK, SEND_MAGIC_LINK } from './operations/index.js';
import { awaitRequest, awaitWrite } from './requests.js';
import { updateDocument } from './transactions.js';

export function createAccountApi({ auth, database, executeOperation }) {
  return {
    /** `request` is `{ email, purpose?, returnPath? }`. */
    sendMagicLink: (request) => executeOperation(SEND_MAGIC_LINK, request),

    /** Consumes `token` and signs in. Returns `{ purpose, returnPath, isPasswordRevoked }`. */
    async redeemMagicLink(token) {
      const { customToken, ...outcome } = await executeOperation(EXCHANGE_MAGIC_LINK, {
        token,
      });
      await awaitRequest(signInWithCustomToken(auth, customToken));
      return outcome;
    },

    setPassword: ({ password }) => awaitWrite(updatePassword(auth.currentUser, password)),

    updateDisplayName: ({ displayName }) =>
      updateDocument(doc(database, 'users', auth.currentUser.uid), { displayName }),

    /** Without `password`, it is refused with `reauthentication-required` after an old sign-in. */
    async deleteAccount({ password } = {}) {
      if (password) {
        const credential = EmailAuthProvider.credential(auth.currentUser.email, password);
        await awaitRequest(reauthenticateWithCredential(auth.currentUser, credential));
      }
      await executeOperation(DELETE_ACCOUNT);
    },
  };
}
