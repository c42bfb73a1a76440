// The league as it stands. Each function takes `live`: `{ tournament, registrations, standings,
// league }`, where the last two are null for a tournament outside a league.
import { createRange } from '../common/index.js';
import { calculatePoints } from '../points/index.js';
import { filterByStatus, listEntrants } from '../tournament/entries.js';
import { buildResult, listPointsInputs } from '../tournament/results.js';
import { addResultToRow, isEligible, rankRows } from './standingRows.js';

/**
 * Returns each entrant's result so far, with `isStillIn` and the `inputs` of its points. A player
 * who is still in has the next position to be decided.
 */
export function listLiveResults({ tournament, registrations }) {
  const entrants = listEntrants(registrations);
  const nextPosition = filterByStatus(entrants, 'playing').length;
  const results = entrants.map((entrant) =>
    buildResult({ ...entrant, finishPosition: entrant.finishPosition ?? nextPosition }),
  );
  return listPointsInputs(tournament, results).map((sharedInputs, index) => {
    const isStillIn = entrants[index].status === 'playing';
    const inputs = isStillIn ? { ...sharedInputs, tiedCount: 1 } : sharedInputs;
    const points = results[index].points ?? calculatePoints(tournament.pointsSystem, inputs);
    return { ...results[index], points, isStillIn, inputs };
  });
}

/** Returns the stored rows by player id. */
export function indexStoredRows({ standings }) {
  return new Map((standings?.rows ?? []).map((row) => [row.playerId, row]));
}

// True from the server's rebuild after the finish, when adding the results would count them twice.
function isAlreadyCounted({ tournament, standings }) {
  return (
    standings?.lastTournamentId === tournament.id ||
    Boolean(standings?.rounds?.some(({ tournamentId }) => tournamentId === tournament.id))
  );
}

function listRankedRows(live, results) {
  if (isAlreadyCounted(live)) return live.standings.rows;
  const rules = live.league ?? {};
  const storedRows = indexStoredRows(live);
  const rowsByPlayerId = new Map(storedRows);
  for (const result of results) {
    rowsByPlayerId.set(
      result.playerId,
      addResultToRow(storedRows.get(result.playerId), result, rules),
    );
  }
  return rankRows([...rowsByPlayerId.values()], rules).map((row) => ({
    ...row,
    previousRank: storedRows.get(row.playerId)?.rank ?? null,
  }));
}

// Returns the points of each undecided position, 1st first, for a player with only one buy-in.
function listUndecidedPoints({ pointsSystem }, playersStillIn) {
  const inputs = playersStillIn[0]?.inputs;
  const plainEntry = { rebuyCount: 0, addOnCount: 0, knockoutCount: 0, adjustments: [] };
  return createRange(playersStillIn.length, 1).map((finishPosition) =>
    calculatePoints(pointsSystem, {
      ...inputs,
      ...plainEntry,
      totalCost: inputs.buyIn,
      finishPosition,
    }),
  );
}

/**
 * Returns the table with the tournament's points so far. Each of `rows` is a standings row, whose
 * `previousRank` is the rank before it, plus `tournamentPoints` and `tournamentPosition` (null for
 * an absent player) and `isStillIn`. `nextOutPoints` is what `nextPosition` gives without
 * knockouts, rebuys or adjustments; both are null once nobody is in. `isMinimum` is false when a
 * better finish could score less, so that "at least" would not be true.
 */
export function calculateLiveStandings(live) {
  const results = listLiveResults(live);
  const resultsByPlayerId = new Map(results.map((result) => [result.playerId, result]));
  const playersStillIn = results.filter(({ isStillIn }) => isStillIn);
  const undecidedPoints = listUndecidedPoints(live.tournament, playersStillIn);
  const nextOutPoints = undecidedPoints.at(-1) ?? null;
  return {
    rows: listRankedRows(live, results).map((row) => {
      const result = resultsByPlayerId.get(row.playerId);
      return {
        ...row,
        tournamentPoints: result?.points ?? null,
        tournamentPosition: result?.finishPosition ?? null,
        isStillIn: result?.isStillIn ?? false,
        isEligible: isEligible(row),
        isQualified: row.isQualified ?? false,
      };
    }),
    nextPosition: playersStillIn.length || null,
    nextOutPoints,
    isMinimum: undecidedPoints.every((points) => points >= nextOutPoints),
  };
}
