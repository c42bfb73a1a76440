// Browsers delay the timers of a hidden page by up to a second.
const MAX_LATENESS_MS = 1500;

/**
 * Calls `onTimeout` after `durationMs`, and returns a function that cancels it. A timer that fires
 * late fell due while the app was suspended or blocked, when no response could be handled either,
 * so it starts again.
 */
export function startTimeout(onTimeout, durationMs) {
  let timer;
  function scheduleTimer() {
    const dueAt = Date.now() + durationMs;
    const handleTimer = () =>
      Date.now() - dueAt > MAX_LATENESS_MS ? scheduleTimer() : onTimeout();
    timer = setTimeout(handleTimer, durationMs);
  }
  scheduleTimer();
  return () => clearTimeout(timer);
}
