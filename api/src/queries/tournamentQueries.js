import { buildRegistrationId } from '@feltnight/domain/common';
import { OVERDUE_AFTER_MS } from '@feltnight/domain/registration';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { defineCountQuery, defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';
import { selectPage } from './selectPage.js';

function queryTournaments(database, clubId, states, ...constraints) {
  return queryClub(database, 'tournaments', clubId, where('state', 'in', states), ...constraints);
}

export const TOURNAMENT_QUERY = defineQuery('tournament', (database, { tournamentId }) =>
  doc(database, 'tournaments', tournamentId),
);

/**
 * A `group` narrows the list to the `live` tournaments, or to the `maxCount` that are `upcoming`
 * or `overdue` as the listener opens. The time is not a param, so the stored copy keeps its key.
 */
export const OPEN_TOURNAMENTS_QUERY = defineQuery(
  'openTournaments',
  (database, { clubId, group, maxCount }) => {
    const queryStates = (states, ...constraints) =>
      queryTournaments(database, clubId, states, ...constraints);
    if (!group) return queryStates(['scheduled', 'running', 'paused'], orderBy('startsAt'));
    if (group === 'live') return queryStates(['running', 'paused'], orderBy('startsAt'));
    const overdueAt = new Date(Date.now() - OVERDUE_AFTER_MS);
    const [operator, direction] = group === 'upcoming' ? ['>', 'asc'] : ['<=', 'desc'];
    return queryStates(
      ['scheduled'],
      where('startsAt', operator, overdueAt),
      orderBy('startsAt', direction),
      limit(maxCount),
    );
  },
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

function queryRegistrations(database, { clubId, tournamentId }, ...constraints) {
  return queryClub(
    database,
    'registrations',
    clubId,
    where('tournamentId', '==', tournamentId),
    ...constraints,
  );
}

export const REGISTRATIONS_QUERY = defineQuery('registrations', (database, params) =>
  queryRegistrations(database, params),
);

// Registering and withdrawing both set `answeredAt`, so either changes the latest answer.
export const REGISTERED_COUNT_QUERY = defineCountQuery('registeredCount', {
  buildCountedTarget: (database, params) =>
    queryRegistrations(database, params, where('status', '==', 'registered')),
  buildTarget: (database, params) =>
    queryRegistrations(database, params, orderBy('answeredAt', 'desc'), limit(1)),
});

export const OWN_REGISTRATION_QUERY = defineQuery(
  'ownRegistration',
  (database, { tournamentId, userId }) =>
    doc(database, 'registrations', buildRegistrationId(tournamentId, userId)),
);

/** The user's latest `maxCount` registrations before a start. */
export const OWN_REGISTRATIONS_QUERY = defineQuery(
  'ownRegistrations',
  (database, { userId, maxCount }) =>
    query(
      collection(database, 'registrations'),
      where('userId', '==', userId),
      where('status', '==', 'registered'),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
);

/** The user's registrations that have a seat. A knockout or a finish clears the seat. */
export const OWN_SEATS_QUERY = defineQuery('ownSeats', (database, { userId }) =>
  query(
    collection(database, 'registrations'),
    where('userId', '==', userId),
    where('tableNo', '>', 0),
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

export const LEAGUES_QUERY = defineQuery('leagues', (database, { clubId, maxCount }) =>
  queryClub(
    database,
    'leagues',
    clubId,
    orderBy('startDate', 'desc'),
    ...(maxCount ? [limit(maxCount)] : []),
  ),
);

export const BLIND_STRUCTURES_QUERY = defineQuery('blindStructures', (database, { clubId }) =>
  queryClub(database, 'blindStructures', clubId),
);
