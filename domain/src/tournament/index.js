export {
  COMMAND_EXPIRY_MS,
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
  updateRegistration,
} from './entries.js';
export { describeClosedWindow, listEntryWindows } from './entryWindows.js';
export { getFormulaRefusal } from './formulaRefusal.js';
export {
  assignKnockoutCredit,
  buildFollowingOrder,
  buildNextOrder,
  buildUntimedOrder,
  changeBuyInCount,
  compareOrders,
  findKnockout,
  isTiedOrder,
  listAllKnockouts,
  listKnockouts,
  removeEliminators,
  setKnockout,
} from './knockouts.js';
export {
  assignPositions,
  buildRanking,
  listKnockoutOrder,
  listRankedPositions,
  listWinners,
} from './ranking.js';
export {
  CORRECTABLE_FIELDS,
  MAX_ADJUSTMENT_COUNT,
  MAX_KNOCKOUT_COUNT,
  UNFINISHED_REGISTRATION_FIELDS,
  adjustmentSchema,
  buildResult,
  countEntrants,
  getResultsVersion,
  listPointsInputs,
  listResults,
  resultSchema,
  scoreResults,
  storeResults,
} from './results.js';
export { buildUnplannedTournament } from './unplannedTournament.js';
export { withdrawPlayers } from './commands/common/playerUpdates.js';
