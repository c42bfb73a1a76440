import { onDocumentDeleted } from 'firebase-functions/firestore';
import { deleteDisplayAccount, pairDisplay, requestPairingCode, unpairDisplay } from './pairing.js';

export const displayOperations = { requestPairingCode, pairDisplay, unpairDisplay };

export function createDisplayTriggers(services) {
  return {
    // The TTL policy on `expiresAt` deletes an expired display, which also runs this.
    deleteDisplayAccount: onDocumentDeleted(
      { document: 'displays/{displayId}', retry: true },
      ({ params }) => deleteDisplayAccount(services, params.displayId),
    ),
  };
}
