const numberFormat = new Intl.NumberFormat('en-US');
const POINTS_FORMATS = {
  1: new Intl.NumberFormat('en-US', { minimumFractionDigits: 1, maximumFractionDigits: 2 }),
  2: new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 }),
};
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Returns the `decimalCount` that aligns a column of the `points` of `entries`: 1 or 2. */
export function countPointsDecimals(entries) {
  return entries.some(({ points }) => Math.round(points * 100) % 10 !== 0) ? 2 : 1;
}

/** Returns `points` with at least `decimalCount` decimals, and at most 2. */
export function formatPoints(points, { decimalCount = 1 } = {}) {
  return POINTS_FORMATS[decimalCount].format(points);
}

/** Returns "+18.0" or "−2.5". */
export function formatPointsGain(points, options) {
  return `${points < 0 ? '−' : '+'}${formatPoints(Math.abs(points), options)}`;
}

export function formatOrdinal(position) {
  const isTeen = position % 100 >= 11 && position % 100 <= 13;
  const suffix = isTeen ? 'th' : (ORDINAL_SUFFIXES[position % 10] ?? 'th');
  return `${position}${suffix}`;
}

/** Returns "1 buy-in" or "2 buy-ins". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatBlinds({ smallBlind, bigBlind }) {
  return `${formatNumber(smallBlind)} / ${formatNumber(bigBlind)}`;
}

/** Returns "12:36", or "1:02:36" from one hour. */
export function formatCountdown(totalSec) {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor((totalSec % 3600) / 60);
  const seconds = String(totalSec % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** Returns "45 min", "2 h" or "2 h 15 min". */
export function formatDuration(totalMin) {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
