export {
  getLevelEndTime,
  getLevelIndexAt,
  getLevelsVersion,
  setClockPosition,
  storeResolvedClock,
} from './clockPosition.js';
export { indexLevels, levelsSchema } from './levelSchemas.js';
export {
  calculateLevelOffsetsMin,
  getLevelDurationMs,
  getLevelNumber,
  isInProgress,
  resolveClock,
} from './resolveClock.js';
