import { onDocumentUpdated } from 'firebase-functions/firestore';
import { rebuildClubResults } from './rebuildClubResults.js';

export { rebuildClubResults };

export function createStandingsTriggers(services) {
  return {
    rebuildClubResults: onDocumentUpdated(
      { document: 'clubs/{clubId}', retry: true, memory: '512MiB', timeoutSeconds: 300 },
      async ({ data: { before, after }, params }) => {
        if (before.get('resultsRevision') === after.get('resultsRevision')) return;
        await rebuildClubResults(services, params.clubId);
      },
    ),
  };
}
