import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatCount, formatDuration, MINUTE_MS } from '../common/index.js';
import { countFreeSeats, isOverdue, listRegisteredPlayers } from './availability.js';

/** Returns "Overdue", "Starting soon", "Starts in 2 h 15 min", "Starts tomorrow" or "Starts in 9 days". */
export function describeTimeUntilStart(tournament, nowMs) {
  const { startsAt } = tournament;
  if (isOverdue(tournament, nowMs)) return 'Overdue';
  if (nowMs >= startsAt) return 'Starting soon';
  const dayCount = differenceInCalendarDays(startsAt, nowMs);
  if (dayCount > 1) return `Starts in ${dayCount} days`;
  if (dayCount === 1) return 'Starts tomorrow';
  return `Starts in ${formatDuration(Math.ceil((startsAt - nowMs) / MINUTE_MS))}`;
}

/** Returns "7/8". */
export function formatRegisteredCount({ capacity }, registrations) {
  return `${listRegisteredPlayers(registrations).length}/${capacity}`;
}

/** Returns "1 seat left", "Full" or "Full · 2 waiting". */
export function describeFreeSeats(tournament, registrations) {
  const freeSeatCount = countFreeSeats(tournament, registrations);
  if (freeSeatCount > 0) return `${formatCount(freeSeatCount, 'seat')} left`;
  const waitingCount = tournament.waitingList.length;
  return waitingCount === 0 ? 'Full' : `Full · ${waitingCount} waiting`;
}

/** Returns "12 min", or "15–20 min" when the durations differ. Breaks are not counted. */
export function describeLevelDurations(levels) {
  const durations = levels.filter(({ isBreak }) => !isBreak).map((level) => level.durationMin);
  const [minDuration, maxDuration] = [Math.min(...durations), Math.max(...durations)];
  return minDuration === maxDuration ? `${minDuration} min` : `${minDuration}–${maxDuration} min`;
}
