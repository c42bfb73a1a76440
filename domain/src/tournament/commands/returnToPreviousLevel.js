import { object } from 'yup';
import { levelIndexSchema } from './common/fieldSchemas.js';
import { describeLevel, startLevel } from './common/levelSteps.js';
import { getStaleLevelRefusal } from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

export const returnToPreviousLevel = {
  schema: object({ expectedLevelIndex: levelIndexSchema }),
  states: IN_PROGRESS_STATES,
  isClockOnly: true,
  getRefusal: getStaleLevelRefusal,
  apply: ({ tournament }, { expectedLevelIndex }, { nowMs }) =>
    startLevel(tournament, expectedLevelIndex - 1, nowMs),
  describeEvent: (details) => `Went back to ${describeLevel(details)}`,
};
