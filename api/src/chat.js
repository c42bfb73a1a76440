import {
  createMessageLimitError,
  isMessageQuotaExhausted,
  selectMessageSlot,
} from '@feltnight/domain/chat';
import { arrayRemove, arrayUnion, doc, serverTimestamp } from 'firebase/firestore';
import { catchDenial } from './requests.js';
import { commitWrites, fetchCurrentDocument, updateDocument } from './transactions.js';

// The rules refuse to overwrite a message that an earlier attempt stored, and to read a missing one.
async function isMessageStored(reference) {
  return Boolean(await catchDenial(fetchCurrentDocument(reference), () => null));
}

export function createChatApi({ auth, database }) {
  function updateProfile(fields) {
    return updateDocument(doc(database, 'users', auth.currentUser.uid), fields);
  }

  return {
    /** Repeating an `id` stores nothing more. */
    async sendMessage({ id, clubId, userId, displayName, body }) {
      const reference = doc(database, 'messages', id);
      const fields = { clubId, userId, displayName, body, deleted: false };
      const quotaReference = doc(database, 'messageQuotas', userId);
      const sentTimes = (await fetchCurrentDocument(quotaReference))?.sentTimes ?? {};
      const slotId = selectMessageSlot(sentTimes);
      const quota = { messageId: id, slotId, sentTimes: { [slotId]: serverTimestamp() } };
      const commit = commitWrites(database, (transaction) => {
        transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
        transaction.set(quotaReference, quota, { merge: true });
      });
      await catchDenial(commit, async (error) => {
        if (await isMessageStored(reference)) return;
        throw isMessageQuotaExhausted(sentTimes) ? createMessageLimitError() : error;
      });
    },

    deleteMessage: (messageId) =>
      updateDocument(doc(database, 'messages', messageId), { deleted: true, body: '' }),

    markChatRead: (clubId, readAt) => updateProfile({ [`chatReadAt.${clubId}`]: new Date(readAt) }),

    blockUser: (userId) => updateProfile({ blockedUserIds: arrayUnion(userId) }),

    unblockUser: (userId) => updateProfile({ blockedUserIds: arrayRemove(userId) }),
  };
}
