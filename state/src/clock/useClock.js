import { resolveClock } from '@feltnight/domain/clock';
import { useCallback, useMemo, useRef, useSyncExternalStore } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../connection/index.js';
import { useServices } from '../services.js';

/**
 * Returns `readValue(serverTimeMs)`, and re-renders only when it is no longer shallowly equal. It
 * is read again after `calculateDelayMs(serverTimeMs)` (never, when null) and on return to the
 * foreground.
 */
function useTimedValue(readValue, calculateDelayMs) {
  const { appLifecycle } = useServices();
  const offsetMs = useSelector(selectClockOffsetMs);

  const subscribe = useCallback(
    (notifyChange) => {
      let timer;
      function scheduleTick() {
        clearTimeout(timer);
        const delayMs = calculateDelayMs(Date.now() + offsetMs);
        if (delayMs !== null) timer = setTimeout(handleTick, delayMs);
      }
      function handleTick() {
        scheduleTick();
        notifyChange();
      }
      scheduleTick();
      const unsubscribe = appLifecycle.subscribeToForeground(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [appLifecycle, calculateDelayMs, offsetMs],
  );

  const valueRef = useRef(undefined);
  function getSnapshot() {
    const value = readValue(Date.now() + offsetMs);
    if (!shallowEqual(value, valueRef.current)) valueRef.current = value;
    return valueRef.current;
  }
  return useSyncExternalStore(subscribe, getSnapshot);
}

// Each tick is due when the displayed second changes, so all screens change together.
function useTickDelay(tournament) {
  return useCallback(
    (nowMs) =>
      tournament.state === 'running'
        ? resolveClock(tournament, nowMs).remainingMs % 1000 || 1000
        : null,
    [tournament],
  );
}

/** Returns `readValue(serverTimeMs)`, read again at each tick of the clock of `tournament`. */
export function useClockValue(tournament, readValue) {
  return useTimedValue(readValue, useTickDelay(tournament));
}

function resolveStoppedClock(tournament, currentLevel, pausedRemainingSec) {
  return resolveClock({ ...tournament, state: 'paused', currentLevel, pausedRemainingSec }, 0);
}

/** Returns `resolveClock` at server time. Re-renders every second: use it in leaf components. */
export function useClock(tournament) {
  const position = useClockValue(tournament, (nowMs) => {
    const { levelIndex, remainingSec } = resolveClock(tournament, nowMs);
    return { levelIndex, remainingSec };
  });
  return useMemo(
    () => resolveStoppedClock(tournament, position.levelIndex, position.remainingSec),
    [tournament, position],
  );
}

/** Returns the fields of `resolveClock` that change only with the level. Re-renders only then. */
export function useClockLevel(tournament) {
  const levelIndex = useClockValue(
    tournament,
    (nowMs) => resolveClock(tournament, nowMs).levelIndex,
  );
  return useMemo(() => {
    const { levelNumber, level, blindLevel, nextBlindLevel, isBreak, isLastLevel } =
      resolveStoppedClock(tournament, levelIndex, null);
    return { levelIndex, levelNumber, level, blindLevel, nextBlindLevel, isBreak, isLastLevel };
  }, [tournament, levelIndex]);
}

/** Returns server time rounded down to `intervalMs`, and re-renders when that changes. */
export function useServerTime(intervalMs = 60_000) {
  const calculateDelayMs = useCallback((nowMs) => intervalMs - (nowMs % intervalMs), [intervalMs]);
  return useTimedValue((nowMs) => nowMs - (nowMs % intervalMs), calculateDelayMs);
}
