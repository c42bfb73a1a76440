import { ACCEPT_INVITATION } from '@feltnight/api/operations';
import { RefusalError } from '@feltnight/domain/common';
import { buildMembership } from '@feltnight/domain/testing/builders.js';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../testing/pressButton.js';
import { renderApp } from '../../../../testing/renderApp.js';

const invitationId = 'abcdefghij0123456789';

function openInvitation(options) {
  return renderApp({
    path: `invite/${invitationId}`,
    queries: { ownMemberships: [] },
    api: { executeOperation: jest.fn(async () => ({ id: 'club-1', name: 'Riverside' })) },
    ...options,
  });
}

test('opening the link joins nothing', async () => {
  const { api } = await openInvitation();
  await screen.findByRole('button', { name: 'Join club' });
  expect(api.executeOperation).not.toHaveBeenCalledWith(ACCEPT_INVITATION, expect.anything());
});

test('opens the club once the membership arrives', async () => {
  const { api } = await openInvitation();
  await pressButton('Join club');
  expect(api.executeOperation).toHaveBeenCalledWith(ACCEPT_INVITATION, { invitationId });
  await act(async () => api.setQueryData('ownMemberships', [buildMembership()]));
  expect(await screen.findByRole('button', { name: 'Club menu' })).toBeOnTheScreen();
});

test('explains an expired link', async () => {
  const refusal = new RefusalError('invalid-invitation', 'This invitation has expired.');
  await openInvitation({ api: { executeOperation: jest.fn().mockRejectedValue(refusal) } });
  expect(await screen.findByText('This invitation has expired.')).toBeOnTheScreen();
});

test('offers a signed-out visitor one form that creates an account and joins', async () => {
  await openInvitation({ user: null });
  expect(await screen.findByText("You're invited to Riverside.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create account and join' })).toBeOnTheScreen();
});
