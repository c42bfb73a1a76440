import { expect, test } from 'vitest';
import { buildMembership } from '../../testing/builders.js';
import { searchMembers, sortMemberships } from './members.js';

const MEMBERSHIPS = [
  buildMembership({ displayName: 'Zoë' }),
  buildMembership({ displayName: 'Tom', role: 'organiser' }),
  buildMembership({ displayName: 'Ben' }),
];

const listNames = (memberships) => memberships.map(({ displayName }) => displayName);

test('sorts organisers first, then by name', () => {
  expect(listNames(sortMemberships(MEMBERSHIPS))).toEqual(['Tom', 'Ben', 'Zoë']);
});

test('searches names regardless of case and accents', () => {
  expect(listNames(searchMembers(MEMBERSHIPS, ' ZOE'))).toEqual(['Zoë']);
});
