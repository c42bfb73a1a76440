import { OPEN_TOURNAMENTS_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { isInProgress } from '@feltnight/domain/clock';
import { HOUR_MS } from '@feltnight/domain/common';
import isDeepEqual from 'fast-deep-equal';
import { selectClockOffsetMs, selectIsOnline } from '../connection/connectionSlice.js';
import { getQueryName } from './queryKeys.js';

// A missed update must be corrected within 60 s, and each check costs one read.
export const VERIFICATION_INTERVAL_MS = 58_000;
const START_WINDOW_MS = 2 * HOUR_MS;
const VERIFIED_QUERY_NAMES = [TOURNAMENT_QUERY.name, OPEN_TOURNAMENTS_QUERY.name];

/** Returns the open listeners' copies of the tournaments that are in progress or due to start. */
function listActiveTournaments(state) {
  const { entries, listeners } = state.queries;
  const nowMs = Date.now() + selectClockOffsetMs(state);
  const isDue = ({ state: tournamentState, startsAt }) =>
    tournamentState === 'scheduled' && Math.abs(startsAt - nowMs) < START_WINDOW_MS;
  return Object.keys(listeners)
    .filter((key) => VERIFIED_QUERY_NAMES.includes(getQueryName(key)))
    .flatMap((key) => entries[key]?.data ?? [])
    .filter((tournament) => isInProgress(tournament) || isDue(tournament));
}

/**
 * A listener can miss an update without an error. Every command changes its tournament, so this
 * compares each active one with the server's, periodically and on return to the foreground, and
 * reopens all listeners on a difference. Returns a function that stops it.
 */
export function startListenerVerification({ api, appLifecycle, subscriptions }, store) {
  async function isOutdated(tournamentId) {
    try {
      const current = await api.fetchCurrentDocument(TOURNAMENT_QUERY, { tournamentId });
      return listActiveTournaments(store.getState()).some(
        (copy) => copy.id === tournamentId && !isDeepEqual(copy, current),
      );
    } catch (error) {
      // The connection monitor handles a request that did not arrive.
      return error.code === 'permission-denied';
    }
  }

  async function verifyListeners() {
    const state = store.getState();
    if (!selectIsOnline(state) || !appLifecycle.isInForeground()) return;
    const tournamentIds = new Set(listActiveTournaments(state).map(({ id }) => id));
    const outcomes = await Promise.all([...tournamentIds].map(isOutdated));
    if (outcomes.includes(true)) subscriptions.reopenAllListeners();
  }

  const timer = setInterval(verifyListeners, VERIFICATION_INTERVAL_MS);
  const unsubscribe = appLifecycle.subscribeToForeground(verifyListeners);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
