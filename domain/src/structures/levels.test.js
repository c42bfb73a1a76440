import { expect, test } from 'vitest';
import { buildBreak, buildLevel, buildLevels } from '../../testing/builders.js';
import { areLevelsEqual, describeStructureLength, suggestNextLevel } from './levels.js';
import { STRUCTURE_PRESETS } from './presets.js';
import { blindStructureSchema } from './structureSchemas.js';

test.each(STRUCTURE_PRESETS)('the preset $name is a valid structure', (preset) => {
  expect(blindStructureSchema.isValidSync(preset)).toBe(true);
});

test('refuses a small blind typed as 0.25 with the reason', () => {
  const structure = { name: 'Cash', levels: [buildLevel({ smallBlind: '0.25' })] };
  expect(() => blindStructureSchema.validateSync(structure)).toThrow(
    'Small blind must be a whole number.',
  );
});

test('suggests 25 / 50 as the first level', () => {
  expect(suggestNextLevel([])).toMatchObject({ smallBlind: 25, bigBlind: 50 });
});

test('suggests the level after a break from the level before it', () => {
  const earlierLevels = [buildLevel({ smallBlind: '200', ante: '400' }), buildBreak()];
  expect(suggestNextLevel(earlierLevels)).toMatchObject({
    smallBlind: 300,
    bigBlind: 600,
    ante: 600,
  });
});

test('describes the length of a structure', () => {
  expect(describeStructureLength(buildLevels())).toBe('4 levels · 1 break · 1 h 20 min');
});

test('finds a changed ante when comparing levels', () => {
  expect(areLevelsEqual([buildLevel()], [buildLevel({ ante: 50 })])).toBe(false);
});
