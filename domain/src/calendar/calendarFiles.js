import { createEvents } from 'ics';
import { number, object } from 'yup';
import { createTextSchema, idSchema, LIMITS } from '../common/index.js';

// SEQUENCE is a 32-bit integer, so it counts seconds from a recent date.
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

export const calendarEntrySchema = object({
  id: idSchema,
  clubId: idSchema,
  clubName: createTextSchema('Club', { maxLength: LIMITS.maxTitleLength }),
  title: createTextSchema('Title', { maxLength: LIMITS.maxTitleLength }),
  venueNote: createTextSchema('Venue note', { minLength: 0, maxLength: LIMITS.maxNoteLength }),
  startsAt: number()
    .required()
    .min(0)
    .max(Date.UTC(9999, 0, 1)),
  durationMin: number().required().integer().min(1),
});

// `ics` escapes a line feed, but would pass a lone carriage return through as a line break.
function replaceControlCharacters(text) {
  return text.replace(/\p{Cc}+/gu, ' ');
}

/**
 * Returns iCalendar text for `entries` of `buildCalendarEntry`. A tournament keeps its UID, and a
 * later `nowMs` raises its SEQUENCE, so a calendar replaces the entry that it already holds.
 */
export function formatCalendarFile(entries, { webUrl, isCancelled = false, nowMs }) {
  const { hostname } = new URL(webUrl);
  const events = entries.map((entry) => ({
    uid: `${entry.id}@${hostname}`,
    sequence: Math.floor((nowMs - SEQUENCE_EPOCH_MS) / 1000),
    title: replaceControlCharacters(`${entry.title} · ${entry.clubName}`),
    location: replaceControlCharacters(entry.venueNote),
    description: `${webUrl}/clubs/${entry.clubId}/tournaments/${entry.id}`,
    start: entry.startsAt,
    startInputType: 'utc',
    duration: { minutes: entry.durationMin },
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    organizer: { name: 'Feltnight', email: `calendar@${hostname}` },
  }));
  const method = isCancelled ? 'CANCEL' : 'PUBLISH';
  const { error, value } = createEvents(events, { productId: 'Feltnight', method });
  if (error) throw error;
  return value;
}
