import { RefusalError } from '@feltnight/domain/common';
import { screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test, vi } from 'vitest';
import { renderConsole, USER } from '../../../testing/renderConsole.jsx';
import { createEntryStore } from '../commands/queue/createEntryStore.js';

test('saves a new name', async () => {
  const { api } = await renderConsole({ path: '/account', api: { updateDisplayName: vi.fn() } });
  await userEvent.type(await screen.findByLabelText('Name'), ' K{Enter}');
  await screen.findByText('Name saved.');
  expect(api.updateDisplayName).toHaveBeenCalledWith({ displayName: 'Maya K' });
});

test('applies the chosen theme', async () => {
  await renderConsole({ path: '/account' });
  await userEvent.click(await screen.findByRole('radio', { name: 'Dark' }));
  expect(document.documentElement).toHaveAttribute('data-mantine-color-scheme', 'dark');
});

test('signs out', async () => {
  await renderConsole({ path: '/account', api: { signOut: vi.fn() } });
  await userEvent.click(await screen.findByRole('button', { name: 'Sign out' }));
  expect(await screen.findByLabelText('Password')).toBeInTheDocument();
});

describe('signing out with an unsent knockout', () => {
  async function requestSignOut() {
    const store = createEntryStore(localStorage, USER.id);
    const entry = {
      commandId: 'command-1',
      command: { type: 'recordKnockout' },
      status: 'pending',
    };
    store.saveEntry(entry, { isPersistent: true });
    await renderConsole({ path: '/account', api: { signOut: vi.fn() } });
    await userEvent.click(await screen.findByRole('button', { name: 'Sign out' }));
  }

  const listEntries = () => createEntryStore(localStorage, USER.id).getEntries();

  test('keeps the command when the organiser stays', async () => {
    await requestSignOut();
    await userEvent.click(await screen.findByRole('button', { name: 'Stay signed in' }));
    expect(listEntries()).toHaveLength(1);
  });

  test('erases the command once confirmed', async () => {
    await requestSignOut();
    await userEvent.click(await screen.findByRole('button', { name: 'Sign out anyway' }));
    await waitFor(() => expect(listEntries()).toEqual([]));
  });
});

test('offers a link to confirm a deletion after an old sign-in', async () => {
  const deleteAccount = vi
    .fn()
    .mockRejectedValue(new RefusalError('reauthentication-required', ''));
  const { api } = await renderConsole({
    path: '/account/delete',
    api: { deleteAccount, sendMagicLink: vi.fn() },
  });
  for (const name of ['Delete my account', 'Delete for good', 'Send me a link instead']) {
    await userEvent.click(await screen.findByRole('button', { name }));
  }
  await screen.findByText(/We sent a link/);
  expect(api.sendMagicLink).toHaveBeenCalledWith(
    expect.objectContaining({ purpose: 'deleteAccount' }),
  );
});
