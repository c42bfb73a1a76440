import { onDocumentWritten } from 'firebase-functions/firestore';
import { getDocument, readSnapshot } from '../common/index.js';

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
  const countQuery = database
    .collection('memberships')
    .where('clubId', '==', clubId)
    .where('status', '==', 'active')
    .count();
  return database.runTransaction(async (transaction) => {
    const club = await getDocument(clubReference, transaction);
    const memberCount = (await transaction.get(countQuery)).data().count;
    if (club && club.memberCount !== memberCount) {
      transaction.update(clubReference, { memberCount });
    }
  });
}

/** `before` and `after` are the membership around the write, or null where it did not exist. */
export async function handleMembershipWrite({ database }, { before, after }) {
  if (after && !after.role) await assignDefaultRole(database, after.id);
  const wasActive = before?.status === 'active';
  const isActive = after?.status === 'active';
  if (wasActive !== isActive) await updateMemberCount(database, (after ?? before).clubId);
}

export function createClubTriggers(services) {
  return {
    syncMembership: onDocumentWritten(
      { document: 'memberships/{membershipId}', retry: true },
      ({ data }) =>
        handleMembershipWrite(services, {
          before: readSnapshot(data.before),
          after: readSnapshot(data.after),
        }),
    ),
  };
}
