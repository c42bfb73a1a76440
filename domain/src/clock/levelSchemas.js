import { array, boolean, object } from 'yup';
import { createIntegerSchema, createTextSchema, LIMITS } from '../common/index.js';

function createChipSchema(label, min) {
  return createIntegerSchema(label, { min, max: LIMITS.maxChipCount }).when('isBreak', {
    is: true,
    then: (schema) =>
      schema
        .min(0)
        .default(0)
        .transform(() => 0),
  });
}

const levelSchema = object({
  isBreak: boolean().default(false),
  durationMin: createIntegerSchema('Minutes', { min: 1, max: LIMITS.maxLevelDurationMin }),
  smallBlind: createChipSchema('Small blind', 1),
  bigBlind: createChipSchema('Big blind', 1).test(
    'not-below-small-blind',
    "The big blind can't be below the small blind.",
    (bigBlind, { parent }) => !(bigBlind < parent.smallBlind),
  ),
  ante: createChipSchema('Ante', 0),
  note: createTextSchema('Note', { minLength: 0, maxLength: LIMITS.maxTitleLength }),
});

export const levelsSchema = array(levelSchema.required())
  .required('Add at least one level.')
  .min(1, 'Add at least one level.')
  .max(LIMITS.maxLevelCount, `A structure can have at most ${LIMITS.maxLevelCount} levels.`)
  .test(
    'no-outer-break',
    "The first and last levels can't be breaks.",
    (levels) => !levels?.[0]?.isBreak && !levels?.[levels.length - 1]?.isBreak,
  );

/** Sets each level's stored `index` to its position in `levels`. */
export function indexLevels(levels) {
  return levels.map((level, index) => ({ ...level, index }));
}
