import { sumBy } from '../common/index.js';

// A structure lists more levels than a tournament usually reaches.
const MAX_DURATION_MIN = 5 * 60;

/** Returns the fields of a tournament that its calendar entry shows. */
export function buildCalendarEntry({ id, clubId, title, startsAt, venueNote, levels }, clubName) {
  const durationMin = Math.min(
    sumBy(levels, (level) => level.durationMin),
    MAX_DURATION_MIN,
  );
  return { id, clubId, clubName, title, startsAt, venueNote, durationMin };
}

/** The entry is in the fragment, which browsers send to no server, so the page needs no sign-in. */
export function buildCalendarPath(entry) {
  const parameters = Object.entries(entry).map(
    ([name, value]) => `${name}=${encodeURIComponent(value)}`,
  );
  return `/calendar#${parameters.join('&')}`;
}
