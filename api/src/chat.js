export function createChatApi() {
  return {};
}
