export function indexPlayerNames(players) {
  return new Map(players.map(({ playerId, displayName }) => [playerId, displayName]));
}
