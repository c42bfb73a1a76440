import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import { queryClub } from './queryClub.js';
import { selectPage } from './selectPage.js';

function queryTournaments(database, clubId, states, ...constraints) {
  return queryClub(database, 'tournaments', clubId, where('state', 'in', states), ...constraints);
}

export const tournamentQueries = {
  tournament: (database, { tournamentId }) => doc(database, 'tournaments', tournamentId),

  openTournaments: (database, { clubId }) =>
    queryTournaments(database, clubId, ['scheduled', 'running', 'paused'], orderBy('startsAt')),

  draftTournaments: (database, { clubId }) =>
    queryTournaments(database, clubId, ['draft'], orderBy('startsAt')),

  finishedTournaments: (database, { clubId, ...page }) =>
    queryTournaments(database, clubId, ['finished'], ...selectPage('startsAt', page)),

  cancelledTournaments: (database, { clubId, ...page }) =>
    queryTournaments(database, clubId, ['cancelled'], ...selectPage('startsAt', page)),

  registrations: (database, { clubId, tournamentId }) =>
    queryClub(database, 'registrations', clubId, where('tournamentId', '==', tournamentId)),

  ownRegistrations: (database, { userId }) =>
    query(
      collection(database, 'registrations'),
      where('userId', '==', userId),
      where('status', '==', 'registered'),
    ),

  tournamentEvents: (database, { clubId, tournamentId, ...page }) =>
    queryClub(
      database,
      'tournamentEvents',
      clubId,
      where('tournamentId', '==', tournamentId),
      ...selectPage('createdAt', page),
    ),

  leagues: (database, { clubId }) =>
    queryClub(database, 'leagues', clubId, orderBy('startDate', 'desc')),

  blindStructures: (database, { clubId }) => queryClub(database, 'blindStructures', clubId),
};
