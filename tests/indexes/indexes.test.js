// The emulator does not enforce composite indexes, but it reports those that queries would use.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { getPorts, HOST, PROJECT_ID } from '../../dev/settings.js';
import { getTestPortOffset, ROOT_DIRECTORY } from '../../dev/stack/environment.js';

function describeIndex(collectionGroup, fields) {
  const fieldDescriptions = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup}: ${fieldDescriptions.join(', ')}`;
}

async function listUsedIndexes() {
  const { firestore } = getPorts(getTestPortOffset());
  const database = `projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(
    `http://${HOST}:${firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) =>
    describeIndex(/collectionGroups\/(\w+)/.exec(index.name)[1], index.fields),
  );
}

test('firestore.indexes.json holds the index of every query that the suites ran', async () => {
  const { indexes } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, 'firestore.indexes.json'), 'utf8'),
  );
  const declaredIndexes = indexes.map(({ collectionGroup, fields }) =>
    describeIndex(collectionGroup, fields),
  );
  const usedIndexes = await listUsedIndexes();
  expect(usedIndexes, 'Run this after the other suites, on the same emulators').not.toHaveLength(0);
  expect(usedIndexes.filter((index) => !declaredIndexes.includes(index))).toEqual([]);
});
