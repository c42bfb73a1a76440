import { SAVE_CHIP_SET } from '@feltnight/api/operations';
import { CHIP_SET_PRESETS } from '@feltnight/domain/chips';
import { buildClub } from '@feltnight/domain/testing/builders.js';
import { act, screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../testing/renderConsole.jsx';

const CHIP_SET = [
  { value: 10, color: 'white' },
  { value: 50, color: 'red' },
];

async function renderStructures({ path = '', chipSet } = {}) {
  const { api } = await renderConsole({
    path: `/clubs/club-1/structures${path}`,
    queries: { blindStructures: [], club: buildClub({ chipSet }) },
    api: { executeOperation: vi.fn(async () => null) },
  });
  return api;
}

const clickText = async (text) => userEvent.click(await screen.findByText(text));

test('saves a preset as the chip set', async () => {
  const api = await renderStructures();
  await clickText('Set up chips');
  await clickText('Small stacks');
  await clickText('Save chips');
  expect(api.executeOperation).toHaveBeenCalledWith(SAVE_CHIP_SET, {
    clubId: 'club-1',
    chipSet: CHIP_SET_PRESETS[2].chipSet,
    expectedChipSet: [],
  });
});

test('refuses two chips of one colour', async () => {
  await renderStructures({ chipSet: CHIP_SET });
  await clickText('Edit chips');
  await userEvent.selectOptions(screen.getByLabelText('Colour of chip 2'), 'White');
  await clickText('Save chips');
  expect(await screen.findByText('Two chips have the same colour.')).toBeVisible();
});

test('names the set that it opened with after another organiser saves one', async () => {
  const api = await renderStructures({ chipSet: CHIP_SET });
  await clickText('Edit chips');
  act(() => api.setQueryData('club', buildClub({ chipSet: CHIP_SET.slice(1) })));
  await userEvent.click(screen.getByLabelText('Remove chip 2'));
  await clickText('Save chips');
  expect(api.executeOperation).toHaveBeenCalledWith(SAVE_CHIP_SET, {
    clubId: 'club-1',
    chipSet: CHIP_SET.slice(0, 1),
    expectedChipSet: CHIP_SET,
  });
});

test("the generator offers only the club's chips", async () => {
  await renderStructures({ path: '/new?generate', chipSet: CHIP_SET });
  const options = within(await screen.findByLabelText('Smallest chip')).getAllByRole('option');
  expect(options.map(({ value }) => value)).toEqual(['10', '50']);
});

test('keeps an edited chip set open after Escape', async () => {
  await renderStructures({ chipSet: CHIP_SET });
  await clickText('Edit chips');
  await userEvent.selectOptions(screen.getByLabelText('Colour of chip 2'), 'Green');
  await userEvent.keyboard('{Escape}');
  expect(screen.getByLabelText('Colour of chip 2')).toHaveDisplayValue('Green');
});
