import { expect, test } from 'vitest';
import { createRandomGenerator, createRange } from '../common/index.js';
import { generateJoinCode, joinCodeFormSchema, normalizeJoinCode } from './joinCodes.js';

test('generates 6 characters without 0, O, 1, I or L', () => {
  const generateRandomNumber = createRandomGenerator('join-codes');
  for (const joinCode of createRange(500).map(() => generateJoinCode(generateRandomNumber))) {
    expect(joinCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  }
});

test.each([
  'rvr234',
  ' RVR 234 ',
  'rvr-234',
  'feltnight://join/RVR234',
  'Join us on Feltnight: https://feltnight.test/join/rvr234?from=chat',
])('reads the code in "%s"', (text) => {
  expect(normalizeJoinCode(text)).toBe('RVR234');
});

test.each([
  ['', 'A join code has 6 characters.'],
  ['RVR23', 'A join code has 6 characters.'],
  ['RVR2345', 'A join code has 6 characters.'],
  ['RVR230', 'Join codes never contain 0, O, 1, I or L.'],
])('refuses the code "%s"', (joinCode, expectedMessage) => {
  expect(() => joinCodeFormSchema.validateSync({ joinCode })).toThrow(expectedMessage);
});
