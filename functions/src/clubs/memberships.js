import { clubIdSchema, idSchema, isOrganiser, RefusalError } from '@feltnight/domain/common';
import { FieldValue } from 'firebase-admin/firestore';
import {
  assertOrganiser,
  getClubDocument,
  getDocument,
  getMembershipReference,
  listDocuments,
  queryActiveMemberships,
} from '../common/index.js';

const memberInputSchema = clubIdSchema.shape({ memberId: idSchema });

const STATUS_MESSAGES = {
  pending: 'That player is still waiting for approval.',
  active: 'That player is already a member.',
  removed: 'That player has been removed from the club.',
};

function assertStatus({ id, status }, expectedStatus) {
  if (status === expectedStatus) return;
  const context = { membershipId: id, status, expectedStatus };
  throw new RefusalError('membership-changed', STATUS_MESSAGES[status], context);
}

async function assertNotLastOrganiser(database, membership, transaction) {
  if (!isOrganiser(membership)) return;
  const { clubId } = membership;
  const organiserQuery = queryActiveMemberships(database, clubId).where('role', '==', 'organiser');
  if ((await listDocuments(organiserQuery, transaction)).length > 1) return;
  throw new RefusalError(
    'last-organiser',
    'A club needs an organiser. Make another member an organiser in the web console first.',
    { clubId },
  );
}

/**
 * Returns an `execute` that runs `changeMembership` on the membership of `memberId`. The caller's
 * role is read again in the transaction, so two organisers cannot demote or remove each other.
 */
function createMemberExecutor(changeMembership) {
  return ({ database }, { clubId, memberId }, { userId }) =>
    database.runTransaction(async (transaction) => {
      const callerReference = getMembershipReference(database, clubId, userId);
      assertOrganiser(await getDocument(callerReference, transaction));
      const reference = getMembershipReference(database, clubId, memberId);
      const membership = await getClubDocument(reference, clubId, transaction);
      await changeMembership({ database, transaction, reference, membership });
    });
}

function createOrganiserOperation(execute) {
  return { access: 'organiser', schema: memberInputSchema, execute };
}

function createActivationExecutor(expectedStatus) {
  return createMemberExecutor(async ({ database, transaction, reference, membership }) => {
    if (membership.status === 'active') return;
    assertStatus(membership, expectedStatus);
    // A rename of the club skips removed members.
    const club = await getDocument(database.doc(`clubs/${membership.clubId}`), transaction);
    transaction.update(reference, {
      clubName: club.name,
      status: 'active',
      role: 'player',
      joinedAt: FieldValue.serverTimestamp(),
      joinCode: FieldValue.delete(),
    });
  });
}

const deleteJoinRequest = createMemberExecutor(({ transaction, reference, membership }) => {
  assertStatus(membership, 'pending');
  transaction.delete(reference);
});

const grantOrganiserRole = createMemberExecutor(({ transaction, reference, membership }) => {
  assertStatus(membership, 'active');
  transaction.update(reference, { role: 'organiser' });
});

const revokeOrganiserRole = createMemberExecutor(
  async ({ database, transaction, reference, membership }) => {
    assertStatus(membership, 'active');
    await assertNotLastOrganiser(database, membership, transaction);
    transaction.update(reference, { role: 'player' });
  },
);

const markRemoved = createMemberExecutor(
  async ({ database, transaction, reference, membership }) => {
    if (membership.status === 'removed') return;
    assertStatus(membership, 'active');
    await assertNotLastOrganiser(database, membership, transaction);
    transaction.update(reference, { status: 'removed', role: 'player' });
  },
);

/** Deletes the caller's membership only in `expectedStatus`, so a removal cannot be erased. */
function deleteOwnMembership(database, { clubId, userId, expectedStatus }) {
  const reference = getMembershipReference(database, clubId, userId);
  return database.runTransaction(async (transaction) => {
    const membership = await getDocument(reference, transaction);
    if (!membership) return;
    if (membership.status !== expectedStatus) {
      throw new RefusalError('membership-changed', 'An organiser has already made a decision.', {
        clubId,
        status: membership.status,
        expectedStatus,
      });
    }
    await assertNotLastOrganiser(database, membership, transaction);
    transaction.delete(reference);
  });
}

function leaveClub({ database }, { clubId }, { userId }) {
  return deleteOwnMembership(database, { clubId, userId, expectedStatus: 'active' });
}

function cancelJoinRequest({ database }, { clubId }, { userId }) {
  return deleteOwnMembership(database, { clubId, userId, expectedStatus: 'pending' });
}

export const membershipOperations = {
  leaveClub: { access: 'member', schema: clubIdSchema, execute: leaveClub },
  cancelJoinRequest: { access: 'user', schema: clubIdSchema, execute: cancelJoinRequest },
  approveJoinRequest: createOrganiserOperation(createActivationExecutor('pending')),
  declineJoinRequest: createOrganiserOperation(deleteJoinRequest),
  removeMember: createOrganiserOperation(markRemoved),
  reinstateMember: createOrganiserOperation(createActivationExecutor('removed')),
  promoteMember: createOrganiserOperation(grantOrganiserRole),
  demoteMember: createOrganiserOperation(revokeOrganiserRole),
};
