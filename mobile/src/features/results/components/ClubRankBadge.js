export function ClubRankBadge() {
  return null;
}
