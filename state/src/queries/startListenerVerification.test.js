import { OPEN_TOURNAMENTS_QUERY, TOURNAMENT_QUERY } from '@feltnight/api/queries';
import { DAY_MS } from '@feltnight/domain/common';
import { act } from '@testing-library/react';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { renderStateHook } from '../../testing/renderStateHook.js';
import { useQuery } from './useQuery.js';

const useTournament = () => useQuery(TOURNAMENT_QUERY, { tournamentId: 'tournament-1' }).data;
const useOpenTournament = () => useQuery(OPEN_TOURNAMENTS_QUERY, { clubId: 'club-1' }).data?.[0];

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const advanceOneMinute = () => act(() => vi.advanceTimersByTimeAsync(60_000));

/** Open listeners miss a change of `server.tournament`. `server.readCount` counts every read. */
async function renderTournament(useHook, fields) {
  const server = { tournament: { id: 'tournament-1', state: 'running', ...fields }, readCount: 0 };
  function readTournament() {
    server.readCount += 1;
    return { ...server.tournament };
  }
  const queries = { tournament: readTournament, openTournaments: () => [readTournament()] };
  const view = await renderStateHook(useHook, { queries });
  server.readCount = 0;
  return { ...view, server };
}

test.each([
  ['a document', useTournament],
  ['a list', useOpenTournament],
])('a pause that %s missed is corrected within 60 s', async (_, useHook) => {
  const { result, server } = await renderTournament(useHook);
  server.tournament.state = 'paused';
  await advanceOneMinute();
  expect(result.current.state).toBe('paused');
});

test('a missed start is corrected within 60 s', async () => {
  const fields = { state: 'scheduled', startsAt: Date.now() };
  const { result, server } = await renderTournament(useTournament, fields);
  server.tournament.state = 'running';
  await advanceOneMinute();
  expect(result.current.state).toBe('running');
});

test('a missed pause is corrected on return to the foreground', async () => {
  const { result, server, services } = await renderTournament(useTournament);
  server.tournament.state = 'paused';
  await act(async () => services.appLifecycle.enterForeground());
  expect(result.current.state).toBe('paused');
});

test('two current copies cost one read a minute', async () => {
  const { server } = await renderTournament(() => [useTournament(), useOpenTournament()]);
  await advanceOneMinute();
  expect(server.readCount).toBe(1);
});

test("tomorrow's tournament costs no read", async () => {
  const fields = { state: 'scheduled', startsAt: Date.now() + DAY_MS };
  const { server } = await renderTournament(useTournament, fields);
  await advanceOneMinute();
  expect(server.readCount).toBe(0);
});

test('nothing is read in the background', async () => {
  const { server, services } = await renderTournament(useTournament);
  services.appLifecycle.isInForeground = () => false;
  await advanceOneMinute();
  expect(server.readCount).toBe(0);
});
