export const registrationOperations = {};

export function createRegistrationTriggers() {
  return {};
}
