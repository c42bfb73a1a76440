import { queueNews } from '../news/queueNews.js';

/** Tells the organisers of a request to join, and the applicant of its approval. */
export async function notifyOfMembershipChange({ database }, { eventId, before, after }) {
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
  }
}
