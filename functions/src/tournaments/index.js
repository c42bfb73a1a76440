export const tournamentOperations = {};

export function createTournamentTriggers() {
  return {};
}
