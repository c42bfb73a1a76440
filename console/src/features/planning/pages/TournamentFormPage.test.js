import { SAVE_TOURNAMENT } from '@feltnight/api/operations';
import { createTimeoutError, RefusalError } from '@feltnight/domain/common';
import { buildLevel, buildLevels, buildTournament } from '@feltnight/domain/testing/builders.js';
import { act, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const STRUCTURE = { id: 'structure-1', clubId: 'club-1', name: 'Regular', levels: buildLevels() };

async function renderForm(path, { queries, error } = {}) {
  const executeOperation = vi.fn(async () => {
    if (error) throw error;
  });
  const { api } = await renderConsole({
    path: `/clubs/club-1/tournaments/${path}`,
    queries: {
      leagues: [],
      blindStructures: [STRUCTURE],
      tournament: buildTournament(),
      ...queries,
    },
    api: { executeOperation },
  });
  return api;
}

const clickText = async (text) => userEvent.click(await screen.findByText(text));
const typeTitle = async (title) => userEvent.type(await screen.findByLabelText('Title'), title);

test('publishes a new tournament', async () => {
  const api = await renderForm('new');
  await typeTitle('Cup');
  await clickText('Publish');
  expect(api.executeOperation).toHaveBeenCalledWith(
    SAVE_TOURNAMENT,
    expect.objectContaining({ title: 'Cup', structureId: 'structure-1', shouldPublish: true }),
  );
});

test('saves a draft, and does not publish, on Enter', async () => {
  const api = await renderForm('new');
  await typeTitle('Cup{Enter}');
  expect(api.executeOperation.mock.calls[0][1].shouldPublish).toBe(false);
});

test('shows a missing title beside its field', async () => {
  await renderForm('new');
  await clickText('Publish');
  expect(screen.getByLabelText('Title')).toHaveAccessibleDescription('Title is required.');
});

test('keeps what was typed when the save fails', async () => {
  const error = createTimeoutError(10_000);
  await renderForm('new', { error });
  await typeTitle('Cup{Enter}');
  await screen.findByText(error.userMessage);
  expect(screen.getByLabelText('Title')).toHaveValue('Cup');
});

test('retries with the same tournamentId', async () => {
  const api = await renderForm('new', { error: createTimeoutError(10_000) });
  await typeTitle('Cup{Enter}');
  await clickText('Save draft');
  const ids = api.executeOperation.mock.calls.map(([, { tournamentId }]) => tournamentId);
  expect(ids).toEqual(['generated-1', 'generated-1']);
});

test('shows a refused capacity beside its field', async () => {
  const error = new RefusalError('capacity-below-registered', '30 players are registered.');
  await renderForm('tournament-1/edit', { error });
  await clickText('Save changes');
  expect(screen.getByLabelText('Capacity')).toHaveAccessibleDescription(error.userMessage);
});

test('asks before leaving with unsaved changes', async () => {
  await renderForm('new');
  await typeTitle('C');
  await clickText('Cancel');
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

test('lets a club without structures add a preset from the form', async () => {
  const api = await renderForm('new', { queries: { blindStructures: [] } });
  await clickText('Use Club Night');
  const [, { structureId: id, ...fields }] = api.executeOperation.mock.calls[0];
  act(() => api.setQueryData('blindStructures', [{ id, ...fields }]));
  expect(screen.getByLabelText('Blind structure')).toHaveDisplayValue('Club Night');
});

test('fills a duplicate with the date a week later', async () => {
  await renderForm('new?copy=tournament-1');
  expect(await screen.findByLabelText('Date')).toHaveValue('2027-01-22');
});

test('says that saving takes the levels of a changed structure', async () => {
  const blindStructures = [{ ...STRUCTURE, levels: [buildLevel()] }];
  await renderForm('tournament-1/edit', { queries: { blindStructures } });
  expect(await screen.findByText(/This structure has changed/)).toBeVisible();
});

test('offers no form for a tournament that has started', async () => {
  const tournament = buildTournament({ state: 'paused', pausedRemainingSec: 60 });
  await renderForm('tournament-1/edit', { queries: { tournament } });
  expect(await screen.findByText('Too late to edit')).toBeVisible();
});
