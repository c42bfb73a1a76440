import { doc, limit, orderBy, where } from 'firebase/firestore';
import { defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';

function queryMessages(database, clubId, ...constraints) {
  return queryClub(database, 'messages', clubId, orderBy('createdAt', 'desc'), ...constraints);
}

// `fromAt` and `untilAt` are inclusive epoch milliseconds. Stored timestamps have microseconds.
const whereFrom = (fromAt) => where('createdAt', '>=', new Date(fromAt));
const whereUntil = (untilAt) => where('createdAt', '<', new Date(untilAt + 1));

export const MESSAGE_QUERY = defineQuery('message', (database, { messageId }) =>
  doc(database, 'messages', messageId),
);

export const LATEST_MESSAGES_QUERY = defineQuery(
  'latestMessages',
  (database, { clubId, maxCount }) => queryMessages(database, clubId, limit(maxCount)),
);

export const MESSAGES_FROM_QUERY = defineQuery('messagesFrom', (database, { clubId, fromAt }) =>
  queryMessages(database, clubId, whereFrom(fromAt)),
);

export const MESSAGES_UNTIL_QUERY = defineQuery(
  'messagesUntil',
  (database, { clubId, untilAt, maxCount }) =>
    queryMessages(database, clubId, whereUntil(untilAt), limit(maxCount)),
);

export const UNREAD_MESSAGES_QUERY = defineQuery(
  'unreadMessages',
  (database, { clubId, readAt, maxCount }) =>
    queryMessages(database, clubId, whereFrom(readAt + 1), limit(maxCount)),
);

export const MESSAGE_REPORTS_QUERY = defineQuery('messageReports', (database, { clubId }) =>
  queryClub(database, 'messageReports', clubId),
);

export const ORGANISER_MEMBERSHIPS_QUERY = defineQuery(
  'organiserMemberships',
  (database, { clubId }) =>
    queryClub(
      database,
      'memberships',
      clubId,
      where('status', '==', 'active'),
      where('role', '==', 'organiser'),
    ),
);
