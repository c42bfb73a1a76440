import { buildStandingsId } from '@feltnight/domain/common';
import { collection, doc, query, where } from 'firebase/firestore';
import { defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';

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
