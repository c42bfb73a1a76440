import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  signInWithCustomToken,
  updatePassword,
} from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { awaitRequest } from './requests.js';

// The server rewrites the user's whole history before it answers.
const DELETION_TIMEOUT_MS = 60_000;

export function createAccountApi({ auth, database, executeAccountOperation }) {
  return {
    /** `request` is `{ email, purpose?, returnPath? }`. */
    sendMagicLink: (request) => executeAccountOperation('sendMagicLink', request),

    /** Consumes `token` and signs in. Returns `{ purpose, returnPath, isPasswordRevoked }`. */
    async redeemMagicLink(token) {
      const { customToken, ...outcome } = await executeAccountOperation('exchangeMagicLink', {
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
      await executeAccountOperation('deleteAccount', {}, { timeoutMs: DELETION_TIMEOUT_MS });
    },
  };
}
