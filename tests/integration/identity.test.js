import {
  CREATE_GUEST,
  LINK_GUEST,
  REINSTATE_MEMBER,
  RENAME_GUEST,
} from '@feltnight/api/operations';
import { buildStandingsId } from '@feltnight/domain/common';
import { describe, expect, test } from 'vitest';
import { propagateDisplayName } from '../../functions/src/accounts/propagateDisplayName.js';
import { findPathsContaining } from '../support/accounts.js';
import { createClient } from '../support/clients.js';
import {
  addMember,
  createClub,
  createTournament,
  createUser,
  findDocuments,
  generateId,
  readDocument,
  storeDocument,
} from '../support/fixtures.js';
import { services } from '../support/stack.js';
import {
  createFinishedTournament,
  createRunningTournament,
  readTournament,
  sendCommand,
} from '../support/tournaments.js';

async function createClubWithGuest() {
  const { club, organiser, members } = await createClub();
  const guest = { id: generateId(), clubId: club.id, displayName: `G-${generateId()}` };
  await storeDocument('guests', guest);
  const api = await createClient(organiser);
  const executeOperation = (operation, input) =>
    api.executeOperation(operation, { clubId: club.id, guestId: guest.id, ...input });
  const playWithGuest = (opponent) =>
    createFinishedTournament(club, { organiser, players: [guest, opponent] });
  return { club, organiser, member: members[1], guest, executeOperation, playWithGuest };
}

describe('a new display name', () => {
  test('replaces the old one in every document', async () => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    const user = await createUser({ displayName: `U-${generateId()}` });
    const { id: userId, displayName } = user;
    await addMember(club, user, { role: 'organiser' });
    await createFinishedTournament(club, { organiser: user, players: [user, organiser] });
    await createTournament(club, { waitingList: [{ playerId: userId, displayName }] });
    await storeDocument('messages', {
      id: generateId(),
      clubId: club.id,
      userId,
      displayName,
      body: 'Hello',
      createdAt: 0,
      deleted: false,
    });

    await (await createClient(user)).updateDisplayName({ displayName: 'Renamed' });

    await expect.poll(() => findPathsContaining([displayName])).toEqual([]);
    expect(await findDocuments('registrations', { userId })).toMatchObject([
      { displayName: 'Renamed', finishPosition: 1 },
    ]);
  });

  test.each([
    ['removed them', (reference) => reference.update({ status: 'removed' })],
    ['they left', (reference) => reference.delete()],
  ])('does not reach a club that %s', async (_, endMembership) => {
    const { club, organiser, members } = await createClub();
    const user = members[1];
    const tournament = await createFinishedTournament(club, { organiser, players: members });
    await endMembership(services.database.doc(`memberships/${club.id}_${user.id}`));
    await services.database.doc(`users/${user.id}`).update({ displayName: 'Renamed' });

    await propagateDisplayName(services, user.id);

    expect((await readTournament(tournament)).results).toEqual(tournament.results);
  });

  test('reaches the club when a removed member is reinstated', async () => {
    const { club, organiser, members } = await createClub();
    const user = members[1];
    const tournament = await createFinishedTournament(club, { organiser, players: members });
    await addMember(club, user, { status: 'removed' });
    await services.database.doc(`users/${user.id}`).update({ displayName: 'Renamed' });

    const api = await createClient(organiser);
    await api.executeOperation(REINSTATE_MEMBER, { clubId: club.id, memberId: user.id });

    await expect
      .poll(async () => (await readTournament(tournament)).results[1].displayName)
      .toBe('Renamed');
  });

  test('is refused for the sixth time in a day', async () => {
    const api = await createClient(await createUser());
    for (const displayName of ['One', 'Two', 'Three', 'Four', 'Five', 'Five']) {
      await api.updateDisplayName({ displayName });
    }
    await expect(api.updateDisplayName({ displayName: 'Six' })).rejects.toMatchObject({
      userMessage: 'You can change your name 5 times a day. Try again tomorrow.',
    });
  });

  test('requests no rebuild of the totals for a member without results', async () => {
    const { club, members } = await createClub();
    await propagateDisplayName(services, members[1].id);
    expect((await readDocument(`clubs/${club.id}`)).resultsRevision).toBe(club.resultsRevision);
  });

  test('changes no result when the event repeats', async () => {
    const { club, organiser, members } = await createClub();
    const tournament = await createFinishedTournament(club, { organiser, players: members });
    await propagateDisplayName(services, organiser.id);
    expect(await readTournament(tournament)).toEqual(tournament);
  });
});

