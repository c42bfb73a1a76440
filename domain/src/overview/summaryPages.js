import { sumBy } from '../common/index.js';

// Firestore allows 1 MiB a document, and 10 MiB for the transaction that writes all pages.
const MAX_PAGE_BYTE_COUNT = 800_000;
export const MAX_SUMMARY_PAGE_COUNT = 10;

// Upper bounds of Firestore's storage sizes, including field names.
const TOURNAMENT_BYTE_COUNT = 160;
const PLAYER_BYTE_COUNT = 60;
const RESULT_BYTE_COUNT = 16;
const RULE_BYTE_COUNT = 60;
const ADD_ON_BYTE_COUNT = 8;
const MAX_BYTES_PER_CHARACTER = 3;

function createPage() {
  return { tournaments: [], players: [], playerIndexesById: new Map(), byteCount: 0 };
}

/** Returns the fields that only a tournament with its own rebuy amount or with add-ons needs. */
function buildRuleFields({ rebuyAmount = null, addOnAmount = 0, results }) {
  const addOnCounts = results.map(({ addOnCount }) => addOnCount ?? 0);
  if (rebuyAmount === null && !addOnCounts.some(Boolean)) return null;
  return { rebuyAmount, addOnAmount, addOnCounts };
}

function estimateAddedByteCount(page, tournament) {
  const { id, title, leagueId, results } = tournament;
  const newPlayers = results.filter(({ playerId }) => !page.playerIndexesById.has(playerId));
  const playerByteCount = sumBy(
    newPlayers,
    ({ playerId, displayName }) =>
      PLAYER_BYTE_COUNT + playerId.length + displayName.length * MAX_BYTES_PER_CHARACTER,
  );
  const textByteCount =
    id.length + (leagueId?.length ?? 0) + title.length * MAX_BYTES_PER_CHARACTER;
  const ruleByteCount = buildRuleFields(tournament)
    ? RULE_BYTE_COUNT + results.length * ADD_ON_BYTE_COUNT
    : 0;
  return (
    TOURNAMENT_BYTE_COUNT +
    textByteCount +
    results.length * RESULT_BYTE_COUNT +
    playerByteCount +
    ruleByteCount
  );
}

function addTournament(page, tournament) {
  const { id, title, startsAt, leagueId, buyInAmount, currency, results } = tournament;
  page.byteCount += estimateAddedByteCount(page, tournament);
  for (const { playerId, displayName } of results) {
    if (page.playerIndexesById.has(playerId)) continue;
    page.playerIndexesById.set(playerId, page.players.length);
    page.players.push({ playerId, displayName });
  }
  page.tournaments.push({
    id,
    title,
    startsAt,
    leagueId: leagueId ?? null,
    buyInAmount,
    currency,
    playerIndexes: results.map(({ playerId }) => page.playerIndexesById.get(playerId)),
    buyInCounts: results.map(({ buyIns }) => buyIns),
    ...buildRuleFields(tournament),
  });
}

function sortNewestFirst(tournaments) {
  return [...tournaments].sort((first, second) => second.startsAt - first.startsAt);
}

/**
 * Packs finished tournaments, newest first, into pages of `{ players, tournaments }`. A page
 * lists each player once, and its tournaments refer to them by index. Tournaments that do not fit
 * in MAX_SUMMARY_PAGE_COUNT pages are left out.
 */
export function buildSummaryPages(tournaments) {
  const pages = [];
  for (const tournament of sortNewestFirst(tournaments)) {
    const page = pages[pages.length - 1];
    if (!page || page.byteCount + estimateAddedByteCount(page, tournament) > MAX_PAGE_BYTE_COUNT) {
      if (pages.length === MAX_SUMMARY_PAGE_COUNT) break;
      pages.push(createPage());
    }
    addTournament(pages[pages.length - 1], tournament);
  }
  return pages.map((page) => ({ players: page.players, tournaments: page.tournaments }));
}

/**
 * The inverse of `buildSummaryPages`. Each result is `{ playerId, displayName, buyIns, addOnCount }`.
 */
export function readSummaryPages(pages) {
  const tournaments = pages.flatMap((page) =>
    page.tournaments.map(({ playerIndexes, buyInCounts, addOnCounts, ...fields }) => ({
      ...fields,
      results: playerIndexes.map((playerIndex, resultIndex) => ({
        ...page.players[playerIndex],
        buyIns: buyInCounts[resultIndex],
        addOnCount: addOnCounts?.[resultIndex] ?? 0,
      })),
    })),
  );
  return sortNewestFirst(tournaments);
}
