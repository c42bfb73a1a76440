import { createRange, LIMITS } from '../common/index.js';
import { calculatePoints, listUsedVariables } from '../points/index.js';
import { describeClosedWindow } from '../tournament/entryWindows.js';
import { calculateLiveStandings, indexStoredRows, listLiveResults } from './liveStandings.js';
import { addResultToRow, compareRows } from './standingRows.js';

// What the players can still do within the tournament's rules. An organiser's adjustment,
// correction or exception to those rules is not foreseen.
function getOpenOptions({ tournament, nowMs = tournament.levelStartedAt ?? 0 }, results) {
  const isOpen = (kind) => !describeClosedWindow(tournament, kind, nowMs);
  const freeSeatCount = Math.max(0, tournament.capacity - results.length);
  return {
    canRebuy: tournament.rebuyStack > 0 && isOpen('rebuy'),
    canAddOn: tournament.addOnStack > 0 && isOpen('addOn'),
    canKnockOut: Boolean(tournament.isKnockoutCreditEnabled),
    maxLateEntryCount: isOpen('lateEntry') ? freeSeatCount : 0,
  };
}

// True when the formula reads a count that can still change, and so has no known bounds.
function hasUnsettledVariable({ type, expression }, { canRebuy, canAddOn, canKnockOut }) {
  if (type !== 'custom') return false;
  const unsettledNames = [
    ...(canRebuy ? ['cost', 'rebuys', 'totalRebuys'] : []),
    ...(canAddOn ? ['cost', 'addOns', 'totalAddOns'] : []),
    ...(canKnockOut ? ['knockouts'] : []),
  ];
  return listUsedVariables(expression).some(({ name }) => unsettledNames.includes(name));
}

function canStillPlay({ tournament, options, rivalResult, lateEntryCount }) {
  if (!rivalResult) return lateEntryCount > 0;
  const hasRebuyLeft = rivalResult.inputs.rebuyCount < (tournament.maxRebuyCount ?? Infinity);
  return rivalResult.isStillIn || (options.canRebuy && hasRebuyLeft);
}

function buildRowAfter({ tournament, rules, storedRows }, player, inputs) {
  const points = calculatePoints(tournament.pointsSystem, inputs);
  const result = { ...player, finishPosition: inputs.finishPosition, points };
  return addResultToRow(storedRows.get(player.playerId), result, rules);
}

/** Returns every row that the rival could end with, or null when their points have no bound. */
function listRivalRows(scenario) {
  const { tournament, options, rival, rivalResult, ownResult, lateEntryCount } = scenario;
  const entrantCount = ownResult.inputs.entrantCount + lateEntryCount;
  const absentRows = rivalResult ? [] : [scenario.storedRows.get(rival.playerId)];
  const { buyIn, pointsMultiplier, totalRebuyCount, totalAddOnCount } = ownResult.inputs;
  const lateInputs = { buyIn, pointsMultiplier, totalRebuyCount, totalAddOnCount };
  const inputs = { ...(rivalResult?.inputs ?? lateInputs), entrantCount };

  if (!canStillPlay(scenario)) {
    if (!rivalResult) return absentRows;
    // Each late entry moves a player who is out down by one, and so can each rebuy.
    const bestPosition = inputs.finishPosition + lateEntryCount;
    const positionCount = options.canRebuy ? entrantCount - bestPosition + 1 : 1;
    return createRange(positionCount, bestPosition).map((finishPosition) =>
      buildRowAfter(scenario, rival, { ...inputs, finishPosition }),
    );
  }
  const earnsKnockouts = options.canKnockOut && tournament.pointsSystem.knockoutPoints > 0;
  if (earnsKnockouts && options.canRebuy) return null;
  const opponentCount = earnsKnockouts ? ownResult.finishPosition + lateEntryCount - 1 : 0;
  const knockoutCount = (inputs.knockoutCount ?? 0) + opponentCount;
  const playedRows = createRange(entrantCount, 1).map((finishPosition) => ({
    ...buildRowAfter(scenario, rival, { ...inputs, finishPosition, knockoutCount, tiedCount: 1 }),
    needsWin: finishPosition === 1,
  }));
  return [...absentRows, ...playedRows];
}

// Under the split rule, going out in the same hand as others can lower a position's points.
function listOwnRows(scenario, finishPosition) {
  const { tournament, ownResult, lateEntryCount } = scenario;
  const entrantCount = ownResult.inputs.entrantCount + lateEntryCount;
  const canSplit = tournament.pointsSystem.tieRule === 'split' && finishPosition > 1;
  const maxTiedCount = Math.min(LIMITS.maxSeatsPerTable - 1, entrantCount - finishPosition + 1);
  return createRange(canSplit ? maxTiedCount : 1, 1).map((tiedCount) =>
    buildRowAfter(scenario, ownResult, {
      ...ownResult.inputs,
      entrantCount,
      finishPosition,
      tiedCount,
    }),
  );
}

/** Returns the worst position up to `maxPosition` at and above which the rival is passed, or 0. */
function findPassingPosition(scenario, maxPosition) {
  const compareRanks = (first, second) => compareRows(first, second, scenario.rules);
  const rivalRows = listRivalRows(scenario)?.sort(compareRanks);
  if (!rivalRows) return 0;
  for (const finishPosition of createRange(maxPosition, 1)) {
    const bestRivalRow = rivalRows.find(({ needsWin }) => finishPosition > 1 || !needsWin);
    const ownRows = listOwnRows(scenario, finishPosition);
    if (!ownRows.every((ownRow) => compareRanks(ownRow, bestRivalRow) < 0))
      return finishPosition - 1;
  }
  return maxPosition;
}

function findCertainPosition(live, playerId, rival) {
  const { tournament } = live;
  const results = listLiveResults(live);
  const options = getOpenOptions(live, results);
  if (hasUnsettledVariable(tournament.pointsSystem, options)) return 0;
  const scenario = {
    tournament,
    options,
    rival,
    rules: live.league,
    storedRows: indexStoredRows(live),
    ownResult: results.find((result) => result.playerId === playerId),
    rivalResult: results.find((result) => result.playerId === rival.playerId),
  };
  return createRange(options.maxLateEntryCount + 1).reduce(
    (position, lateEntryCount) =>
      position && findPassingPosition({ ...scenario, lateEntryCount }, position),
    scenario.ownResult.finishPosition,
  );
}

/**
 * Returns `{ outNow, rival }` for an entrant, otherwise null. `outNow` is what going out now gives,
 * or what going out gave. `rival` is the player just above in the table, with the `finishPosition`
 * that passes them whatever the others do, or null when no finish is certain to. `live.nowMs`
 * decides which entry windows are open; without it, those of the stored level are.
 */
export function calculatePlayerOutlook(live, playerId) {
  const { rows } = calculateLiveStandings(live);
  const ownRow = rows.find((row) => row.playerId === playerId);
  if (!ownRow?.tournamentPosition) return null;
  const { tournamentPosition, tournamentPoints, points, rank, isStillIn } = ownRow;
  const outNow = { finishPosition: tournamentPosition, tournamentPoints, points, rank };
  const rival = isStillIn && live.league && rows.filter((row) => row.rank < rank).at(-1);
  const finishPosition = rival && findCertainPosition(live, playerId, rival);
  if (!finishPosition) return { outNow, rival: null };
  const { displayName } = rival;
  return {
    outNow,
    rival: { playerId: rival.playerId, displayName, rank: rival.rank, finishPosition },
  };
}
