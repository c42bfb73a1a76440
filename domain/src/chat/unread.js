const MAX_UNREAD_COUNT = 9;

/** Messages from before the user joined count as read. */
export function getChatReadAt(profile, membership) {
  return profile.chatReadAt[membership.clubId] ?? membership.joinedAt;
}

export function isUnreadMessage(message, { userId, readAt }) {
  return message.createdAt > readAt && message.userId !== userId && !message.deleted;
}

export function excludeBlockedMessages(messages, blockedUserIds) {
  return messages.filter(({ userId }) => !blockedUserIds.includes(userId));
}

/** Returns null, "3" or "9+". */
export function formatUnreadLabel(unreadCount) {
  if (unreadCount === 0) return null;
  return unreadCount > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : String(unreadCount);
}
