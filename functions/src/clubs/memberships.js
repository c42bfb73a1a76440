import { clubIdSchema, idSchema, isOrganiser, RefusalError } from '@feltnight/domain/common';
import {
  assertOrganiser,
  getClubDocument,
  getDocument,
  getMembershipReference,
  listDocuments,
  queryOrganisers,
} from '../common/index.js';
import { buildActivationUpdate } from './activeMembership.js';

const memberInputSchema = clubIdSchema.shape({ memberId: idSchema });

const STATUS_MESSAGES = {
  pending: 'That player is still waiting for approval.',
  active: 'That player is already a member.',
  declined: "That player's request has been declined.",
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
  const organisers = await listDocuments(queryOrganisers(database, clubId).limit(2), transaction);
  if (organisers.length > 1) return;
  throw new RefusalError(
    'last-organiser',
    'A club needs an organiser. Make another member an organiser in the web console first.',
    { clubId },
  );
}

/** Reads the caller's role again, so that two organisers cannot demote or remove each other. */
async function readMember(database, { clubId, memberId }, caller, transaction) {
  const callerReference = getMembershipReference(database, clubId, caller.userId);
  assertOrganiser(await getDocument(callerReference, transaction));
  const reference = getMembershipReference(database, clubId, memberId);
  return { reference, membership: await getClubDocument(reference, clubId, transaction) };
}

function activateMember(database, input, caller, expectedStatus) {
  return database.runTransaction(async (transaction) => {
    const { reference, membership } = await readMember(database, input, caller, transaction);
    if (membership.status === 'active') return;
    assertStatus(membership, expectedStatus);
    const club = await getDocument(database.doc(`clubs/${input.clubId}`), transaction);
    transaction.update(reference, buildActivationUpdate(club));
  });
}

function approveJoinRequest({ database }, input, caller) {
  return activateMember(database, input, caller, 'pending');
}

function reinstateMember({ database }, input, caller) {
  return activateMember(database, input, caller, 'removed');
}

function declineJoinRequest({ database }, input, caller) {
  return database.runTransaction(async (transaction) => {
    const { reference, membership } = await readMember(database, input, caller, transaction);
    if (membership.status === 'declined') return;
    assertStatus(membership, 'pending');
    transaction.update(reference, { status: 'declined' });
  });
}

function promoteMember({ database }, input, caller) {
  return database.runTransaction(async (transaction) => {
    const { reference, membership } = await readMember(database, input, caller, transaction);
    assertStatus(membership, 'active');
    transaction.update(reference, { role: 'organiser' });
  });
}

function demoteMember({ database }, input, caller) {
  return database.runTransaction(async (transaction) => {
    const { reference, membership } = await readMember(database, input, caller, transaction);
    assertStatus(membership, 'active');
    await assertNotLastOrganiser(database, membership, transaction);
    transaction.update(reference, { role: 'player' });
  });
}

function removeMember({ database }, input, caller) {
  return database.runTransaction(async (transaction) => {
    const { reference, membership } = await readMember(database, input, caller, transaction);
    if (membership.status === 'removed') return;
    assertStatus(membership, 'active');
    await assertNotLastOrganiser(database, membership, transaction);
    transaction.update(reference, { status: 'removed', role: 'player' });
  });
}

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

/** Deletes a declined request. A removal is only marked as read, since it bars a new request. */
function dismissMembershipNotice({ database }, { clubId }, { userId }) {
  const reference = getMembershipReference(database, clubId, userId);
  return database.runTransaction(async (transaction) => {
    const status = (await getDocument(reference, transaction))?.status;
    if (status === 'declined') transaction.delete(reference);
    if (status === 'removed') transaction.update(reference, { isNoticeDismissed: true });
  });
}

export const membershipOperations = {
  leaveClub: { access: 'member', schema: clubIdSchema, execute: leaveClub },
  cancelJoinRequest: { access: 'user', schema: clubIdSchema, execute: cancelJoinRequest },
  dismissMembershipNotice: {
    access: 'user',
    schema: clubIdSchema,
    execute: dismissMembershipNotice,
  },
  approveJoinRequest: {
    access: 'organiser',
    schema: memberInputSchema,
    execute: approveJoinRequest,
  },
  declineJoinRequest: {
    access: 'organiser',
    schema: memberInputSchema,
    execute: declineJoinRequest,
  },
  removeMember: { access: 'organiser', schema: memberInputSchema, execute: removeMember },
  reinstateMember: { access: 'organiser', schema: memberInputSchema, execute: reinstateMember },
  promoteMember: { access: 'organiser', schema: memberInputSchema, execute: promoteMember },
  demoteMember: { access: 'organiser', schema: memberInputSchema, execute: demoteMember },
};
