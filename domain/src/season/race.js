import { createRange, formatOrdinal } from '../common/index.js';
import { listPlayerRounds } from '../standings/index.js';

// Each leading rank has a lane of its own. All lower ranks share this many more lanes.
const MAX_TAIL_LANE_COUNT = 3;
const PLOT_INSETS = { top: 10, right: 12, bottom: 28, left: 26 };
const MIN_TICK_DISTANCE = 24;
const MIN_DOT_DISTANCE = 14;

function createLaneScale(leaderCount, maxRank) {
  const tailRankCount = maxRank - leaderCount;
  const tailLaneCount = Math.min(tailRankCount, MAX_TAIL_LANE_COUNT);
  return function getLane(rank) {
    if (rank <= leaderCount + 1) return rank - 1;
    return leaderCount + ((rank - leaderCount - 1) / (tailRankCount - 1)) * (tailLaneCount - 1);
  };
}

function listLineRowIndexes(rows, leaderCount, focusPlayerId) {
  const leaderIndexes = createRange(Math.min(leaderCount, rows.length));
  const focusIndex = rows.findIndex(({ playerId }) => playerId === focusPlayerId);
  return focusIndex >= leaderCount ? [...leaderIndexes, focusIndex] : leaderIndexes;
}

/**
 * Returns the chart of ranks by round for the first `leaderCount` rows and for `focusPlayerId`.
 * A `lane` is a vertical position from 0 to `maxLane`. Tied players get separate `labelLane`s.
 * A line starts at its player's first result, and `rankTicks` label the vertical axis.
 */
export function buildRace(standings, { leaderCount, focusPlayerId }) {
  const series = listLineRowIndexes(standings.rows, leaderCount, focusPlayerId).map((rowIndex) => ({
    row: standings.rows[rowIndex],
    rounds: listPlayerRounds(standings, rowIndex)
      .map((round, roundIndex) => ({ ...round, roundIndex }))
      .filter(({ rank }) => rank !== null),
  }));
  const maxRank = Math.max(...series.flatMap(({ rounds }) => rounds.map(({ rank }) => rank)));
  const getLane = createLaneScale(leaderCount, maxRank);
  const lines = series.map(({ row: { playerId, displayName, rank }, rounds }, lineIndex) => ({
    playerId,
    displayName,
    rank,
    isFocused: playerId === focusPlayerId,
    labelLane: Math.max(lineIndex, getLane(rank)),
    points: rounds.map((round) => ({ ...round, lane: getLane(round.rank) })),
  }));
  const tickRanks = new Set([...createRange(Math.min(leaderCount + 1, maxRank), 1), maxRank]);
  return {
    lines,
    rankTicks: [...tickRanks].map((rank) => ({ rank, lane: getLane(rank) })),
    maxLane: Math.max(getLane(maxRank), lines.length - 1),
  };
}

/** Returns "Priya: 3rd, 2nd, 1st" for screen readers. */
export function describeRaceLine({ displayName, points }) {
  return `${displayName}: ${points.map(({ rank }) => formatOrdinal(rank)).join(', ')}`;
}

/**
 * Adds coordinates to `race` for a plot that is `width` wide, with its axes: `x` and `y` to each
 * point and tick, and `labelY` to each line. `hasDots` is false when the rounds are too close.
 */
export function layoutRace(race, rounds, { width, laneHeight }) {
  const [left, right] = [PLOT_INSETS.left, width - PLOT_INSETS.right];
  const roundWidth = (right - left) / Math.max(rounds.length - 1, 1);
  const lastIndex = rounds.length - 1;
  const getX = (roundIndex) => right - (lastIndex - roundIndex) * roundWidth;
  const getY = (lane) => PLOT_INSETS.top + lane * laneHeight;
  const tickInterval = Math.ceil(MIN_TICK_DISTANCE / roundWidth);
  return {
    left,
    right,
    height: getY(race.maxLane) + PLOT_INSETS.bottom,
    hasDots: roundWidth >= MIN_DOT_DISTANCE,
    lines: race.lines.map((line) => ({
      ...line,
      labelY: getY(line.labelLane),
      points: line.points.map((point) => ({
        ...point,
        x: getX(point.roundIndex),
        y: getY(point.lane),
      })),
    })),
    rankTicks: race.rankTicks.map((tick) => ({ ...tick, y: getY(tick.lane) })),
    roundTicks: rounds
      .map((round, roundIndex) => ({ ...round, x: getX(roundIndex) }))
      .filter((_, roundIndex) => (lastIndex - roundIndex) % tickInterval === 0),
  };
}
