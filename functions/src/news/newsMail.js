import { formatCalendarFile } from '@feltnight/domain/calendar';
import { formatBuyIn } from '@feltnight/domain/common';
import { buildCalendarEntry, describeNews, formatNewsStart } from '@feltnight/domain/notifications';
import { renderMail } from '../mail/renderMail.js';

const TYPES_THAT_CANCEL = ['cancellation', 'seatLost', 'waitingEnded'];

function listDetails({ club, tournaments = [] }, nowMs) {
  const formatStart = (tournament) => formatNewsStart(club, tournament, nowMs);
  if (tournaments.length !== 1) {
    return tournaments.map((tournament) => [tournament.title, formatStart(tournament)]);
  }
  const [tournament] = tournaments;
  return [
    ['When', formatStart(tournament)],
    ['Where', tournament.venueNote],
    ['Buy-in', formatBuyIn(tournament)],
    ['Club', club.name],
  ].filter(([, value]) => value);
}

function buildCalendarAttachment(type, { club, tournaments }, { webUrl, nowMs }) {
  if (!tournaments) return undefined;
  const entries = tournaments.map((tournament) => buildCalendarEntry(tournament, club.name));
  const isCancelled = TYPES_THAT_CANCEL.includes(type);
  return {
    filename: 'tournament.ics',
    method: isCancelled ? 'CANCEL' : 'PUBLISH',
    content: formatCalendarFile(entries, { webUrl, isCancelled, nowMs }),
  };
}

/** Returns the message for `services.sendMail`. `subject` is that of `describeNews`. */
export function buildNewsMail(type, subject, { email, unsubscribeUrl, webUrl, nowMs }) {
  const { title, message, action, path } = describeNews(type, subject, nowMs);
  return {
    to: email,
    subject: title,
    ...renderMail({
      heading: title,
      message,
      details: listDetails(subject, nowMs),
      action: { label: action, url: `${webUrl}/${path}` },
      notice: `You get this as a member of ${subject.club.name} on Feltnight.`,
      footerLink: { label: 'Unsubscribe', url: unsubscribeUrl },
    }),
    icalEvent: buildCalendarAttachment(type, subject, { webUrl, nowMs }),
    // One-click unsubscribe, as in RFC 8058.
    list: { unsubscribe: unsubscribeUrl },
    headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
  };
}
