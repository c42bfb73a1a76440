import { array, mixed, object } from 'yup';
import {
  getLevelsVersion,
  indexLevels,
  levelsSchema,
  storeResolvedClock,
} from '../../clock/index.js';
import { LIMITS, RefusalError, validateInput } from '../../common/index.js';
import { levelIndexSchema, versionSchema } from './common/fieldSchemas.js';
import { getStaleLevelRefusal } from './common/refusals.js';
import { IN_PROGRESS_STATES } from './common/states.js';

function getVersionRefusal({ tournament }, { expectedVersion }) {
  const version = getLevelsVersion(tournament);
  if (version === (expectedVersion ?? version)) return null;
  const userMessage = 'Another organiser has changed the later levels. Check them and try again.';
  return new RefusalError('stale-levels', userMessage, { expectedVersion, version });
}

/** Replaces the levels after `expectedLevelIndex`. `expectedVersion` is a `getLevelsVersion`. */
export const updateFutureLevels = {
  schema: object({
    expectedLevelIndex: levelIndexSchema,
    expectedVersion: versionSchema,
    // `apply` validates `levels` together with the levels that have started.
    levels: array(mixed())
      .required('The levels are missing.')
      .max(LIMITS.maxLevelCount, `A structure can have at most ${LIMITS.maxLevelCount} levels.`),
  }),
  states: IN_PROGRESS_STATES,
  isClockOnly: true,
  getRefusal: (state, command, context) =>
    getStaleLevelRefusal(state, command, context) ?? getVersionRefusal(state, command),
  apply({ tournament }, command, { nowMs }) {
    const startedLevels = tournament.levels.slice(0, command.expectedLevelIndex + 1);
    const levels = indexLevels(validateInput(levelsSchema, [...startedLevels, ...command.levels]));
    return { tournament: { ...storeResolvedClock(tournament, nowMs), levels } };
  },
  describeEvent: () => 'Later levels changed',
};
