import { formatNumber, formatPoints } from '../common/index.js';
import { findRoundIndex } from '../season/index.js';
import { calculateRankChange, listPlayerRounds } from '../standings/index.js';

// A highlight is `{ label, players, figure }`. Each finder returns null when nothing earns it.

const MIN_WIN_STREAK = 2;
const MIN_PODIUM_STREAK = 3;
const LAST_PODIUM_POSITION = 3;

/** Returns the `players` with the highest `getValue`, and that `value`, if it reaches `minValue`. */
function findBest(players, getValue, minValue) {
  const values = players.map(getValue);
  const value = Math.max(...values);
  if (value < minValue) return null;
  return { players: players.filter((_, index) => values[index] === value), value };
}

function buildHighlight(label, best, formatFigure = formatNumber) {
  return best && { label, players: best.players, figure: formatFigure(best.value) };
}

function listRoundsThrough(standings, tournamentId, playerId) {
  const rowIndex = standings.rows.findIndex((row) => row.playerId === playerId);
  if (rowIndex === -1) return [];
  const roundCount = findRoundIndex(standings, tournamentId) + 1;
  return listPlayerRounds(standings, rowIndex).slice(0, roundCount);
}

/** True when `playerId` won `tournamentId` and no earlier tournament of `standings`. */
export function isFirstWin(standings, tournamentId, playerId) {
  const { rows, rounds = [], lastTournamentId, tournamentCount } = standings;
  const rowIndex = rows.findIndex((row) => row.playerId === playerId);
  const roundIndex = findRoundIndex(standings, tournamentId);
  if (rowIndex === -1 || (roundIndex === -1 && lastTournamentId !== tournamentId)) return false;
  const laterRounds =
    rounds.length > 0 ? listPlayerRounds(standings, rowIndex).slice(roundIndex + 1) : [];
  const laterWinCount = laterRounds.filter(({ finishPosition }) => finishPosition === 1).length;
  // The winner of the very first tournament has nothing to be compared with.
  const hasEarlierTournament = tournamentCount - laterRounds.length > 1;
  return hasEarlierTournament && rows[rowIndex].winCount - laterWinCount === 1;
}

/** Finds the longest run of wins, or else of top-three finishes, that `tournamentId` continued. */
export function findStreak(standings, tournamentId) {
  const round = standings.rounds?.[findRoundIndex(standings, tournamentId)];
  if (!round) return null;
  const players = round.rowIndexes
    .filter((_, index) => round.finishPositions[index] <= LAST_PODIUM_POSITION)
    .map((rowIndex) => standings.rows[rowIndex]);
  const countStreak = ({ playerId }, maxPosition) => {
    const rounds = listRoundsThrough(standings, tournamentId, playerId).reverse();
    const endIndex = rounds.findIndex(
      ({ finishPosition }) => finishPosition === null || finishPosition > maxPosition,
    );
    return endIndex === -1 ? rounds.length : endIndex;
  };
  const winStreak = findBest(players, (player) => countStreak(player, 1), MIN_WIN_STREAK);
  const podiumStreak = findBest(
    players,
    (player) => countStreak(player, LAST_PODIUM_POSITION),
    MIN_PODIUM_STREAK,
  );
  const formatStreak = (count) => `${count} in a row`;
  return (
    buildHighlight('Winning streak', winStreak, formatStreak) ??
    buildHighlight('Top-three streak', podiumStreak, formatStreak)
  );
}

export function findBiggestClimb(rows) {
  return buildHighlight(
    'Biggest climb',
    findBest(rows, calculateRankChange, 1),
    (count) => `up ${count}`,
  );
}

export function findMostKnockouts(players) {
  return buildHighlight(
    'Most knockouts',
    findBest(players, ({ knockoutCount }) => knockoutCount ?? 0, 2),
  );
}

export function findMostWins(rows) {
  return buildHighlight(
    'Most wins',
    findBest(rows, ({ winCount }) => winCount, 2),
  );
}

/** The rows of an earlier round have no `points`, so their highlight has no `figure`. */
export function findLeader(rows, league) {
  const players = rows.filter(({ rank }) => rank === 1);
  if (players.length === 0) return null;
  const [{ points }] = players;
  return {
    label: league ? 'League leader' : 'Club leader',
    players,
    figure: points === undefined ? null : formatPoints(points),
  };
}
