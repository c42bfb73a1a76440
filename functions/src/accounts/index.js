import { onDocumentUpdated } from 'firebase-functions/firestore';
import { deleteAccount } from './deleteAccount.js';
import { addGuests, deleteGuest, linkGuest, mergeGuests, renameGuest } from './guests.js';
import { exchangeMagicLink, sendMagicLink } from './magicLinks.js';
import { propagateDisplayName } from './propagateDisplayName.js';
import { endOtherSessions } from './sessions.js';
import { updateDisplayName } from './updateDisplayName.js';

export const accountOperations = {
  sendMagicLink,
  exchangeMagicLink,
  endOtherSessions,
  updateDisplayName,
  deleteAccount,
  linkGuest,
  renameGuest,
  addGuests,
  mergeGuests,
  deleteGuest,
};

export function createAccountTriggers(services) {
  return {
    propagateDisplayName: onDocumentUpdated(
      { document: 'users/{userId}', retry: true, timeoutSeconds: 300 },
      async ({ data, params }) => {
        if (data.before.get('displayName') === data.after.get('displayName')) return;
        await propagateDisplayName(services, params.userId);
      },
    ),
  };
}
