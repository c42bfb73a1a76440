import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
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
