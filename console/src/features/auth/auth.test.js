import { createOfflineError, RefusalError } from '@feltnight/domain/common';
import { act, screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../testing/renderConsole.jsx';

async function clickButton(name) {
  await userEvent.click(await screen.findByRole('button', { name }));
}

test('shows each missing field beside it', async () => {
  await renderConsole({ user: null });
  await clickButton('Sign in');
  expect(await screen.findByText('Enter your e-mail address.')).toBeInTheDocument();
  expect(screen.getByText('Enter your password.')).toBeInTheDocument();
});

test('shows the Offline bar on a network error', async () => {
  await renderConsole({
    user: null,
    api: { signIn: vi.fn().mockRejectedValue(createOfflineError()) },
  });
  await userEvent.type(await screen.findByLabelText('E-mail'), 'maya@example.com');
  await userEvent.type(screen.getByLabelText('Password'), 'a-password{Enter}');
  expect(await screen.findByText('Offline')).toBeInTheDocument();
});

test('names the limit when too many links were requested', async () => {
  const sendMagicLink = vi.fn().mockRejectedValue(new RefusalError('rate-limited', '5 an hour.'));
  await renderConsole({ user: null, api: { sendMagicLink } });
  await clickButton('Forgot your password?');
  await userEvent.type(screen.getByLabelText('E-mail'), 'maya@example.com{Enter}');
  expect(await screen.findByText('5 an hour.')).toBeInTheDocument();
});

test('opening a link offers the app and consumes nothing', async () => {
  const redeemMagicLink = vi.fn();
  await renderConsole({ path: '/link#token=abc', user: null, api: { redeemMagicLink } });
  expect(await screen.findByRole('link', { name: 'Continue in the app' })).toHaveAttribute(
    'href',
    'feltnight://link#token=abc',
  );
  expect(redeemMagicLink).not.toHaveBeenCalled();
});

test('refuses a link without a token', async () => {
  await renderConsole({ path: '/link', user: null });
  expect(await screen.findByText("That link didn't work")).toBeInTheDocument();
});

test('continues to the deletion that a link confirms', async () => {
  const redeemMagicLink = vi.fn().mockResolvedValue({ purpose: 'deleteAccount', returnPath: '/' });
  await renderConsole({ path: '/link#token=abc', api: { redeemMagicLink } });
  await clickButton('Continue in the console');
  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeInTheDocument();
});

test("the first link of an unconfirmed account continues with the account's password", async () => {
  const email = 'maya@example.com';
  const redeemMagicLink = vi.fn().mockResolvedValue({ isPasswordRequired: true, email });
  await renderConsole({ path: '/link#token=abc', user: null, api: { redeemMagicLink } });
  await clickButton('Continue in the console');
  await userEvent.type(await screen.findByLabelText('Password'), 'a-password{Enter}');
  await waitFor(() =>
    expect(redeemMagicLink).toHaveBeenLastCalledWith('abc', { email, password: 'a-password' }),
  );
});

test('a reset link leads to an address that a reload keeps', async () => {
  const outcome = { purpose: 'resetPassword', returnPath: '/account' };
  const redeemMagicLink = vi.fn().mockResolvedValue(outcome);
  const { router } = await renderConsole({ path: '/link#token=abc', api: { redeemMagicLink } });
  await clickButton('Continue in the console');
  await screen.findByLabelText('New password');
  expect(router.state.location).toMatchObject({
    pathname: '/account/password',
    search: '?next=%2Faccount',
  });
});

test('a session that ends on the deletion page leaves that page', async () => {
  const { api, router } = await renderConsole({
    path: '/account/delete',
    api: { signOut: async () => {} },
  });
  await screen.findByRole('button', { name: 'Delete my account' });
  await act(async () => api.setQueryData('profile', new RefusalError('permission-denied', '')));
  await waitFor(() => expect(router.state.location.pathname).toBe('/'));
});
