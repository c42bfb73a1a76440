import { buildClub } from '@feltnight/domain/testing/builders.js';
import { screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../testing/renderConsole.jsx';

const CUSTOM = { type: 'custom', table: [], expression: '', participationPoints: 0 };

async function renderSettings(pointsSystem = buildClub().pointsSystem) {
  const executeOperation = vi.fn(async () => null);
  const queries = { club: buildClub({ pointsSystem }) };
  await renderConsole({ path: '/clubs/club-1/settings', queries, api: { executeOperation } });
  await screen.findByText('Save changes');
  return async function saveSettings() {
    await userEvent.click(screen.getByText('Save changes'));
    await screen.findByText('Club settings saved.');
    return executeOperation.mock.calls[0][1].pointsSystem;
  };
}

async function pasteText(label, text) {
  await userEvent.clear(screen.getByLabelText(label));
  await userEvent.paste(text);
}

const getFormulaField = () => screen.getByLabelText('Points for a position');
const getPreviewRow = (label) =>
  within(screen.getByLabelText('Points by position')).getByText(label).closest('tr');

test("saving Formula keeps the club's own table", async () => {
  const saveSettings = await renderSettings();
  await userEvent.click(screen.getByText('Formula'));
  expect(await saveSettings()).toMatchObject({ type: 'formula', table: [10, 7, 5] });
});

test('a well-known rule is saved without typing a formula', async () => {
  const saveSettings = await renderSettings();
  await userEvent.click(screen.getByText('Well-known rule'));
  expect(await saveSettings()).toMatchObject({
    type: 'custom',
    expression: 'entrants - position + 1',
  });
});

test('the preview takes any field size and a rebuy', async () => {
  await renderSettings(CUSTOM);
  await userEvent.click(screen.getByText('Well-known rule'));
  await userEvent.selectOptions(screen.getByLabelText('Rule'), "Dr. Neau's");
  await pasteText('Entrants in the preview', '20');
  await pasteText('Rebuys in the preview', '1');
  expect(getPreviewRow('1st')).toHaveTextContent('7.07');
});

test('the preview adds knockouts', async () => {
  await renderSettings({ ...buildClub().pointsSystem, knockoutPoints: 2 });
  await pasteText('Knockouts in the preview', '3');
  expect(getPreviewRow('1st')).toHaveTextContent('17.0');
});

test('looking at the well-known rules keeps a typed formula', async () => {
  await renderSettings({ ...CUSTOM, expression: '100 / position' });
  await userEvent.click(screen.getByText('Well-known rule'));
  await userEvent.click(screen.getByText('Write your own'));
  expect(getFormulaField()).toHaveValue('100 / position');
});

test('a name is inserted at the cursor', async () => {
  await renderSettings(CUSTOM);
  await pasteText('Points for a position', '2 *  + 1');
  getFormulaField().setSelectionRange(4, 4);
  await userEvent.click(screen.getByText('entrants'));
  expect(getFormulaField()).toHaveValue('2 * entrants + 1');
});

test('a mistake is pointed at', async () => {
  await renderSettings(CUSTOM);
  await pasteText('Points for a position', 'entrants + * 2');
  await userEvent.click(await screen.findByLabelText('Go to the mistake'));
  expect(getFormulaField().selectionStart).toBe(11);
});

test('a formula that pays a worse finish more gets a warning', async () => {
  await renderSettings({ ...CUSTOM, expression: 'position' });
  expect(screen.getByText(/1st scores less than 2nd/)).toBeInTheDocument();
});

test('a pasted formula is stored with our names', async () => {
  const saveSettings = await renderSettings(CUSTOM);
  await pasteText('Points for a position', 'points = 10 * sqrt(n / k) * (1 + log(b + 0.25))');
  await userEvent.selectOptions(await screen.findByLabelText('What does “k” mean?'), 'position');
  await userEvent.selectOptions(screen.getByLabelText('What does “log” mean?'), 'log10');
  await userEvent.click(screen.getByText('Use these meanings'));
  expect((await saveSettings()).expression).toBe(
    '10 * sqrt(entrants / position) * (1 + log10(buyIn + 0.25))',
  );
});
