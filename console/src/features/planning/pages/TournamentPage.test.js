import { CANCEL_TOURNAMENT_SERIES, PUBLISH_TOURNAMENT } from '@feltnight/api/operations';
import { HOUR_MS, RefusalError } from '@feltnight/domain/common';
import { buildTournament } from '@feltnight/domain/testing/builders.js';
import { buildPlayedTournament } from '@feltnight/domain/testing/buildPlayedTournament.js';
import { applyCommands, buildRunningTournament } from '@feltnight/domain/testing/playTournament.js';
import { screen, within } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const IDS = { clubId: 'club-1', tournamentId: 'tournament-1' };

function renderTournament(tournament, registrations = [], queries) {
  return renderConsole({
    path: '/clubs/club-1/tournaments/tournament-1',
    queries: { tournament, registrations, ...queries },
    api: { executeOperation: vi.fn(), executeTournamentCommand: vi.fn() },
  });
}

async function selectAction(name) {
  await userEvent.click(await screen.findByLabelText('More actions'));
  await userEvent.click(screen.getByText(name));
}

async function clickDialogButton(name) {
  await userEvent.click(within(await screen.findByRole('dialog')).getByText(name));
}

test('publishes a draft after confirmation', async () => {
  const { api } = await renderTournament(buildTournament({ state: 'draft' }));
  await userEvent.click(await screen.findByText('Publish'));
  await clickDialogButton('Publish');
  expect(api.executeOperation).toHaveBeenCalledWith(PUBLISH_TOURNAMENT, {
    ...IDS,
    includesLater: false,
  });
});

test('returns to the list after deleting a draft', async () => {
  await renderTournament(buildTournament({ state: 'draft' }));
  await selectAction('Delete draft');
  await clickDialogButton('Delete draft');
  expect(await screen.findByRole('heading', { name: 'Tournaments' })).toBeVisible();
});

test.each(['draft', 'scheduled', 'paused'])('cancels a %s tournament', async (state) => {
  const { api } = await renderTournament(buildTournament({ state }));
  await selectAction('Cancel tournament');
  await clickDialogButton('Cancel tournament');
  expect(api.executeTournamentCommand.mock.calls[0][0].command).toMatchObject({
    type: 'cancelTournament',
  });
});

test('keeps the tournament when the cancellation is declined', async () => {
  const { api } = await renderTournament(buildTournament());
  await selectAction('Cancel tournament');
  await clickDialogButton('Keep it');
  expect(api.executeTournamentCommand).not.toHaveBeenCalled();
});

test('lists who is out of a live tournament', async () => {
  const { tournament, registrations } = applyCommands(buildRunningTournament({ playerCount: 3 }), [
    { type: 'recordKnockout', playerId: 'player-3' },
  ]);
  await renderTournament(tournament, registrations);
  expect(await screen.findByLabelText('Registered players')).toHaveTextContent('TomOut in 3rd');
});

test('shows the buy-in figures of a finished tournament', async () => {
  await renderTournament(buildPlayedTournament({ buyInCounts: [2, 1] }));
  expect(await screen.findByLabelText('Buy-ins')).toHaveTextContent('3 · £60');
});

test.each([
  ['deleted', new RefusalError('permission-denied', 'Denied')],
  ["another club's", buildTournament({ clubId: 'club-2' })],
])('does not find a tournament that is %s', async (_, tournament) => {
  await renderTournament(tournament);
  expect(await screen.findByText('Tournament not found')).toBeVisible();
});

test('warns before publishing a draft whose start has passed', async () => {
  await renderTournament(buildTournament({ state: 'draft', startsAt: Date.UTC(2020, 0, 15, 12) }));
  await userEvent.click(await screen.findByText('Publish'));
  expect(await screen.findByRole('dialog')).toHaveTextContent(/January 2020.*has passed/);
});

test.each([
  [11, 0],
  [13, 3],
])('%d hours after an unused start, offers %d ways to settle it', async (hourCount, expected) => {
  await renderTournament(buildTournament({ startsAt: Date.now() - hourCount * HOUR_MS }));
  await screen.findByText('Details');
  expect(screen.queryAllByText(/^(Enter its result|Move it|Cancel it)$/)).toHaveLength(expected);
});

test('lists the rules', async () => {
  await renderTournament(buildTournament({ pointsMultiplier: 2, rebuyUntilLevel: 2 }));
  expect(await screen.findByLabelText('Rules')).toHaveTextContent(/2× points.*end of level 2/);
});

test('cancels the later nights of a series on request', async () => {
  const seriesTournaments = [1, 2].map((seriesNumber) =>
    buildTournament({ id: `tournament-${seriesNumber}`, seriesId: 'tournament-1', seriesNumber }),
  );
  const { api } = await renderTournament(seriesTournaments[0], [], { seriesTournaments });
  await selectAction('Cancel tournament');
  await clickDialogButton('This and 1 later night');
  await clickDialogButton('Cancel tournament');
  expect(api.executeOperation).toHaveBeenCalledWith(
    CANCEL_TOURNAMENT_SERIES,
    expect.objectContaining(IDS),
  );
});
