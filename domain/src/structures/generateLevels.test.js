import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHIP_SET_PRESETS, CHIP_VALUES, resolveChips } from '../chips/index.js';
import { levelsSchema } from '../clock/index.js';
import { generateLevels } from './generateLevels.js';
import { calculateTotalDurationMin } from './levels.js';
import { SMALLEST_CHIP_VALUES, structureGeneratorSchema } from './structureSchemas.js';

const SETTINGS = {
  playerCount: 9,
  startingStack: 10_000,
  smallestChip: 25,
  targetDurationMin: 180,
  hasAntes: false,
};

const settingsArbitrary = fc.constantFrom(...SMALLEST_CHIP_VALUES).chain((smallestChip) =>
  fc.record({
    playerCount: fc.integer({ min: 2, max: 200 }),
    startingStack: fc.oneof(
      fc.integer({ min: smallestChip * 50, max: smallestChip * 1000 }),
      fc.integer({ min: smallestChip * 50, max: 1_000_000 }),
    ),
    smallestChip: fc.constant(smallestChip),
    targetDurationMin: fc.integer({ min: 60, max: 720 }),
    hasAntes: fc.boolean(),
  }),
);

function assertForAllSettings(assertLevels) {
  const property = fc.property(settingsArbitrary, (settings) => {
    assertLevels(generateLevels(settings), settings);
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
}

const listBlindLevels = (levels) => levels.filter(({ isBreak }) => !isBreak);

test('generates a structure that can be saved', () => {
  assertForAllSettings((levels) => levelsSchema.validateSync(levels));
});

test('generates blinds and antes that the smallest chip can pay', () => {
  assertForAllSettings((levels, { smallestChip }) => {
    const amounts = levels.flatMap(({ smallBlind, bigBlind, ante }) => [
      smallBlind,
      bigBlind,
      ante,
    ]);
    expect(amounts.filter((amount) => amount % smallestChip !== 0)).toEqual([]);
  });
});

test('raises the blinds at every level', () => {
  assertForAllSettings((levels) => {
    const bigBlinds = listBlindLevels(levels).map(({ bigBlind }) => bigBlind);
    expect(
      bigBlinds.every((bigBlind, index) => index === 0 || bigBlind > bigBlinds[index - 1]),
    ).toBe(true);
  });
});

test('reaches the target duration within half a level, before the two overtime levels', () => {
  assertForAllSettings((levels, { targetDurationMin }) => {
    const errorMin = Math.abs(calculateTotalDurationMin(levels.slice(0, -2)) - targetDurationMin);
    expect(errorMin).toBeLessThanOrEqual(levels[0].durationMin / 2);
  });
});

test('leaves at most 30 big blinds in play at the target duration', () => {
  assertForAllSettings((levels, { playerCount, startingStack }) => {
    expect((playerCount * startingStack) / levels.at(-3).bigBlind).toBeLessThanOrEqual(30);
  });
});

test('starts each player with at least 25 big blinds', () => {
  assertForAllSettings((levels, { startingStack }) => {
    expect(startingStack / levels[0].bigBlind).toBeGreaterThanOrEqual(25);
  });
});

test('colours up a chip at the first break after which no blind needs it', () => {
  const notes = generateLevels(SETTINGS)
    .filter(({ isBreak }) => isBreak)
    .map(({ note }) => note);
  expect(notes).toEqual(['Colour up the 25s']);
});

test('adds a big blind ante from level 3 when hasAntes is set', () => {
  const levels = generateLevels({ ...SETTINGS, hasAntes: true });
  expect(levels.slice(0, 3).map(({ ante }) => ante)).toEqual([0, 0, levels[2].bigBlind]);
});

test('refuses a stack of fewer than 50 smallest chips', () => {
  expect(() => structureGeneratorSchema.validateSync({ ...SETTINGS, startingStack: 1000 })).toThrow(
    'at least 50 times the smallest chip',
  );
});

test('generates blinds that the chips in play can pay, for any chip set', () => {
  const valuesArbitrary = fc.subarray(CHIP_VALUES, { maxLength: 7 });
  const property = fc.property(settingsArbitrary, valuesArbitrary, (settings, values) => {
    const { smallestChip } = settings;
    const chipValues = [smallestChip, ...values.filter((value) => value > smallestChip)];
    const chipSet = chipValues.map((value) => ({ value }));
    const levels = generateLevels(settings, chipSet);
    const unpayableLevels = levels.filter(({ smallBlind }, levelIndex) => {
      const [smallestInPlay] = resolveChips(chipSet, levels, levelIndex).chipsInPlay;
      return smallBlind % smallestInPlay.value !== 0;
    });
    expect(unpayableLevels).toEqual([]);
  });
  fc.assert(property, { seed: 2027, numRuns: 300 });
});

test("colours up only the club's own chips", () => {
  const chipSet = [10, 50, 250, 1000].map((value) => ({ value }));
  const settings = { ...SETTINGS, startingStack: 2000, smallestChip: 10, targetDurationMin: 300 };
  const breaks = generateLevels(settings, chipSet).filter(({ isBreak }) => isBreak);
  expect(breaks.map(({ note }) => note).filter(Boolean)).toEqual(['Colour up the 10s']);
});

test('colours up at the first break of a usual tournament', () => {
  const levels = generateLevels(SETTINGS, CHIP_SET_PRESETS[0].chipSet);
  expect(levels.find(({ isBreak }) => isBreak).note).toBe('Colour up the 25s');
});
