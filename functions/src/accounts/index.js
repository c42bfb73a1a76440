export const accountOperations = {};

export function createAccountTriggers() {
  return {};
}
