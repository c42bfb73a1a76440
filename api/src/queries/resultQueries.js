import { buildStandingsId } from '@feltnight/domain';
import { collection, doc, query, where } from 'firebase/firestore';

export const resultQueries = {
  standings: (database, { clubId, leagueId }) =>
    doc(database, 'standings', buildStandingsId(clubId, leagueId)),

  clubSummary: (database, { clubId }) => doc(database, 'clubSummaries', clubId),

  ownFinishes: (database, { userId }) =>
    query(
      collection(database, 'registrations'),
      where('userId', '==', userId),
      where('finishedAt', '>', new Date(0)),
    ),
};
