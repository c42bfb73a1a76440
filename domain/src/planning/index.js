export {
  addCalendarDays,
  convertMillisToZonedTime,
  convertZonedTimeToMillis,
  findShiftedTime,
  formatCalendarDate,
} from './clubTime.js';
export { buildNewLeagueForm, buildNextLeagueForm, convertLeagueToForm } from './leagueForms.js';
export {
  closeLeagueRequestSchema,
  leagueIdsSchema,
  leagueSchema,
  recalculateLeagueRequestSchema,
  saveLeagueRequestSchema,
  undoRecalculationRequestSchema,
} from './leagueSchemas.js';
export { createDateSchema, isValidCalendarDate } from './planningSchemas.js';
export {
  DEFAULT_START_TIME,
  buildDuplicateTournamentForm,
  buildNewTournamentForm,
  convertFormToTournament,
  convertTournamentToForm,
  findLeagueIdForDate,
  isLeagueSelectable,
  isPlanned,
  isTournamentEditable,
  keepsOwnLevels,
} from './tournamentForms.js';
export {
  cancelSeriesRequestSchema,
  saveStructureRequestSchema,
  saveTournamentRequestSchema,
  seriesRequestSchema,
  structureIdsSchema,
  tournamentFormSchema,
  tournamentIdsSchema,
} from './requestSchemas.js';
export { describePointsMultiplier, listTournamentRules } from './describeRules.js';
export {
  DEFAULT_RECURRENCE,
  applyEditToLaterTournament,
  buildSeriesTournamentId,
  listFrequencyOptions,
  listLaterTournaments,
  listOccurrences,
  recurrenceSchema,
} from './series.js';
export { RULE_FIELD_NAMES, tournamentSchema } from './tournamentSchemas.js';
