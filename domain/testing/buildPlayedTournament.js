import { buildTournament, getPlayerName } from './builders.js';

/** Returns a finished tournament in which `player-1`, `player-2`, … took `buyInCounts` buy-ins. */
export function buildPlayedTournament({ buyInCounts = [1, 1], ...overrides } = {}) {
  const results = buyInCounts.map((buyIns, index) => ({
    playerId: `player-${index + 1}`,
    displayName: getPlayerName(index),
    finishPosition: index + 1,
    points: Math.max(1, 11 - 2 * index),
    buyIns,
  }));
  const tournament = buildTournament({ state: 'finished', results, ...overrides });
  return { finishedAt: tournament.startsAt, ...tournament };
}
