export function createStandingsTriggers() {
  return {};
}
