import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { getPorts, HOST } from '../../dev/settings.js';
import { getTestPortOffset, ROOT_DIRECTORY } from '../../dev/stack/environment.js';
import { buildSeedDocuments } from './seedDocuments.js';

let environment;
const databases = new Map();

/**
 * Returns Firestore as `actor`, one of ACTORS. An actor's user id is its name, and its
 * address is unverified, which makes the rules do the most look-ups.
 */
export function getDatabase(actor) {
  if (!databases.has(actor)) {
    const context =
      actor === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(actor, { email: `${actor}@feltnight.test` });
    databases.set(actor, context.firestore());
  }
  return databases.get(actor);
}

/** Merges `documents`, an object of fields by path, past the rules. Null fields delete. */
export function seedDocuments(documents) {
  return environment.withSecurityRulesDisabled((context) => {
    const database = context.firestore();
    const batch = writeBatch(database);
    Object.entries(documents).forEach(([documentPath, fields]) =>
      fields
        ? batch.set(doc(database, documentPath), fields, { merge: true })
        : batch.delete(doc(database, documentPath)),
    );
    return batch.commit();
  });
}

/** Resolves with true when `request` succeeds and false when the rules deny it. */
export async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

export async function resetDocuments() {
  await environment.clearFirestore();
  await seedDocuments(buildSeedDocuments());
}

/** Gives each test the seed documents, in its worker's own project, where no trigger runs. */
export function setUpRulesEnvironment() {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-feltnight-rules-${process.env.VITEST_POOL_ID}`,
      firestore: {
        host: HOST,
        port: getPorts(getTestPortOffset()).firestore,
        rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8'),
      },
    });
  });
  beforeEach(resetDocuments);
  afterAll(() => environment.cleanup());
}
