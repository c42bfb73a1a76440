// `memberLists/{clubId}` caches the user ids of a club's active members. Every join and
// reinstatement sets `joinedAt`, so each active member is in the list or joined after its
// `newestJoinedAt`. Those two sets are therefore exact when their size equals the member count.
import { FieldValue } from 'firebase-admin/firestore';
import {
  getDocument,
  getMembershipReference,
  listDocuments,
  queryActiveMemberships,
} from '../common/index.js';

function getMemberListReference(database, clubId) {
  return database.doc(`memberLists/${clubId}`);
}

function queryMembers(database, clubId) {
  return queryActiveMemberships(database, clubId).select('userId', 'joinedAt');
}

function buildMemberList(memberships) {
  return {
    userIds: memberships.map(({ userId }) => userId),
    newestJoinedAt: new Date(Math.max(...memberships.map(({ joinedAt }) => joinedAt))),
  };
}

// The transaction keeps a deleted member or club from being written back.
function rebuildMemberList(database, clubId) {
  return database.runTransaction(async (transaction) => {
    const memberships = await listDocuments(queryMembers(database, clubId), transaction);
    if (memberships.length === 0) return [];
    const memberList = buildMemberList(memberships);
    transaction.set(getMemberListReference(database, clubId), { clubId, ...memberList });
    return memberList.userIds;
  });
}

/** Returns the user ids of the club's active members. */
export async function listMemberIds(database, clubId) {
  const reference = getMemberListReference(database, clubId);
  const memberList = await getDocument(reference);
  if (!memberList?.newestJoinedAt) return rebuildMemberList(database, clubId);

  const [countSnapshot, recentMemberships] = await Promise.all([
    queryActiveMemberships(database, clubId).count().get(),
    listDocuments(
      queryMembers(database, clubId).where('joinedAt', '>=', new Date(memberList.newestJoinedAt)),
    ),
  ]);
  const recent = buildMemberList(recentMemberships);
  const userIds = [...new Set([...memberList.userIds, ...recent.userIds])];
  if (userIds.length !== countSnapshot.data().count) return rebuildMemberList(database, clubId);
  if (userIds.length > memberList.userIds.length) {
    await reference.update({ ...recent, userIds: FieldValue.arrayUnion(...recent.userIds) });
  }
  return userIds;
}

/** Saves `listMemberIds` a rebuild after a departure. It keeps a user who is active again. */
export function removeFromMemberList(database, { clubId, userId }) {
  const reference = getMemberListReference(database, clubId);
  return database.runTransaction(async (transaction) => {
    const [memberList, membership] = await Promise.all([
      getDocument(reference, transaction),
      getDocument(getMembershipReference(database, clubId, userId), transaction),
    ]);
    if (!memberList || membership?.status === 'active') return;
    transaction.update(reference, { userIds: FieldValue.arrayRemove(userId) });
  });
}
