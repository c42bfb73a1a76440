import { groupBy } from '../common/index.js';
import { filterByStatus, listEntrants } from './entries.js';
import { compareOrders, findKnockout, listKnockouts } from './knockouts.js';

/** Returns the eliminated players in groups, first out first. The players of a group are tied. */
export function listKnockoutOrder(registrations) {
  const knockouts = filterByStatus(registrations, 'eliminated')
    .map((player) => ({ player, order: findKnockout(player).order }))
    .sort((first, second) => compareOrders(first.order, second.order));
  const groups = groupBy(knockouts, ({ order }) => `${order.timeMs} ${order.sequence}`);
  return [...groups.values()].map((group) => group.map(({ player }) => player));
}

/** Derives each `finishPosition` from the knockout order. Tied players share one: 1, 2, 2, 4. */
export function assignPositions(registrations) {
  const positionsByPlayerId = new Map();
  let betterCount = listEntrants(registrations).length;
  for (const group of listKnockoutOrder(registrations)) {
    betterCount -= group.length;
    group.forEach(({ playerId }) => positionsByPlayerId.set(playerId, betterCount + 1));
  }
  return registrations.map((registration) => {
    const finishPosition = positionsByPlayerId.get(registration.playerId) ?? null;
    if (finishPosition === (registration.finishPosition ?? null)) return registration;
    // `knockouts` is stored too, because its default depends on the old position.
    return { ...registration, finishPosition, knockouts: listKnockouts(registration) };
  });
}

/** Returns the position of each of `rankedPlayerIds`. A tied player shares the one before theirs. */
export function listRankedPositions({ rankedPlayerIds, tiedPlayerIds }) {
  let position = 1;
  return rankedPlayerIds.map((playerId, index) => {
    if (!tiedPlayerIds?.includes(playerId)) position = index + 1;
    return position;
  });
}

/** The inverse of `listRankedPositions`, for `results` sorted by position. */
export function buildRanking(results) {
  const isTied = ({ finishPosition }, index) =>
    finishPosition === results[index - 1]?.finishPosition;
  return {
    rankedPlayerIds: results.map(({ playerId }) => playerId),
    tiedPlayerIds: results.filter(isTied).map(({ playerId }) => playerId),
  };
}

export function listWinners(results) {
  return results.filter(({ finishPosition }) => finishPosition === 1);
}
