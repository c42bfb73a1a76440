// An order is a list of players, winner first. `isTied` marks one who shares the position of the
// player before.
import { buildRanking, listRankedPositions } from '../tournament/index.js';

export function convertResultsToOrder(results) {
  const { tiedPlayerIds } = buildRanking(results);
  return results.map(({ playerId, displayName }) => ({
    playerId,
    displayName,
    isTied: tiedPlayerIds.includes(playerId),
  }));
}

/** Returns the ranking fields of `finishTournament`, `enterResults` and `correctResults`. */
export function convertOrderToRanking(order) {
  return {
    rankedPlayerIds: order.map(({ playerId }) => playerId),
    tiedPlayerIds: order.filter(({ isTied }) => isTied).map(({ playerId }) => playerId),
  };
}

/** Returns each player's position by id, numbered 1, 2, 2, 4. */
export function mapOrderPositions(order) {
  const positions = listRankedPositions(convertOrderToRanking(order));
  return new Map(order.map(({ playerId }, index) => [playerId, positions[index]]));
}

export function appendToOrder(order, player) {
  return [...order, { ...player, isTied: false }];
}

/** The players after `playerId` close up, and none joins a tie that they were not in. */
export function removeFromOrder(order, playerId) {
  const removedIndex = order.findIndex((player) => player.playerId === playerId);
  return order
    .map((player, index) =>
      index === removedIndex + 1 && order[removedIndex]?.isTied === false
        ? { ...player, isTied: false }
        : player,
    )
    .filter((player) => player.playerId !== playerId);
}

/** Exchanges the positions of two players, so a tie stays at its position. */
export function swapInOrder(order, firstIndex, secondIndex) {
  const swappedOrder = [...order];
  swappedOrder[firstIndex] = { ...order[secondIndex], isTied: order[firstIndex].isTied };
  swappedOrder[secondIndex] = { ...order[firstIndex], isTied: order[secondIndex].isTied };
  return swappedOrder;
}

export function toggleTie(order, playerId) {
  return order.map((player, index) =>
    player.playerId === playerId && index > 0 ? { ...player, isTied: !player.isTied } : player,
  );
}
