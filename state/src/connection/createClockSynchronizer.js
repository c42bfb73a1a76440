import { selectUser } from '../session/sessionSlice.js';
import {
  selectClockOffsetMs,
  selectIsAwaitingClockOffset,
  selectIsOnline,
  setClockOffset,
} from './connectionSlice.js';

const RETRY_DELAY_MS = 5000;
const REFINEMENT_DELAY_MS = 4000;

/** Measures the offset from server time on each `synchronizeClock`, and keeps it in `store`. */
export function createClockSynchronizer(api, store) {
  let timer;
  let isMeasuring = false;
  let isStopped = false;

  function endWait(offsetMs) {
    if (selectIsAwaitingClockOffset(store.getState())) store.dispatch(setClockOffset(offsetMs));
  }

  async function measureOffset({ isRefinement }) {
    clearTimeout(timer);
    if (isStopped) return;
    const state = store.getState();
    if (!selectIsOnline(state)) endWait(selectClockOffsetMs(state));
    if (isMeasuring || !selectUser(state) || !selectIsOnline(state)) return;
    isMeasuring = true;
    try {
      store.dispatch(setClockOffset(await api.measureClockOffset(endWait)));
      // Start-up and waking keep the app busy, which skews the round trips by tens of ms.
      if (!isRefinement) scheduleRefinement(REFINEMENT_DELAY_MS);
    } catch {
      // The stored offset stays in use until a measurement succeeds.
      endWait(selectClockOffsetMs(store.getState()));
      scheduleRefinement(RETRY_DELAY_MS);
    } finally {
      isMeasuring = false;
    }
  }

  function scheduleRefinement(delayMs) {
    if (!isStopped) timer = setTimeout(() => measureOffset({ isRefinement: true }), delayMs);
  }

  return {
    synchronizeClock: () => measureOffset({ isRefinement: false }),
    stopSynchronizing() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
