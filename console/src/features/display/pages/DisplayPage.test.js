import { RefusalError } from '@feltnight/domain/common';
import { START_MS } from '@feltnight/domain/testing/builders.js';
import {
  applyCommands,
  buildFinishedTournament,
  buildRunningTournament,
  buildScheduledTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { act, fireEvent, screen, within } from '@testing-library/react';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';
import { playChime, speakText } from '../sounds.js';
// Loaded ahead so that the lazy route resolves without real timers.
import './DisplayPage.jsx';

vi.mock('../sounds.js', () => ({
  playChime: vi.fn(),
  speakText: vi.fn(),
  isSpeechSupported: () => true,
}));

async function renderDisplay({ tournament, registrations }, { elapsedSec = 0, events = [] } = {}) {
  vi.setSystemTime(START_MS + elapsedSec * 1000);
  const services = await renderConsole({
    path: '/clubs/club-1/tournaments/tournament-1/tv',
    queries: { tournament, registrations, tournamentEvents: events },
  });
  await act(() => vi.dynamicImportSettled());
  return services;
}

const advanceTime = (seconds) => act(() => vi.advanceTimersByTimeAsync(seconds * 1000));
const getTile = (name) => screen.getByRole('group', { name });
const listChimeTypes = () => playChime.mock.calls.map(([, alertType]) => alertType);

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
});

afterEach(() => {
  vi.useRealTimers();
  delete navigator.wakeLock;
});

describe('the TV display', () => {
  it('shows the level, the countdown and the figures', async () => {
    await renderDisplay(buildRunningTournament(), { elapsedSec: 1644 });

    expect(screen.getByText('Level 2')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('12:36');
    expect(screen.getByText('50 / 100')).toBeVisible();
    expect(getTile('Next level')).toHaveTextContent('100 / 200 Ante 200');
    expect(getTile('Players')).toHaveTextContent('9/9');
    expect(getTile('Average stack')).toHaveTextContent('10,000 100 BB');
    expect(getTile('Break in')).toHaveTextContent('12:36');
  });

  it('shows the note of a break and the blinds that follow it', async () => {
    await renderDisplay(buildRunningTournament(), { elapsedSec: 2400 });

    expect(screen.getByText('Colour up the 25s')).toBeVisible();
    expect(screen.getByText('Next')).toHaveTextContent('Next 100 / 200 Ante 200');
  });

  it('freezes the countdown while paused', async () => {
    await renderDisplay(buildRunningTournament({ state: 'paused', pausedRemainingSec: 300 }));
    await advanceTime(3);

    expect(screen.getByText('Paused')).toBeVisible();
    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });

  it('shows the seat draw before the start', async () => {
    const scheduled = buildScheduledTournament({ playerCount: 12 });
    await renderDisplay(applyCommands(scheduled, [{ type: 'drawSeats' }]));

    const table = screen.getByRole('region', { name: 'Table 2' });
    expect(within(table).getAllByRole('listitem')).toHaveLength(6);
  });

  it('shows the year of a start in another year', async () => {
    await renderDisplay(buildScheduledTournament({ startsAt: Date.UTC(2028, 5, 15) }));

    expect(getTile('Starts')).toHaveTextContent('Jun 2028');
  });

  it('turns to the tables that do not fit on the first page', async () => {
    const scheduled = buildScheduledTournament({ playerCount: 18, seatsPerTable: 3 });
    await renderDisplay(applyCommands(scheduled, [{ type: 'drawSeats' }]));
    const listTableNames = () => screen.getAllByRole('region').map((table) => table.ariaLabel);
    const firstPageNames = listTableNames();

    await advanceTime(8);

    expect(new Set([...firstPageNames, ...listTableNames()]).size).toBe(6);
  });

  it('tells a moved player where to sit', async () => {
    const moves = [{ playerId: 'player-8', tableNo: 2, seatNo: 4 }];
    const moved = applyCommands(buildRunningTournament(), [{ type: 'movePlayers', moves }]);
    await renderDisplay(moved, { events: [{ ...moved.event, createdAt: START_MS }] });

    const panel = screen.getByRole('region', { name: 'Seat moves' });
    expect(within(panel).getByRole('listitem')).toHaveTextContent(/Sam.*Table 2, seat 4/);
  });

  it('shows the results when the tournament finishes', async () => {
    const { api } = await renderDisplay(buildRunningTournament());

    act(() => api.setQueryData('tournament', buildFinishedTournament().tournament));

    expect(screen.getByRole('list', { name: 'Podium' })).toHaveTextContent(/Maya1st11\.0 pts/);
  });

  it('says that it is reconnecting when updates stop', async () => {
    const running = buildRunningTournament();
    const { api } = await renderDisplay(running);

    act(() => api.emitCachedData('tournament', running.tournament));

    expect(screen.getByText(/Reconnecting….*may be out of date/)).toBeVisible();
  });

  it('offers Retry when the tournament does not load', async () => {
    await renderDisplay({
      tournament: new RefusalError('timeout', 'No answer.'),
      registrations: [],
    });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it("does not show another club's tournament", async () => {
    await renderDisplay(buildRunningTournament({ clubId: 'club-2' }));

    expect(screen.getByText('Tournament not found')).toBeVisible();
  });

  it('takes the wake lock again on return to the tab', async () => {
    navigator.wakeLock = { request: vi.fn(async () => ({ release: vi.fn() })) };
    const { appLifecycle } = await renderDisplay(buildRunningTournament());

    await act(async () => appLifecycle.enterForeground());

    expect(navigator.wakeLock.request).toHaveBeenCalledTimes(2);
  });
});

describe("the TV display's sounds", () => {
  it('chimes at one minute and at the level change', async () => {
    await renderDisplay(buildRunningTournament(), { elapsedSec: 1138 });

    await advanceTime(64);

    expect(listChimeTypes()).toEqual(['finalMinute', 'levelChange']);
  });

  it('plays nothing that was due during a sleep', async () => {
    await renderDisplay(buildRunningTournament(), { elapsedSec: 900 });

    vi.setSystemTime(Date.now() + 47 * 60_000);
    await advanceTime(2);

    expect(screen.getByText('Level 3')).toBeVisible();
    expect(playChime).not.toHaveBeenCalled();
  });

  it('stays silent with the chime off', async () => {
    await renderDisplay(buildRunningTournament(), { elapsedSec: 1199 });

    fireEvent.click(screen.getByRole('button', { name: 'Chime' }));
    await advanceTime(2);

    expect(playChime).not.toHaveBeenCalled();
  });

  it('reads the new blinds aloud when asked to', async () => {
    await renderDisplay(buildRunningTournament(), { elapsedSec: 1199 });

    fireEvent.click(screen.getByRole('button', { name: 'Read the blinds aloud' }));
    await advanceTime(2);

    expect(speakText).toHaveBeenLastCalledWith('Level 2. Blinds are 50 and 100. Ante 100.');
  });
});
