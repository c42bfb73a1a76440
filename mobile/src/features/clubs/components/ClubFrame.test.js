import { CANCEL_JOIN_REQUEST, LEAVE_CLUB } from '@feltnight/api/operations';
import { RefusalError } from '@feltnight/domain/common';
import { buildClub, buildMembership } from '@feltnight/domain/testing/builders.js';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Modal } from 'react-native';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp } from '../../../../testing/renderApp.js';

function renderClub({ ownMemberships = [buildMembership()], ...queries } = {}) {
  return renderApp({
    path: 'clubs/club-1',
    queries: { ownMemberships, ...queries },
    api: { executeOperation: jest.fn(async () => null) },
  });
}

async function leaveClub() {
  await pressButton('Club menu');
  await pressButton('Leave club');
  await pressButton('Leave');
}

test('shows the town and member count to a member', async () => {
  await renderClub({ club: buildClub({ memberCount: 26 }) });
  expect(await screen.findByText('Bristol · 26 members')).toBeOnTheScreen();
});

test.each([
  ['an applicant', [buildMembership({ status: 'pending' })], 'Request pending'],
  ['a removed member', [buildMembership({ status: 'removed' })], "You're no longer a member"],
  ['a non-member', [], 'Members only'],
])('shows %s the reason instead of the tabs', async (_, ownMemberships, expectedTitle) => {
  await renderClub({ ownMemberships });
  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Chat')).not.toBeOnTheScreen();
});

test('cancels a request after confirmation', async () => {
  const { api } = await renderClub({ ownMemberships: [buildMembership({ status: 'pending' })] });
  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');
  expect(api.executeOperation).toHaveBeenCalledWith(CANCEL_JOIN_REQUEST, { clubId: 'club-1' });
});

test('leaves the club after confirmation', async () => {
  const { api } = await renderClub();
  await leaveClub();
  expect(api.executeOperation).toHaveBeenCalledWith(LEAVE_CLUB, { clubId: 'club-1' });
});

test("confirms leaving in the menu's own modal", async () => {
  await renderClub();
  await pressButton('Club menu');
  const menuModal = screen.UNSAFE_getByType(Modal);
  await pressButton('Leave club');
  expect(within(menuModal).getByRole('button', { name: 'Stay' })).toBeOnTheScreen();
});

test('announces a refusal to screen readers', async () => {
  const { api } = await renderClub();
  api.executeOperation.mockRejectedValue(new RefusalError('last-organiser', 'Refused.'));
  await leaveClub();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Refused.');
});

test('shows why leaving was refused', async () => {
  const { api } = await renderClub();
  api.executeOperation.mockRejectedValue(new RefusalError('last-organiser', 'Not the last.'));
  await leaveClub();
  expect(await screen.findByText('Not the last.')).toBeOnTheScreen();
});

test('shares an invitation with the code and the link', async () => {
  const { sharing } = await renderClub();
  await pressButton('Club menu');
  await pressButton('Invite players');
  await pressButton('Share invitation');
  expect(sharing.shareText).toHaveBeenCalledWith(
    'Join Riverside Poker Club on Feltnight with the code RVR234, or open https://feltnight.test/join/RVR234',
  );
});

test('searches the members by name', async () => {
  const activeMemberships = ['Priya', 'Zoë'].map((displayName) =>
    buildMembership({ userId: displayName, displayName }),
  );
  await renderClub({ activeMemberships });
  await pressButton('Club menu');
  await pressButton('Members');
  fireEvent.changeText(screen.getByLabelText('Find a member'), 'zoe');
  expect(await screen.findByText('Zoë')).toBeOnTheScreen();
  expect(screen.queryByText('Priya')).not.toBeOnTheScreen();
});
