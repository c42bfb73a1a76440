import { collection, doc, orderBy, query, where } from 'firebase/firestore';
import { defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';
import { selectPage } from './selectPage.js';

function queryTournaments(database, clubId, states, ...constraints) {
  return queryClub(database, 'tournaments', clubId, where('state', 'in', states), ...constraints);
}

export const TOURNAMENT_QUERY = defineQuery('tournament', (database, { tournamentId }) =>
  doc(database, 'tournaments', tournamentId),
);

export const OPEN_TOURNAMENTS_QUERY = defineQuery('openTournaments', (database, { clubId }) =>
  queryTournaments(database, clubId, ['scheduled', 'running', 'paused'], orderBy('startsAt')),
);

export const DRAFT_TOURNAMENTS_QUERY = defineQuery('draftTournaments', (database, { clubId }) =>
  queryTournaments(database, clubId, ['draft'], orderBy('startsAt')),
);

export const SERIES_TOURNAMENTS_QUERY = defineQuery(
  'seriesTournaments',
  (database, { clubId, seriesId }) =>
    queryClub(database, 'tournaments', clubId, where('seriesId', '==', seriesId)),
);

export const FINISHED_TOURNAMENTS_QUERY = defineQuery(
  'finishedTournaments',
  (database, { clubId, ...page }) =>
    queryTournaments(database, clubId, ['finished'], ...selectPage('startsAt', page)),
);

export const CANCELLED_TOURNAMENTS_QUERY = defineQuery(
  'cancelledTournaments',
  (database, { clubId, ...page }) =>
    queryTournaments(database, clubId, ['cancelled'], ...selectPage('startsAt', page)),
);

export const REGISTRATIONS_QUERY = defineQuery(
  'registrations',
  (database, { clubId, tournamentId }) =>
    queryClub(database, 'registrations', clubId, where('tournamentId', '==', tournamentId)),
);

export const OWN_REGISTRATIONS_QUERY = defineQuery('ownRegistrations', (database, { userId }) =>
  query(
    collection(database, 'registrations'),
    where('userId', '==', userId),
    where('status', 'in', ['registered', 'playing']),
  ),
);

export const TOURNAMENT_EVENTS_QUERY = defineQuery(
  'tournamentEvents',
  (database, { clubId, tournamentId, ...page }) =>
    queryClub(
      database,
      'tournamentEvents',
      clubId,
      where('tournamentId', '==', tournamentId),
      ...selectPage('createdAt', page),
    ),
);

export const LEAGUES_QUERY = defineQuery('leagues', (database, { clubId }) =>
  queryClub(database, 'leagues', clubId, orderBy('startDate', 'desc')),
);

export const BLIND_STRUCTURES_QUERY = defineQuery('blindStructures', (database, { clubId }) =>
  queryClub(database, 'blindStructures', clubId),
);
