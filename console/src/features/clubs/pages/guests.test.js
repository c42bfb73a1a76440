import { ADD_GUESTS, DELETE_GUEST, MERGE_GUESTS } from '@feltnight/api/operations';
import { buildMembership, START_MS } from '@feltnight/domain/testing/builders.js';
import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const clubId = 'club-1';

async function clickText(text) {
  await userEvent.click(await screen.findByText(text));
}

async function renderGuests() {
  const executeOperation = vi.fn(async () => null);
  const buildGuest = (displayName) => ({
    id: displayName,
    clubId,
    displayName,
    createdAt: START_MS,
  });
  await renderConsole({
    path: `/clubs/${clubId}/members`,
    api: { executeOperation },
    queries: {
      activeMemberships: [buildMembership({ role: 'organiser' })],
      guests: ['Rob', 'Robert'].map(buildGuest),
    },
  });
  await clickText('Guests (2)');
  return executeOperation;
}

test('adds the pasted names that the club does not have', async () => {
  const executeOperation = await renderGuests();
  await clickText('Add guests');
  await userEvent.click(await screen.findByLabelText('Names'));
  await userEvent.paste('Ines\nrob\nKofi');
  await clickText('Add 2 guests');
  await screen.findByText('Added 2 guests.');
  expect(executeOperation).toHaveBeenCalledWith(ADD_GUESTS, {
    clubId,
    guests: ['Ines', 'Kofi'].map((displayName) => ({ id: expect.any(String), displayName })),
  });
});

test('merges a guest into another', async () => {
  const executeOperation = await renderGuests();
  await userEvent.click(screen.getByLabelText('More for Rob'));
  await clickText('Merge into another guest');
  await userEvent.click(await screen.findByPlaceholderText('Find a guest'));
  await clickText(/^Robert \(added/);
  await clickText('Merge guests');
  await screen.findByText('Guests merged.');
  expect(executeOperation).toHaveBeenCalledWith(MERGE_GUESTS, {
    clubId,
    guestId: 'Rob',
    targetGuestId: 'Robert',
  });
});

test('deletes a guest after confirmation', async () => {
  const executeOperation = await renderGuests();
  await userEvent.click(screen.getByLabelText('More for Rob'));
  await clickText('Delete');
  await clickText('Delete guest');
  await screen.findByText('Rob was deleted.');
  expect(executeOperation).toHaveBeenCalledWith(DELETE_GUEST, { clubId, guestId: 'Rob' });
});
