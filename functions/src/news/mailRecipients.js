import { clubIdSchema, splitIntoChunks } from '@feltnight/domain/common';
import { getUnreachableReason } from '@feltnight/domain/notifications';
import { listMemberProfiles } from '../notifications/notifyMembers.js';

// The limit of Auth's `getUsers`.
const MAX_LOOKUP_COUNT = 100;

/** Adds the account's `email` and the `unreachableReason` to each of `profiles`. */
export async function addMailAddresses(auth, profiles) {
  const lookups = await Promise.all(
    splitIntoChunks(profiles, MAX_LOOKUP_COUNT).map((chunk) =>
      auth.getUsers(chunk.map(({ id }) => ({ uid: id }))),
    ),
  );
  const accountsById = new Map(
    lookups.flatMap(({ users }) => users).map((user) => [user.uid, user]),
  );
  return profiles.map((profile) => {
    const { email, emailVerified: isEmailVerified } = accountsById.get(profile.id) ?? {};
    const unreachableReason = getUnreachableReason(profile, { isEmailVerified });
    return { ...profile, email, unreachableReason };
  });
}

/** Returns `{ userId, displayName, reason }` for each member who gets no e-mail, and no address. */
export const listUnreachableMembers = {
  access: 'organiser',
  schema: clubIdSchema,
  async execute({ database, auth }, { clubId }) {
    const members = await addMailAddresses(auth, await listMemberProfiles(database, clubId));
    return members
      .filter(({ unreachableReason }) => unreachableReason)
      .map(({ id, displayName, unreachableReason }) => ({
        userId: id,
        displayName,
        reason: unreachableReason,
      }));
  },
};
