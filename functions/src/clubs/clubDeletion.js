import { STORED_COLLECTIONS } from '@feltnight/domain/accounts';
import { deleteClubSchema, isSameClubName } from '@feltnight/domain/clubs';
import { RefusalError, splitIntoChunks } from '@feltnight/domain/common';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import {
  assertRecentSignIn,
  deleteMatches,
  getDocument,
  getMembershipReference,
  listDocuments,
  queryClub,
} from '../common/index.js';

const CONCURRENT_PROFILE_COUNT = 50;

/** While it exists, the club's documents are being deleted, and no new club can take its id. */
export function getClubDeletionReference(database, clubId) {
  return database.doc(`clubDeletions/${clubId}`);
}

/** Deletes the club itself, and leaves its other documents to `purgeClubData`, which is retried. */
export const deleteClub = {
  access: 'organiser',
  schema: deleteClubSchema,
  async execute({ database }, { clubId, clubName }, { userId, authToken }) {
    assertRecentSignIn(authToken, "Confirm it's you to delete the club.");
    await database.runTransaction(async (transaction) => {
      const reference = database.doc(`clubs/${clubId}`);
      const club = await getDocument(reference, transaction);
      if (!club) return;
      if (!isSameClubName(clubName, club.name)) {
        throw new RefusalError('name-mismatch', "That isn't the club's name.", { clubId });
      }
      transaction.delete(reference);
      transaction.delete(getMembershipReference(database, clubId, userId));
      transaction.create(getClubDeletionReference(database, clubId), { userId });
    });
  },
};

async function deleteReadMarkers(database, clubId, userIds) {
  const deleteMarker = async (userId) => {
    const reference = database.doc(`users/${userId}`);
    if (!(await getDocument(reference))?.chatReadAt[clubId]) return;
    await reference.update(new FieldPath('chatReadAt', clubId), FieldValue.delete());
  };
  for (const chunk of splitIntoChunks(userIds, CONCURRENT_PROFILE_COUNT)) {
    await Promise.all(chunk.map(deleteMarker));
  }
}

/** Deletes every document of a deleted club. Idempotent: a retry continues where it stopped. */
export async function purgeClubData({ database }, clubId) {
  // The id is free again once a purge has finished, so a repeated event must delete nothing.
  const deletionReference = getClubDeletionReference(database, clubId);
  const deletion = await getDocument(deletionReference);
  if (!deletion) return;

  const memberships = await listDocuments(
    queryClub(database, 'memberships', clubId).select('userId'),
  );
  await deleteReadMarkers(
    database,
    clubId,
    [deletion, ...memberships].map(({ userId }) => userId),
  );
  for (const { name, clubField, subcollections } of STORED_COLLECTIONS) {
    if (!clubField) continue;
    await deleteMatches(database.collection(name).where(clubField, '==', clubId), subcollections);
  }
  await deletionReference.delete();
}
