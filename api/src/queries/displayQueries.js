import { doc, where } from 'firebase/firestore';
import { defineQuery } from './defineQuery.js';
import { queryClub } from './queryClub.js';

export const DISPLAY_QUERY = defineQuery('display', (database, { displayId }) =>
  doc(database, 'displays', displayId),
);

export const TOURNAMENT_DISPLAYS_QUERY = defineQuery(
  'tournamentDisplays',
  (database, { clubId, tournamentId }) =>
    queryClub(database, 'displays', clubId, where('tournamentId', '==', tournamentId)),
);

export const LEAGUE_QUERY = defineQuery('league', (database, { leagueId }) =>
  doc(database, 'leagues', leagueId),
);
