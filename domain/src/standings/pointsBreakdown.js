import {
  convertToMajorUnits,
  countPointsDecimals,
  formatCount,
  formatNumber,
  formatOrdinal,
  formatPoints,
  formatPointsGain,
} from '../common/index.js';
import { calculatePointsParts, roundPoints, sumAdjustments } from '../points/index.js';
import { countEntrants, listPointsInputs } from '../tournament/results.js';

const DEFAULT_INPUTS = { entrantCount: 9, buyIn: 20 };

/** Returns "3 knockouts" or "1.5 knockouts". */
export function formatKnockoutCount(knockoutCount) {
  return formatCount(roundPoints(knockoutCount), 'knockout');
}

function listScoredParts({ pointsSystem }, inputs) {
  const { finishPosition, entrantCount, tiedCount, knockoutCount } = inputs;
  const parts = calculatePointsParts(pointsSystem, inputs);
  const tieNote = pointsSystem.tieRule === 'split' ? `, split ${tiedCount} ways` : ', tied';
  const position = `${formatOrdinal(finishPosition)} of ${entrantCount}${tiedCount > 1 ? tieNote : ''}`;
  return [
    {
      label: parts.hasFormulaFailed ? `${position} (the formula has no answer)` : position,
      points: roundPoints(parts.positionPoints),
    },
    parts.participationPoints > 0 && {
      label: 'For playing',
      points: parts.participationPoints,
    },
    parts.knockoutPoints > 0 && {
      label: `${formatKnockoutCount(knockoutCount)} × ${formatNumber(pointsSystem.knockoutPoints)}`,
      points: roundPoints(parts.knockoutPoints),
    },
    parts.pointsMultiplier !== 1 && {
      label: "This night's multiplier",
      multiplier: parts.pointsMultiplier,
    },
  ].filter(Boolean);
}

function formatPart({ points, multiplier }, index, decimalCount) {
  if (multiplier !== undefined) return `× ${formatNumber(multiplier)}`;
  return (index === 0 ? formatPoints : formatPointsGain)(points, { decimalCount });
}

/**
 * Returns the parts of a player's points as `{ label, value }` texts, in the order they apply.
 * `inputs` are that player's inputs of `calculatePoints`, and `points` their stored total.
 */
export function listPointsParts(tournament, { inputs, points }) {
  const givenPart = {
    label: 'As imported',
    points: roundPoints(points - sumAdjustments(inputs.adjustments)),
  };
  const parts = [
    ...(tournament.pointsSystem ? listScoredParts(tournament, inputs) : [givenPart]),
    ...inputs.adjustments.map((adjustment) => ({
      label: adjustment.reason,
      points: adjustment.points,
    })),
  ];
  const decimalCount = countPointsDecimals([
    ...parts.filter((part) => 'points' in part),
    { points },
  ]);
  return parts.map((part, index) => ({
    label: part.label,
    value: formatPart(part, index, decimalCount),
  }));
}

/** Like `listPointsParts`, for the result of `playerId` in a finished `tournament`. */
export function listResultPointsParts(tournament, playerId) {
  const { results } = tournament;
  const index = results.findIndex((result) => result.playerId === playerId);
  const inputs = listPointsInputs(tournament, results)[index];
  return listPointsParts(tournament, { inputs, points: results[index].points });
}

/** Returns phrases such as "2 knockouts", "out to Tom & Ines", "2 buy-ins" and "add-on". */
export function listResultDetails(result, namesByPlayerId) {
  const { knockoutCount, eliminatorIds = [], buyIns, addOnCount } = result;
  const eliminatorNames = eliminatorIds.map((id) => namesByPlayerId.get(id)).filter(Boolean);
  return [
    knockoutCount > 0 && formatKnockoutCount(knockoutCount),
    eliminatorNames.length > 0 && `out to ${eliminatorNames.join(' & ')}`,
    buyIns > 1 && formatCount(buyIns, 'buy-in'),
    addOnCount > 0 && (addOnCount === 1 ? 'add-on' : formatCount(addOnCount, 'add-on')),
  ].filter(Boolean);
}

/** Returns the median entrant count of the finished `tournaments`, newest first, and the newest buy-in. */
export function buildUsualInputs(tournaments) {
  if (tournaments.length === 0) return DEFAULT_INPUTS;
  const counts = tournaments
    .map((tournament) => countEntrants(tournament.results, tournament))
    .sort((first, second) => first - second);
  const [{ buyInAmount, currency }] = tournaments;
  return {
    entrantCount: counts[Math.floor(counts.length / 2)],
    buyIn: buyInAmount ? convertToMajorUnits(buyInAmount, currency) : 0,
  };
}
