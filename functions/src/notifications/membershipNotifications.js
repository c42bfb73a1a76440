import { buildApprovalNotification } from '@feltnight/domain/notifications';
import { notifyMembers } from './notifyMembers.js';

/** Tells a user that their request to join was approved. */
export async function notifyOfMembershipChange(services, { eventId, before, after }) {
  if (before?.status !== 'pending' || after?.status !== 'active') return;
  await notifyMembers(services, {
    notificationId: `approval-${eventId}`,
    clubId: after.clubId,
    userIds: [after.userId],
    buildNotification: buildApprovalNotification,
  });
}
