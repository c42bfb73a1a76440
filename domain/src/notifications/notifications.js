// A notification is `{ title, body, data: { path, clubId, channelId, senderId } }`. `path` is the
// deep link that a tap opens, and `channelId` a key of NOTIFICATION_CHANNELS.
export const NOTIFICATION_CHANNELS = {
  messages: 'Messages',
  tournaments: 'Tournaments',
  membership: 'Club membership',
};

const MAX_PREVIEW_LENGTH = 180;

function truncateText(text) {
  const characters = [...text];
  if (characters.length <= MAX_PREVIEW_LENGTH) return text;
  return `${characters.slice(0, MAX_PREVIEW_LENGTH - 1).join('')}…`;
}

export function buildChatPath(clubId) {
  return `clubs/${clubId}/chat`;
}

export function buildMessageNotification(club, message) {
  return {
    title: club.name,
    body: `${message.displayName}: ${truncateText(message.body)}`,
    data: {
      path: buildChatPath(club.id),
      clubId: club.id,
      channelId: 'messages',
      senderId: message.userId,
      messageId: message.id,
      // The phone compares it with the read marker, which holds a message's own time.
      messageTimeMs: message.createdAt,
    },
  };
}

export function buildSeatMoveNotification({ id, clubId, title }, { tableNo, seatNo }) {
  return {
    title: `You've been moved to table ${tableNo}, seat ${seatNo}`,
    body: title,
    data: {
      path: `clubs/${clubId}/tournaments/${id}/clock`,
      clubId,
      channelId: 'tournaments',
      senderId: null,
    },
  };
}
