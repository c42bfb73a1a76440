import { RefusalError } from '@feltnight/domain/common';
import { tournamentIdsSchema } from '@feltnight/domain/planning';
import {
  addAllToRoster,
  addToWaitingList,
  assertRegistrationOpen,
  assertTournamentScheduled,
  declineInRoster,
  getWaitingPosition,
  isRegistered,
  promoteWaitingPlayers,
  removeFromRoster,
  rosterPlayerRequestSchema,
  rosterPlayersRequestSchema,
  withdrawPlayerRequestSchema,
} from '@feltnight/domain/registration';
import { getClubDocument, getClubPlayer } from '../common/index.js';
import { readRoster, writeRosterChanges } from './rosters.js';

/** Writes the result of `changeRoster(roster, transaction)` and returns the written roster. */
function updateClubRoster(database, { clubId, tournamentId }, actorId, changeRoster) {
  return database.runTransaction(async (transaction) => {
    const reference = database.doc(`tournaments/${tournamentId}`);
    const tournament = await getClubDocument(reference, clubId, transaction);
    assertTournamentScheduled(tournament);
    const roster = await readRoster(database, tournament, transaction);
    const changedRoster = await changeRoster(roster, transaction);
    return writeRosterChanges(database, roster, changedRoster, transaction, actorId);
  });
}

/** `waitingPosition` is null when the caller got a seat, because one had become free. */
async function joinWaitingList({ database }, input, { userId }) {
  const { tournament } = await updateClubRoster(
    database,
    input,
    userId,
    async (roster, transaction) => {
      assertRegistrationOpen(roster.tournament, Date.now());
      const player = await getClubPlayer(database, { ...input, playerId: userId }, transaction);
      return addToWaitingList(roster, player);
    },
  );
  return { waitingPosition: getWaitingPosition(tournament, userId) };
}

async function declineForCaller(database, input, userId, shouldDecline = () => true) {
  return updateClubRoster(database, input, userId, async (roster, transaction) => {
    const player = await getClubPlayer(database, { ...input, playerId: userId }, transaction);
    return shouldDecline(roster) ? declineInRoster(roster, player, Date.now()) : roster;
  });
}

/** A caller who was given a seat meanwhile keeps it, and `isRegistered` says so. */
async function leaveWaitingList({ database }, input, { userId }) {
  const isUnseated = (roster) => !isRegistered(roster, userId);
  const roster = await declineForCaller(database, input, userId, isUnseated);
  return { isRegistered: isRegistered(roster, userId) };
}

async function declineTournament({ database }, input, { userId }) {
  await declineForCaller(database, input, userId);
}

/** An organiser can register players after `startsAt`, but not ahead of the waiting list. */
async function registerPlayers({ database }, input, { userId }) {
  await updateClubRoster(database, input, userId, async (roster, transaction) => {
    const players = await Promise.all(
      [...new Set(input.playerIds)].map((playerId) =>
        getClubPlayer(database, { ...input, playerId }, transaction),
      ),
    );
    const nowMs = Date.now();
    return addAllToRoster(promoteWaitingPlayers(roster, nowMs), players, nowMs);
  });
}

function registerPlayer(services, { playerId, ...input }, caller) {
  return registerPlayers(services, { ...input, playerIds: [playerId] }, caller);
}

async function withdrawPlayer({ database }, input, { userId }) {
  const { playerId, isWaiting } = input;
  await updateClubRoster(database, input, userId, (roster) => {
    if (isWaiting && isRegistered(roster, playerId)) {
      throw new RefusalError(
        'already-promoted',
        'They have just been given a seat, so they were not withdrawn.',
        { playerId },
      );
    }
    return removeFromRoster(roster, playerId);
  });
}

/** Sets `remindedAt` once. A trigger then notifies the members who have not answered. */
async function remindSilentMembers({ database }, { clubId, tournamentId }) {
  const reference = database.doc(`tournaments/${tournamentId}`);
  await database.runTransaction(async (transaction) => {
    const tournament = await getClubDocument(reference, clubId, transaction);
    if (tournament.remindedAt) return;
    assertRegistrationOpen(tournament, Date.now());
    transaction.update(reference, { remindedAt: new Date() });
  });
}

export const registrationOperations = {
  joinWaitingList: { access: 'member', schema: tournamentIdsSchema, execute: joinWaitingList },
  leaveWaitingList: { access: 'member', schema: tournamentIdsSchema, execute: leaveWaitingList },
  declineTournament: { access: 'member', schema: tournamentIdsSchema, execute: declineTournament },
  registerPlayer: {
    access: 'organiser',
    schema: rosterPlayerRequestSchema,
    execute: registerPlayer,
  },
  registerPlayers: {
    access: 'organiser',
    schema: rosterPlayersRequestSchema,
    execute: registerPlayers,
  },
  withdrawPlayer: {
    access: 'organiser',
    schema: withdrawPlayerRequestSchema,
    execute: withdrawPlayer,
  },
  remindSilentMembers: {
    access: 'organiser',
    schema: tournamentIdsSchema,
    execute: remindSilentMembers,
  },
};
