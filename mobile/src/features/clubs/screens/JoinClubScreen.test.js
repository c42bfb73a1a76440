import { createTimeoutError, RefusalError } from '@feltnight/domain/common';
import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp } from '../../../../testing/renderApp.js';

const CLUB = { id: 'club-1', name: 'Riverside Poker Club', visibility: 'private' };

function renderJoin({ path = 'join', ownMemberships = [], lookUpCode = async () => CLUB } = {}) {
  return renderApp({
    path,
    queries: { ownMemberships },
    api: { executeOperation: jest.fn(lookUpCode), joinClub: jest.fn(async () => {}) },
  });
}

async function submitCode(text) {
  fireEvent.changeText(await screen.findByLabelText('Join code'), text);
  await pressButton('Join club');
}

test.each(['rvr234', 'https://feltnight.test/join/RVR234'])('joins with "%s"', async (text) => {
  const { api } = await renderJoin();
  await submitCode(text);
  expect(api.joinClub).toHaveBeenCalledWith({
    club: CLUB,
    joinCode: 'RVR234',
    displayName: 'Maya',
  });
});

test('spends no look-up on an incomplete code', async () => {
  const { api } = await renderJoin();
  await submitCode('RVR');
  expect(await screen.findByText('A join code has 6 characters.')).toBeOnTheScreen();
  expect(api.executeOperation).not.toHaveBeenCalled();
});

test('shows why a code was refused', async () => {
  const refusal = new RefusalError('not-found', 'No club has that code.');
  await renderJoin({ lookUpCode: () => Promise.reject(refusal) });
  await submitCode('RVR234');
  expect(await screen.findByText('No club has that code.')).toBeOnTheScreen();
});

test('tells a removed member why they cannot rejoin', async () => {
  await renderJoin({ ownMemberships: [buildMembership({ status: 'removed' })] });
  await submitCode('RVR234');
  expect(await screen.findByText(/An organiser removed you/)).toBeOnTheScreen();
});

test('a link shows the club without joining it', async () => {
  const { api } = await renderJoin({ path: 'join/RVR234' });
  expect(await screen.findByText(CLUB.name)).toBeOnTheScreen();
  expect(api.joinClub).not.toHaveBeenCalled();
});

test("a link's look-up can be retried after a timeout", async () => {
  const lookUpCode = jest.fn(async () => CLUB).mockRejectedValueOnce(createTimeoutError(10_000));
  await renderJoin({ path: 'join/RVR234', lookUpCode });
  await pressButton('Retry');
  expect(await screen.findByRole('button', { name: 'Ask to join' })).toBeOnTheScreen();
});
