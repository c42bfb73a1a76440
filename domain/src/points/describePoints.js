import { createRange, formatCount, formatOrdinal, joinNames } from '../common/index.js';
import { listUsedVariables } from './formula/formulaNames.js';
import { calculatePoints } from './points.js';
import { findPointsPreset } from './presets.js';

const LEADING_POSITION_COUNT = 10;

function describePositionRule(pointsSystem) {
  const { type, table } = pointsSystem;
  if (type === 'table') {
    const scope = table.length === 1 ? 'the winner' : `the top ${table.length}`;
    return { name: 'Points table', description: `Fixed points for ${scope}, however many play.` };
  }
  if (type === 'formula') {
    return {
      name: 'Feltnight formula',
      description: 'More for a better finish in a bigger field: 10 × √players ÷ √position.',
    };
  }
  const meanings = listUsedVariables(pointsSystem.expression).map(({ meaning }) => meaning);
  const description =
    meanings.length > 0 ? `Points depend on ${joinNames(meanings)}.` : 'The same for every finish.';
  return findPointsPreset(pointsSystem) ?? { name: 'Own formula', description };
}

/** Returns the system's `name`, the `description` of its position points, and its other `rules`. */
export function describePointsSystem(pointsSystem) {
  const { participationPoints, knockoutPoints, tieRule } = pointsSystem;
  const { name, description } = describePositionRule(pointsSystem);
  const rules = [
    participationPoints > 0 &&
      `Everyone gets ${formatCount(participationPoints, 'point')} for playing.`,
    knockoutPoints > 0 &&
      `Each knockout earns ${formatCount(knockoutPoints, 'point')}. A shared one is split.`,
    tieRule === 'split'
      ? 'Tied players split the points of the positions that they cover.'
      : 'Tied players each get the points of the position that they share.',
  ];
  return { name, description, rules: rules.filter(Boolean) };
}

/** Returns `{ finishPosition, label, points }` for the leading positions and the last one. */
export function listExamplePoints(pointsSystem, inputs) {
  const { entrantCount } = inputs;
  return createRange(entrantCount, 1)
    .filter((position) => position <= LEADING_POSITION_COUNT || position === entrantCount)
    .map((finishPosition) => ({
      finishPosition,
      label: formatOrdinal(finishPosition),
      points: calculatePoints(pointsSystem, { ...inputs, finishPosition }),
    }));
}
