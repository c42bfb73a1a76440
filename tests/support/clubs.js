import { buildInvitationPath } from '@feltnight/domain/clubs';
import { buildMembershipId } from '@feltnight/domain/common';
import { executeOperation } from '../../functions/src/common/index.js';
import { CLUB_OPERATIONS } from '../../functions/src/operations.js';
import { addMember, createUser, generateId, readDocument } from './fixtures.js';
import { services } from './stack.js';

/** Runs a club operation in this process. Unlike emulator requests, such calls can overlap. */
export function executeOperationAs(user, operation, input) {
  return executeOperation(services, CLUB_OPERATIONS, {
    userId: user.id,
    data: { operation, input },
  });
}

export function readMembership(club, user) {
  return readDocument(`memberships/${buildMembershipId(club.id, user.id)}`);
}

/** Creates a user with a pending request to join `club`. */
export async function createApplicant(club, displayName = 'Yara') {
  const user = await createUser({ displayName });
  await addMember(club, user, { status: 'pending', joinCode: club.joinCode });
  return user;
}

/** Creates a link to `club` that needs no approval, and returns its path. */
export async function createInvitation(club, organiser) {
  const input = { clubId: club.id, invitationId: generateId(), dayCount: 7 };
  await executeOperationAs(organiser, 'createInvitation', input);
  return buildInvitationPath(input.invitationId);
}

/** Returns the `openPhone` options of a device at `position` that allows location. */
export function buildLocationOptions({ lat, lng }) {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}
