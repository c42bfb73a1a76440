import { buildMembership, START_MS } from '@feltnight/domain/testing/builders.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../testing/renderApp.js';

function buildFinish(finishPosition, overrides) {
  return {
    id: `tournament-${finishPosition}_player-1`,
    clubId: 'club-1',
    clubName: 'Riverside Poker Club',
    tournamentId: `tournament-${finishPosition}`,
    tournamentTitle: 'Friday Deepstack',
    startsAt: START_MS + finishPosition,
    finishedAt: START_MS,
    entrantCount: 9,
    finishPosition,
    points: 5,
    ...overrides,
  };
}

const FORMER_CLUB_FINISH = buildFinish(5, { clubId: 'club-2', clubName: 'Kitchen Kings' });
const FINISHES = [buildFinish(3), FORMER_CLUB_FINISH, buildFinish(1)];

function renderStats(ownFinishes, queries) {
  return renderApp({ path: 'stats', queries: { ownFinishes, ...queries } });
}

async function selectClub(name) {
  fireEvent.press(await screen.findByRole('tab', { name: 'Choose a club' }));
  fireEvent.press(screen.getByRole('radio', { name }));
}

test('invites a player without a finish to play', async () => {
  await renderStats([]);
  expect(await screen.findByText('Play a tournament to see your form.')).toBeOnTheScreen();
});

test('shows the figures of all clubs', async () => {
  await renderStats(FINISHES);
  expect(await screen.findByLabelText('Average finish: 3.0')).toBeOnTheScreen();
  expect(screen.getByLabelText('Win rate: 33.3%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best finish: 1st')).toBeOnTheScreen();
});

test('lists finishes newest first', async () => {
  await renderStats(FINISHES);
  const rows = await screen.findAllByLabelText(/Friday Deepstack/);
  ['5th', '3rd', '1st'].forEach((position, index) =>
    expect(rows[index]).toHaveTextContent(position, { exact: false }),
  );
});

test('filters by a club that the user has left', async () => {
  await renderStats(FINISHES);
  await selectClub(/Kitchen Kings/);
  expect(screen.getByLabelText('Average finish: 5.0')).toBeOnTheScreen();
});

test('does not link to the results of a club that the user has left', async () => {
  await renderStats(FINISHES);
  expect(await screen.findByRole('button', { name: /^3rd/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^5th/ })).toBeNull();
});

test('shows the empty state for a club without a finish', async () => {
  const ownMemberships = [
    buildMembership(),
    buildMembership({ clubId: 'club-3', clubName: 'Harbour Aces' }),
  ];
  await renderStats(FINISHES, { ownMemberships });
  await selectClub(/Harbour Aces/);
  expect(screen.getByText('Play a tournament to see your form.')).toBeOnTheScreen();
});

test("names each finish's club and year", async () => {
  await renderStats(FINISHES);
  expect(await screen.findByLabelText(/^5th, .* 20\d\d · Kitchen Kings/)).toBeOnTheScreen();
});

test('adds up knockouts', async () => {
  await renderStats([buildFinish(3, { knockoutCount: 1.5 }), buildFinish(1, { knockoutCount: 4 })]);
  expect(await screen.findByLabelText('Knockouts: 5.5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Most in one night: 4')).toBeOnTheScreen();
});
