export function writeClubSummary() {}
