import { formatZonedDateTime } from '../planning/index.js';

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

export function buildApprovalNotification(club) {
  return {
    title: club.name,
    body: "You're in! Your request to join was approved.",
    data: { path: `clubs/${club.id}`, clubId: club.id, channelId: 'membership', senderId: null },
  };
}

// The server does not know the device's time zone, so the start is given in the club's, by name.
function buildTournamentNotification(club, tournament, { headline, senderId = null, nowMs }) {
  const startLabel = formatZonedDateTime(tournament.startsAt, club.timeZone, nowMs);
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

export function buildPublicationNotification(club, tournament, nowMs) {
  const { announcedTournamentCount = 1, publishedBy: senderId } = tournament;
  if (announcedTournamentCount === 1) {
    return buildTournamentNotification(club, tournament, {
      headline: 'New tournament',
      senderId,
      nowMs,
    });
  }
  const headline = `${announcedTournamentCount} new tournaments, starting with`;
  const notification = buildTournamentNotification(club, tournament, { headline, senderId, nowMs });
  return { ...notification, data: { ...notification.data, path: `clubs/${club.id}` } };
}

export function buildCancellationNotification(club, tournament, senderId, nowMs) {
  return buildTournamentNotification(club, tournament, { headline: 'Cancelled', senderId, nowMs });
}

export function buildSeatNotification(club, tournament, nowMs) {
  return buildTournamentNotification(club, tournament, { headline: 'You have a seat', nowMs });
}

export function buildAnswerReminderNotification(club, tournament, nowMs) {
  return buildTournamentNotification(club, tournament, {
    headline: 'Let us know if you are coming',
    nowMs,
  });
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
