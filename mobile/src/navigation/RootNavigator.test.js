import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/renderApp.js';

test('opens on sign-in when signed out', async () => {
  await renderApp({ user: null });
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});

test('opens on the main tabs when signed in', async () => {
  await renderApp();
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});

test('opens a club tab from a deep link', async () => {
  await renderApp({ path: 'clubs/club-1/history' });
  expect(await screen.findByRole('tab', { name: 'History', selected: true })).toBeOnTheScreen();
});
