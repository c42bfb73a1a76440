import { getDocument, listDocuments, queryActiveMemberships } from '../common/index.js';

// Every join and reinstatement sets the newest `joinedAt`, and a departure alone lowers the count.
async function readMembershipVersion(database, clubId) {
  const query = queryActiveMemberships(database, clubId);
  const [count, [newest]] = await Promise.all([
    query.count().get(),
    listDocuments(query.orderBy('joinedAt', 'desc').select('joinedAt').limit(1)),
  ]);
  return `${count.data().count}-${newest?.joinedAt}`;
}

/**
 * Returns the user ids of the club's active members. `memberLists/{clubId}` caches them, so the
 * memberships are read only after one has changed.
 */
export async function listMemberIds(database, clubId) {
  const reference = database.doc(`memberLists/${clubId}`);
  const [version, memberList] = await Promise.all([
    readMembershipVersion(database, clubId),
    getDocument(reference),
  ]);
  if (memberList?.version === version) return memberList.userIds;
  // The transaction keeps a deleted member or club from being written back.
  return database.runTransaction(async (transaction) => {
    const query = queryActiveMemberships(database, clubId).select('userId', 'joinedAt');
    const memberships = await listDocuments(query, transaction);
    const userIds = memberships.map(({ userId }) => userId);
    const newestJoinedAt = Math.max(...memberships.map(({ joinedAt }) => joinedAt));
    if (userIds.length > 0)
      transaction.set(reference, {
        clubId,
        userIds,
        version: `${userIds.length}-${newestJoinedAt}`,
      });
    return userIds;
  });
}
