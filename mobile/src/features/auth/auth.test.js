import { createOfflineError, RefusalError } from '@feltnight/domain/common';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../testing/pressButton.js';
import { renderApp } from '../../../testing/renderApp.js';

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitSignIn(signIn) {
  await renderApp({ user: null, api: { signIn } });
  await fillField('E-mail', ' Maya@Example.com');
  await fillField('Password', 'a-password');
  await pressButton('Sign in');
}

async function requestLink(sendMagicLink, buttonName = 'Send me a link instead') {
  await renderApp({ user: null, api: { sendMagicLink } });
  await fillField('E-mail', 'maya@example.com');
  await pressButton(buttonName);
  await pressButton('Send link');
}

describe('sign-in', () => {
  test('sends the normalized address and the password', async () => {
    const signIn = jest.fn();
    await submitSignIn(signIn);
    await waitFor(() =>
      expect(signIn).toHaveBeenCalledWith(
        expect.objectContaining({ email: 'maya@example.com', password: 'a-password' }),
      ),
    );
  });

  test('shows a refusal inline', async () => {
    await submitSignIn(jest.fn().mockRejectedValue(new RefusalError('refused', 'No match.')));
    expect(await screen.findByText('No match.')).toBeOnTheScreen();
  });

  test('shows the Offline bar on a network error', async () => {
    await submitSignIn(jest.fn().mockRejectedValue(createOfflineError()));
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
  });

  test('names the limit of a short name for a new account', async () => {
    await renderApp({ user: null });
    fireEvent.press(await screen.findByRole('tab', { name: 'Create account' }));
    await fillField('Name', 'M');
    await pressButton('Create account');
    expect(await screen.findByText('Name must be 2 to 30 characters.')).toBeOnTheScreen();
  });

  test('asks a user without a profile for a name', async () => {
    const createProfile = jest.fn();
    await renderApp({ queries: { profile: null }, api: { createProfile } });
    await fillField('Name', ' Yara ');
    await pressButton('Continue');
    await waitFor(() => expect(createProfile).toHaveBeenCalledWith({ displayName: 'Yara' }));
  });
});

describe('magic link', () => {
  test('requests a password reset for the typed address', async () => {
    const sendMagicLink = jest.fn();
    await requestLink(sendMagicLink, 'Forgot your password?');
    await screen.findByText('Check your inbox');
    expect(sendMagicLink).toHaveBeenCalledWith(
      expect.objectContaining({ email: 'maya@example.com', purpose: 'resetPassword' }),
    );
  });

  test('says so when sending fails', async () => {
    await requestLink(jest.fn().mockRejectedValue(new Error('Unhandled error in callable')));
    expect(await screen.findByText('Could not send link, try again')).toBeOnTheScreen();
  });

  test('offers a new password after a reset link', async () => {
    const redeemMagicLink = jest.fn().mockResolvedValue({ purpose: 'resetPassword' });
    await renderApp({ path: 'link#token=abc', user: null, api: { redeemMagicLink } });
    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
    expect(redeemMagicLink).toHaveBeenCalledTimes(1);
  });

  test("replaces an unconfirmed account's password only when the user chooses to", async () => {
    const redeemMagicLink = jest
      .fn()
      .mockResolvedValueOnce({ isPasswordRequired: true, email: 'maya@example.com' })
      .mockResolvedValue({ purpose: 'signIn', isPasswordChanged: true });
    await renderApp({ path: 'link#token=abc', user: null, api: { redeemMagicLink } });
    await pressButton('Choose a new password instead');
    await fillField('New password', 'another-password');
    await pressButton('Save password');
    expect(await screen.findByText('Password saved.')).toBeOnTheScreen();
    expect(redeemMagicLink).toHaveBeenLastCalledWith('abc', { newPassword: 'another-password' });
  });

  test('retries the exchange after a network error', async () => {
    const redeemMagicLink = jest
      .fn()
      .mockRejectedValueOnce(createOfflineError())
      .mockResolvedValue({ purpose: 'verifyAddress' });
    await renderApp({ path: 'link#token=abc', api: { redeemMagicLink } });
    await pressButton('Retry');
    expect(await screen.findByText('Your address is confirmed.')).toBeOnTheScreen();
  });

  test('continues to the deletion that the link confirms', async () => {
    const redeemMagicLink = jest.fn().mockResolvedValue({ purpose: 'deleteAccount' });
    await renderApp({ path: 'link#token=abc', api: { redeemMagicLink } });
    await pressButton('Continue');
    expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
  });
});
