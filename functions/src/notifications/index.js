export function createNotificationTriggers() {
  return {};
}
