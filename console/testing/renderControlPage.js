import { MINUTE_MS } from '@feltnight/domain/common';
import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { vi } from 'vitest';
import { renderConsole } from './renderConsole.jsx';

export function buildPausedTournament(options) {
  return buildRunningTournament({
    playerCount: 4,
    state: 'paused',
    pausedRemainingSec: 300,
    ...options,
  });
}

/** Returns a tournament whose clock has run into level 2. */
export function buildSecondLevel(options) {
  const startedAt = Date.now() - 25 * MINUTE_MS;
  return buildRunningTournament({
    playerCount: 4,
    startedAt,
    levelStartedAt: startedAt,
    ...options,
  });
}

/** Renders the console at `path`, with a server that accepts every command. */
export async function renderCommandPage(path, queries) {
  const api = { executeTournamentCommand: vi.fn(async () => {}) };
  const services = await renderConsole({
    path,
    queries: {
      tournamentEvents: [],
      guests: [],
      leagues: [],
      activeMemberships: [buildMembership({ userId: 'player-9', displayName: 'Ben' })],
      ...queries,
    },
    api,
  });
  await screen.findByRole('heading', { level: 1 });
  const listCommands = () =>
    api.executeTournamentCommand.mock.calls.map(([{ command }]) => command);
  return { ...services, listCommands };
}

export function renderControlPage(queries = buildPausedTournament()) {
  return renderCommandPage('/clubs/club-1/tournaments/tournament-1/run', queries);
}

export const findButton = (name, container = screen) => container.findByRole('button', { name });
export const findDialog = async () => within(await screen.findByRole('dialog'));
export const getTile = (name) => screen.getByRole('group', { name });

export async function clickButton(name, container) {
  await userEvent.click(await findButton(name, container));
}

export async function clickMenuItem(menuName, itemName) {
  await clickButton(menuName);
  await userEvent.click(await screen.findByRole('menuitem', { name: itemName }));
}
