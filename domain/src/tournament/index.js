export {
  COMMAND_TYPES,
  applyCommand,
  commandSchema,
  describeEvent,
  describeUndo,
  getCommandRefusal,
  getExpiryRefusal,
  isClockCommand,
  isDeferrable,
  needsPointsSystem,
  pinCommand,
} from './commands/index.js';
export {
  buildEntry,
  buildRegistration,
  calculateAverageStack,
  convertToBigBlinds,
  filterByStatus,
  findEntrant,
  findRegistration,
  isEntrant,
  listEliminatedPlayers,
  listEntrants,
  listRemainingPlayers,
  summarizeEntries,
} from './entries.js';
export { listEntryWindows } from './entryWindows.js';
export { describeFormulaFailures, getFormulaRefusal } from './formulaRefusal.js';
export { listKnockouts } from './knockouts.js';
export { buildRanking, listKnockoutOrder, listRankedPositions, listWinners } from './ranking.js';
export {
  MAX_KNOCKOUT_COUNT,
  adjustmentSchema,
  buildResult,
  countEntrants,
  getResultsVersion,
  listPointsInputs,
  resultSchema,
  scoreResults,
  storeResults,
} from './results.js';
export { buildUnplannedTournament } from './unplannedTournament.js';
export { withdrawPlayers } from './commands/common/playerUpdates.js';
