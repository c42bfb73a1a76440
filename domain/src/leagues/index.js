export {
  countDaysBetween,
  findFeaturedLeague,
  findRecentlyClosedLeague,
  getClubDate,
  getLeaguePhase,
} from './leaguePhases.js';
