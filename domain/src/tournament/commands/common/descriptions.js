import { joinNames } from '../../../common/index.js';

const MAX_NAMED_PLAYER_COUNT = 4;

/** Returns "Maya, Tom and Dev", or "12 players" when they are too many to name. */
export function describePlayers(players, getName) {
  if (players.length > MAX_NAMED_PLAYER_COUNT) return `${players.length} players`;
  return joinNames(players.map(getName));
}

export function describeCredit({ eliminatorIds = [] }, getName) {
  if (eliminatorIds.length === 0) return '';
  return `, knocked out by ${describePlayers(eliminatorIds, getName)}`;
}

export function describeOverride({ isOverride }) {
  return isOverride ? ' (allowed past the limit)' : '';
}

/** An event without `winnerPlayerIds` has one winner, `playerId`. */
export function describeWin({ playerId, winnerPlayerIds = [playerId] }, getName) {
  const names = describePlayers(winnerPlayerIds, getName);
  return winnerPlayerIds.length > 1 ? `${names} shared the win` : `${names} won`;
}
