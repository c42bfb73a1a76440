export function StandingsTable() {
  return null;
}
