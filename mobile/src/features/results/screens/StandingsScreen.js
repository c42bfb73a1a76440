export function StandingsScreen() {
  return null;
}
