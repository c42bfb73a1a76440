import { appendPushToken } from '@feltnight/domain';
import {
  arrayRemove,
  collection,
  deleteDoc,
  doc,
  onSnapshot,
  query,
  runTransaction,
  updateDoc,
  where,
} from 'firebase/firestore';
import { awaitRequest, normalizeError } from './requests.js';
import { readSnapshot } from './snapshots.js';

export function createNotificationApi({ auth, database }) {
  const getProfileReference = () => doc(database, 'users', auth.currentUser.uid);

  return {
    savePushToken: (token) =>
      awaitRequest(
        runTransaction(database, async (transaction) => {
          const profile = await transaction.get(getProfileReference());
          const pushTokens = appendPushToken(profile.get('pushTokens'), token);
          transaction.update(profile.ref, { pushTokens });
        }),
      ),

    removePushToken: (token, { timeoutMs } = {}) =>
      awaitRequest(updateDoc(getProfileReference(), { pushTokens: arrayRemove(token) }), timeoutMs),

    /** `toggleName` is `notifyTournaments` or `notifyMessages`. */
    setNotificationToggle: (toggleName, isEnabled) =>
      awaitRequest(updateDoc(getProfileReference(), { [toggleName]: isEnabled })),

    /** Calls `onData` with each batch of newly arrived push messages for `token`, oldest first. */
    subscribeToPushMessages(token, { onData, onError }) {
      const pushMessagesQuery = query(
        collection(database, 'pushMessages'),
        where('userId', '==', auth.currentUser.uid),
        where('token', '==', token),
      );
      function handleSnapshot(snapshot) {
        const pushMessages = snapshot
          .docChanges()
          .filter(({ type }) => type === 'added')
          .map((change) => readSnapshot(change.doc));
        onData(pushMessages.sort((first, second) => first.createdAt - second.createdAt));
      }
      return onSnapshot(pushMessagesQuery, handleSnapshot, (error) =>
        onError(normalizeError(error)),
      );
    },

    deletePushMessage: (pushMessageId) =>
      awaitRequest(deleteDoc(doc(database, 'pushMessages', pushMessageId))),
  };
}
