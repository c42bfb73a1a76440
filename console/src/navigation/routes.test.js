import { RefusalError } from '@feltnight/domain/common';
import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { screen } from '@testing-library/react';
import { describe, expect, test } from 'vitest';
import { renderConsole } from '../../testing/renderConsole.jsx';

test("opens on the Overview of the organiser's club", async () => {
  await renderConsole();
  expect(await screen.findByRole('heading', { name: 'Overview' })).toBeInTheDocument();
});

test('offers to create a club to a user who organises none', async () => {
  await renderConsole({ queries: { ownMemberships: [] } });
  expect(await screen.findByRole('link', { name: 'Create a club' })).toBeInTheDocument();
});

test("refuses a club's pages to a player", async () => {
  await renderConsole({ path: '/clubs/club-1', queries: { ownMemberships: [buildMembership()] } });
  expect(await screen.findByText('Organisers only')).toBeInTheDocument();
});

test('shows a not-found page for an unknown path', async () => {
  await renderConsole({ path: '/unknown' });
  expect(await screen.findByText('Page not found')).toBeInTheDocument();
});

describe('a shared tournament link', () => {
  const path = '/clubs/club-1/tournaments/tournament-1';
  const appUrl = 'feltnight://clubs/club-1/tournaments/tournament-1';
  const findAppLink = () => screen.findByRole('link', { name: 'Open in the app' });

  test('offers the app to a player', async () => {
    await renderConsole({ path, queries: { ownMemberships: [buildMembership()] } });
    expect(await findAppLink()).toHaveAttribute('href', appUrl);
  });
});

test('does not offer the app on a path that only organisers use', async () => {
  await renderConsole({ path: '/clubs/club-1/tournaments/new', user: null });
  await screen.findByLabelText('Password');
  expect(screen.queryByRole('link', { name: 'Open in the app' })).toBeNull();
});

test("gives the reason when the organiser's club fails to load", async () => {
  const club = new RefusalError('unavailable', 'The server is busy.');
  await renderConsole({ path: '/clubs/club-1', queries: { club } });
  expect(await screen.findByText('The server is busy.')).toBeInTheDocument();
});

test("says so when the organiser's club no longer exists", async () => {
  await renderConsole({ path: '/clubs/club-1', queries: { club: null } });
  expect(await screen.findByText('Club not found')).toBeInTheDocument();
});

test.each(['run', 'results', 'tv'])(
  'reports a deleted tournament on its %s page',
  async (segment) => {
    const tournament = new RefusalError('permission-denied', 'No access.');
    await renderConsole({
      path: `/clubs/club-1/tournaments/deleted/${segment}`,
      queries: { tournament, registrations: [], leagues: [] },
    });
    expect(await screen.findByText('Tournament not found')).toBeInTheDocument();
  },
);

test('counts each reported message once in the Messages link', async () => {
  const messageReports = ['message-1', 'message-1', 'message-2'].map((messageId) => ({
    messageId,
  }));
  await renderConsole({ queries: { messageReports } });
  expect(await screen.findByRole('link', { name: /^Messages/ })).toHaveTextContent('2 reported');
});
