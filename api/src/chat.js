import {
  arrayRemove,
  arrayUnion,
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  updateDoc,
} from 'firebase/firestore';
import { awaitRequest } from './requests.js';

export function createChatApi({ auth, database }) {
  let previousSend = Promise.resolve();

  function updateProfile(fields) {
    return awaitRequest(updateDoc(doc(database, 'users', auth.currentUser.uid), fields));
  }

  // Unlike setDoc, a failed transaction is not queued, so a discarded message is not sent later.
  async function commitMessage({ id, clubId, userId, displayName, body }) {
    const reference = doc(database, 'messages', id);
    const fields = { clubId, userId, displayName, body, deleted: false };
    try {
      await runTransaction(
        database,
        async (transaction) =>
          transaction.set(reference, { ...fields, createdAt: serverTimestamp() }),
        { maxAttempts: 1 },
      );
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
      // The rules refuse to overwrite a message that an earlier attempt stored. They also refuse
      // to read a missing one, so this read succeeds only in the first case.
      await getDocFromServer(reference);
    }
  }

  return {
    /** Stores messages in call order. Repeating a `message.id` stores nothing more. */
    sendMessage(message) {
      const send = awaitRequest(previousSend.then(() => commitMessage(message)));
      previousSend = send.catch(() => {});
      return send;
    },

    deleteMessage: (messageId) =>
      awaitRequest(updateDoc(doc(database, 'messages', messageId), { deleted: true, body: '' })),

    markChatRead: (clubId, readAt) => updateProfile({ [`chatReadAt.${clubId}`]: new Date(readAt) }),

    blockUser: (userId) => updateProfile({ blockedUserIds: arrayUnion(userId) }),

    unblockUser: (userId) => updateProfile({ blockedUserIds: arrayRemove(userId) }),
  };
}
