import { linkGuestSchema, RefusalError, renameGuestSchema } from '@feltnight/domain';
import { getClubDocument, getMembershipReference } from '../common/index.js';
import { assertNoSharedTournament, rewriteIdentity } from '../identity/index.js';

function rewriteGuest(services, { clubId, guestId }, identity) {
  return rewriteIdentity(services, { clubIds: [clubId], fromId: guestId, identity, isGuest: true });
}

export const linkGuest = {
  access: 'organiser',
  schema: linkGuestSchema,
  async execute(services, { clubId, guestId, memberId }) {
    const { database } = services;
    const guestReference = database.doc(`guests/${guestId}`);
    const [, { status, displayName }] = await Promise.all([
      getClubDocument(guestReference, clubId),
      getClubDocument(getMembershipReference(database, clubId, memberId), clubId),
    ]);
    if (status !== 'active') {
      throw new RefusalError('unknown-player', "That player isn't a member of this club.", {
        clubId,
        status,
      });
    }
    await assertNoSharedTournament(database, clubId, [guestId, memberId]);
    await rewriteGuest(
      services,
      { clubId, guestId },
      { playerId: memberId, userId: memberId, displayName },
    );
    // Last, so that the organiser can repeat an interrupted link.
    await guestReference.delete();
  },
};

export const renameGuest = {
  access: 'organiser',
  schema: renameGuestSchema,
  async execute(services, { clubId, guestId, displayName }) {
    const guestReference = services.database.doc(`guests/${guestId}`);
    await getClubDocument(guestReference, clubId);
    await guestReference.update({ displayName });
    await rewriteGuest(
      services,
      { clubId, guestId },
      { playerId: guestId, userId: null, displayName },
    );
  },
};
