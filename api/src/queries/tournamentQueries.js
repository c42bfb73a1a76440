import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { queryClub } from './queryClub.js';

function queryTournaments(database, clubId, states, ...constraints) {
  return queryClub(database, 'tournaments', clubId, where('state', 'in', states), ...constraints);
}

export const tournamentQueries = {
  tournament: (database, { tournamentId }) => doc(database, 'tournaments', tournamentId),

  openTournaments: (database, { clubId }) =>
    queryTournaments(database, clubId, ['scheduled', 'running', 'paused'], orderBy('startsAt')),

  draftTournaments: (database, { clubId }) =>
    queryTournaments(database, clubId, ['draft'], orderBy('startsAt')),

  finishedTournaments: (database, { clubId, maxCount }) =>
    queryTournaments(database, clubId, ['finished'], orderBy('startsAt', 'desc'), limit(maxCount)),

  cancelledTournaments: (database, { clubId, maxCount }) =>
    queryTournaments(database, clubId, ['cancelled'], orderBy('startsAt', 'desc'), limit(maxCount)),

  registrations: (database, { clubId, tournamentId }) =>
    queryClub(database, 'registrations', clubId, where('tournamentId', '==', tournamentId)),

  ownRegistrations: (database, { userId }) =>
    query(
      collection(database, 'registrations'),
      where('userId', '==', userId),
      where('status', '==', 'registered'),
    ),

  tournamentEvents: (database, { clubId, tournamentId, maxCount }) =>
    queryClub(
      database,
      'tournamentEvents',
      clubId,
      where('tournamentId', '==', tournamentId),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),

  leagues: (database, { clubId }) =>
    queryClub(database, 'leagues', clubId, orderBy('startDate', 'desc')),

  blindStructures: (database, { clubId }) => queryClub(database, 'blindStructures', clubId),
};
