import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { awaitRequest } from './requests.js';

export function createSessionApi({ auth, database }) {
  function createProfile({ displayName }) {
    const { uid, email } = auth.currentUser;
    return awaitRequest(
      setDoc(doc(database, 'users', uid), {
        displayName,
        email,
        createdAt: serverTimestamp(),
        pushTokens: [],
        notifyTournaments: true,
        notifyMessages: true,
        blockedUserIds: [],
        chatReadAt: {},
      }),
    );
  }

  return {
    createProfile,

    /** Calls `onChange` with `{ id, email, isEmailVerified }`, or null when signed out. */
    subscribeToUser: (onChange) =>
      onIdTokenChanged(auth, (user) =>
        onChange(user && { id: user.uid, email: user.email, isEmailVerified: user.emailVerified }),
      ),

    async signIn({ email, password }) {
      await awaitRequest(signInWithEmailAndPassword(auth, email, password));
    },

    async createAccount({ email, password, displayName }) {
      await awaitRequest(createUserWithEmailAndPassword(auth, email, password));
      await createProfile({ displayName });
    },

    signOut: () => signOut(auth),
  };
}
