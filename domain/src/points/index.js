export { inspectFormula } from './formula/checkFormula.js';
export * from './formula/formulaNames.js';
export { FORMULA_FUNCTIONS, FORMULA_VARIABLES } from './formula/language.js';
export * from './inferPointsSystem.js';
export * from './points.js';
export * from './presets.js';
export * from './rounding.js';
export * from './pointsSystemSchema.js';
export * from './describePoints.js';
