import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  updatePassword,
} from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { DELETE_ACCOUNT, EXCHANGE_MAGIC_LINK, SEND_MAGIC_LINK } from './operations/index.js';
import { awaitRequest } from './requests.js';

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

    setPassword: ({ password }) => awaitRequest(updatePassword(auth.currentUser, password)),

    updateDisplayName: ({ displayName }) =>
      awaitRequest(updateDoc(doc(database, 'users', auth.currentUser.uid), { displayName })),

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
