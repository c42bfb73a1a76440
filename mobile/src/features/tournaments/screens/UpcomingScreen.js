export function UpcomingScreen() {
  return null;
}
