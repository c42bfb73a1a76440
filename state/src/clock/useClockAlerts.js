import { resolveClock } from '@feltnight/domain/clock';
import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import { selectClockOffsetMs } from '../connection/index.js';
import { detectClockAlert } from './detectClockAlert.js';

/** Calls `onAlert({ type, clock })` for each result of `detectClockAlert`. Never re-renders. */
export function useClockAlerts(tournament, onAlert) {
  const offsetMs = useSelector(selectClockOffsetMs);
  const previousClock = useRef(null);

  useEffect(() => {
    let timer;
    function sampleClock() {
      const { state } = tournament;
      const clock = { ...resolveClock(tournament, Date.now() + offsetMs), state };
      const type = previousClock.current && detectClockAlert(previousClock.current, clock);
      previousClock.current = clock;
      if (state === 'running') timer = setTimeout(sampleClock, clock.remainingMs % 1000 || 1000);
      if (type) onAlert({ type, clock });
    }
    sampleClock();
    return () => clearTimeout(timer);
  }, [tournament, offsetMs, onAlert]);
}
