import { buildMembershipEndNotification } from '@feltnight/domain/notifications';
import { getDocument } from '../common/index.js';
import { queueNews } from '../news/queueNews.js';
import { pushToProfiles } from './notifyMembers.js';

const END_STATUSES = ['declined', 'removed'];

// Not news, which reaches members only.
async function notifyOfMembershipEnd(services, { eventId, membership }) {
  const [profile, currentMembership] = await Promise.all([
    getDocument(services.database.doc(`users/${membership.userId}`)),
    getDocument(services.database.doc(`memberships/${membership.id}`)),
  ]);
  if (!profile || currentMembership?.status !== membership.status) return;
  await pushToProfiles(services, {
    notificationId: `membership-end-${eventId}`,
    profiles: [profile],
    notification: buildMembershipEndNotification(membership),
  });
}

/** Tells the organisers of a request to join, and a user of an approval, a decline or a removal. */
export async function notifyOfMembershipChange(services, { eventId, before, after }) {
  const { database } = services;
  const { clubId, userId, status } = after;
  const wasPending = before?.status === 'pending';
  if (status === 'pending' && !wasPending) {
    await queueNews(database, `request-${eventId}`, {
      type: 'joinRequest',
      clubId,
      actorId: userId,
    });
  } else if (status === 'active' && wasPending) {
    await queueNews(database, `approval-${eventId}`, {
      type: 'approval',
      clubId,
      userIds: [userId],
    });
  } else if (before && before.status !== status && END_STATUSES.includes(status)) {
    await notifyOfMembershipEnd(services, { eventId, membership: after });
  }
}
