import { arrayRemove, arrayUnion, doc, serverTimestamp } from 'firebase/firestore';
import { fetchCurrentDocument, setDocument, updateDocument } from './transactions.js';

export function createChatApi({ auth, database }) {
  function updateProfile(fields) {
    return updateDocument(doc(database, 'users', auth.currentUser.uid), fields);
  }

  return {
    /** Repeating an `id` stores nothing more. */
    async sendMessage({ id, clubId, userId, displayName, body }) {
      const reference = doc(database, 'messages', id);
      const fields = { clubId, userId, displayName, body, deleted: false };
      try {
        await setDocument(reference, { ...fields, createdAt: serverTimestamp() });
      } catch (error) {
        if (error.code !== 'permission-denied') throw error;
        // The rules refuse to overwrite a message that an earlier attempt stored. They also refuse
        // to read a missing one, so this read succeeds only in the first case.
        await fetchCurrentDocument(reference);
      }
    },

    deleteMessage: (messageId) =>
      updateDocument(doc(database, 'messages', messageId), { deleted: true, body: '' }),

    markChatRead: (clubId, readAt) => updateProfile({ [`chatReadAt.${clubId}`]: new Date(readAt) }),

    blockUser: (userId) => updateProfile({ blockedUserIds: arrayUnion(userId) }),

    unblockUser: (userId) => updateProfile({ blockedUserIds: arrayRemove(userId) }),
  };
}
