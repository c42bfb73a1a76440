import { appendPushToken } from '@feltnight/domain/notifications';
import {
  arrayRemove,
  collection,
  doc,
  getDocsFromServer,
  onSnapshot,
  query,
  runTransaction,
  where,
} from 'firebase/firestore';
import { awaitRequest, awaitWrite } from './requests.js';
import { readSnapshot } from './snapshots.js';
import { commitWrites, updateDocument } from './transactions.js';

function readOldestFirst(snapshots) {
  return snapshots.map(readSnapshot).sort((first, second) => first.createdAt - second.createdAt);
}

function readAddedDocuments(snapshot) {
  const additions = snapshot.docChanges().filter(({ type }) => type === 'added');
  return readOldestFirst(additions.map((change) => change.doc));
}

export function createNotificationApi({ auth, database }) {
  const getProfileReference = () => doc(database, 'users', auth.currentUser.uid);

  /** Resolves with null when nobody is signed in. */
  async function queryPushMessages(token) {
    // At launch the app shows its stored session before Auth has restored the user.
    await auth.authStateReady();
    if (!auth.currentUser) return null;
    return query(
      collection(database, 'pushMessages'),
      where('userId', '==', auth.currentUser.uid),
      where('token', '==', token),
    );
  }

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

    /** `toggleName` is `notifyTournaments`, `notifyMessages` or `notifyByMail`. */
    setNotificationToggle: (toggleName, isEnabled) =>
      updateDocument(getProfileReference(), { [toggleName]: isEnabled }),

    /**
     * Calls `onBatch` with each batch of newly arrived push messages for `token`, oldest first.
     * Resolves with an unsubscribe function.
     */
    async subscribeToPushMessages(token, onBatch) {
      const pushMessagesQuery = await queryPushMessages(token);
      if (!pushMessagesQuery) return () => {};
      // The rules refuse this listener only once the user has signed out, which needs no handling.
      return onSnapshot(
        pushMessagesQuery,
        (snapshot) => onBatch(readAddedDocuments(snapshot)),
        () => {},
      );
    },

    /** Resolves with the waiting push messages for `token`, oldest first. */
    async fetchPushMessages(token) {
      const pushMessagesQuery = await queryPushMessages(token);
      if (!pushMessagesQuery) return [];
      return readOldestFirst((await awaitRequest(getDocsFromServer(pushMessagesQuery))).docs);
    },

    deletePushMessage: (pushMessageId) =>
      commitWrites(database, (transaction) =>
        transaction.delete(doc(database, 'pushMessages', pushMessageId)),
      ),
  };
}
