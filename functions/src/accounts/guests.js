import { linkGuestSchema, renameGuestSchema } from '@feltnight/domain/accounts';
import { RefusalError } from '@feltnight/domain/common';
import {
  deleteUnregisteredGuest,
  getClubDocument,
  getMembershipReference,
} from '../common/index.js';
import { assertNoSharedTournament, rewriteClubHistory } from '../identity/index.js';
import { repeatAnonymization } from './deleteAccount.js';

function rewriteGuest(services, { clubId, guestId }, identity) {
  return rewriteClubHistory(services.database, clubId, { fromId: guestId, identity });
}

export const linkGuest = {
  access: 'organiser',
  schema: linkGuestSchema,
  async execute(services, { clubId, guestId, memberId }) {
    const { database } = services;
    const [, { status, displayName }] = await Promise.all([
      getClubDocument(database.doc(`guests/${guestId}`), clubId),
      getClubDocument(getMembershipReference(database, clubId, memberId), clubId),
    ]);
    if (status !== 'active') {
      throw new RefusalError('unknown-player', "That player isn't a member of this club.", {
        clubId,
        status,
      });
    }
    await assertNoSharedTournament(database, clubId, [guestId, memberId]);
    const identity = { playerId: memberId, userId: memberId, displayName };
    // The guest is deleted last, so that the organiser can repeat an interrupted link. Until then
    // it can be entered in another tournament, which needs another pass.
    do {
      await rewriteGuest(services, { clubId, guestId }, identity);
    } while (!(await deleteUnregisteredGuest(database, { clubId, guestId })));
    // A deletion of the member's account may have finished its rewrite before this one.
    await repeatAnonymization(services, { clubId, userId: memberId, displayName });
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
