import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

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
      // The phone compares it with the read marker, which holds a message's own time.
      messageTimeMs: message.createdAt,
    },
  };
}

export function buildApprovalNotification(club) {
  return {
    title: club.name,
    body: "You're in! Your request to join was approved.",
    data: { path: `clubs/${club.id}`, clubId: club.id, channelId: 'membership', senderId: null },
  };
}

// The server does not know the device's time zone, so the start is given in the club's.
function buildTournamentNotification(club, tournament, { headline, senderId = null }) {
  const startLabel = format(tournament.startsAt, 'EEE d MMMM, HH:mm', { in: tz(club.timeZone) });
  return {
    title: `${headline}: ${tournament.title}`,
    body: `${startLabel} · ${club.name}`,
    data: {
      path: `clubs/${club.id}/tournaments/${tournament.id}`,
      clubId: club.id,
      channelId: 'tournaments',
      senderId,
    },
  };
}

export function buildPublicationNotification(club, tournament) {
  return buildTournamentNotification(club, tournament, {
    headline: 'New tournament',
    senderId: tournament.publishedBy,
  });
}

export function buildCancellationNotification(club, tournament, senderId) {
  return buildTournamentNotification(club, tournament, { headline: 'Cancelled', senderId });
}

export function buildSeatNotification(club, tournament) {
  return buildTournamentNotification(club, tournament, { headline: 'You have a seat' });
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
