import {
  APPROVE_JOIN_REQUEST,
  CREATE_INVITATION,
  DECLINE_JOIN_REQUEST,
  LINK_GUEST,
  REINSTATE_MEMBER,
  REMOVE_MEMBER,
  RENAME_GUEST,
  REVOKE_INVITATION,
} from '@feltnight/api/operations';
import { createRange, DAY_MS, RefusalError } from '@feltnight/domain/common';
import { buildMembership, getPlayerName, START_MS } from '@feltnight/domain/testing/builders.js';
import { screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';

const clubId = 'club-1';

async function renderMembers(queries) {
  const { api } = await renderConsole({
    path: '/clubs/club-1/members',
    api: {
      executeOperation: vi.fn(async () => ({ joinCode: 'NEW234' })),
    },
    queries: {
      activeMemberships: [
        buildMembership({ role: 'organiser' }),
        buildMembership({ userId: 'priya', displayName: 'Priya' }),
      ],
      pendingMemberships: [
        buildMembership({ userId: 'yara', displayName: 'Yara', status: 'pending' }),
      ],
      removedMemberships: [
        buildMembership({ userId: 'tom', displayName: 'Tom', status: 'removed' }),
      ],
      invitations: [],
      guests: [{ id: 'rob', clubId, displayName: 'Rob', createdAt: START_MS }],
      ...queries,
    },
  });
  await screen.findByText('Invite players');
  return api;
}

async function clickText(text) {
  await userEvent.click(await screen.findByText(text));
}

async function clickLabel(label) {
  await userEvent.click(await screen.findByLabelText(label));
}

function expectMemberOperation(api, operation, memberId) {
  expect(api.executeOperation).toHaveBeenCalledExactlyOnceWith(operation, { clubId, memberId });
}

test('approves a request with one click', async () => {
  const api = await renderMembers();
  await clickLabel('Approve Yara');
  expectMemberOperation(api, APPROVE_JOIN_REQUEST, 'yara');
});

test('declines a request after confirmation', async () => {
  const api = await renderMembers();
  await clickLabel('Decline Yara');
  await clickText('Decline request');
  expectMemberOperation(api, DECLINE_JOIN_REQUEST, 'yara');
});

test('removes a member after confirmation', async () => {
  const api = await renderMembers();
  await clickLabel('Manage Priya');
  await clickText('Remove from club');
  await clickText('Remove member');
  expectMemberOperation(api, REMOVE_MEMBER, 'priya');
});

test('sends nothing when the confirmation is cancelled', async () => {
  const api = await renderMembers();
  await clickLabel('Manage Priya');
  await clickText('Make organiser');
  await clickText('Cancel');
  expect(api.executeOperation).not.toHaveBeenCalled();
});

test('shows the reason of a refused demotion', async () => {
  const api = await renderMembers();
  api.executeOperation.mockRejectedValue(new RefusalError('last-organiser', 'Not the last.'));
  await clickLabel('Manage Maya');
  await clickText('Make player');
  await userEvent.click(await screen.findByRole('button', { name: 'Make player' }));
  expect(await screen.findByText('Not the last.')).toBeInTheDocument();
});

test('reinstates a removed member', async () => {
  const api = await renderMembers();
  await clickText('Removed (1)');
  await clickLabel('Reinstate Tom');
  expectMemberOperation(api, REINSTATE_MEMBER, 'tom');
});

test('finds one of 1,000 members while rendering a single page', async () => {
  const activeMemberships = createRange(1000).map((index) =>
    buildMembership({ userId: `player-${index}`, displayName: getPlayerName(index) }),
  );
  await renderMembers({ activeMemberships });
  expect(screen.getAllByLabelText(/^Manage /)).toHaveLength(25);
  await clickLabel('Find by name');
  await userEvent.paste('zoe 41');
  expect(screen.getByLabelText(/^Manage /)).toHaveAccessibleName('Manage Zoë 41');
});

test('renames a guest', async () => {
  const api = await renderMembers();
  await clickText('Guests (1)');
  await clickLabel('More for Rob');
  await clickText('Rename');
  await userEvent.type(await screen.findByLabelText('Name'), 'ert{Enter}');
  await screen.findByText('Guest renamed.');
  expect(api.executeOperation).toHaveBeenCalledWith(RENAME_GUEST, {
    clubId,
    guestId: 'rob',
    displayName: 'Robert',
  });
});

test('links a guest to a member', async () => {
  const api = await renderMembers();
  await clickText('Guests (1)');
  await clickText('Link to member');
  await userEvent.click(screen.getByPlaceholderText('Find a member'));
  await clickText(/^Priya \(joined/);
  await clickText('Move results');
  await screen.findByText("Rob's results now belong to the member.");
  expect(api.executeOperation).toHaveBeenCalledWith(LINK_GUEST, {
    clubId,
    guestId: 'rob',
    memberId: 'priya',
  });
});

test('shows the invitation link', async () => {
  await renderMembers();
  expect(screen.getByLabelText('Invitation link')).toHaveValue(
    'https://feltnight.test/join/RVR234',
  );
});

test('replaces the join code after confirmation', async () => {
  await renderMembers();
  await clickText('New code');
  await clickText('Replace code');
  expect(await screen.findByText('The new code is NEW234.')).toBeInTheDocument();
});

test("points out a request that repeats a member's name", async () => {
  const request = buildMembership({ userId: 'other', displayName: 'PRIYA', status: 'pending' });
  await renderMembers({ pendingMemberships: [request] });
  expect(await screen.findByText('The club already has a member called Priya.')).toBeVisible();
});

test('points out a name that two players have', async () => {
  await renderMembers({
    guests: [{ id: 'guest', clubId, displayName: 'Priya', createdAt: START_MS }],
  });
  expect(await screen.findByText(/More than one player is called Priya/)).toBeVisible();
});

test('creates a link without approval for the chosen time', async () => {
  const api = await renderMembers();
  await userEvent.selectOptions(screen.getByLabelText('Valid for'), '30 days');
  await clickText('Create link');
  expect(api.executeOperation).toHaveBeenCalledWith(
    CREATE_INVITATION,
    expect.objectContaining({ clubId, dayCount: 30 }),
  );
});

test('revokes the only link that has not expired', async () => {
  const api = await renderMembers({
    invitations: [
      { id: 'expired', expiresAt: Date.now() - DAY_MS },
      { id: 'open', expiresAt: Date.now() + DAY_MS },
    ],
  });
  await clickLabel('Revoke');
  await clickText('Revoke link');
  expect(api.executeOperation).toHaveBeenCalledWith(REVOKE_INVITATION, {
    clubId,
    invitationId: 'open',
  });
});
