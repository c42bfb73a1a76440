import { DAY_MS, LIMITS } from '@feltnight/domain/common';
import { buildMembershipEndNotification } from '@feltnight/domain/notifications';
import { getDocument, recordAttempt } from '../common/index.js';
import { queueNews, writeNews } from '../news/queueNews.js';
import { pushToProfiles } from './notifyMembers.js';

const END_STATUSES = ['declined', 'removed'];

// A request can be cancelled and made again, and each one mails every organiser.
async function notifyOfJoinRequest({ database }, { eventId, membership: { clubId, userId } }) {
  const news = { id: `request-${eventId}`, type: 'joinRequest', clubId, actorId: userId };
  const limit = {
    key: `join-request:${clubId}:${userId}`,
    maxCount: LIMITS.maxJoinRequestNotificationsPerDay,
    windowMs: DAY_MS,
  };
  try {
    await database.runTransaction(async (transaction) => {
      // A repeated event must not count against the limit.
      if (await getDocument(database.doc(`news/${news.id}`), transaction)) return;
      await recordAttempt(database, limit, transaction);
      writeNews(database, news, transaction);
    });
  } catch (error) {
    if (error.code !== 'rate-limited') throw error;
  }
}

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
  if (!after) return;
  const { database } = services;
  const { clubId, userId, status } = after;
  const wasPending = before?.status === 'pending';
  if (status === 'pending' && !wasPending) {
    await notifyOfJoinRequest(services, { eventId, membership: after });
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
