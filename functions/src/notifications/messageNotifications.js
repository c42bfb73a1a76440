import { HOUR_MS, isOrganiser } from '@feltnight/domain/common';
import { buildMessageNotification } from '@feltnight/domain/notifications';
import { deleteMessageReports } from '../chat/index.js';
import { getDocument, getMembershipReference } from '../common/index.js';
import { notifyMembers } from './notifyMembers.js';

// A restored backup creates old messages again, which must not be announced.
const MAX_MESSAGE_AGE_MS = HOUR_MS;

const buildNotificationId = (message) => `message-${message.id}`;

async function notifyOfMessage(services, messageId) {
  // The event holds the message as it was written. It may have been deleted since.
  const message = await getDocument(services.database.doc(`messages/${messageId}`));
  if (!message || message.deleted) return;
  const senderReference = getMembershipReference(services.database, message.clubId, message.userId);
  const isFromOrganiser = isOrganiser(await getDocument(senderReference));
  await notifyMembers(services, {
    notificationId: buildNotificationId(message),
    clubId: message.clubId,
    toggleName: 'notifyMessages',
    buildNotification: (club) => buildMessageNotification(club, message, { isFromOrganiser }),
  });
}

/** Notifies the club of a new message, and removes the notifications and reports of a deleted one. */
export async function handleMessageChange(services, { before, after }) {
  if (!before) {
    if (Date.now() - after.createdAt < MAX_MESSAGE_AGE_MS) {
      await notifyOfMessage(services, after.id);
    }
  } else if (!before.deleted && (!after || after.deleted)) {
    await services.pushGateway.retractPushMessages(buildNotificationId(before));
    await deleteMessageReports(services.database, before.id);
  }
}
