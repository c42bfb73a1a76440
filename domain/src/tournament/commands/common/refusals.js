import { resolveClock } from '../../../clock/index.js';
import { LIMITS, RefusalError } from '../../../common/index.js';
import { filterByStatus, findEntrant, findRegistration } from '../../entries.js';

/** Refuses an action that is already stored, typically by another organiser. */
export function createDuplicateError(code, userMessage, context) {
  return new RefusalError(code, userMessage, { ...context, isDuplicate: true });
}

/** `limitMessage` is null inside the limits. Past one, `isOverride` lets the command through. */
export function getLimitRefusal(limitMessage, { type, isOverride }) {
  if (!limitMessage || isOverride) return null;
  return new RefusalError('past-limit', limitMessage, { type });
}

export function getEntrantRefusal(registrations, playerId) {
  if (findEntrant(registrations, playerId)) return null;
  return new RefusalError('not-an-entrant', "That player isn't in this tournament.", { playerId });
}

export function getPlayerCountRefusal(playerCount) {
  const { minPlayerCount, maxPlayerCount } = LIMITS;
  if (playerCount >= minPlayerCount && playerCount <= maxPlayerCount) return null;
  const userMessage = `A tournament needs ${minPlayerCount} to ${maxPlayerCount} players.`;
  return new RefusalError('player-count', userMessage, { playerCount });
}

/** Refuses to take the only remaining player out of play. */
export function getLastPlayerRefusal(registrations, playerId) {
  const [player, ...others] = filterByStatus(registrations, 'playing');
  if (others.length > 0 || player?.playerId !== playerId) return null;
  const userMessage = `${player.displayName} is the only player left.`;
  return new RefusalError('last-player', userMessage, { playerId });
}

export function createStaleBuyInsError({ playerId, displayName, buyIns }, expectedBuyInCount) {
  return new RefusalError('stale-buy-ins', `${displayName}'s buy-ins have just changed.`, {
    playerId,
    expectedBuyInCount,
    buyIns,
  });
}

export function getEliminatorsRefusal(registrations, { playerId, eliminatorIds }) {
  const invalidId = eliminatorIds?.find(
    (id) => id === playerId || !findRegistration(registrations, id),
  );
  if (!invalidId) return null;
  const userMessage = 'Only another player of this tournament can be credited with a knockout.';
  return new RefusalError('invalid-eliminator', userMessage, { playerId: invalidId });
}

/** Refuses unless `playerIds` has each of `expectedPlayers` exactly once. */
export function getRankingRefusal(playerIds, expectedPlayers) {
  const rankedIds = new Set(playerIds);
  const isSameSet =
    playerIds.length === expectedPlayers.length &&
    playerIds.length === rankedIds.size &&
    expectedPlayers.every(({ playerId }) => rankedIds.has(playerId));
  if (isSameSet) return null;
  const userMessage = 'The players have changed. Check the order and try again.';
  return new RefusalError('stale-ranking', userMessage, {
    rankedCount: playerIds.length,
    expectedCount: expectedPlayers.length,
  });
}

export function getStaleLevelRefusal({ tournament }, { expectedLevelIndex }, { nowMs }) {
  const { levelIndex } = resolveClock(tournament, nowMs);
  if (levelIndex === expectedLevelIndex) return null;
  return new RefusalError('stale-level', 'The level has already changed.', {
    expectedLevelIndex,
    levelIndex,
  });
}
