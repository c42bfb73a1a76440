import { DELETE_BLIND_STRUCTURE } from '@feltnight/api/operations';
import { buildLevels } from '@feltnight/domain/testing/builders.js';
import { screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../testing/renderConsole.jsx';

const STRUCTURE = { id: 'structure-1', clubId: 'club-1', name: 'Regular', levels: buildLevels() };

async function renderStructures(path = '', blindStructures = [STRUCTURE]) {
  const executeOperation = vi.fn(async () => null);
  await renderConsole({
    path: `/clubs/club-1/structures${path}`,
    queries: { blindStructures },
    api: { executeOperation },
  });
  return executeOperation;
}

async function replaceText(label, text) {
  const input = await screen.findByLabelText(label);
  await userEvent.clear(input);
  await userEvent.paste(text);
}

const clickText = async (text) => userEvent.click(await screen.findByText(text));

test('offers the presets to a club without structures', async () => {
  await renderStructures('', []);
  await userEvent.click(within(await screen.findByLabelText('Club Night')).getByRole('link'));
  expect(await screen.findByLabelText('Name')).toHaveValue('Club Night');
});

test('deletes a structure after confirmation', async () => {
  const executeOperation = await renderStructures();
  await userEvent.click(await screen.findByLabelText('More actions for Regular'));
  await clickText('Delete');
  await clickText('Delete structure');
  expect(executeOperation).toHaveBeenCalledWith(DELETE_BLIND_STRUCTURE, {
    clubId: 'club-1',
    structureId: 'structure-1',
  });
});

test('saves a duplicate under a new id', async () => {
  const executeOperation = await renderStructures('/new?copy=structure-1');
  await clickText('Save structure');
  expect(executeOperation.mock.calls[0][1]).toMatchObject({
    structureId: 'generated-1',
    name: 'Regular (copy)',
    levels: STRUCTURE.levels,
  });
});

test('updates the running time of later rows when a duration changes', async () => {
  await renderStructures('/structure-1');
  await replaceText('Level 1 minutes', '45');
  expect(screen.getByText('Level 3')).toHaveTextContent('at 1:15');
});

test('adds a level that continues the blinds', async () => {
  await renderStructures('/structure-1');
  await clickText('Add level');
  expect(screen.getByLabelText('Level 5 small blind')).toHaveValue('300');
});

test('sets the duration of every level but not of breaks', async () => {
  await renderStructures('/structure-1');
  await clickText('Set all levels to');
  await clickText('30 minutes');
  const durations = screen.getAllByLabelText(/ minutes$/).map(({ value }) => value);
  expect(durations).toEqual(['30', '30', '10', '30', '30']);
});

test('refuses a small blind of 0.25 beside its field', async () => {
  await renderStructures('/structure-1');
  await replaceText('Level 1 small blind', '0.25');
  await clickText('Save structure');
  expect(screen.getByLabelText('Level 1 small blind')).toHaveAccessibleDescription(
    'Small blind must be a whole number.',
  );
});

test('refuses a break at the end', async () => {
  await renderStructures('/structure-1');
  await clickText('Add break');
  await clickText('Save structure');
  expect(await screen.findByText("The first and last levels can't be breaks.")).toBeVisible();
});

test('puts generated levels into the editor', async () => {
  await renderStructures('/new?generate');
  await replaceText('Starting stack', '20000');
  await clickText('Use these levels');
  expect(await screen.findByLabelText('Level 1 big blind')).toHaveValue('200');
});

test('asks before discarding generated levels', async () => {
  await renderStructures('/new?generate');
  await clickText('Use these levels');
  await userEvent.click(screen.getByLabelText('Back'));
  expect(await screen.findByText('Leave without saving?')).toBeVisible();
});

test('says so when the structure does not exist', async () => {
  await renderStructures('/deleted');
  expect(await screen.findByText('Blind structure not found')).toBeVisible();
});

test('saves blinds typed as 2.000 / 4.000 as thousands', async () => {
  const executeOperation = await renderStructures('/structure-1');
  await replaceText('Level 4 small blind', '2.000');
  await replaceText('Level 4 big blind', '4.000');
  await clickText('Save structure');
  expect(executeOperation.mock.calls[0][1].levels[4]).toMatchObject({
    smallBlind: 2000,
    bigBlind: 4000,
  });
});

test("warns in the level's own row when the blinds fall across a break", async () => {
  await renderStructures('/structure-1');
  await replaceText('Level 3 small blind', '10');
  expect(screen.getByText('Level 3').closest('li')).toHaveTextContent(
    'The blinds fall to 10 / 200',
  );
});
