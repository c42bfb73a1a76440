import { SAVE_TOURNAMENT } from '@feltnight/api/operations';
import { createTimeoutError, RefusalError } from '@feltnight/domain/common';
import { buildLevel, buildLevels, buildTournament } from '@feltnight/domain/testing/builders.js';
import { act, fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const STRUCTURE = { id: 'structure-1', clubId: 'club-1', name: 'Regular', levels: buildLevels() };

async function renderForm(path, { queries, error, state = 'draft' } = {}) {
  const executeOperation = vi.fn(async () => {
    if (error) throw error;
    return { state };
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

test('keeps the levels of a published tournament whose structure has changed', async () => {
  const blindStructures = [{ ...STRUCTURE, levels: [buildLevel()] }];
  await renderForm('tournament-1/edit', { queries: { blindStructures } });
  expect(await screen.findByLabelText('Use its newer levels')).not.toBeChecked();
  expect(screen.getByLabelText('Blind structure')).toHaveAccessibleDescription(/^4 levels/);
});

test('offers no form for a tournament that has started', async () => {
  const tournament = buildTournament({ state: 'paused', pausedRemainingSec: 60 });
  await renderForm('tournament-1/edit', { queries: { tournament } });
  expect(await screen.findByText('Too late to edit')).toBeVisible();
});

const setField = async (label, value) =>
  fireEvent.change(await screen.findByLabelText(label), { target: { value } });
const getLastInput = (api) => api.executeOperation.mock.lastCall[1];

test('sends a stack typed as 10.000 as ten thousand', async () => {
  const api = await renderForm('tournament-1/edit');
  await setField('Starting stack', '10.000');
  await clickText('Save changes');
  expect(getLastInput(api).startingStack).toBe(10_000);
});

test('does not call a published tournament a saved draft', async () => {
  await renderForm('new', { state: 'scheduled' });
  await typeTitle('Cup{Enter}');
  expect(await screen.findByText(/Cup had already been published/)).toBeVisible();
});

test('warns of a start time that daylight saving skips', async () => {
  await renderForm('new');
  await setField('Date', '2027-03-28');
  await setField('Start time', '01:30');
  expect(screen.getByText(/there is no 01:30. It will start at 02:30/)).toBeVisible();
});

describe('the league of a new tournament', () => {
  const leagues = [
    { id: 'future', name: 'Future', startDate: '2098-01-01', endDate: '2098-12-31' },
    { id: 'current', name: 'Current', startDate: '2020-01-01', endDate: '2097-12-31' },
  ];

  test('follows its date', async () => {
    await renderForm('new', { queries: { leagues } });
    await setField('Date', '2098-06-01');
    expect(screen.getByLabelText('League')).toHaveDisplayValue('Future');
  });

  test('stays as the organiser chose it', async () => {
    await renderForm('new', { queries: { leagues } });
    await setField('League', '');
    await setField('Date', '2098-06-01');
    expect(screen.getByLabelText('League')).toHaveDisplayValue('No league');
  });

  test('is pointed out when the date is outside its season', async () => {
    await renderForm('new', { queries: { leagues } });
    await setField('League', 'future');
    expect(screen.getByText(/This date is outside Future/)).toBeVisible();
  });
});

describe('a closed league', () => {
  const league = { id: 'cup', name: 'Cup', startDate: '2020-01-01', endDate: '2097-12-31' };
  const leagues = [{ ...league, closedAt: 1 }];

  test('is not offered for a new tournament', async () => {
    await renderForm('new', { queries: { leagues } });
    await screen.findByLabelText('League');
    expect(screen.queryByRole('option', { name: 'Cup' })).toBeNull();
  });

  test('stays an option for a tournament that is in it', async () => {
    const tournament = buildTournament({ leagueId: 'cup' });
    await renderForm('tournament-1/edit', { queries: { leagues, tournament } });
    await setField('League', '');
    expect(screen.getByRole('option', { name: 'Cup' })).toBeInTheDocument();
  });

  test('is pointed out when it closes while the form is open', async () => {
    const api = await renderForm('new', { queries: { leagues: [league] } });
    await screen.findByLabelText('League');
    act(() => api.setQueryData('leagues', leagues));
    expect(screen.getByText('Cup is closed.')).toBeVisible();
  });
});

describe('after another organiser changed the same field', () => {
  async function submitConflict() {
    const error = new RefusalError('stale-form', 'Someone else changed this.');
    const api = await renderForm('tournament-1/edit', { error });
    await setField('Capacity', '30');
    await setField('Venue note', 'Hall');
    act(() => api.setQueryData('tournament', buildTournament({ capacity: 12 })));
    await clickText('Save changes');
    return api;
  }

  test('shows their value, and keeps the other edits', async () => {
    await submitConflict();
    expect(screen.getByLabelText('Capacity')).toHaveValue('12');
    expect(screen.getByLabelText('Capacity')).toHaveAccessibleDescription(/someone else/);
    expect(screen.getByLabelText('Venue note')).toHaveValue('Hall');
  });

  test('can replace their value once it has been seen', async () => {
    const api = await submitConflict();
    await clickText('Restore mine');
    await clickText('Save changes');
    expect(getLastInput(api)).toMatchObject({
      capacity: 30,
      formHistory: { openedValues: { capacity: 12 } },
    });
  });
});

describe('rules', () => {
  test('are folded away until used', async () => {
    await renderForm('new');
    await screen.findByText('Add rules');
    expect(screen.queryByLabelText('Add-on stack')).toBeNull();
  });

  test('are shown in a duplicate that has one', async () => {
    const tournament = buildTournament({ rebuyUntilLevel: 3 });
    await renderForm('new?copy=tournament-1', { queries: { tournament } });
    expect(await screen.findByLabelText('Rebuys until level')).toHaveValue('3');
  });

  test('warn of a level that the structure does not have', async () => {
    await renderForm('new');
    await clickText('Add rules');
    await setField('Late entry until level', '9');
    expect(screen.getByText(/level 9 never comes/)).toBeVisible();
  });
});

describe('a series', () => {
  test('is published with its skipped dates', async () => {
    const api = await renderForm('new');
    await typeTitle('Cup');
    await setField('Date', '2098-01-03');
    await setField('Repeat', 'weekly');
    await clickText('Fri 10 Jan 2098');
    await clickText('Publish 12 nights');
    expect(getLastInput(api).recurrence).toMatchObject({
      frequency: 'weekly',
      tournamentCount: 12,
      skippedDates: ['2098-01-10'],
    });
  });

  test('can take an edit for all later nights', async () => {
    const seriesTournaments = [1, 2, 3].map((seriesNumber) =>
      buildTournament({ id: `tournament-${seriesNumber}`, seriesId: 'tournament-1', seriesNumber }),
    );
    const queries = { tournament: seriesTournaments[0], seriesTournaments };
    const api = await renderForm('tournament-1/edit', { queries });
    await clickText('This and 2 later nights');
    await clickText('Save changes');
    expect(getLastInput(api).includesLater).toBe(true);
  });
});
