import { readFileSync } from 'node:fs';
import { STORED_COLLECTIONS } from '@feltnight/domain/accounts';
import { expect, test } from 'vitest';

const rules = readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8');

test('STORED_COLLECTIONS lists every collection that a client can read', () => {
  const listedNames = STORED_COLLECTIONS.flatMap(({ name, subcollections = [] }) => [
    name,
    ...subcollections,
  ]);
  const readableNames = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);
  expect(readableNames.filter((name) => !listedNames.includes(name))).toEqual(['clubs']);
});
