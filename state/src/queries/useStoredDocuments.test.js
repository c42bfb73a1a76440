import { OPEN_TOURNAMENTS_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { act } from '@testing-library/react';
import { afterEach, expect, test, vi } from 'vitest';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { useQuery } from './useQuery.js';
import { useStoredDocuments } from './useStoredDocuments.js';

const TOURNAMENT = { id: 'tournament-1', clubId: 'club-1', title: 'Cup' };

function renderStoredTournaments(clubIds) {
  function useStoredTournaments() {
    useQuery(OPEN_TOURNAMENTS_QUERY, { clubId: 'club-1', group: 'live' });
    useQuery(TOURNAMENT_QUERY, { tournamentId: TOURNAMENT.id });
    return useStoredDocuments([OPEN_TOURNAMENTS_QUERY, TOURNAMENT_QUERY], clubIds);
  }
  return renderStateHook(useStoredTournaments, {
    queries: { openTournaments: [TOURNAMENT], tournament: TOURNAMENT },
  });
}

afterEach(() => vi.useRealTimers());

test('returns the last received copy of a document that two queries hold', async () => {
  const { result, services } = await renderStoredTournaments(['club-1']);
  const renamed = { ...TOURNAMENT, title: 'Shield' };
  vi.setSystemTime(Date.now() + 1000);
  act(() => services.api.setQueryData('openTournaments', [renamed]));
  expect(result.current).toEqual([renamed]);
});

test('returns no document of another club', async () => {
  const { result } = await renderStoredTournaments(['club-2']);
  expect(result.current).toEqual([]);
});
