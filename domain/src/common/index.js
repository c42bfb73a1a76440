export {
  BUY_IN_LIMIT_MESSAGE,
  CURRENCIES,
  convertToMajorUnits,
  exceedsBuyInLimit,
  formatAmount,
  formatAmountInput,
  formatBuyIn,
  formatBuyInTotal,
  getMinorUnitDigits,
  parseAmount,
} from './amounts.js';
export { assertSettings } from './assertSettings.js';
export {
  capitalizeText,
  createRange,
  groupBy,
  joinDisplayNames,
  joinNames,
  normalizeSearchText,
  sortByDisplayName,
  splitIntoChunks,
  sumBy,
} from './collections.js';
export {
  FORMER_PLAYER_NAME,
  createDisplayNameSchema,
  displayNameSchema,
  isVisibleName,
  normalizeDisplayName,
} from './displayNames.js';
export {
  buildMembershipId,
  buildRegistrationId,
  buildStandingsId,
  convertTimestampsToMillis,
  isOrganiser,
  isPlainObject,
} from './documents.js';
export { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';
export {
  INVALID_REQUEST_MESSAGE,
  RefusalError,
  createInvalidRequestError,
  createNotMemberError,
  createOfflineError,
  createTimeoutError,
  createUnconfirmedError,
  describeError,
  isConnectionError,
} from './errors.js';
export {
  describeTimeZone,
  formatDate,
  formatSharedDateTime,
  getDeviceTimeZone,
} from './formatDates.js';
export {
  countPointsDecimals,
  formatBlinds,
  formatCount,
  formatCountdown,
  formatDuration,
  formatNumber,
  formatOrdinal,
  formatPoints,
  formatPointsGain,
} from './formatNumbers.js';
export {
  MAX_FORM_SUBMIT_COUNT,
  castFormValues,
  compareFormValues,
  formHistorySchema,
  mergeFormValues,
} from './formMerge.js';
export { hashText } from './hashText.js';
export { LIMITS, REQUEST_TIMEOUT_MS } from './limits.js';
export { hasAtMostDecimals, parseNumber } from './parseNumber.js';
export { createRandomGenerator, pickRandomItem, shuffleItems } from './random.js';
export {
  DISPLAY_NAME_LENGTHS,
  clubIdSchema,
  convertBlankToNull,
  createIntegerSchema,
  createNumberSchema,
  createTextSchema,
  createTextTransform,
  idSchema,
  trimText,
} from './schemas.js';
export { validateInput } from './validateInput.js';
