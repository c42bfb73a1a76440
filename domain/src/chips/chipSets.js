import { array, number, object, string } from 'yup';
import { LIMITS } from '../common/index.js';

export const CHIP_VALUES = [
  1, 2, 5, 10, 20, 25, 50, 100, 200, 250, 500, 1000, 2000, 2500, 5000, 10_000, 20_000, 25_000,
  50_000, 100_000, 250_000, 500_000,
];

/** The keys are the stored colours, and those of `chipColors` in the theme. */
export const CHIP_COLOR_LABELS = {
  white: 'White',
  red: 'Red',
  blue: 'Blue',
  green: 'Green',
  black: 'Black',
  purple: 'Purple',
  yellow: 'Yellow',
  orange: 'Orange',
  pink: 'Pink',
  lightBlue: 'Light blue',
  brown: 'Brown',
  gray: 'Grey',
};

function definePreset(name, colorsByValue) {
  const chipSet = Object.entries(colorsByValue).map(([value, color]) => ({
    value: Number(value),
    color,
  }));
  return { name, chipSet };
}

export const CHIP_SET_PRESETS = [
  definePreset('Tournament', {
    25: 'green',
    100: 'black',
    500: 'purple',
    1000: 'yellow',
    5000: 'orange',
  }),
  definePreset('Five-colour case', {
    5: 'white',
    25: 'red',
    100: 'blue',
    500: 'green',
    1000: 'black',
  }),
  definePreset('Small stacks', { 1: 'white', 5: 'red', 25: 'green', 100: 'black' }),
  definePreset('Deep stacks', {
    100: 'black',
    500: 'purple',
    1000: 'yellow',
    5000: 'orange',
    25_000: 'lightBlue',
  }),
];

export function listChipValues(chipSet) {
  return chipSet.map(({ value }) => value);
}

export function sortChips(chipSet) {
  return [...chipSet].sort((first, second) => first.value - second.value);
}

function hasUniqueField(fieldName) {
  return (chipSet) =>
    !Array.isArray(chipSet) ||
    new Set(chipSet.map((chip) => chip?.[fieldName])).size === chipSet.length;
}

const chipSchema = object({
  value: number().required().oneOf(CHIP_VALUES, 'Choose a chip value.'),
  color: string().required().oneOf(Object.keys(CHIP_COLOR_LABELS), 'Choose a colour.'),
});

/** An empty list means that the club has not described its chips. */
export const chipSetSchema = array(chipSchema)
  .required()
  .max(LIMITS.maxChipSetSize, `A chip set has at most ${LIMITS.maxChipSetSize} values.`)
  .test('unique-values', 'Two chips have the same value.', hasUniqueField('value'))
  .test('unique-colors', 'Two chips have the same colour.', hasUniqueField('color'));

/** Proposes a larger chip of an unused colour. Returns null when `chipSet` can take none. */
export function suggestNextChip(chipSet) {
  if (chipSet.length >= LIMITS.maxChipSetSize) return null;
  const usedValues = listChipValues(chipSet);
  const unusedValues = CHIP_VALUES.filter((value) => !usedValues.includes(value));
  const minValue = Math.max(0, ...usedValues) * 4;
  return {
    value: unusedValues.find((value) => value >= minValue) ?? unusedValues.pop(),
    color: Object.keys(CHIP_COLOR_LABELS).find((color) =>
      chipSet.every((chip) => chip.color !== color),
    ),
  };
}
