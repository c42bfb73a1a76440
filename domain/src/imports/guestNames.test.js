import { expect, test } from 'vitest';
import { parseGuestNames } from './guestNames.js';

test.each([
  ['lines', ' Ines \r\n\nKofi  Adu\n'],
  ['a numbered list', '1. Ines\n2) Kofi Adu'],
  ['one line with commas', 'Ines, Kofi Adu'],
  ['a repeated name', 'Ines\nKofi Adu\nInes'],
])('reads %s', (_, text) => {
  expect(parseGuestNames(text, []).newNames).toEqual(['Ines', 'Kofi Adu']);
});

test('keeps the comma of a name that has a line of its own', () => {
  expect(parseGuestNames('Adu, Kofi\nInes', []).newNames).toEqual(['Adu, Kofi', 'Ines']);
});

test('leaves out a name that the club has', () => {
  expect(parseGuestNames('ines\nKofi', [{ displayName: 'Inés' }])).toMatchObject({
    newNames: ['Kofi'],
    knownNames: ['ines'],
  });
});

test('names the line that is too short', () => {
  expect(parseGuestNames('Ines\nK', []).error).toBe('"K": Name must be 2 to 30 characters.');
});
