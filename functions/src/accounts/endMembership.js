import { selectSuccessor } from '@feltnight/domain/accounts';
import { isOrganiser } from '@feltnight/domain/common';
import {
  getDocument,
  getMembershipReference,
  listDocuments,
  queryActiveMemberships,
  queryClub,
  queryOrganisers,
} from '../common/index.js';

/** Returns another organiser and the longest-standing other member, as far as they exist. */
async function listRemainingMemberships(database, { id, clubId }, transaction) {
  const queries = [
    queryOrganisers(database, clubId),
    queryActiveMemberships(database, clubId).orderBy('joinedAt'),
  ];
  // A limit of 2, because one of the two can be the membership that ends.
  const lists = await Promise.all(
    queries.map((query) => listDocuments(query.limit(2), transaction)),
  );
  return lists.flat().filter((membership) => membership.id !== id);
}

async function archiveClub(database, clubId, transaction) {
  const clubReference = database.doc(`clubs/${clubId}`);
  const [club, requests] = await Promise.all([
    getDocument(clubReference, transaction),
    transaction.get(queryClub(database, 'memberships', clubId).where('status', '==', 'pending')),
  ]);
  if (!club) return;
  transaction.update(clubReference, { isArchived: true, visibility: 'private' });
  transaction.delete(database.doc(`joinCodes/${club.joinCode}`));
  requests.forEach(({ ref }) => transaction.delete(ref));
}

async function replaceOrganiser(database, membership, transaction) {
  const remainingMemberships = await listRemainingMemberships(database, membership, transaction);
  const successor = selectSuccessor(remainingMemberships);
  if (successor) {
    transaction.update(database.doc(`memberships/${successor.id}`), { role: 'organiser' });
  } else if (remainingMemberships.length === 0) {
    await archiveClub(database, membership.clubId, transaction);
  }
}

/** Deletes a membership in any status. A club that loses its last organiser gets a new one. */
export function endMembership(database, { clubId, userId }) {
  const reference = getMembershipReference(database, clubId, userId);
  return database.runTransaction(async (transaction) => {
    const membership = await getDocument(reference, transaction);
    if (isOrganiser(membership)) await replaceOrganiser(database, membership, transaction);
    transaction.delete(reference);
  });
}
