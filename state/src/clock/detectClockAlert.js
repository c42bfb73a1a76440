import { getLevelDurationMs } from '@feltnight/domain/clock';

const FINAL_MINUTE_MS = 60_000;
// An alert noticed later than this is dropped, so a device that slept plays no missed sounds.
const MAX_ALERT_DELAY_MS = 5000;

/** The last level repeats with the same blinds, so it has no final minute. */
export function isFinalMinute({ remainingMs, isLastLevel }) {
  return remainingMs <= FINAL_MINUTE_MS && !isLastLevel;
}

/**
 * Compares two consecutive samples, each the result of `resolveClock` plus the tournament's
 * `state`. Returns `levelChange`, `finalMinute` or null.
 */
export function detectClockAlert(previous, current) {
  if (current.state !== 'running') return null;
  if (current.levelIndex !== previous.levelIndex || previous.state === 'scheduled') {
    const elapsedMs = getLevelDurationMs(current.level) - current.remainingMs;
    return elapsedMs <= MAX_ALERT_DELAY_MS ? 'levelChange' : null;
  }
  if (isFinalMinute(current) && !isFinalMinute(previous)) {
    return FINAL_MINUTE_MS - current.remainingMs <= MAX_ALERT_DELAY_MS ? 'finalMinute' : null;
  }
  return null;
}
