import { doc, limit, orderBy, where } from 'firebase/firestore';
import { queryClub } from './queryClub.js';

function queryMessages(database, clubId, ...constraints) {
  return queryClub(database, 'messages', clubId, orderBy('createdAt', 'desc'), ...constraints);
}

// `fromAt` and `untilAt` are inclusive epoch milliseconds. Stored timestamps have microseconds.
const whereFrom = (fromAt) => where('createdAt', '>=', new Date(fromAt));
const whereUntil = (untilAt) => where('createdAt', '<', new Date(untilAt + 1));

export const chatQueries = {
  message: (database, { messageId }) => doc(database, 'messages', messageId),

  latestMessages: (database, { clubId, maxCount }) =>
    queryMessages(database, clubId, limit(maxCount)),

  messagesFrom: (database, { clubId, fromAt }) =>
    queryMessages(database, clubId, whereFrom(fromAt)),

  messagesUntil: (database, { clubId, untilAt, maxCount }) =>
    queryMessages(database, clubId, whereUntil(untilAt), limit(maxCount)),

  unreadMessages: (database, { clubId, readAt, maxCount }) =>
    queryMessages(database, clubId, whereFrom(readAt + 1), limit(maxCount)),

  messageReports: (database, { clubId }) => queryClub(database, 'messageReports', clubId),

  organiserMemberships: (database, { clubId }) =>
    queryClub(
      database,
      'memberships',
      clubId,
      where('status', '==', 'active'),
      where('role', '==', 'organiser'),
    ),
};
