import {
  FINISHED_TOURNAMENTS_QUERY,
  LEAGUE_RESULTS_QUERY,
  OWN_MEMBERSHIPS_QUERY,
  TOURNAMENT_QUERY,
} from '@feltnight/api/queries';
import { createSlice, freeze, original } from '@reduxjs/toolkit';
import { clearSession } from '../session/sessionSlice.js';
import { getQueryName } from './queryKeys.js';

const MAX_ENTRY_COUNT = 200;
const RESULT_QUERY_NAMES = [TOURNAMENT_QUERY, FINISHED_TOURNAMENTS_QUERY, LEAGUE_RESULTS_QUERY].map(
  ({ name }) => name,
);

/**
 * `entries[key]` is `{ data, clubId, receivedAt, isTransient }`: the last data from the server.
 * `listeners[key]` is `{ status, error }` and exists while a listener is open. `status` is
 * `connecting`, `live` or `stale`.
 */
const initialState = { entries: {}, listeners: {} };

// One shared object, so that opening a listener does not render its new component a second time.
export const CONNECTING_LISTENER = { status: 'connecting', error: null };

function deleteInactiveClubEntries(state, memberships) {
  const activeClubIds = memberships
    .filter(({ status }) => status === 'active')
    .map(({ clubId }) => clubId);
  Object.entries(state.entries)
    .filter(([, { clubId }]) => clubId && !activeClubIds.includes(clubId))
    .forEach(([key]) => delete state.entries[key]);
}

// A result is stored by several queries. Those without a listener take its newer copy from `data`.
function updateStoredResults(state, data) {
  const tournaments = [data].flat().filter((tournament) => tournament?.state === 'finished');
  if (tournaments.length === 0) return;
  const tournamentsById = new Map(tournaments.map((tournament) => [tournament.id, tournament]));
  const getNewerCopy = (tournament) => tournamentsById.get(tournament?.id) ?? tournament;
  const { entries, listeners } = original(state);
  Object.entries(entries)
    .filter(([key]) => !listeners[key] && RESULT_QUERY_NAMES.includes(getQueryName(key)))
    .forEach(([key, entry]) => {
      const newerData = Array.isArray(entry.data)
        ? entry.data.map(getNewerCopy)
        : getNewerCopy(entry.data);
      state.entries[key] = freeze({ ...entry, data: newerData });
    });
}

function deleteOldestEntries(state) {
  const keys = Object.keys(state.entries);
  if (keys.length <= MAX_ENTRY_COUNT) return;
  keys
    .filter((key) => !state.listeners[key])
    .sort((first, second) => state.entries[first].receivedAt - state.entries[second].receivedAt)
    .slice(0, keys.length - MAX_ENTRY_COUNT)
    .forEach((key) => delete state.entries[key]);
}

const queriesSlice = createSlice({
  name: 'queries',
  initialState,
  reducers: {
    openListener(state, { payload: { key } }) {
      state.listeners[key] = CONNECTING_LISTENER;
    },
    receiveData(state, { payload: { key, queryName, entry } }) {
      if (RESULT_QUERY_NAMES.includes(queryName)) updateStoredResults(state, entry.data);
      state.entries[key] = freeze(entry);
      if (state.listeners[key]?.status !== 'live') {
        state.listeners[key] = { status: 'live', error: null };
      }
      if (queryName === OWN_MEMBERSHIPS_QUERY.name) deleteInactiveClubEntries(state, entry.data);
    },
    markStale(state, { payload: { key, error } }) {
      state.listeners[key] = { status: 'stale', error };
      if (error?.code === 'permission-denied') delete state.entries[key];
    },
    closeListener(state, { payload: { key } }) {
      delete state.listeners[key];
      if (state.entries[key]?.isTransient) delete state.entries[key];
      deleteOldestEntries(state);
    },
    clearQueryCache(state) {
      state.entries = {};
    },
  },
  extraReducers: (builder) => builder.addCase(clearSession, () => initialState),
});

export const queriesReducer = queriesSlice.reducer;
export const { clearQueryCache, closeListener, markStale, openListener, receiveData } =
  queriesSlice.actions;
