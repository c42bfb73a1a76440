import { boolean, number, object } from 'yup';
import { CHIP_VALUES } from '../chips/index.js';
import { levelsSchema } from '../clock/index.js';
import { createIntegerSchema, createTextSchema, LIMITS } from '../common/index.js';

export const SMALLEST_CHIP_VALUES = CHIP_VALUES.filter((value) => value <= 1000);

const MIN_STACK_CHIP_COUNT = 50;

export const blindStructureSchema = object({
  name: createTextSchema('Name', { maxLength: LIMITS.maxTitleLength }),
  levels: levelsSchema,
});

export const structureGeneratorSchema = object({
  playerCount: createIntegerSchema('Players', {
    min: LIMITS.minPlayerCount,
    max: LIMITS.maxPlayerCount,
  }),
  startingStack: createIntegerSchema('Starting stack', {
    min: MIN_STACK_CHIP_COUNT,
    max: 1_000_000,
  }).test(
    'enough-chips',
    `The stack must be at least ${MIN_STACK_CHIP_COUNT} times the smallest chip.`,
    (startingStack, { parent }) => !(startingStack < parent.smallestChip * MIN_STACK_CHIP_COUNT),
  ),
  smallestChip: number().required().oneOf(CHIP_VALUES, 'Choose a chip value.'),
  targetDurationMin: createIntegerSchema('Target length', { min: 60, max: 720 }),
  hasAntes: boolean().default(false),
});
