export { generateLevels } from './generateLevels.js';
export {
  areLevelsEqual,
  calculateTotalDurationMin,
  createBreakLevel,
  describeStructureLength,
  findFallingLevelIndex,
  formatRunningTime,
  suggestNextLevel,
} from './levels.js';
export { STRUCTURE_PRESETS } from './presets.js';
export {
  SMALLEST_CHIP_VALUES,
  blindStructureSchema,
  structureGeneratorSchema,
} from './structureSchemas.js';
