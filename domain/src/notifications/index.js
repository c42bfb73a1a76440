export { buildCalendarEntry, buildCalendarPath } from './calendarEntries.js';
export {
  buildNewsNotification,
  describeNews,
  formatNewsStart,
  getUnreachableReason,
  selectEditNewsType,
} from './news.js';
export {
  NOTIFICATION_CHANNELS,
  buildChatPath,
  buildMembershipEndNotification,
  buildMessageNotification,
  buildSeatMoveNotification,
} from './notifications.js';
export { appendPushToken, listPushRecipients, selectSubscribers } from './recipients.js';
