import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { buildOpenLeague } from '@feltnight/domain/testing/buildResults.js';
import {
  buildFinishedTournament,
  buildScheduledTournament,
} from '@feltnight/domain/testing/playTournament.js';
import { fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test } from 'vitest';
import {
  clickButton,
  findButton,
  renderCommandPage,
} from '../../../../testing/renderControlPage.js';

const [MAYA, PRIYA, TOM] = ['player-1', 'player-2', 'player-3'];
const TOURNAMENT_PATH = '/clubs/club-1/tournaments/tournament-1';

async function pickNames(names) {
  for (const name of names) await clickButton(new RegExp(`^${name}`));
}

function enterDate(date) {
  fireEvent.input(screen.getByLabelText('Date'), { target: { value: date } });
}

describe('for a scheduled tournament', () => {
  const renderPage = (state = buildScheduledTournament({ playerCount: 4 })) =>
    renderCommandPage(`${TOURNAMENT_PATH}/enter-result`, state);

  test('sends the names in the order tapped', async () => {
    const { listCommands } = await renderPage();
    await pickNames(['Tom', 'Maya', 'Priya']);
    await clickButton('Save with 3 players');
    expect(listCommands()).toMatchObject([
      { type: 'enterResults', rankedPlayerIds: [TOM, MAYA, PRIYA] },
    ]);
  });

  test('opens the results once they are saved', async () => {
    const { router } = await renderPage();
    await pickNames(['Tom', 'Maya']);
    await clickButton('Save with 2 players');
    await expect.poll(() => router.state.location.pathname).toBe(`${TOURNAMENT_PATH}/results`);
  });

  test('closes up when a name is tapped again', async () => {
    await renderPage();
    await pickNames(['Tom', 'Maya', 'Tom']);
    expect(await findButton(/^Maya/)).toHaveTextContent('1st');
  });

  test('shows the points before saving', async () => {
    await renderPage();
    await pickNames(['Tom', 'Maya']);
    expect(screen.getByRole('list', { name: 'Finishing order' })).toHaveTextContent(
      /Tom11.0 pts.*Maya8.0 pts/,
    );
  });

  test('adds a new guest', async () => {
    const { listCommands } = await renderPage();
    await pickNames(['Tom']);
    await clickButton('Someone else');
    await userEvent.type(await screen.findByLabelText('Name'), 'Uncle Bob{Enter}');
    await clickButton('Save with 2 players');
    expect(listCommands()[0].addedPlayers[1]).toMatchObject({
      displayName: 'Uncle Bob',
      isNewGuest: true,
    });
  });

  test('needs two players', async () => {
    await renderPage();
    await pickNames(['Tom']);
    await clickButton('Save with 1 player');
    expect(await screen.findByText('A result needs 2 to 200 players.')).toBeVisible();
  });

  test('asks before the tapped names are lost', async () => {
    await renderPage();
    await pickNames(['Tom']);
    await userEvent.click(screen.getByRole('link', { name: 'Cancel' }));
    expect(await screen.findByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
  });

  test('leads to the results of one that has finished', async () => {
    await renderPage(buildFinishedTournament({ playerCount: 3 }));
    expect(await findButton('Correct results')).toBeVisible();
  });
});

describe('for a past date', () => {
  async function renderPage() {
    const services = await renderCommandPage('/clubs/club-1/tournaments/enter-result', {
      activeMemberships: [buildMembership(), buildMembership({ userId: TOM, displayName: 'Tom' })],
      leagues: [buildOpenLeague({ startDate: '2025-01-01', endDate: '2025-03-31' })],
    });
    await pickNames(['Tom', 'Maya']);
    return services;
  }

  test('creates the tournament in the league of that date', async () => {
    const { listCommands } = await renderPage();
    enterDate('2025-02-07');
    await clickButton('Save with 2 players');
    expect(listCommands()).toMatchObject([
      { isNewTournament: true, startsAt: Date.UTC(2025, 1, 7, 19, 30), leagueId: 'league-1' },
    ]);
  });

  test('refuses a date in the future', async () => {
    await renderPage();
    enterDate('2099-01-01');
    await clickButton('Save with 2 players');
    expect(await screen.findByText("A result's date can't be in the future.")).toBeVisible();
  });
});
