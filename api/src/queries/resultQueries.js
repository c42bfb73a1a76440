import { buildStandingsId } from '@feltnight/domain/common';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { defineCountQuery, defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';

// Twenty years of weekly tournaments.
const MAX_FINISH_COUNT = 1040;

export const STANDINGS_QUERY = defineQuery('standings', (database, { clubId, leagueId }) =>
  doc(database, 'standings', buildStandingsId(clubId, leagueId)),
);

export const LEAGUE_RESULTS_QUERY = defineQuery('leagueResults', (database, { clubId, leagueId }) =>
  queryClub(
    database,
    'tournaments',
    clubId,
    where('state', '==', 'finished'),
    where('leagueId', '==', leagueId),
  ),
);

function queryLeagueTournaments(database, { clubId, leagueId }, ...constraints) {
  return queryClub(
    database,
    'tournaments',
    clubId,
    where('state', 'in', ['scheduled', 'running', 'paused', 'finished']),
    where('leagueId', '==', leagueId),
    ...constraints,
  );
}

/** The length of a season. It is counted again when the season's last tournament changes. */
export const LEAGUE_TOURNAMENT_COUNT_QUERY = defineCountQuery('leagueTournamentCount', {
  buildCountedTarget: queryLeagueTournaments,
  buildTarget: (database, params) =>
    queryLeagueTournaments(database, params, orderBy('startsAt', 'desc'), limit(1)),
});

export const CLUB_SUMMARY_QUERY = defineQuery('clubSummary', (database, { clubId }) =>
  doc(database, 'clubSummaries', clubId),
);

export const OWN_FINISHES_QUERY = defineQuery('ownFinishes', (database, { userId }) =>
  query(
    collection(database, 'registrations'),
    where('userId', '==', userId),
    where('finishedAt', '>', new Date(0)),
  ),
);

export const PLAYER_FINISHES_QUERY = defineQuery(
  'playerFinishes',
  (database, { clubId, playerId }) =>
    queryClub(
      database,
      'registrations',
      clubId,
      where('playerId', '==', playerId),
      where('finishedAt', '>', new Date(0)),
      orderBy('finishedAt', 'desc'),
      limit(MAX_FINISH_COUNT),
    ),
);
