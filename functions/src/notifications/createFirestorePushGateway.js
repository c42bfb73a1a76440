import { DAY_MS, splitIntoChunks } from '@feltnight/domain/common';
import { deleteMatches, getDocument, hashSecret } from '../common/index.js';

// Longer than the 24 hours for which a failed trigger is retried.
const TIME_TO_LIVE_MS = 7 * DAY_MS;
const CHUNK_SIZE = 400;

/**
 * The server side of PushGateway. It delivers through `pushMessages`, one document per token.
 * Phones delete those, so `pushReceipts/{notificationId}` records how far the delivery has come.
 */
export function createFirestorePushGateway(database) {
  const getReceiptReference = (notificationId) => database.doc(`pushReceipts/${notificationId}`);
  const calculateExpiry = () => new Date(Date.now() + TIME_TO_LIVE_MS);

  function writeChunk(notificationId, pushMessages, { isLastChunk }) {
    const receiptReference = getReceiptReference(notificationId);
    return database.runTransaction(async (transaction) => {
      const receipt = await getDocument(receiptReference, transaction);
      if (receipt?.isClosed) return;
      const unsentMessages = pushMessages.filter(({ id }) => id > (receipt?.lastSentId ?? ''));
      if (unsentMessages.length === 0) return;

      const expiresAt = calculateExpiry();
      unsentMessages.forEach(({ id, ...fields }) =>
        transaction.set(database.doc(`pushMessages/${id}`), {
          ...fields,
          createdAt: new Date(),
          expiresAt,
        }),
      );
      const lastSentId = unsentMessages.at(-1).id;
      transaction.set(receiptReference, { lastSentId, isClosed: isLastChunk, expiresAt });
    });
  }

  return {
    /**
     * Sends `{ title, body, data }` to each `{ userId, token }` of `recipients`. A repeated
     * `notificationId` reaches only the recipients that an interrupted call did not.
     */
    async sendPushMessages({ notificationId, recipients, notification }) {
      const pushMessages = recipients
        .map(({ userId, token }) => {
          const id = hashSecret(`${notificationId}/${userId}/${token}`);
          return { id, notificationId, userId, token, ...notification };
        })
        .sort((first, second) => (first.id < second.id ? -1 : 1));
      const chunks = splitIntoChunks(pushMessages, CHUNK_SIZE);
      for (const chunk of chunks) {
        await writeChunk(notificationId, chunk, { isLastChunk: chunk === chunks.at(-1) });
      }
    },

    /** Deletes the undelivered copies of a notification, and stops a send that is in progress. */
    async retractPushMessages(notificationId) {
      await getReceiptReference(notificationId).set({
        isClosed: true,
        expiresAt: calculateExpiry(),
      });
      await deleteMatches(
        database.collection('pushMessages').where('notificationId', '==', notificationId),
      );
    },
  };
}
