export { inspectDraft } from './drafts.js';
export {
  createMessageLimitError,
  isMessageQuotaExhausted,
  selectMessageSlot,
} from './messageQuota.js';
export { groupReportsByMessage } from './reports.js';
export { buildChatRows } from './timeline.js';
export {
  excludeBlockedMessages,
  formatUnreadLabel,
  getChatReadAt,
  isUnreadMessage,
} from './unread.js';
