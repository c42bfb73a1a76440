import { applyCommands, buildPlayerCommand } from '@feltnight/domain/testing/playTournament.js';
import { act, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test } from 'vitest';
import {
  buildPausedTournament,
  buildSecondLevel,
  clickButton,
  clickMenuItem,
  findButton,
  findDialog,
  getTile,
  renderControlPage,
} from '../../../../testing/renderControlPage.js';

const [MAYA, PRIYA, TOM] = ['player-1', 'player-2', 'player-3'];

function buildKnockoutState(playerIds, options) {
  const commands = playerIds.map((playerId) => ({ type: 'recordKnockout', playerId }));
  return applyCommands(buildPausedTournament(options), commands);
}

test('closing the sheet returns the focus to the player', async () => {
  await renderControlPage();
  await clickButton(/^Tom/);
  await clickButton('Close');
  expect(await findButton(/^Tom/)).toHaveFocus();
});

test('undoes the current knockout when an earlier one arrived after it', async () => {
  const { event, ...state } = applyCommands(buildPausedTournament(), [
    buildPlayerCommand('addRebuy', 3),
    buildPlayerCommand('recordKnockout', 3, { expectedBuyInCount: 2 }),
    buildPlayerCommand('recordKnockout', 3),
  ]);
  const tournamentEvents = [{ ...event, id: 'event-1', createdAt: Date.now() }];
  const { listCommands } = await renderControlPage({ ...state, tournamentEvents });
  await clickButton(/^Tom/);
  await clickButton('Undo the knockout');
  expect(listCommands()).toMatchObject([{ type: 'undoKnockout', expectedBuyInCount: 2 }]);
});

describe('knockout credit', () => {
  const options = { isKnockoutCreditEnabled: true };

  test.each([
    [[], []],
    [['Priya'], [PRIYA]],
    [
      ['Maya', 'Priya'],
      [MAYA, PRIYA],
    ],
  ])('goes to %j', async (names, eliminatorIds) => {
    const { listCommands } = await renderControlPage(buildPausedTournament(options));
    await clickButton('Knock out Tom');
    for (const name of names) await clickButton(name, await findDialog());
    await clickButton('Out in 4th');
    expect(listCommands()).toMatchObject([{ playerId: TOM, eliminatorIds }]);
  });

  test("offers the player's own table first", async () => {
    const state = buildPausedTournament({ ...options, playerCount: 8, seatsPerTable: 4 });
    await renderControlPage(state);
    await clickButton('Knock out Tom');
    const listOptions = async () => (await findDialog()).getAllByRole('button', { pressed: false });
    expect(await listOptions()).toHaveLength(3);
    await clickButton('Someone else');
    expect(await listOptions()).toHaveLength(7);
  });

  test('can be corrected later', async () => {
    await renderControlPage(buildKnockoutState([TOM], options));
    await clickButton(/^Tom/);
    await clickButton('Change who knocked them out');
    await clickButton('Priya', await findDialog());
    await clickButton('Save');
    expect(screen.getByText(/Tom out in 4th, knocked out by Priya/)).toBeInTheDocument();
  });
});

describe('a tie', () => {
  test('is marked with the second knockout of a hand', async () => {
    await renderControlPage(buildKnockoutState([TOM]));
    await clickButton(/^Priya/);
    await userEvent.click(screen.getByLabelText('Same hand as Tom: they share 3rd'));
    await clickButton('Out in 3rd');
    expect(await findButton(/^Tom/)).toHaveTextContent('Out in 3rd');
  });

  test('can be marked afterwards', async () => {
    await renderControlPage(buildKnockoutState([TOM, PRIYA]));
    await clickButton(/^Priya/);
    await clickButton('Tie with Tom');
    expect(await findButton(/^Tom/)).toHaveTextContent('Out in 3rd');
  });

  test('can be broken', async () => {
    const tie = { type: 'recordKnockout', playerId: PRIYA, tiedWithPlayerId: TOM };
    await renderControlPage(applyCommands(buildKnockoutState([TOM]), [tie]));
    await clickButton(/^Tom/);
    await clickButton('Break the tie: above Priya');
    expect(await findButton(/^Priya/)).toHaveTextContent('Out in 4th');
  });
});

describe('a rebuy', () => {
  test('is recorded with its knockout in one action', async () => {
    const { listCommands } = await renderControlPage();
    await clickButton(/^Tom/);
    await clickButton('Out, and rebuys');
    expect(listCommands()).toMatchObject([
      { type: 'recordKnockoutAndRebuy', expectedBuyInCount: 1 },
    ]);
  });

  test('shows when its window closes', async () => {
    await renderControlPage(buildPausedTournament({ rebuyUntilLevel: 1 }));
    expect(screen.getByText('Rebuys close in 5:00')).toBeInTheDocument();
  });

  test('past the limit is logged as an exception', async () => {
    await renderControlPage(buildSecondLevel({ rebuyUntilLevel: 1 }));
    await clickButton('Rebuy for Tom');
    await clickButton('Go ahead anyway');
    expect(
      await screen.findByText('Tom took a rebuy (allowed past the limit)'),
    ).toBeInTheDocument();
  });

  test('past the limit is not sent after Cancel', async () => {
    const state = buildSecondLevel({ rebuyUntilLevel: 1 });
    const { listCommands } = await renderControlPage(state);
    await clickButton('Rebuy for Tom');
    await clickButton('Cancel');
    expect(listCommands()).toEqual([]);
  });

  test('that another organiser records takes the buttons off an open sheet', async () => {
    const state = buildPausedTournament();
    const { api } = await renderControlPage(state);
    await clickButton(/^Tom/);
    const { registrations } = applyCommands(state, [
      { type: 'recordKnockoutAndRebuy', playerId: TOM, expectedBuyInCount: 1 },
    ]);
    await act(async () => api.setQueryData('registrations', registrations));
    expect(screen.queryByRole('button', { name: 'Out, and rebuys' })).not.toBeInTheDocument();
  });
});

