export function createRegistrationApi() {
  return {};
}
