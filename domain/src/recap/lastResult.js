import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { DAY_MS, formatDate } from '../common/index.js';

const MAX_AGE_MS = 31 * DAY_MS;

// An imported or hand-entered result can be stored long after the tournament.
function estimateEndMs({ startsAt, finishedAt }) {
  return Math.min(finishedAt, startsAt + DAY_MS);
}

/**
 * Returns the element of `finishedTournaments` that ended last, or null when that was over a month
 * ago or one of `liveTournaments` has started since.
 */
export function selectLastResult({ finishedTournaments, liveTournaments, nowMs }) {
  const minEndMs = Math.max(
    nowMs - MAX_AGE_MS,
    ...liveTournaments.map(({ startedAt }) => startedAt),
  );
  const [tournament = null] = finishedTournaments
    .filter((candidate) => estimateEndMs(candidate) > minEndMs)
    .sort((first, second) => estimateEndMs(second) - estimateEndMs(first));
  return tournament;
}

/** Returns "Today", "Last night" or the date, in the device's time zone. */
export function formatRelativeDay(startsAt, nowMs) {
  const dayCount = differenceInCalendarDays(nowMs, startsAt);
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Last night' : formatDate(startsAt, 'dayMonth', nowMs);
}
