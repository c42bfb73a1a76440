import { PAIR_DISPLAY } from '@feltnight/api/operations';
import { DAY_MS, MINUTE_MS, RefusalError } from '@feltnight/domain/common';
import { buildMembership, buildTournament, START_MS } from '@feltnight/domain/testing/builders.js';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { act, fireEvent, screen } from '@testing-library/react';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';
// Loaded ahead so that the lazy routes resolve without real timers.
import './ConfirmPairingPage.jsx';
import './PairedDisplayPage.jsx';

const running = buildRunningTournament();
const DISPLAY = {
  id: 'display-1',
  code: 'ABC234',
  clubId: 'club-1',
  clubName: 'Riverside',
  tournamentId: 'tournament-1',
  expiresAt: START_MS + DAY_MS,
};

const advanceTime = (durationMs) => act(() => vi.advanceTimersByTimeAsync(durationMs));

async function renderPage(options) {
  const { api } = await renderConsole(options);
  await act(() => vi.dynamicImportSettled());
  await advanceTime(0);
  return api;
}

beforeEach(() => vi.useFakeTimers({ now: START_MS }));
afterEach(() => vi.useRealTimers());

describe('the page of a TV', () => {
  function renderTv({ display = null, outcomes = ['ABC234', 'XYZ789'] } = {}) {
    const signInAsDisplay = vi.fn(async () => {
      const outcome = outcomes.shift();
      if (outcome instanceof Error) throw outcome;
      return outcome;
    });
    return renderPage({
      path: '/tv',
      user: { id: DISPLAY.id },
      queries: { ...running, display, tournamentEvents: [] },
      api: { signInAsDisplay },
    });
  }

  it('replaces its code before it expires', async () => {
    await renderTv();
    expect(screen.getByLabelText('TV code')).toHaveTextContent('ABC234');
    await advanceTime(10 * MINUTE_MS - 1);
    expect(screen.getByLabelText('TV code')).toHaveTextContent('XYZ789');
  });

  it('retries a refused request for a code', async () => {
    await renderTv({ outcomes: [new RefusalError('rate-limited', 'Try again later.'), 'XYZ789'] });
    expect(screen.getByText('Try again later.')).toBeVisible();
    await advanceTime(10_000);
    expect(screen.getByLabelText('TV code')).toHaveTextContent('XYZ789');
  });

  it('shows the clock once it is paired', async () => {
    const api = await renderTv();
    act(() => api.setQueryData('display', DISPLAY));
    expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  });

  it('keeps its pairing across a reload', async () => {
    const api = await renderTv({ display: DISPLAY });
    expect(api.signInAsDisplay).not.toHaveBeenCalled();
  });

  it('shows a code again when it is unpaired', async () => {
    const api = await renderTv({ display: DISPLAY });
    act(() => api.setQueryData('display', null));
    await advanceTime(0);
    expect(screen.getByLabelText('TV code')).toBeVisible();
  });

  it('shows a code again when the pairing expires', async () => {
    await renderTv({ display: { ...DISPLAY, expiresAt: START_MS + MINUTE_MS } });
    await advanceTime(MINUTE_MS);
    await advanceTime(1);
    expect(screen.getByLabelText('TV code')).toBeVisible();
  });
});

describe("the page of a TV's QR code", () => {
  it('pairs the running tournament by default', async () => {
    const overdue = buildTournament({ id: 'tournament-0', startsAt: START_MS - DAY_MS });
    const api = await renderPage({
      path: '/pair/ABC234',
      queries: { openTournaments: [overdue, running.tournament] },
      api: { executeOperation: vi.fn(() => new Promise(() => {})) },
    });
    fireEvent.click(screen.getByRole('button', { name: 'Pair TV' }));
    expect(api.executeOperation).toHaveBeenCalledWith(PAIR_DISPLAY, {
      clubId: 'club-1',
      tournamentId: 'tournament-1',
      code: 'ABC234',
    });
  });

  it('offers a player nothing to pair', async () => {
    await renderPage({ path: '/pair/ABC234', queries: { ownMemberships: [buildMembership()] } });
    expect(screen.getByText('Nothing to show yet')).toBeVisible();
  });
});
