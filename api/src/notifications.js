export function createNotificationApi() {
  return {};
}
