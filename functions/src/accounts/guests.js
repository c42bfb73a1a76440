import { linkGuestSchema, renameGuestSchema } from '@feltnight/domain/accounts';
import { RefusalError } from '@feltnight/domain/common';
import {
  addGuestsSchema,
  guestIdsSchema,
  mergeAliasKeys,
  mergeGuestsSchema,
} from '@feltnight/domain/imports';
import { isActiveRegistration } from '@feltnight/domain/registration';
import {
  deleteUnregisteredGuest,
  findClubDocument,
  findGuestByClientId,
  getClubDocument,
  getDocument,
  getMembershipReference,
  listDocuments,
  queryClub,
  writeNewGuest,
} from '../common/index.js';
import { assertNoSharedTournament, rewriteClubHistory } from '../identity/index.js';
import { repeatAnonymization } from './deleteAccount.js';

function rewriteGuest(services, { clubId, guestId }, identity) {
  return rewriteClubHistory(services.database, clubId, { fromId: guestId, identity });
}

// A guest that is receiving another's results must stay until they have all arrived.
async function assertNoMergeInto(database, guestId, transaction) {
  const query = database.collection('guests').where('successorId', '==', guestId).limit(1);
  const [source] = await listDocuments(query, transaction);
  if (!source) return;
  const userMessage = `${source.displayName} is being merged into this guest. Finish that merge first.`;
  throw new RefusalError('merge-in-progress', userMessage, { guestId });
}

/** Gives the guest's results to `identity`, and its names to the document `targetReference`. */
async function transferGuest(services, { clubId, guestId }, { identity, targetReference }) {
  const { database } = services;
  const guestReference = database.doc(`guests/${guestId}`);
  await assertNoSharedTournament(database, clubId, [guestId, identity.playerId]);
  await database.runTransaction(async (transaction) => {
    const guest = await getClubDocument(guestReference, clubId, transaction);
    const target = await getClubDocument(targetReference, clubId, transaction);
    await assertNoMergeInto(database, guestId, transaction);
    transaction.update(guestReference, { successorId: identity.userId ? null : target.id });
    transaction.update(targetReference, { aliasKeys: mergeAliasKeys(target, guest) });
  });
  // The guest is deleted last, so that the organiser can repeat an interrupted transfer. Until
  // then it can be entered in another tournament, which needs another pass.
  do {
    await rewriteGuest(services, { clubId, guestId }, identity);
  } while (!(await deleteUnregisteredGuest(database, { clubId, guestId })));
}

export const linkGuest = {
  access: 'organiser',
  schema: linkGuestSchema,
  async execute(services, { clubId, guestId, memberId }) {
    const targetReference = getMembershipReference(services.database, clubId, memberId);
    const { status, displayName } = await getClubDocument(targetReference, clubId);
    if (status !== 'active') {
      throw new RefusalError('unknown-player', "That player isn't a member of this club.", {
        clubId,
        status,
      });
    }
    const identity = { playerId: memberId, userId: memberId, displayName };
    await transferGuest(services, { clubId, guestId }, { identity, targetReference });
    // A deletion of the member's account may have finished its rewrite before this one.
    await repeatAnonymization(services, { clubId, userId: memberId, displayName });
  },
};

export const mergeGuests = {
  access: 'organiser',
  schema: mergeGuestsSchema,
  async execute(services, { clubId, guestId, targetGuestId }) {
    const { database } = services;
    const targetReference = database.doc(`guests/${targetGuestId}`);
    const { displayName } = await getClubDocument(targetReference, clubId);
    if (!(await findClubDocument(database.doc(`guests/${guestId}`), clubId))) return;
    const identity = { playerId: targetGuestId, userId: null, displayName };
    await transferGuest(services, { clubId, guestId }, { identity, targetReference });
  },
};

function assertNeverEntered({ displayName }, registrations) {
  const registration = registrations.find(isActiveRegistration);
  if (!registration) return;
  const userMessage =
    registration.status === 'registered'
      ? `${displayName} is registered for a tournament. Remove them from it first.`
      : `${displayName} has results, so can't be deleted. Merge them with another guest, or link them to a member.`;
  throw new RefusalError('guest-in-use', userMessage, { tournamentId: registration.tournamentId });
}

export const deleteGuest = {
  access: 'organiser',
  schema: guestIdsSchema,
  execute: ({ database }, { clubId, guestId }) =>
    database.runTransaction(async (transaction) => {
      const reference = database.doc(`guests/${guestId}`);
      const guest = await findClubDocument(reference, clubId, transaction);
      if (!guest) return;
      await assertNoMergeInto(database, guestId, transaction);
      const registrations = await listDocuments(
        queryClub(database, 'registrations', clubId).where('playerId', '==', guestId),
        transaction,
      );
      const tournaments = await Promise.all(
        registrations.map(({ tournamentId, status }) =>
          status === 'withdrawn'
            ? null
            : getDocument(database.doc(`tournaments/${tournamentId}`), transaction),
        ),
      );
      assertNeverEntered(
        guest,
        registrations.filter((_, index) => tournaments[index]?.state !== 'cancelled'),
      );
      registrations.forEach(({ id }) => transaction.delete(database.doc(`registrations/${id}`)));
      transaction.delete(reference);
    }),
};

export const addGuests = {
  access: 'organiser',
  schema: addGuestsSchema,
  execute: ({ database }, { clubId, guests }) =>
    database.runTransaction(async (transaction) => {
      const storedGuests = await Promise.all(
        guests.map(({ id }) => findGuestByClientId(database, { clubId, guestId: id }, transaction)),
      );
      guests
        .filter((_, index) => !storedGuests[index])
        .forEach(({ id, displayName }) =>
          writeNewGuest(database, { clubId, guestId: id, displayName }, transaction),
        );
    }),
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
