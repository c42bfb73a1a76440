import { buildRegistrationId } from '@feltnight/domain/common';
import { describe, expect, test } from 'vitest';
import { handleMembershipWrite } from '../../functions/src/clubs/triggers.js';
import { createApplicant, executeOperationAs, readMembership } from '../support/clubs.js';
import {
  addMember,
  createClub,
  createTournament,
  findDocuments,
  readDocument,
} from '../support/fixtures.js';
import { services } from '../support/stack.js';

async function setUpClub() {
  const { club, members, organiser } = await createClub();
  const executeOnMember = (operation, member, caller = organiser) =>
    executeOperationAs(caller, operation, { clubId: club.id, memberId: member.id });
  const executeOnSelf = (operation, user) =>
    executeOperationAs(user, operation, { clubId: club.id });
  return { club, organiser, player: members[1], executeOnMember, executeOnSelf };
}

function readRegistration(tournament, user) {
  return readDocument(`registrations/${buildRegistrationId(tournament.id, user.id)}`);
}

describe('requests', () => {
  test('approval activates the membership and drops its code', async () => {
    const { club, executeOnMember } = await setUpClub();
    const applicant = await createApplicant(club);
    await executeOnMember('approveJoinRequest', applicant);
    const membership = await readMembership(club, applicant);
    expect(membership).toMatchObject({ status: 'active', role: 'player' });
    expect(membership).not.toHaveProperty('joinCode');
  });

  test("a repeated approval keeps the member's role", async () => {
    const { club, organiser, executeOnMember } = await setUpClub();
    await executeOnMember('approveJoinRequest', organiser);
    expect((await readMembership(club, organiser)).role).toBe('organiser');
  });

  test('declining marks the request as declined', async () => {
    const { club, executeOnMember } = await setUpClub();
    const applicant = await createApplicant(club);
    await executeOnMember('declineJoinRequest', applicant);
    expect(await readMembership(club, applicant)).toMatchObject({ status: 'declined' });
  });

  test('a declined request is deleted once its user has read the notice', async () => {
    const { club, executeOnMember, executeOnSelf } = await setUpClub();
    const applicant = await createApplicant(club);
    await executeOnMember('declineJoinRequest', applicant);
    await executeOnSelf('dismissMembershipNotice', applicant);
    expect(await readMembership(club, applicant)).toBeNull();
  });

  test('a removal outlasts the dismissal of its notice', async () => {
    const { club, player, executeOnMember, executeOnSelf } = await setUpClub();
    await executeOnMember('removeMember', player);
    await executeOnSelf('dismissMembershipNotice', player);
    expect(await readMembership(club, player)).toMatchObject({
      status: 'removed',
      isNoticeDismissed: true,
    });
  });

  test('an approved request cannot be declined', async () => {
    const { player, executeOnMember } = await setUpClub();
    await expect(executeOnMember('declineJoinRequest', player)).rejects.toMatchObject({
      userMessage: 'That player is already a member.',
    });
  });

  test('the applicant can cancel', async () => {
    const { club, executeOnSelf } = await setUpClub();
    const applicant = await createApplicant(club);
    await executeOnSelf('cancelJoinRequest', applicant);
    expect(await readMembership(club, applicant)).toBeNull();
  });

  test('an applicant cannot be promoted', async () => {
    const { club, executeOnMember } = await setUpClub();
    await expect(
      executeOnMember('promoteMember', await createApplicant(club)),
    ).rejects.toMatchObject({
      code: 'membership-changed',
    });
  });
});

