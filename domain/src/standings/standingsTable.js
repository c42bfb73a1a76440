import { sortChronologically } from './calculateStandings.js';
import { buildRow, listRanks, rankRows } from './standingRows.js';

const MAX_ROW_COUNT = 3000;
const MAX_ROUND_COUNT = 52;
const MAX_ALL_TIME_ROUND_COUNT = 12;

// Firestore allows 1 MiB a document. These are upper bounds of its storage sizes.
const MAX_ROWS_BYTE_COUNT = 900_000;
const MAX_ROUNDS_BYTE_COUNT = 130_000;
const ROW_BYTE_COUNT = 250;
const ROUND_BYTE_COUNT = 420;
const NUMBER_BYTE_COUNT = 8;
const MAX_BYTES_PER_CHARACTER = 3;

function takeWithinByteCount(items, maxByteCount, estimateByteCount) {
  let byteCount = 0;
  return items.filter((item) => {
    byteCount += estimateByteCount(item);
    return byteCount <= maxByteCount;
  });
}

function estimateRowByteCount({ playerId, displayName }) {
  return ROW_BYTE_COUNT + playerId.length + displayName.length * MAX_BYTES_PER_CHARACTER;
}

function estimateRoundByteCount({ ranks, rowIndexes }) {
  return ROUND_BYTE_COUNT + NUMBER_BYTE_COUNT * (ranks.length + 3 * rowIndexes.length);
}

/** Returns the unranked `rows`, and the ranks after each of the last `historyCount` tournaments. */
function replayTournaments(tournaments, rules, historyCount) {
  const resultsByPlayerId = new Map();
  const rowsByPlayerId = new Map();
  const changedPlayerIds = new Set();
  const rankHistory = [];
  tournaments.forEach(({ results }, index) => {
    for (const result of results) {
      if (!resultsByPlayerId.has(result.playerId)) resultsByPlayerId.set(result.playerId, []);
      resultsByPlayerId.get(result.playerId).push(result);
      changedPlayerIds.add(result.playerId);
    }
    if (index < tournaments.length - historyCount) return;
    for (const playerId of changedPlayerIds) {
      rowsByPlayerId.set(playerId, buildRow(resultsByPlayerId.get(playerId), rules));
    }
    changedPlayerIds.clear();
    const ranks = listRanks(rowsByPlayerId.values(), rules);
    rankHistory.push(new Map(ranks.map(([{ playerId }, rank]) => [playerId, rank])));
  });
  return { rows: [...rowsByPlayerId.values()], rankHistory };
}

function buildRounds(tournaments, rows, rankHistory) {
  const rowIndexesByPlayerId = new Map(rows.map(({ playerId }, index) => [playerId, index]));
  const rounds = tournaments.slice(-rankHistory.length).map((tournament, index) => {
    const results = tournament.results.filter(({ playerId }) => rowIndexesByPlayerId.has(playerId));
    return {
      tournamentId: tournament.id,
      title: tournament.title,
      startsAt: tournament.startsAt,
      rowIndexes: results.map(({ playerId }) => rowIndexesByPlayerId.get(playerId)),
      finishPositions: results.map(({ finishPosition }) => finishPosition),
      points: results.map(({ points }) => points),
      ranks: rows.map(({ playerId }) => rankHistory[index].get(playerId) ?? null),
    };
  });
  return takeWithinByteCount(
    rounds.reverse(),
    MAX_ROUNDS_BYTE_COUNT,
    estimateRoundByteCount,
  ).reverse();
}

/**
 * Returns the content of a standings document: the best `rows` that fit, and its
 * latest `rounds`, oldest first. Each row's `previousRank` is its rank before the last tournament,
 * or null when the player had no result then.
 */
export function buildStandingsTable(tournaments, league) {
  const sortedTournaments = sortChronologically(tournaments);
  const rules = league ?? {};
  const replay = replayTournaments(
    sortedTournaments,
    rules,
    league ? MAX_ROUND_COUNT : MAX_ALL_TIME_ROUND_COUNT,
  );
  const previousRanks = replay.rankHistory.at(-2);
  const rows = takeWithinByteCount(
    rankRows(replay.rows, rules).slice(0, MAX_ROW_COUNT),
    MAX_ROWS_BYTE_COUNT,
    estimateRowByteCount,
  ).map((row) => ({ ...row, previousRank: previousRanks?.get(row.playerId) ?? null }));
  return {
    tournamentCount: tournaments.length,
    lastTournamentId: sortedTournaments.at(-1)?.id ?? null,
    rows,
    rounds: buildRounds(sortedTournaments, rows, replay.rankHistory),
  };
}

/**
 * Returns one entry for each of the document's `rounds`, oldest first, as the player of the row at
 * `rowIndex` saw it. `roundNumber` counts from the league's first tournament, `rank` is the rank
 * after it, and `finishPosition` and `points` are null when the player was absent.
 */
export function listPlayerRounds({ rounds = [], tournamentCount }, rowIndex) {
  return rounds.map(({ tournamentId, title, startsAt, ...round }, index) => {
    const resultIndex = round.rowIndexes.indexOf(rowIndex);
    return {
      tournamentId,
      title,
      startsAt,
      roundNumber: tournamentCount - rounds.length + index + 1,
      rank: round.ranks[rowIndex],
      finishPosition: round.finishPositions[resultIndex] ?? null,
      points: round.points[resultIndex] ?? null,
    };
  });
}
