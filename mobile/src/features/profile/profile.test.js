import { createTimeoutError, createUnconfirmedError, RefusalError } from '@feltnight/domain/common';
import { buildProfile } from '@feltnight/domain/testing/builders.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../testing/pressButton.js';
import { renderApp, USER } from '../../../testing/renderApp.js';

const createSessionApi = () => ({ signOut: jest.fn(), removePushToken: jest.fn() });

async function confirmSignOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('Password');
}

test('keeps the typed name when saving it fails', async () => {
  const updateDisplayName = jest.fn().mockRejectedValue(new RefusalError('refused', 'Not saved.'));
  await renderApp({ path: 'profile', api: { updateDisplayName } });
  await pressButton('Change name');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya K');
  await pressButton('Save');
  await screen.findByText('Not saved.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya K');
});

test('an unconfirmed rename is reported as saved once the profile holds it', async () => {
  const error = createUnconfirmedError(createTimeoutError(10_000));
  const { api } = await renderApp({
    path: 'profile',
    api: { updateDisplayName: () => Promise.reject(error) },
  });
  await pressButton('Change name');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya K');
  await pressButton('Save');
  await screen.findByText(/^Not confirmed yet/);
  act(() => api.setQueryData('profile', buildProfile({ displayName: 'Maya K' })));
  expect(screen.getByText('Name saved.')).toBeOnTheScreen();
});

test('selects a theme', async () => {
  await renderApp({ path: 'profile' });
  fireEvent.press(await screen.findByRole('tab', { name: 'Light' }));
  expect(screen.getByRole('tab', { name: 'Light' })).toBeSelected();
});

test('switches the chime on', async () => {
  await renderApp({ path: 'profile' });
  fireEvent(await screen.findByLabelText('Level chime'), 'valueChange', true);
  expect(screen.getByLabelText('Level chime')).toBeChecked();
});

test('sends a link to confirm an unverified address', async () => {
  const sendMagicLink = jest.fn();
  await renderApp({
    path: 'profile',
    user: { ...USER, isEmailVerified: false },
    api: { sendMagicLink },
  });
  await pressButton('Confirm your address');
  await screen.findByText(/We sent a link to maya@example.com/);
  expect(sendMagicLink).toHaveBeenCalledWith({ email: USER.email, purpose: 'verifyAddress' });
});

test("sign-out removes the device's push token", async () => {
  const { api } = await renderApp({ path: 'profile', api: createSessionApi() });
  await confirmSignOut();
  expect(api.removePushToken).toHaveBeenCalledWith('test-token', expect.anything());
});

test('sign-out erases stored data, also offline', async () => {
  const { storage } = await renderApp({
    path: 'profile',
    isOnline: false,
    api: createSessionApi(),
  });
  await waitFor(() => expect(JSON.stringify(storage.values)).toContain('Riverside'));
  await confirmSignOut();
  await waitFor(() => expect(JSON.stringify(storage.values)).not.toMatch(/Riverside|maya@/));
});

test('deletion asks for the password after an old sign-in', async () => {
  const deleteAccount = jest
    .fn()
    .mockRejectedValueOnce(new RefusalError('reauthentication-required', ''));
  const reauthenticateUser = jest.fn();
  await renderApp({
    path: 'profile/delete',
    api: { ...createSessionApi(), deleteAccount, reauthenticateUser },
  });
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  fireEvent.changeText(await screen.findByLabelText('Password'), 'a-password');
  await pressButton('Delete for good');
  await screen.findByText('Your account has been deleted.');
  expect(reauthenticateUser).toHaveBeenCalledWith({ password: 'a-password' });
});
