import { FINISHED_TOURNAMENTS_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { expect, test } from 'vitest';
import { queriesReducer, receiveData, closeListener } from './queriesSlice.js';
import { buildQueryKey, getQueryName } from './queryKeys.js';

const RESULTS_KEY = buildQueryKey(TOURNAMENT_QUERY, { tournamentId: 'tournament-1' });
const HISTORY_KEY = buildQueryKey(FINISHED_TOURNAMENTS_QUERY, { clubId: 'club-1', maxCount: 20 });
const ORIGINAL = { id: 'tournament-1', state: 'finished', results: [{ displayName: 'Tom' }] };
const CORRECTED = { ...ORIGINAL, results: [{ displayName: 'Priya' }] };

/** Each visit is `[key, data]`: a listener that delivers `data` and closes. */
function storeVisits(...visits) {
  const actions = visits.flatMap(([key, data]) => [
    receiveData({ key, queryName: getQueryName(key), entry: { data, receivedAt: 1 } }),
    closeListener({ key }),
  ]);
  return actions.reduce(queriesReducer, undefined).entries;
}

test('a correction that History received replaces the stored Results', () => {
  const entries = storeVisits([RESULTS_KEY, ORIGINAL], [HISTORY_KEY, [CORRECTED]]);
  expect(entries[RESULTS_KEY].data).toEqual(CORRECTED);
});

test('a correction that Results received replaces that row of the stored History', () => {
  const other = { ...ORIGINAL, id: 'tournament-2' };
  const entries = storeVisits([HISTORY_KEY, [other, ORIGINAL]], [RESULTS_KEY, CORRECTED]);
  expect(entries[HISTORY_KEY].data).toEqual([other, CORRECTED]);
});
