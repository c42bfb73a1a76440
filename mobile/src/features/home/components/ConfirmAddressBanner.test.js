import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp, USER } from '../../../../testing/renderApp.js';

test('Home sends an unconfirmed member a link', async () => {
  const user = { ...USER, isEmailVerified: false };
  const { api } = await renderApp({ user, api: { sendMagicLink: jest.fn(async () => {}) } });
  await pressButton('Send link');
  expect(api.sendMagicLink).toHaveBeenCalledWith(
    expect.objectContaining({ email: USER.email, purpose: 'verifyAddress' }),
  );
});

test('Home does not ask a confirmed member', async () => {
  await renderApp();
  await screen.findByText('Your clubs');
  expect(screen.queryByText('Send link')).toBeNull();
});