describe('leaving and removal', () => {
  test('leaving deletes the membership', async () => {
    const { club, player, executeOnSelf } = await setUpClub();
    await executeOnSelf('leaveClub', player);
    expect(await readMembership(club, player)).toBeNull();
  });

  test('leaving withdraws future registrations', async () => {
    const { club, player, executeOnSelf } = await setUpClub();
    const tournament = await createTournament(club, { players: [player] });
    await executeOnSelf('leaveClub', player);
    await expect
      .poll(() => readRegistration(tournament, player))
      .toMatchObject({ status: 'withdrawn' });
  });

  test('removal withdraws future registrations', async () => {
    const { club, player, executeOnMember } = await setUpClub();
    const tournament = await createTournament(club, { players: [player] });
    await executeOnMember('removeMember', player);
    await expect
      .poll(() => readRegistration(tournament, player))
      .toMatchObject({ status: 'withdrawn' });
  });

  test.each(['leaveClub', 'cancelJoinRequest'])('%s cannot erase a removal', async (operation) => {
    const { club, player, executeOnMember, executeOnSelf } = await setUpClub();
    await executeOnMember('removeMember', player);
    await expect(executeOnSelf(operation, player)).rejects.toThrow();
    expect((await readMembership(club, player)).status).toBe('removed');
  });

  test('a removed organiser is reinstated as a player', async () => {
    const { club, player, executeOnMember } = await setUpClub();
    await executeOnMember('promoteMember', player);
    await executeOnMember('removeMember', player);
    await executeOnMember('reinstateMember', player);
    expect(await readMembership(club, player)).toMatchObject({ status: 'active', role: 'player' });
  });
});

describe('roles', () => {
  test('a promoted member can demote the founder', async () => {
    const { club, organiser, player, executeOnMember } = await setUpClub();
    await executeOnMember('promoteMember', player);
    await executeOnMember('demoteMember', organiser, player);
    expect((await readMembership(club, organiser)).role).toBe('player');
  });

  test.each(['leaveClub', 'demoteMember', 'removeMember'])(
    '%s is refused for the last organiser',
    async (operation) => {
      const { organiser, executeOnMember } = await setUpClub();
      await expect(executeOnMember(operation, organiser)).rejects.toMatchObject({
        code: 'last-organiser',
      });
    },
  );

  test.each(['leaveClub', 'demoteMember', 'removeMember'])(
    'one organiser remains when two send %s at once',
    async (operation) => {
      const { club, organiser, player, executeOnMember } = await setUpClub();
      await executeOnMember('promoteMember', player);
      await Promise.allSettled([
        executeOnMember(operation, player, organiser),
        executeOnMember(operation, organiser, player),
      ]);
      const filters = { clubId: club.id, status: 'active', role: 'organiser' };
      expect(await findDocuments('memberships', filters)).toHaveLength(1);
    },
  );
});

describe.each([
  'approveJoinRequest',
  'declineJoinRequest',
  'removeMember',
  'reinstateMember',
  'promoteMember',
  'demoteMember',
])('%s', (operation) => {
  test("refuses another club's member", async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const otherMember = (await createClub({ memberCount: 1 })).organiser;
    const input = { clubId: club.id, memberId: otherMember.id };
    await expect(executeOperationAs(organiser, operation, input)).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('refuses a malformed memberId', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const input = { clubId: club.id, memberId: 'a/b' };
    await expect(executeOperationAs(organiser, operation, input)).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('the membership trigger', () => {
  test('counts only active members, however often it runs', async () => {
    const { club, player } = await setUpClub();
    const after = await addMember(club, { id: 'newcomer', displayName: 'Sam' });
    await addMember(club, player, { status: 'removed' });
    await createApplicant(club);
    await handleMembershipWrite(services, { before: null, after });
    await handleMembershipWrite(services, { before: null, after });
    expect((await readDocument(`clubs/${club.id}`)).memberCount).toBe(2);
  });

  test("keeps a reinstated member's registration when the removal's event is late", async () => {
    const { club, player } = await setUpClub();
    const tournament = await createTournament(club, { players: [player] });
    const before = await readMembership(club, player);
    await handleMembershipWrite(services, { before, after: { ...before, status: 'removed' } });
    expect((await readRegistration(tournament, player)).status).toBe('registered');
  });

  test('does not undo a promotion when it runs late', async () => {
    const { club, organiser } = await setUpClub();
    const { role, ...after } = await readMembership(club, organiser);
    await handleMembershipWrite(services, { before: null, after });
    expect((await readMembership(club, organiser)).role).toBe(role);
  });
});
