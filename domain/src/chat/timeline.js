import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { formatDate, MINUTE_MS } from '../common/index.js';
import { isUnreadMessage } from './unread.js';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

function formatMessageDay(epochMs, nowMs) {
  const dayCount = differenceInCalendarDays(nowMs, epochMs);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDate(epochMs, isSameYear(epochMs, nowMs) ? 'weekdayDate' : 'date');
}

/**
 * Returns one row for each of `messages`, which are oldest first. While `hasOlderMessages`, the
 * first row has no `dayLabel`, because its day may begin on a page that is not loaded.
 */
export function buildChatRows(messages, context) {
  const { userId, organiserIds, readAt, openedAt, hasOlderMessages, nowMs } = context;
  // A message that arrives while the chat is open needs no unread separator.
  const firstUnread = messages.find(
    (message) => message.createdAt <= openedAt && isUnreadMessage(message, { userId, readAt }),
  );

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const isFirstOfDay = previous
      ? !isSameDay(previous.createdAt, message.createdAt)
      : !hasOlderMessages;
    const isFirstUnread = message === firstUnread;
    const continuesGroup =
      previous?.userId === message.userId &&
      message.createdAt - previous.createdAt <= MAX_GROUP_GAP_MS;
    return {
      message,
      dayLabel: isFirstOfDay ? formatMessageDay(message.createdAt, nowMs) : null,
      isFirstUnread,
      isFirstOfGroup: isFirstOfDay || isFirstUnread || !continuesGroup,
      isOwn: message.userId === userId,
      isFromOrganiser: organiserIds.includes(message.userId),
    };
  });
}
