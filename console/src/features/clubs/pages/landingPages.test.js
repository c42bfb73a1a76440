import { RefusalError } from '@feltnight/domain/common';
import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const TOURNAMENT_PATH = '/clubs/club-1/tournaments/tournament-1';
const INVITATION_PATH = '/invite/abcdefghij0123456789';

function renderOnPhone(path, api) {
  const { matchMedia } = window;
  vi.stubGlobal('matchMedia', (query) => ({
    ...matchMedia(query),
    matches: query.includes('pointer: coarse'),
  }));
  return renderConsole({ path, user: null, api });
}

afterEach(() => vi.unstubAllGlobals());

describe.each([
  ['/join/rvr234', 'feltnight://join/RVR234'],
  [INVITATION_PATH, 'feltnight://invite/abcdefghij0123456789'],
  [TOURNAMENT_PATH, 'feltnight://clubs/club-1/tournaments/tournament-1'],
])('%s on a phone', (path, appUrl) => {
  const api = { executeOperation: async () => ({ id: 'club-1', name: 'Riverside' }) };

  test('leads with the app', async () => {
    await renderOnPhone(path, api);
    const appLink = await screen.findByRole('link', { name: 'Open in the app' });
    expect(appLink).toHaveAttribute('href', appUrl);
    expect(screen.queryByTitle('QR code of this link')).toBeNull();
  });

  test('links to the stores that are set', async () => {
    await renderOnPhone(path, api);
    const storeLink = await screen.findByRole('link', { name: 'App Store' });
    expect(storeLink).toHaveAttribute('href', 'https://app-store.feltnight.test');
    expect(screen.queryByRole('link', { name: 'Google Play' })).toBeNull();
  });
});

test('a tournament link reads nothing for a signed-out visitor', async () => {
  const { api } = await renderOnPhone(TOURNAMENT_PATH);
  await screen.findByText('Poker night');
  expect(api.listOpenQueryNames()).toEqual([]);
});

test('an organiser can still sign in from a tournament link', async () => {
  await renderOnPhone(TOURNAMENT_PATH);
  await userEvent.click(await screen.findByText('Organiser? Sign in to the console'));
  expect(await screen.findByLabelText('Password')).toBeInTheDocument();
});

test('a computer shows the QR code of a link', async () => {
  await renderConsole({ path: '/join/rvr234', user: null });
  expect(await screen.findByTitle('QR code of this link')).toBeInTheDocument();
});

test('explains a truncated link', async () => {
  await renderConsole({ path: '/join/RVR', user: null });
  expect(await screen.findByText('This link is incomplete')).toBeInTheDocument();
});

test('explains an expired invitation', async () => {
  const refusal = new RefusalError('invalid-invitation', 'This invitation has expired.');
  await renderOnPhone(INVITATION_PATH, { executeOperation: vi.fn().mockRejectedValue(refusal) });
  expect(await screen.findByText('This invitation has expired.')).toBeInTheDocument();
});
