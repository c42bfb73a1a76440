import { buildClubPath } from '../../navigation/clubContext.js';

/** Returns the path of a league's standings, or of the all-time table without `leagueId`. */
export function buildStandingsPath(clubId, leagueId) {
  const path = buildClubPath(clubId, 'standings');
  return leagueId ? `${path}?league=${leagueId}` : path;
}
