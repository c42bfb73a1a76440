import { expect } from '@playwright/test';
import { readDocument } from './fixtures.js';

/**
 * Waits until the trigger has rebuilt the club's totals. Call it before opening a screen that shows
 * them, because the emulator can lose a write that commits while a listener opens.
 */
export async function waitForTotals({ id }) {
  async function isRebuilt() {
    const [club, cache] = await Promise.all([
      readDocument(`clubs/${id}`),
      readDocument(`resultsCaches/${id}`),
    ]);
    return cache?.resultsRevision === club.resultsRevision;
  }
  await expect.poll(isRebuilt, { timeout: 60_000, intervals: [20] }).toBe(true);
}