describe('add-ons', () => {
  const buildBreak = () =>
    buildPausedTournament({ addOnStack: 3000, addOnAmount: 1000, addOnLevel: 2, currentLevel: 2 });

  test('are recorded from one tick list at the break', async () => {
    await renderControlPage(buildBreak());
    await clickButton('Record add-ons');
    await clickButton('Tick all');
    await userEvent.click(screen.getByRole('checkbox', { name: 'Tom' }));
    await clickButton('Save 3 add-ons');
    expect(getTile('Total chips')).toHaveTextContent('49,000');
    expect(getTile('Buy-ins')).toHaveTextContent('£110');
  });

  test('stay ticked after Escape', async () => {
    await renderControlPage(buildBreak());
    await clickButton('Record add-ons');
    await clickButton('Tick all');
    await userEvent.keyboard('{Escape}');
    expect(await findButton('Save 4 add-ons')).toBeInTheDocument();
  });

  test('are taken back by unticking', async () => {
    const state = applyCommands(buildBreak(), [{ type: 'recordAddOns', playerIds: [MAYA, TOM] }]);
    const { listCommands } = await renderControlPage(state);
    await clickButton('Add-ons');
    await userEvent.click(screen.getByRole('checkbox', { name: 'Tom' }));
    await clickButton('Save 1 add-on');
    expect(listCommands()).toMatchObject([{ type: 'undoAddOns', playerIds: [TOM] }]);
  });

  test('are not offered in a tournament without one', async () => {
    await renderControlPage(buildPausedTournament({ currentLevel: 2 }));
    expect(screen.queryByText(/add-on/i)).not.toBeInTheDocument();
  });
});

describe('the finish', () => {
  test('names every winner of a chop', async () => {
    await renderControlPage(buildKnockoutState([TOM]));
    await clickButton('Finish');
    await clickButton('All share 1st');
    await clickButton('Finish tournament');
    expect(await screen.findByText('Maya, Priya and Ines share the win')).toBeInTheDocument();
  });

  test('ties any two players', async () => {
    const { listCommands } = await renderControlPage(buildPausedTournament({ playerCount: 3 }));
    await clickButton('Finish');
    await clickButton('Tom', await findDialog());
    await clickButton('Maya', await findDialog());
    await clickButton('Tie Priya with Maya');
    await clickButton('Finish tournament');
    expect(listCommands()).toMatchObject([
      { rankedPlayerIds: [TOM, MAYA, PRIYA], tiedPlayerIds: [PRIYA] },
    ]);
  });

  test('is asked for when one player is left unconfirmed', async () => {
    await renderControlPage(buildKnockoutState([TOM, PRIYA], { playerCount: 3 }));
    await screen.findByText('Only Maya is left. Did they win?');
    await clickButton('Yes, finish');
    expect(await screen.findByRole('heading', { name: 'Maya wins' })).toBeInTheDocument();
  });

  test('goes to the last player out when everyone is out', async () => {
    const state = buildKnockoutState([TOM, MAYA], { playerCount: 3 });
    // The other console had not yet received Maya's knockout.
    const knockout = { type: 'recordKnockout', playerId: PRIYA, hasSeenOpponent: true };
    await renderControlPage(applyCommands(state, [knockout]));
    await screen.findByText('Everyone is out. Did Priya win?');
    await clickButton('Yes, finish');
    expect(await screen.findByRole('heading', { name: 'Priya wins' })).toBeInTheDocument();
  });
});

describe('an adjustment', () => {
  async function enterAdjustment(points, reason) {
    const services = await renderControlPage();
    await clickButton(/^Tom/);
    await clickMenuItem('More actions for Tom', 'Adjust points');
    await userEvent.type(screen.getByLabelText('Points'), points);
    await userEvent.type(screen.getByLabelText('Reason'), `${reason}{Enter}`);
    return services;
  }

  test('is sent with its sign and reason', async () => {
    const { listCommands } = await enterAdjustment('-3', 'Late');
    expect(listCommands()).toMatchObject([
      { type: 'adjustPoints', playerId: TOM, points: -3, reason: 'Late' },
    ]);
  });

  test('needs a reason', async () => {
    await enterAdjustment('25', '');
    expect(await screen.findByText('Reason is required.')).toBeInTheDocument();
  });
});
