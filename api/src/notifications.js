import { appendPushToken } from '@feltnight/domain/notifications';
import {
  arrayRemove,
  collection,
  doc,
  onSnapshot,
  query,
  runTransaction,
  where,
} from 'firebase/firestore';
import { awaitWrite } from './requests.js';
import { readSnapshot } from './snapshots.js';
import { commitWrites, updateDocument } from './transactions.js';

function readAddedDocuments(snapshot) {
  return snapshot
    .docChanges()
    .filter(({ type }) => type === 'added')
    .map((change) => readSnapshot(change.doc))
    .sort((first, second) => first.createdAt - second.createdAt);
}

export function createNotificationApi({ auth, database }) {
  const getProfileReference = () => doc(database, 'users', auth.currentUser.uid);

  return {
    savePushToken: (token) =>
      awaitWrite(
        runTransaction(database, async (transaction) => {
          const profile = await transaction.get(getProfileReference());
          const pushTokens = appendPushToken(profile.get('pushTokens'), token);
          transaction.update(profile.ref, { pushTokens });
        }),
      ),

    removePushToken: (token, { timeoutMs } = {}) =>
      updateDocument(getProfileReference(), { pushTokens: arrayRemove(token) }, timeoutMs),

    /** `toggleName` is `notifyTournaments` or `notifyMessages`. */
    setNotificationToggle: (toggleName, isEnabled) =>
      updateDocument(getProfileReference(), { [toggleName]: isEnabled }),

    /**
     * Calls `onBatch` with each batch of newly arrived push messages for `token`, oldest first.
     * Resolves with an unsubscribe function.
     */
    async subscribeToPushMessages(token, onBatch) {
      // At launch the app shows its stored session before Auth has restored the user.
      await auth.authStateReady();
      if (!auth.currentUser) return () => {};
      const pushMessagesQuery = query(
        collection(database, 'pushMessages'),
        where('userId', '==', auth.currentUser.uid),
        where('token', '==', token),
      );
      // The rules refuse this listener only once the user has signed out, which needs no handling.
      return onSnapshot(
        pushMessagesQuery,
        (snapshot) => onBatch(readAddedDocuments(snapshot)),
        () => {},
      );
    },

    deletePushMessage: (pushMessageId) =>
      commitWrites(database, (transaction) =>
        transaction.delete(doc(database, 'pushMessages', pushMessageId)),
      ),
  };
}
