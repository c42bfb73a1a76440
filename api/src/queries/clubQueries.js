import { collection, doc, endAt, orderBy, query, startAt, where } from 'firebase/firestore';
import { defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';

export const PROFILE_QUERY = defineQuery('profile', (database, { userId }) =>
  doc(database, 'users', userId),
);

export const OWN_MEMBERSHIPS_QUERY = defineQuery('ownMemberships', (database, { userId }) =>
  query(collection(database, 'memberships'), where('userId', '==', userId)),
);

export const CLUB_QUERY = defineQuery('club', (database, { clubId }) =>
  doc(database, 'clubs', clubId),
);

export const PUBLIC_CLUBS_QUERY = defineQuery('publicClubs', (database, { startHash, endHash }) =>
  query(
    collection(database, 'clubs'),
    where('visibility', '==', 'public'),
    orderBy('geohash'),
    startAt(startHash),
    endAt(endHash),
  ),
);

export const ACTIVE_MEMBERSHIPS_QUERY = defineQuery('activeMemberships', (database, { clubId }) =>
  queryClub(database, 'memberships', clubId, where('status', '==', 'active')),
);

export const PENDING_MEMBERSHIPS_QUERY = defineQuery('pendingMemberships', (database, { clubId }) =>
  queryClub(database, 'memberships', clubId, where('status', '==', 'pending')),
);

export const REMOVED_MEMBERSHIPS_QUERY = defineQuery('removedMemberships', (database, { clubId }) =>
  queryClub(database, 'memberships', clubId, where('status', '==', 'removed')),
);

export const GUESTS_QUERY = defineQuery('guests', (database, { clubId }) =>
  queryClub(database, 'guests', clubId),
);

export const INVITATIONS_QUERY = defineQuery('invitations', (database, { clubId }) =>
  queryClub(database, 'invitations', clubId),
);

export const HOUSE_RULES_QUERY = defineQuery('houseRules', (database, { clubId }) =>
  doc(database, 'houseRules', clubId),
);
