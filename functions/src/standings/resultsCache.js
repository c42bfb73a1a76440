// A copy of the club's finished tournaments in a few documents, so that a rebuild reads only the
// tournaments that have changed. It holds results and no totals, and can be deleted at any time.
import { createRange, groupBy, hashText } from '@feltnight/domain/common';
import {
  getResultsCacheReference,
  listDocuments,
  queryClub,
  readSnapshot,
} from '../common/index.js';

const PAGE_COUNT = 8;
// Leaves room for the totals in the 10 MiB of one transaction. A larger history is not cached.
const MAX_PAGE_BYTE_COUNT = 500_000;

const TOURNAMENT_FIELDS = [
  'leagueId',
  'title',
  'startsAt',
  'finishedAt',
  'buyInAmount',
  'rebuyAmount',
  'addOnAmount',
  'currency',
];
// Changing the stored fields must change LAYOUT, so that an older cache is not used.
const LAYOUT = `1:${TOURNAMENT_FIELDS}`;

// A result is stored as a list, which halves the size and the time to parse it.
function packResult(result) {
  const { playerId, displayName, finishPosition, points, buyIns } = result;
  const counts = [result.addOnCount ?? 0, result.knockoutCount ?? 0];
  return [playerId, displayName, finishPosition, points, buyIns, ...counts];
}

function unpackResult(values) {
  const [playerId, displayName, finishPosition, points, buyIns, addOnCount, knockoutCount] = values;
  return { playerId, displayName, finishPosition, points, buyIns, addOnCount, knockoutCount };
}

function packTournament(tournament) {
  const fields = Object.fromEntries(TOURNAMENT_FIELDS.map((name) => [name, tournament[name]]));
  return { id: tournament.id, ...fields, results: tournament.results.map(packResult) };
}

function getPageIndex(tournamentId) {
  return hashText(tournamentId) % PAGE_COUNT;
}

function listPageReferences(database, clubId) {
  const pages = getResultsCacheReference(database, clubId).collection('resultPages');
  return createRange(PAGE_COUNT).map((pageIndex) => pages.doc(String(pageIndex)));
}

/** Returns `{ club, cache, pages }` as of one instant. Each is null when it is missing. */
export async function readResultsCache(database, clubId) {
  const snapshots = await database.getAll(
    database.doc(`clubs/${clubId}`),
    getResultsCacheReference(database, clubId),
    ...listPageReferences(database, clubId),
  );
  const [club, cache, ...pages] = snapshots.map(readSnapshot);
  return { club, cache, pages };
}

// Each revision since the cache was written must have named its tournaments.
function isCacheUsable({ club, cache, pages }) {
  return (
    cache?.layout === LAYOUT &&
    cache.resultsRevision + cache.changeCount === club.resultsRevision &&
    pages.every(Boolean)
  );
}

async function listChangedTournaments(database, { changedTournamentIds }) {
  if (changedTournamentIds.length === 0) return [];
  const snapshots = await database.getAll(
    ...changedTournamentIds.map((id) => database.doc(`tournaments/${id}`)),
    { fieldMask: [...TOURNAMENT_FIELDS, 'results', 'state'] },
  );
  return snapshots.map(readSnapshot).filter((tournament) => tournament?.state === 'finished');
}

async function listCachedTournaments(database, { cache, pages }) {
  const changedIds = new Set(cache.changedTournamentIds);
  const changedTournaments = await listChangedTournaments(database, cache);
  return pages
    .flatMap(({ json }) => JSON.parse(json))
    .filter(({ id }) => !changedIds.has(id))
    .concat(changedTournaments.map(packTournament));
}

function buildHistory(packedTournaments, pageIndexes) {
  const tournamentsByPageIndex = groupBy(packedTournaments, ({ id }) => getPageIndex(id));
  return {
    tournaments: packedTournaments.map((tournament) => ({
      ...tournament,
      results: tournament.results.map(unpackResult),
    })),
    changedPages: [...new Set(pageIndexes)].map((pageIndex) => ({
      pageIndex,
      json: JSON.stringify(tournamentsByPageIndex.get(pageIndex) ?? []),
    })),
  };
}

/**
 * Returns the club's finished `tournaments`, the `changedPages` for `writeResultsCache`, and
 * `isFromCache`. `stored` comes from `readResultsCache`. It reads every tournament when the cache
 * is not usable, or when the number of finished tournaments shows that it has missed a change.
 */
export async function readHistory(database, stored) {
  const query = queryClub(database, 'tournaments', stored.club.id).where('state', '==', 'finished');
  if (isCacheUsable(stored)) {
    const [countSnapshot, tournaments] = await Promise.all([
      query.count().get(),
      listCachedTournaments(database, stored),
    ]);
    if (countSnapshot.data().count === tournaments.length) {
      const pageIndexes = stored.cache.changedTournamentIds.map(getPageIndex);
      return { ...buildHistory(tournaments, pageIndexes), isFromCache: true };
    }
  }
  const tournaments = await listDocuments(query.select(...TOURNAMENT_FIELDS, 'results'));
  const history = buildHistory(tournaments.map(packTournament), createRange(PAGE_COUNT));
  return { ...history, isFromCache: false };
}

/** Stores `changedPages`, and marks every change up to the revision of `club` as applied. */
export function writeResultsCache(database, { club, changedPages, tableHashes }, transaction) {
  const pageReferences = listPageReferences(database, club.id);
  for (const { pageIndex, json } of changedPages) {
    const reference = pageReferences[pageIndex];
    if (Buffer.byteLength(json) > MAX_PAGE_BYTE_COUNT) transaction.delete(reference);
    else transaction.set(reference, { clubId: club.id, json });
  }
  transaction.set(getResultsCacheReference(database, club.id), {
    clubId: club.id,
    layout: LAYOUT,
    resultsRevision: club.resultsRevision,
    changeCount: 0,
    changedTournamentIds: [],
    tableHashes,
  });
}
