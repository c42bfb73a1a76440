import { buildStandingsId } from '@feltnight/domain';
import { collection, doc, query, where } from 'firebase/firestore';
import { queryClub } from './queryClub.js';

export const resultQueries = {
  standings: (database, { clubId, leagueId }) =>
    doc(database, 'standings', buildStandingsId(clubId, leagueId)),

  leagueResults: (database, { clubId, leagueId }) =>
    queryClub(
      database,
      'tournaments',
      clubId,
      where('state', '==', 'finished'),
      where('leagueId', '==', leagueId),
    ),

  clubSummary: (database, { clubId }) => doc(database, 'clubSummaries', clubId),

  ownFinishes: (database, { userId }) =>
    query(
      collection(database, 'registrations'),
      where('userId', '==', userId),
      where('finishedAt', '>', new Date(0)),
    ),
};
