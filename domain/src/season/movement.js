import { capitalizeText } from '../common/index.js';
import { describeGapToLead, describeMovement } from '../standings/index.js';

export function findRoundIndex({ rounds = [] }, tournamentId) {
  return rounds.findIndex((round) => round.tournamentId === tournamentId);
}

/**
 * Returns `{ playerId, displayName, rank, previousRank }` for everyone in the table right after
 * `tournamentId`, best first. It is empty when `standings` is absent or holds no ranks of that time.
 */
export function listRanksAfter(standings, tournamentId) {
  if (!standings) return [];
  if (standings.lastTournamentId === tournamentId) return standings.rows;
  const roundIndex = findRoundIndex(standings, tournamentId);
  if (roundIndex === -1) return [];
  const { rows, rounds } = standings;
  return rows
    .map(({ playerId, displayName }, rowIndex) => ({
      playerId,
      displayName,
      rank: rounds[roundIndex].ranks[rowIndex],
      previousRank: rounds[roundIndex - 1]?.ranks[rowIndex] ?? null,
    }))
    .filter(({ rank }) => rank !== null)
    .sort((first, second) => first.rank - second.rank);
}

/** A short form of `describeTableScope`, for a line that is repeated under each name. */
export function describeShortScope({ leagueId }) {
  return leagueId ? 'in league' : 'overall';
}

/**
 * Returns "Up to 2nd, 16.5 behind the lead", or null when the table does not show
 * what `tournamentId` did for `playerId`. The gap is known only for the last tournament.
 */
export function describeOwnMovement(standings, { tournamentId, playerId }) {
  const row = listRanksAfter(standings, tournamentId).find((other) => other.playerId === playerId);
  if (!row) return null;
  const isLast = standings.lastTournamentId === tournamentId;
  const scope = standings.leagueId && isLast ? '' : ` ${describeShortScope(standings)}`;
  const gap = isLast ? `, ${describeGapToLead(row, standings.rows)}` : '';
  const movement = describeMovement(row);
  return `${capitalizeText(movement)}${scope}${gap}`;
}
