export function PendingClubCard() {
  return null;
}