describe('linkGuest', () => {
  test("moves the guest's results to the member", async () => {
    const { club, organiser, member, executeOperation, playWithGuest } =
      await createClubWithGuest();
    await playWithGuest(organiser);
    await createFinishedTournament(club, { organiser, players: [organiser, member] });

    await executeOperation(LINK_GUEST, { memberId: member.id });

    expect(await findDocuments('registrations', { userId: member.id })).toHaveLength(2);
    await expect
      .poll(async () => (await readDocument(`standings/${buildStandingsId(club.id, null)}`))?.rows)
      .toContainEqual(expect.objectContaining({ playerId: member.id, points: 19, winCount: 1 }));
  });

  test('leaves no document that refers to the guest', async () => {
    const { organiser, member, guest, executeOperation, playWithGuest } =
      await createClubWithGuest();
    await playWithGuest(organiser);
    await executeOperation(LINK_GUEST, { memberId: member.id });
    await expect.poll(() => findPathsContaining([guest.id, guest.displayName])).toEqual([]);
  });

  test('leaves no name of a member whose account is being deleted', async () => {
    const { club, organiser, member, executeOperation, playWithGuest } =
      await createClubWithGuest();
    const tournament = await playWithGuest(organiser);
    const deletion = { formerPlayerId: generateId(), clubIds: [club.id] };
    await services.database.doc(`users/${member.id}`).update({ deletion });

    await executeOperation(LINK_GUEST, { memberId: member.id });

    expect((await readTournament(tournament)).results[0]).toMatchObject({
      playerId: deletion.formerPlayerId,
      displayName: 'Former player',
    });
  });

  test("frees the guest's seat when the member's account is being deleted", async () => {
    const { club, member, guest, executeOperation } = await createClubWithGuest();
    const tournament = await createTournament(club, { players: [guest] });
    const deletion = { formerPlayerId: generateId(), clubIds: [club.id] };
    await services.database.doc(`users/${member.id}`).update({ deletion });

    await executeOperation(LINK_GUEST, { memberId: member.id });

    expect(await findDocuments(`tournaments/${tournament.id}/slots`)).toEqual([]);
  });

  test('refuses when both played one tournament', async () => {
    const { member, executeOperation, playWithGuest } = await createClubWithGuest();
    await playWithGuest(member);
    await expect(executeOperation(LINK_GUEST, { memberId: member.id })).rejects.toMatchObject({
      code: 'shared-tournament',
    });
  });

  test("replaces the member's withdrawn registration with the guest's", async () => {
    const { club, organiser, member, guest, executeOperation } = await createClubWithGuest();
    const tournament = await createTournament(club, { players: [organiser, member, guest] });
    await sendCommand(tournament, organiser, {
      type: 'startTournament',
      checkedInPlayerIds: [organiser.id, guest.id],
    });
    await executeOperation(LINK_GUEST, { memberId: member.id });
    expect(await findDocuments('registrations', { userId: member.id })).toMatchObject([
      { status: 'playing' },
    ]);
  });

  test('lets a tournament in progress finish with the member in place of the guest', async () => {
    const { club, organiser, member, guest, executeOperation } = await createClubWithGuest();
    const players = [organiser, guest];
    const tournament = await createRunningTournament(club, { organiser, players });
    await executeOperation(LINK_GUEST, { memberId: member.id });
    await sendCommand(tournament, organiser, {
      type: 'recordKnockout',
      playerId: member.id,
      confirmedWinnerId: organiser.id,
    });
    expect((await readTournament(tournament)).results).toMatchObject([
      { displayName: 'Maya' },
      { playerId: member.id, displayName: 'Priya' },
    ]);
  });

  test("takes the member off the waiting list when they get the guest's seat", async () => {
    const { club, organiser, member, guest, executeOperation } = await createClubWithGuest();
    const waitingList = [{ playerId: member.id, displayName: member.displayName }];
    const tournament = await createTournament(club, {
      players: [organiser, guest],
      capacity: 2,
      waitingList,
    });
    await executeOperation(LINK_GUEST, { memberId: member.id });
    expect((await readTournament(tournament)).waitingList).toEqual([]);
  });

  test("refuses another club's member", async () => {
    const [{ executeOperation }, otherClub] = await Promise.all([
      createClubWithGuest(),
      createClub({ memberCount: 1 }),
    ]);
    await expect(
      executeOperation(LINK_GUEST, { memberId: otherClub.organiser.id }),
    ).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('renameGuest', () => {
  test('replaces the old name in every document', async () => {
    const { organiser, guest, executeOperation, playWithGuest } = await createClubWithGuest();
    const tournament = await playWithGuest(organiser);
    await executeOperation(RENAME_GUEST, { displayName: 'Uncle Bob' });
    expect((await readTournament(tournament)).results[0].displayName).toBe('Uncle Bob');
    await expect.poll(() => findPathsContaining([guest.displayName])).toEqual([]);
  });

  test('refuses a name of one character', async () => {
    const { executeOperation } = await createClubWithGuest();
    await expect(executeOperation(RENAME_GUEST, { displayName: 'B' })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

test('a new guest that is submitted again with a corrected name keeps that name', async () => {
  const { club, guest, executeOperation } = await createClubWithGuest();
  await createTournament(club, { players: [guest] });
  const formHistory = { openedValues: null, submittedValues: [{ displayName: guest.displayName }] };
  await executeOperation(CREATE_GUEST, { displayName: 'Uncle Bob', formHistory });
  expect(await findDocuments('registrations', { playerId: guest.id })).toMatchObject([
    { displayName: 'Uncle Bob' },
  ]);
});

test.each([LINK_GUEST, RENAME_GUEST])("%s refuses another club's guest", async (name) => {
  const { member, executeOperation } = await createClubWithGuest();
  const { id: guestId } = await storeDocument('guests', {
    id: generateId(),
    clubId: 'other-club',
    displayName: 'Bob',
  });
  await expect(
    executeOperation(name, { guestId, memberId: member.id, displayName: 'Robert' }),
  ).rejects.toMatchObject({ code: 'not-found' });
});
