export function FindClubsScreen() {
  return null;
}
