import { DELETE_CLUB } from '@feltnight/api/operations';
import { createOfflineError, RefusalError } from '@feltnight/domain/common';
import { buildClub, buildMembership } from '@feltnight/domain/testing/builders.js';
import { act, screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const path = '/clubs/club-1/delete';
const clubName = buildClub().name;

async function submitName(typedName, executeOperation = vi.fn()) {
  const { api } = await renderConsole({
    path,
    api: { executeOperation, reauthenticateUser: vi.fn() },
  });
  await userEvent.click(await screen.findByLabelText("Type the club's name to confirm"));
  await userEvent.paste(typedName);
  await userEvent.click(screen.getByText('Delete this club'));
  return api;
}

test('offers an export first', async () => {
  await renderConsole({ path });
  const exportLink = await screen.findByRole('link', { name: 'Export first' });
  expect(exportLink).toHaveAttribute('href', '/clubs/club-1/import');
});

test("sends nothing until the club's name is typed", async () => {
  const api = await submitName('Riverside');
  expect(api.executeOperation).not.toHaveBeenCalled();
});

test('deletes the club once its name is typed', async () => {
  const api = await submitName(clubName);
  expect(api.executeOperation).toHaveBeenCalledWith(DELETE_CLUB, { clubId: 'club-1', clubName });
});

test('reports the deletion from the data when the response is lost', async () => {
  const api = await submitName(clubName, vi.fn().mockRejectedValue(createOfflineError()));
  await act(async () => api.setQueryData('ownMemberships', []));
  expect(await screen.findByText('The club has been deleted.')).toBeInTheDocument();
});

test('asks for the password after an old sign-in', async () => {
  const refusal = new RefusalError('reauthentication-required', '');
  const api = await submitName(clubName, vi.fn().mockRejectedValueOnce(refusal));
  await userEvent.type(await screen.findByLabelText('Password'), 'a-password{Enter}');
  await waitFor(() => expect(api.executeOperation).toHaveBeenCalledTimes(2));
  expect(api.reauthenticateUser).toHaveBeenCalledWith({ password: 'a-password' });
});

test('is closed to a player', async () => {
  await renderConsole({ path, queries: { ownMemberships: [buildMembership()] } });
  expect(await screen.findByText('Organisers only')).toBeInTheDocument();
});
