import { doc, limit, orderBy, where } from 'firebase/firestore';
import { defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';
import { selectPage } from './selectPage.js';

// Firestore's limit for a `not-in` filter.
const MAX_EXCLUDED_USER_COUNT = 10;

export const MESSAGE_QUERY = defineQuery('message', (database, { messageId }) =>
  doc(database, 'messages', messageId),
);

export const LATEST_MESSAGES_QUERY = defineQuery(
  'latestMessages',
  (database, { clubId, ...page }) =>
    queryClub(database, 'messages', clubId, ...selectPage('createdAt', page)),
);

/** Only the last 10 of `excludedUserIds`, which must not be empty, are excluded. */
export const UNREAD_MESSAGES_QUERY = defineQuery(
  'unreadMessages',
  (database, { clubId, readAt, excludedUserIds, maxCount }) =>
    queryClub(
      database,
      'messages',
      clubId,
      // `readAt` is in milliseconds, while stored timestamps have microseconds.
      where('createdAt', '>=', new Date(readAt + 1)),
      where('userId', 'not-in', excludedUserIds.slice(-MAX_EXCLUDED_USER_COUNT)),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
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
