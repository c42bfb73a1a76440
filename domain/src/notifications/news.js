// News is a notification that a player must not miss, so it is also sent by e-mail. Its subject is
// `{ club, tournaments, applicant }`, read when it is delivered.
import { formatZonedDateTime } from '../planning/clubTime.js';

const VIEW_ACTION = 'View tournament';

const TOURNAMENT_TEXTS = {
  publication: { headline: 'New tournament', message: 'Your club has posted a game.' },
  newTime: { headline: 'New time', message: 'The start time has changed.' },
  newVenue: { headline: 'New venue', message: 'The venue details have changed.' },
  newTimeAndVenue: {
    headline: 'New time and venue',
    message: 'The start time and the venue details have changed.',
  },
  cancellation: { headline: 'Cancelled', message: 'An organiser has cancelled this tournament.' },
  seatGained: {
    headline: 'You have a seat',
    message: "You're registered. If you can't make it, unregister so that someone else can play.",
  },
  seatLost: {
    headline: 'You no longer have a seat',
    message: 'An organiser has withdrawn your registration.',
  },
  waitingEnded: {
    headline: 'Removed from the waiting list',
    message: 'An organiser has taken you off the waiting list.',
  },
  reminder: {
    headline: 'Reminder',
    message: "You're registered. If you can't make it, unregister so that someone else can play.",
  },
  answerReminder: {
    headline: 'Let us know if you are coming',
    message: "The organiser is counting heads. Register, or tap Can't make it.",
    action: 'Answer',
  },
};

// The server does not know the reader's time zone, so a start is given in the club's, by name.
export function formatNewsStart(club, { startsAt }, nowMs) {
  return formatZonedDateTime(startsAt, club.timeZone, nowMs);
}

function describeTournamentNews(type, { club, tournaments }, nowMs) {
  const { headline, message, action = VIEW_ACTION } = TOURNAMENT_TEXTS[type];
  const [tournament] = tournaments;
  const body = `${formatNewsStart(club, tournament, nowMs)} · ${club.name}`;
  const texts = { body, message, action, channelId: 'tournaments' };
  if (tournaments.length > 1) {
    return {
      ...texts,
      title: `${tournaments.length} new tournaments, starting with ${tournament.title}`,
      message: 'Your club has posted these dates.',
      action: 'View tournaments',
      path: `clubs/${club.id}`,
    };
  }
  const path = `clubs/${club.id}/tournaments/${tournament.id}`;
  return { ...texts, title: `${headline}: ${tournament.title}`, path };
}

const MEMBERSHIP_TEXTS = {
  approval: ({ club }) => ({
    title: `You're in: ${club.name}`,
    body: 'Your request to join was approved.',
    message: 'Your request to join was approved. You can now register and read the chat.',
    action: 'Open the club',
    path: `clubs/${club.id}`,
  }),
  joinRequest: ({ club, applicant }) => ({
    title: `${applicant.displayName} asks to join ${club.name}`,
    body: 'Approve or decline in the web console.',
    message: 'Approve or decline the request under Members, in the web console.',
    action: 'Review the request',
    path: `clubs/${club.id}/members`,
  }),
};

/** Returns `{ title, body, message, action, path, channelId }`. Only mail uses `message`. */
export function describeNews(type, subject, nowMs) {
  if (type in TOURNAMENT_TEXTS) return describeTournamentNews(type, subject, nowMs);
  return { ...MEMBERSHIP_TEXTS[type](subject), channelId: 'membership' };
}

export function buildNewsNotification({ type, actorId = null }, subject, nowMs) {
  const { title, body, path, channelId } = describeNews(type, subject, nowMs);
  return { title, body, data: { path, clubId: subject.club.id, channelId, senderId: actorId } };
}

/** Returns the news type of an edit of a scheduled tournament, or null when it needs none. */
export function selectEditNewsType(previousTournament, tournament) {
  const hasNewTime = tournament.startsAt !== previousTournament.startsAt;
  const hasNewVenue = tournament.venueNote !== previousTournament.venueNote;
  if (hasNewTime) return hasNewVenue ? 'newTimeAndVenue' : 'newTime';
  return hasNewVenue ? 'newVenue' : null;
}

/** Returns why a member gets no news by e-mail, or null when they do. */
export function getUnreachableReason(profile, { isEmailVerified }) {
  if (!isEmailVerified) return 'unconfirmed';
  return profile.notifyByMail === false ? 'unsubscribed' : null;
}
