import {
  createUserWithEmailAndPassword,
  onIdTokenChanged,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { doc, serverTimestamp } from 'firebase/firestore';
import { awaitRequest } from './requests.js';
import { setDocument } from './transactions.js';

function readUser(user) {
  return user && { id: user.uid, email: user.email, isEmailVerified: user.emailVerified };
}

export function createSessionApi({ auth, database }) {
  let accountCreation = null;

  function createProfile({ displayName }) {
    const { uid, email } = auth.currentUser;
    return setDocument(doc(database, 'users', uid), {
      displayName,
      email,
      createdAt: serverTimestamp(),
      pushTokens: [],
      notifyTournaments: true,
      notifyMessages: true,
      blockedUserIds: [],
      chatReadAt: {},
    });
  }

  async function createUserWithProfile({ email, password, displayName }) {
    await awaitRequest(createUserWithEmailAndPassword(auth, email, password));
    await createProfile({ displayName });
  }

  return {
    createProfile,

    /**
     * Calls `onChange` with `{ id, email, isEmailVerified }`, or null when signed out. A user from
     * `createAccount` is reported only once the write of their profile has settled.
     */
    subscribeToUser: (onChange) =>
      onIdTokenChanged(auth, async () => {
        await Promise.allSettled([accountCreation]);
        onChange(readUser(auth.currentUser));
      }),

    async signIn({ email, password }) {
      await awaitRequest(signInWithEmailAndPassword(auth, email, password));
    },

    createAccount(fields) {
      accountCreation = createUserWithProfile(fields);
      return accountCreation;
    },

    signOut: () => signOut(auth),
  };
}
