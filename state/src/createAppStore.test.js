import { expect, test } from 'vitest';
import { createMemoryStorage } from '../testing/createFakeServices.js';
import { createAppStore } from './createAppStore.js';

async function restoreField(sliceName, fieldName, storedValue) {
  const storedText = JSON.stringify({ [fieldName]: JSON.stringify(storedValue) });
  const storage = createMemoryStorage({ [`persist:feltnight-${sliceName}`]: storedText });
  const { store, rehydration } = createAppStore({ storage });
  await rehydration;
  return store.getState()[sliceName][fieldName];
}

test.each([
  ['connection', 'clockOffsetMs', -90_000],
  ['session', 'user', { id: 'player-1' }],
])('restores %s.%s', async (sliceName, fieldName, storedValue) => {
  expect(await restoreField(sliceName, fieldName, storedValue)).toEqual(storedValue);
});

test.each([
  ['connection', 'clockOffsetMs', null, 0],
  ['connection', 'clockOffsetMs', '500', 0],
  ['session', 'user', 'player-1', null],
  ['queries', 'entries', [], {}],
])('resets %s.%s when it holds %j', async (sliceName, fieldName, storedValue, expectedValue) => {
  expect(await restoreField(sliceName, fieldName, storedValue)).toEqual(expectedValue);
});
