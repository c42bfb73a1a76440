import { expect, test } from 'vitest';
import { buildBreak, buildLevel } from '../../testing/builders.js';
import { levelsSchema } from './levelSchemas.js';

test.each([
  ['no level', [], 'Add at least one level.'],
  ['101 levels', Array(101).fill(buildLevel()), 'at most 100 levels'],
  ['a first break', [buildBreak(), buildLevel()], "can't be breaks"],
  ['a last break', [buildLevel(), buildBreak()], "can't be breaks"],
  ['241 minutes', [buildLevel({ durationMin: 241 })], 'from 1 to 240'],
  ['a small blind of 1.25', [buildLevel({ smallBlind: '1.25' })], 'whole number'],
  ['a small blind of 0.25', [buildLevel({ smallBlind: 0.25 })], 'whole number'],
  ['a big blind below the small blind', [buildLevel({ bigBlind: 10 })], "can't be below"],
])('refuses %s', (_, levels, expectedMessage) => {
  expect(() => levelsSchema.validateSync(levels)).toThrow(expectedMessage);
});

test('stores no blinds on a break', () => {
  const levels = [buildLevel(), buildBreak({ smallBlind: '', bigBlind: 50 }), buildLevel()];
  expect(levelsSchema.validateSync(levels)[1]).toMatchObject({ smallBlind: 0, bigBlind: 0 });
});
