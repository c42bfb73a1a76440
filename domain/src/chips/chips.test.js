import { describe, expect, test } from 'vitest';
import { buildBreak, buildLevel } from '../../testing/builders.js';
import { CHIP_SET_PRESETS, chipSetSchema, listChipValues, suggestNextChip } from './chipSets.js';
import { describeBreak, resolveChips } from './colorUps.js';

const [{ chipSet: CHIP_SET }] = CHIP_SET_PRESETS;

const buildBlinds = (smallBlind, ante = 0) =>
  buildLevel({ smallBlind, bigBlind: smallBlind * 2, ante });

function resolveValues(levels, levelIndex, chipSet = CHIP_SET) {
  const { chipsInPlay, leavingChips } = resolveChips(chipSet, levels, levelIndex);
  return { inPlay: listChipValues(chipsInPlay), leaving: listChipValues(leavingChips) };
}

describe('resolveChips', () => {
  const levels = [buildBlinds(25), buildBlinds(100), buildBreak(), buildBlinds(200)];

  test('keeps an unneeded chip in play until the break', () => {
    expect(resolveValues(levels, 1)).toEqual({ inPlay: [25, 100, 500, 1000, 5000], leaving: [] });
  });

  test('colours up at the break', () => {
    expect(resolveValues(levels, 2)).toEqual({ inPlay: [100, 500, 1000, 5000], leaving: [25] });
  });

  test('leaves the chip out after the break', () => {
    expect(resolveValues(levels, 3)).toEqual({ inPlay: [100, 500, 1000, 5000], leaving: [] });
  });

  test('keeps a chip that a later ante needs', () => {
    expect(resolveValues([...levels, buildBlinds(300, 75)], 2).leaving).toEqual([]);
  });

  test('never deals a chip that no level needs', () => {
    expect(resolveValues([buildBlinds(500)], 0).inPlay).toEqual([500, 1000, 5000]);
  });

  test('keeps every chip when none pays the blinds', () => {
    expect(resolveValues([buildBlinds(10)], 0).inPlay).toEqual([25, 100, 500, 1000, 5000]);
  });

  test('finds no chips in a club without a set', () => {
    expect(resolveValues(levels, 2, [])).toEqual({ inPlay: [], leaving: [] });
  });
});

test.each([
  ['', 1, 'Colour up the 25s'],
  ['Pizza', 2, 'Colour up the 100s and below · Pizza'],
  ['Color up the greens', 1, 'Color up the greens'],
  ['', 0, ''],
])('describes a break with the note %j and %i leaving chips', (note, leavingCount, expected) => {
  expect(describeBreak({ note }, CHIP_SET.slice(0, leavingCount))).toBe(expected);
});

describe('a chip set', () => {
  test.each(CHIP_SET_PRESETS)('$name is valid', ({ chipSet }) => {
    expect(chipSetSchema.isValidSync(chipSet)).toBe(true);
  });

  test.each([
    [{ value: 25, color: 'pink' }, 'Two chips have the same value.'],
    [{ value: 50, color: 'green' }, 'Two chips have the same colour.'],
    [{ value: 7, color: 'pink' }, 'Choose a chip value.'],
  ])('refuses the further chip %j', (chip, message) => {
    expect(() => chipSetSchema.validateSync([...CHIP_SET, chip])).toThrow(message);
  });

  test('is offered a larger chip of an unused colour', () => {
    expect(suggestNextChip(CHIP_SET)).toEqual({ value: 20_000, color: 'white' });
  });
});
