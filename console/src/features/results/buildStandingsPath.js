import { buildClubPath } from '../../navigation/clubContext.js';

export const ALL_TIME_PARAM = 'all-time';

/** Returns the path of a league's standings, or of the all-time table without `leagueId`. */
export function buildStandingsPath(clubId, leagueId) {
  return `${buildClubPath(clubId, 'standings')}?league=${leagueId ?? ALL_TIME_PARAM}`;
}
