import { collection, doc, endAt, orderBy, query, startAt, where } from 'firebase/firestore';
import { queryClub } from './queryClub.js';

export const clubQueries = {
  profile: (database, { userId }) => doc(database, 'users', userId),

  ownMemberships: (database, { userId }) =>
    query(collection(database, 'memberships'), where('userId', '==', userId)),

  club: (database, { clubId }) => doc(database, 'clubs', clubId),

  publicClubs: (database, { startHash, endHash }) =>
    query(
      collection(database, 'clubs'),
      where('visibility', '==', 'public'),
      orderBy('geohash'),
      startAt(startHash),
      endAt(endHash),
    ),

  activeMemberships: (database, { clubId }) =>
    queryClub(database, 'memberships', clubId, where('status', '==', 'active')),

  pendingMemberships: (database, { clubId }) =>
    queryClub(database, 'memberships', clubId, where('status', '==', 'pending')),

  removedMemberships: (database, { clubId }) =>
    queryClub(database, 'memberships', clubId, where('status', '==', 'removed')),

  guests: (database, { clubId }) => queryClub(database, 'guests', clubId),
};
