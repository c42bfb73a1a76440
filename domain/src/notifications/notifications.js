import { describeDeclinedRequest, describeRemoval } from '../clubs/members.js';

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

/** The title marks an organiser, because a member can put any text in their name. */
export function buildMessageNotification(club, message, { isFromOrganiser } = {}) {
  return {
    title: isFromOrganiser ? `Organiser · ${club.name}` : club.name,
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

/** Tells the user of a `declined` or `removed` membership. */
export function buildMembershipEndNotification({ clubId, clubName, status }) {
  const texts =
    status === 'declined'
      ? { title: 'Request declined', body: describeDeclinedRequest(clubName) }
      : { title: "You're no longer a member", body: describeRemoval(clubName) };
  return {
    ...texts,
    data: { path: `clubs/${clubId}`, clubId, channelId: 'membership', senderId: null },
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
