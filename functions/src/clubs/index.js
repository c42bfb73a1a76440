export const clubOperations = {};

export function createClubTriggers() {
  return {};
}
