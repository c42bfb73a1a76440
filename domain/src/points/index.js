export { inspectFormula } from './formula/checkFormula.js';
export { listUnknownNames, listUsedVariables, replaceNames } from './formula/formulaNames.js';
export { FORMULA_FUNCTIONS, FORMULA_VARIABLES } from './formula/language.js';
export { inferPointsSystem, listPointsMismatches } from './inferPointsSystem.js';
export {
  calculatePoints,
  calculatePointsParts,
  selectPointsSystem,
  sumAdjustments,
} from './points.js';
export { DEFAULT_POINTS_TABLE, POINTS_PRESETS, findPointsPreset } from './presets.js';
export { convertToHundredths, roundHalfUp, roundPoints } from './rounding.js';
export { pointsSystemSchema } from './pointsSystemSchema.js';
export { describePointsSystem, listExamplePoints } from './describePoints.js';
