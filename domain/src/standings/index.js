export {
  calculateStandings,
  groupResultsByPlayer,
  listPlayerResults,
  sortChronologically,
} from './calculateStandings.js';
export {
  calculateRankChange,
  describeAverage,
  describeBestResult,
  describeGapToLead,
  describeMissingTournaments,
  describeMovement,
  describePlayerRecord,
  describeRankChange,
  describeStandingChange,
  describeStandingsBasis,
  describeTableScope,
} from './describeStandings.js';
export {
  describeChampions,
  describeLeagueSeason,
  describeQualifiers,
  describeSeasonRules,
  findLastQualifiedIndex,
  listChampions,
} from './leagueSeasons.js';
export { calculatePlayerStats } from './playerStats.js';
export {
  buildResultsShareText,
  calculateResultFigures,
  selectPodiumEntries,
} from './tournamentResults.js';
export { isEligible } from './standingRows.js';
export { buildStandingsTable, listPlayerRounds } from './standingsTable.js';
export { calculateLiveStandings, listLiveResults } from './liveStandings.js';
export { calculatePlayerOutlook } from './playerOutlook.js';
export {
  buildUsualInputs,
  formatKnockoutCount,
  listPointsParts,
  listResultDetails,
  listResultPointsParts,
} from './pointsBreakdown.js';
export { isSamePointsSystem, needsRescoring, previewRecalculation } from './recalculation.js';
