import { expect, test } from 'vitest';
import { ACCEPTED_NAMES, REFUSED_NAMES } from '../../testing/displayNames.js';
import { displayNameSchema, normalizeDisplayName } from './index.js';

test.each(REFUSED_NAMES)('refuses a name with %s', (_, displayName) => {
  expect(displayNameSchema.isValidSync(displayName)).toBe(false);
});

test.each(ACCEPTED_NAMES)('accepts a name with %s', (_, displayName) => {
  expect(displayNameSchema.isValidSync(displayName)).toBe(true);
});

test.each(['ZOE  B', 'Zoë B', 'Ｚｏｅ B', 'Zo\u200de B'])(
  '%s is the same name as Zoe B',
  (name) => {
    expect(normalizeDisplayName(name)).toBe(normalizeDisplayName('Zoe B'));
  },
);
