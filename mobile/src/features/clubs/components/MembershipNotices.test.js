import { DISMISS_MEMBERSHIP_NOTICE } from '@feltnight/api/operations';
import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp } from '../../../../testing/renderApp.js';

function renderHome(membershipFields) {
  const membership = buildMembership({ clubName: 'Riverside', ...membershipFields });
  return renderApp({
    queries: { ownMemberships: [membership] },
    api: { executeOperation: jest.fn() },
  });
}

test.each([
  ['declined', 'An organiser declined your request to join Riverside.'],
  ['removed', /An organiser removed you from Riverside/],
])('Home tells a %s player', async (status, expectedText) => {
  await renderHome({ status });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a notice can be dismissed', async () => {
  const { api } = await renderHome({ status: 'removed' });
  await pressButton('Dismiss the notice from Riverside');
  expect(api.executeOperation).toHaveBeenCalledWith(DISMISS_MEMBERSHIP_NOTICE, {
    clubId: 'club-1',
  });
});

test('a dismissed notice stays away', async () => {
  await renderHome({ status: 'removed', isNoticeDismissed: true });
  await screen.findByText('Pull up a chair');
  expect(screen.queryByText(/removed you/)).toBeNull();
});
