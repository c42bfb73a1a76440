import { createRange } from '@feltnight/domain/common';
import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test } from 'vitest';
import {
  buildPausedTournament,
  buildSecondLevel,
  clickButton,
  findDialog,
  renderControlPage,
} from '../../../../testing/renderControlPage.js';

test('adds a member as a late entry', async () => {
  await renderControlPage();
  await clickButton('Add');
  await clickButton(/^Ben/, await findDialog());
  expect(await screen.findByText(/^Ben sits at table 1, seat \d\.$/)).toBeInTheDocument();
});

test('lists the first 30 late-entry candidates of a large club', async () => {
  const state = buildPausedTournament();
  const activeMemberships = createRange(31, 10).map((number) =>
    buildMembership({ userId: `member-${number}`, displayName: `Member ${number}` }),
  );
  await renderControlPage({ ...state, activeMemberships });
  await clickButton('Add');
  expect(await screen.findByText('Type a name to search all 31.')).toBeInTheDocument();
  expect(screen.queryByText('Member 40')).not.toBeInTheDocument();
});

test("refuses a guest's name that is too short", async () => {
  await renderControlPage();
  await clickButton('Add');
  await userEvent.type(await screen.findByLabelText('Name'), 'X{Enter}');
  expect(await screen.findByText('Name must be 2 to 30 characters.')).toBeInTheDocument();
});

test('asks before a late entry after its level', async () => {
  const state = buildSecondLevel({ lateEntryUntilLevel: 1 });
  const { listCommands } = await renderControlPage(state);
  await clickButton('Add');
  await clickButton(/^Ben/, await findDialog());
  await screen.findByText(/^Late entry closed after level 1\./);
  await clickButton('Go ahead anyway');
  expect(listCommands()).toMatchObject([{ playerId: 'player-9', isOverride: true }]);
});

describe('Enter, with the member Freya in the club', () => {
  async function submitName(name) {
    const activeMemberships = [buildMembership({ userId: 'freya', displayName: 'Freya' })];
    const { listCommands } = await renderControlPage({
      ...buildPausedTournament(),
      activeMemberships,
    });
    await clickButton('Add');
    await userEvent.type(await screen.findByLabelText('Name'), `${name}{Enter}`);
    return listCommands();
  }

  test('adds Rey as a new guest', async () => {
    expect(await submitName('Rey')).toMatchObject([{ displayName: 'Rey', isNewGuest: true }]);
  });

  test('seats Freya for her whole name', async () => {
    expect(await submitName('freya')).toMatchObject([{ playerId: 'freya' }]);
  });

  test('asks who is meant by the start of her name', async () => {
    expect(await submitName('Frey')).toEqual([]);
    expect(screen.getByText('Pick who you mean below.')).toBeInTheDocument();
  });

  test('adds no second player under the name of an entrant', async () => {
    expect(await submitName('Tom')).toEqual([]);
  });
});
