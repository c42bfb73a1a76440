export function MyStatsScreen() {
  return null;
}
