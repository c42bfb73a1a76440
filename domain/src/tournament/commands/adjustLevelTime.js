import { object } from 'yup';
import { resolveClock, setClockPosition } from '../../clock/index.js';
import { createIntegerSchema, LIMITS, MINUTE_MS, RefusalError } from '../../common/index.js';
import { levelIndexSchema } from './common/fieldSchemas.js';
import { getStaleLevelRefusal } from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

const { maxLevelDurationMin } = LIMITS;

function getAdjustedPosition(tournament, deltaMin, nowMs) {
  const { levelIndex, remainingMs } = resolveClock(tournament, nowMs);
  return { levelIndex, remainingMs: remainingMs + deltaMin * MINUTE_MS };
}

function getTimeRefusal({ tournament }, { deltaMin }, { nowMs }) {
  const { remainingMs } = getAdjustedPosition(tournament, deltaMin, nowMs);
  if (remainingMs <= 0) {
    const userMessage = 'Less than a minute is left. Skip the level instead.';
    return new RefusalError('too-little-time', userMessage, { deltaMin, remainingMs });
  }
  if (remainingMs > maxLevelDurationMin * MINUTE_MS) {
    const userMessage = `A level can have at most ${maxLevelDurationMin} minutes left.`;
    return new RefusalError('too-much-time', userMessage, { deltaMin, remainingMs });
  }
  return null;
}

/** Changes the time left. The level keeps its `durationMin`. */
export const adjustLevelTime = {
  schema: object({
    expectedLevelIndex: levelIndexSchema,
    deltaMin: createIntegerSchema('Minutes', {
      min: -maxLevelDurationMin,
      max: maxLevelDurationMin,
    }),
  }),
  states: IN_PROGRESS_STATES,
  isClockOnly: true,
  getRefusal: (state, command, context) =>
    getStaleLevelRefusal(state, command, context) ?? getTimeRefusal(state, command, context),
  apply({ tournament }, { deltaMin }, { nowMs }) {
    const position = getAdjustedPosition(tournament, deltaMin, nowMs);
    return { tournament: setClockPosition(tournament, position, nowMs), details: { deltaMin } };
  },
  describeEvent: ({ deltaMin }) =>
    deltaMin > 0 ? `${deltaMin} min added to the level` : `${-deltaMin} min taken off the level`,
};
