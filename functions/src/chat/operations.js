import { clubIdSchema, idSchema, RefusalError } from '@feltnight/domain/common';
import { getClubDocument } from '../common/index.js';
import { deleteMessageReports } from './reports.js';

const schema = clubIdSchema.shape({ messageId: idSchema });

function reportMessage({ database }, { clubId, messageId }, { userId }) {
  return database.runTransaction(async (transaction) => {
    const message = await getClubDocument(
      database.doc(`messages/${messageId}`),
      clubId,
      transaction,
    );
    if (message.userId === userId) {
      throw new RefusalError('own-message', "You can't report your own message.", { messageId });
    }
    if (message.deleted) {
      throw new RefusalError('message-deleted', 'That message has already been deleted.', {
        messageId,
      });
    }
    transaction.set(database.doc(`messageReports/${messageId}_${userId}`), {
      clubId,
      messageId,
      reporterId: userId,
      createdAt: new Date(),
    });
  });
}

async function removeMessage({ database }, { clubId, messageId }) {
  const reference = database.doc(`messages/${messageId}`);
  await getClubDocument(reference, clubId);
  await reference.update({ deleted: true, body: '' });
  await deleteMessageReports(database, messageId);
}

async function dismissMessageReports({ database }, { clubId, messageId }) {
  await getClubDocument(database.doc(`messages/${messageId}`), clubId);
  await deleteMessageReports(database, messageId);
}

export const chatOperations = {
  reportMessage: { access: 'member', schema, execute: reportMessage },
  removeMessage: { access: 'organiser', schema, execute: removeMessage },
  dismissMessageReports: { access: 'organiser', schema, execute: dismissMessageReports },
};
