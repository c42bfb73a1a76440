import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';
import { getDocument, queryActiveMemberships, readChange } from '../common/index.js';
import { copyDisplayName } from '../identity/index.js';
import { notifyOfMembershipChange, removeFromMemberList } from '../notifications/index.js';
import { withdrawFormerMember } from '../registration/index.js';
import { purgeClubData } from './clubDeletion.js';

function assignDefaultRole(database, membershipId) {
  const reference = database.doc(`memberships/${membershipId}`);
  return database.runTransaction(async (transaction) => {
    const membership = await getDocument(reference, transaction);
    if (membership && !membership.role) transaction.update(reference, { role: 'player' });
  });
}

// Counts instead of incrementing, so a repeated or late event changes nothing.
function updateMemberCount(database, clubId) {
  const clubReference = database.doc(`clubs/${clubId}`);
  const countQuery = queryActiveMemberships(database, clubId).count();
  return database.runTransaction(async (transaction) => {
    const club = await getDocument(clubReference, transaction);
    const memberCount = (await transaction.get(countQuery)).data().count;
    if (club && club.memberCount !== memberCount) {
      transaction.update(clubReference, { memberCount });
    }
  });
}

/** `before` and `after` are the membership around the write, or null where it did not exist. */
export async function handleMembershipWrite(services, { before, after }) {
  const { database } = services;
  const isNewJoin = Boolean(after) && !after.role;
  if (isNewJoin) await assignDefaultRole(database, after.id);
  const wasActive = before?.status === 'active';
  const isActive = after?.status === 'active';
  if (wasActive && !isActive) {
    // The seats of a deleted club are about to be purged, and must not pass to waiting players.
    if (!(await getDocument(database.doc(`clubs/${before.clubId}`)))) return;
    await withdrawFormerMember(services, before);
    await removeFromMemberList(database, before);
  }
  if (wasActive !== isActive) await updateMemberCount(database, (after ?? before).clubId);
  // A club gets no rename while the user is outside it, so it catches up when they return.
  if (isNewJoin || (isActive && before?.status === 'removed')) {
    await copyDisplayName(database, { userId: after.userId, clubIds: [after.clubId] });
  }
}

export function createClubTriggers(services) {
  return {
    syncMembership: onDocumentWritten(
      { document: 'memberships/{membershipId}', retry: true },
      async (event) => {
        const change = readChange(event);
        await handleMembershipWrite(services, change);
        await notifyOfMembershipChange(services, change);
      },
    ),
    purgeClubData: onDocumentCreated(
      { document: 'clubDeletions/{clubId}', retry: true, timeoutSeconds: 540 },
      ({ params }) => purgeClubData(services, params.clubId),
    ),
  };
}
