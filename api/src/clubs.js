export function createClubApi() {
  return {};
}
