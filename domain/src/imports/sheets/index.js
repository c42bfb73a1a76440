export { countColumns } from './columnProfiles.js';
export { foldName } from './parseCells.js';
export { formatAdjustmentReasons } from './parseRecord.js';
export * from './parseResults.js';
export * from './proposeMapping.js';
export * from './readSheets.js';
export { applyMeanings } from './resolveMeanings.js';
export * from './roles.js';
