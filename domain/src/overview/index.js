export {
  NO_LEAGUE_FILTER,
  calculateBuyInFigures,
  filterOverviewTournaments,
  formatRecordedAmount,
  listLeagueFigures,
  listPlayerFigures,
  listRecordedCurrencies,
  listTournamentFigures,
} from './figures.js';
export { MAX_SUMMARY_PAGE_COUNT, buildSummaryPages, readSummaryPages } from './summaryPages.js';
export { buildBuyInTimeline } from './timeline.js';
