import { RefusalError } from '@feltnight/domain/common';
import { isActiveRegistration } from '@feltnight/domain/registration';
import {
  getRegistrationReference,
  listPlayerRegistrations,
  queryRegistrations,
  readSnapshot,
} from '../common/index.js';
import { isRename, rewriteDocument } from './documentRewrites.js';

/** Returns the ids of the club's tournaments in which `playerId` has a registration. */
export async function listTournamentIds(database, clubId, playerId) {
  const registrations = await listPlayerRegistrations(database, { clubId, playerId });
  return registrations.map(({ tournamentId }) => tournamentId);
}

function readParticipation(database, tournamentId, playerIds, transaction) {
  const references = [
    database.doc(`tournaments/${tournamentId}`),
    ...playerIds.map((id) => getRegistrationReference(database, tournamentId, id)),
  ];
  return (transaction ?? database).getAll(...references);
}

function assertSingleParticipant(snapshots) {
  const [tournament, ...registrations] = snapshots.map(readSnapshot);
  if (!tournament || tournament.state === 'cancelled') return;
  if (!registrations.every(isActiveRegistration)) return;
  const userMessage =
    tournament.state === 'scheduled'
      ? `Both are registered for ${tournament.title}. Remove one of them from it first.`
      : `Both played in ${tournament.title}, so they can't be the same person.`;
  throw new RefusalError('shared-tournament', userMessage, { tournamentId: tournament.id });
}

/** Refuses when both of the two `playerIds` take part in one tournament of the club. */
export async function assertNoSharedTournament(database, clubId, playerIds) {
  const [firstIds, secondIds] = await Promise.all(
    playerIds.map((playerId) => listTournamentIds(database, clubId, playerId)),
  );
  for (const tournamentId of firstIds.filter((id) => secondIds.includes(id))) {
    assertSingleParticipant(await readParticipation(database, tournamentId, playerIds));
  }
}

async function renamePlayer(database, tournamentId, change, transaction) {
  const snapshots = await readParticipation(database, tournamentId, [change.fromId], transaction);
  snapshots.forEach((snapshot) => rewriteDocument(snapshot, change, transaction));
}

async function readPlayerEvents(database, { tournamentId, playerId }, transaction) {
  const query = database.collection('tournamentEvents').where('tournamentId', '==', tournamentId);
  const [firstEvent] = (await transaction.get(query.orderBy('createdAt').limit(1))).docs;
  if (!firstEvent) return [];
  // Events of version 1.0.0 lack `mentionedPlayerIds`, so such a tournament's are all read.
  const playerQuery = firstEvent.get('mentionedPlayerIds')
    ? query.where('mentionedPlayerIds', 'array-contains', playerId)
    : query;
  return (await transaction.get(playerQuery)).docs;
}

/** Returns the registrations of other players that can credit `source` with a knockout. */
async function readOpponents(database, { tournament, source, target }, transaction) {
  const hasCredit = source.get('knockoutCount') > 0;
  const isOpponent = ({ id }) => id !== source.id && id !== target.id;
  if (tournament.get('state') !== 'finished') {
    if (!hasCredit) return [];
    const registrations = await transaction.get(queryRegistrations(database, tournament.id));
    return registrations.docs.filter(isOpponent);
  }
  // A result names the eliminators of its last buy-in only.
  const canHoldCredit = ({ buyIns, eliminatorIds }) =>
    eliminatorIds?.includes(source.get('playerId')) || (hasCredit && buyIns > 1);
  const references = tournament
    .get('results')
    .filter(canHoldCredit)
    .map(({ playerId }) => getRegistrationReference(database, tournament.id, playerId))
    .filter(isOpponent);
  return references.length > 0 ? transaction.getAll(...references) : [];
}

async function replacePlayerId(database, tournamentId, change, transaction) {
  const { fromId, identity } = change;
  const playerIds = [fromId, identity.playerId];
  const snapshots = await readParticipation(database, tournamentId, playerIds, transaction);
  assertSingleParticipant(snapshots);
  const [tournament, source, target] = snapshots;
  const [slots, events, opponents] = await Promise.all([
    transaction.get(
      database.collection(`tournaments/${tournamentId}/slots`).where('playerId', '==', fromId),
    ),
    readPlayerEvents(database, { tournamentId, playerId: fromId }, transaction),
    readOpponents(database, { tournament, source, target }, transaction),
  ]);

  [tournament, ...slots.docs, ...events, ...opponents].forEach((snapshot) =>
    rewriteDocument(snapshot, change, transaction),
  );
  // Of two registrations in one tournament, the one that is not withdrawn is kept.
  if (target.exists && target.get('status') !== 'withdrawn') {
    transaction.delete(source.ref);
    return;
  }
  rewriteDocument(source, change, transaction);

  // A member who takes over a guest's seat no longer waits for one.
  const waitingList = tournament.get('waitingList') ?? [];
  const remainingList = waitingList.filter(({ playerId }) => !playerIds.includes(playerId));
  if (source.get('status') === 'registered' && remainingList.length < waitingList.length) {
    transaction.update(tournament.ref, { waitingList: remainingList });
  }
}

/**
 * Applies `change` to one tournament with its registrations, slot and events. One transaction
 * covers them, so a tournament in progress stays consistent and its events can still be undone.
 */
export function rewriteTournament(database, tournamentId, change) {
  const rewritePlayer = isRename(change) ? renamePlayer : replacePlayerId;
  return database.runTransaction((transaction) =>
    rewritePlayer(database, tournamentId, change, transaction),
  );
}
