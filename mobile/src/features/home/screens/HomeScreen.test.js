import { createTimeoutError } from '@feltnight/domain/common';
import {
  buildMembership,
  buildRegistrations,
  buildTournament,
} from '@feltnight/domain/testing/builders.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp } from '../../../../testing/renderApp.js';

const DAY_MS = 86_400_000;

function buildTournaments(count) {
  return Array.from({ length: count }, (_, index) =>
    buildTournament({
      id: `tournament-${index + 1}`,
      title: `Night ${index + 1}`,
      startsAt: Date.now() + (index + 1) * DAY_MS,
    }),
  );
}

test.each([
  ['a new user', []],
  ['a member', [buildMembership()]],
])('offers both ways to join a club to %s', async (_, ownMemberships) => {
  await renderApp({ queries: { ownMemberships } });
  expect(await screen.findByRole('button', { name: 'Find a club' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen();
});

test('shows a pending request', async () => {
  await renderApp({ queries: { ownMemberships: [buildMembership({ status: 'pending' })] } });
  expect(await screen.findByText('Request pending')).toBeOnTheScreen();
});

test('shows the next registered tournament behind several earlier ones', async () => {
  const openTournaments = buildTournaments(6);
  const ownRegistrations = buildRegistrations(1, openTournaments[5]);
  await renderApp({
    queries: {
      openTournaments: ({ maxCount }) => openTournaments.slice(0, maxCount ?? 0),
      ownRegistration: null,
      ownRegistrations,
      tournament: openTournaments[5],
    },
  });
  expect(await screen.findByText('Night 6')).toBeOnTheScreen();
});

test('registers with one tap', async () => {
  await renderApp({
    queries: { openTournaments: buildTournaments(1), ownRegistration: null },
    api: { registerForTournament: async () => {} },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Register for Night 1' }));
  expect(await screen.findByText("You're in")).toBeOnTheScreen();
});

test("says Can't make it with one tap, and still offers Register", async () => {
  await renderApp({
    queries: { openTournaments: buildTournaments(1), ownRegistration: null },
    api: { executeOperation: async () => null },
  });
  await pressButton("Can't make it to Night 1");
  expect(screen.getByText('Not coming')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Register for Night 1' })).toBeEnabled();
});

test('lists no registrations to count them', async () => {
  const { api } = await renderApp({
    queries: { openTournaments: buildTournaments(1), registeredCount: { count: 7 } },
  });
  await screen.findByText(/7\/24\sregistered/);
  expect(api.countListeners('registrations')).toBe(0);
});

test('keeps overdue tournaments from hiding a real one', async () => {
  const overdueTournaments = [1, 2, 3].map((dayCount) =>
    buildTournament({ id: `overdue-${dayCount}`, startsAt: Date.now() - dayCount * DAY_MS }),
  );
  await renderApp({
    queries: { openTournaments: [...overdueTournaments, ...buildTournaments(1)] },
  });
  expect(await screen.findByText('Night 1')).toBeOnTheScreen();
  expect(screen.getAllByText('Overdue')).toHaveLength(2);
});

test('says so when nothing is scheduled', async () => {
  await renderApp({ queries: { openTournaments: [] } });
  expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
});

test("shows one club's tournaments when another club fails to load", async () => {
  await renderApp({
    queries: {
      ownMemberships: [buildMembership(), buildMembership({ clubId: 'club-2' })],
      openTournaments: ({ clubId }) =>
        clubId === 'club-1' ? buildTournaments(1) : createTimeoutError(10_000),
    },
  });
  expect(await screen.findByText('Night 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('opens a club from its card', async () => {
  await renderApp();
  fireEvent.press(await screen.findByText('Riverside Poker Club'));
  expect(await screen.findByRole('tab', { name: 'Upcoming', selected: true })).toBeOnTheScreen();
});

describe('below a deep link', () => {
  const options = { path: 'join', queries: { openTournaments: buildTournaments(1) } };

  test('reads no tournaments', async () => {
    const { api } = await renderApp(options);
    await screen.findByText('Got a code?');
    expect(api.countListeners('openTournaments')).toBe(0);
  });

  test('shows its tournaments after Back', async () => {
    await renderApp(options);
    await pressButton('Back');
    expect(await screen.findByText('Night 1')).toBeOnTheScreen();
  });
});
