export { generateLevels } from './generateLevels.js';
export {
  BREAK_DURATION_MIN,
  areLevelsEqual,
  calculateTotalDurationMin,
  createBlindLevel,
  createBreakLevel,
  describeStructureLength,
  findFallingLevelIndex,
  formatRunningTime,
  listPayableSmallBlinds,
  suggestNextLevel,
} from './levels.js';
export { STRUCTURE_PRESETS } from './presets.js';
export {
  SMALLEST_CHIP_VALUES,
  blindStructureSchema,
  structureGeneratorSchema,
} from './structureSchemas.js';
