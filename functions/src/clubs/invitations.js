import {
  createInvitationSchema,
  describeRemoval,
  invitationIdSchema,
  revokeInvitationSchema,
} from '@feltnight/domain/clubs';
import { DAY_MS, LIMITS, RefusalError } from '@feltnight/domain/common';
import { FieldValue } from 'firebase-admin/firestore';
import {
  findClubDocument,
  getDocument,
  getMembershipReference,
  getProfile,
  queryClub,
} from '../common/index.js';
import { buildActiveMembership } from './activeMembership.js';

async function assertBelowInvitationLimit(database, clubId, transaction) {
  const openInvitations = queryClub(database, 'invitations', clubId).where(
    'expiresAt',
    '>',
    new Date(),
  );
  const { count } = (await transaction.get(openInvitations.count())).data();
  if (count < LIMITS.maxInvitationCount) return;
  throw new RefusalError(
    'too-many-invitations',
    `A club can have ${LIMITS.maxInvitationCount} open links. Revoke one first.`,
    { clubId, count },
  );
}

const createInvitation = {
  access: 'organiser',
  schema: createInvitationSchema,
  execute: ({ database }, { clubId, invitationId, dayCount }) =>
    database.runTransaction(async (transaction) => {
      const reference = database.doc(`invitations/${invitationId}`);
      const storedInvitation = await findClubDocument(reference, clubId, transaction);
      if (!storedInvitation) await assertBelowInvitationLimit(database, clubId, transaction);
      transaction.set(reference, {
        clubId,
        joinCount: storedInvitation?.joinCount ?? 0,
        expiresAt: new Date(Date.now() + dayCount * DAY_MS),
      });
    }),
};

const revokeInvitation = {
  access: 'organiser',
  schema: revokeInvitationSchema,
  async execute({ database }, { clubId, invitationId }) {
    const reference = database.doc(`invitations/${invitationId}`);
    if (await findClubDocument(reference, clubId)) await reference.delete();
  },
};

/** The TTL policy deletes an expired invitation only about a day later, so the time is checked. */
async function getInvitingClub(database, invitationId, transaction) {
  const invitation = await getDocument(database.doc(`invitations/${invitationId}`), transaction);
  const club =
    invitation?.expiresAt > Date.now() &&
    (await getDocument(database.doc(`clubs/${invitation.clubId}`), transaction));
  if (club && !club.isArchived) return club;
  throw new RefusalError(
    'invalid-invitation',
    'This invitation has expired or was withdrawn. Ask for a new one.',
  );
}

/** Open to a signed-out visitor, since whoever holds the link can join the club. */
const lookUpInvitation = {
  access: 'anyone',
  schema: invitationIdSchema,
  async execute({ database }, { invitationId }) {
    const { id, name } = await getInvitingClub(database, invitationId);
    return { id, name };
  },
};

const acceptInvitation = {
  access: 'user',
  schema: invitationIdSchema,
  execute: ({ database }, { invitationId }, { userId }) =>
    database.runTransaction(async (transaction) => {
      const club = await getInvitingClub(database, invitationId, transaction);
      const reference = getMembershipReference(database, club.id, userId);
      const [membership, profile] = await Promise.all([
        getDocument(reference, transaction),
        getProfile(database, userId, transaction),
      ]);
      if (membership?.status === 'active') return;
      if (membership?.status === 'removed') {
        throw new RefusalError('membership-removed', describeRemoval(club.name));
      }
      // Without a role, like a join from a client, so that `syncMembership` treats both alike.
      transaction.set(reference, buildActiveMembership(club, profile));
      transaction.update(database.doc(`invitations/${invitationId}`), {
        joinCount: FieldValue.increment(1),
      });
    }),
};

export const invitationOperations = {
  createInvitation,
  revokeInvitation,
  lookUpInvitation,
  acceptInvitation,
};
