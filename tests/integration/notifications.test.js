import { LEAVE_WAITING_LIST, PUBLISH_TOURNAMENT, WITHDRAW_PLAYER } from '@feltnight/api/operations';
import { createRange } from '@feltnight/domain/common';
import { describe, expect, test } from 'vitest';
import {
  handleMessageChange,
  notifyOfMembershipChange,
  notifyOfTournamentChange,
} from '../../functions/src/notifications/index.js';
import { createMessage, updateProfile } from '../support/chat.js';
import { createClient } from '../support/clients.js';
import {
  addMember,
  createClub,
  createTournament,
  findDocuments,
  generateId,
  readDocument,
} from '../support/fixtures.js';
import { database, services } from '../support/stack.js';
import { readTournament, sendCommand } from '../support/tournaments.js';

/** Creates a club of Maya (the organiser), Priya and Tom. Each member's token is their name. */
async function createClubWithTokens() {
  const { club, members } = await createClub({ memberCount: 3 });
  await Promise.all(
    members.map((member) => updateProfile(member, { pushTokens: [member.displayName] })),
  );
  const [maya, priya, tom] = members;
  return { club, maya, priya, tom };
}

const listPushMessages = (club) => findDocuments('pushMessages', { 'data.clubId': club.id });

async function listTokens(club, titlePrefix = '') {
  const pushMessages = await listPushMessages(club);
  return pushMessages
    .filter(({ title }) => title.startsWith(titlePrefix))
    .map(({ token }) => token)
    .sort();
}

// Calling the handler as well as the emulator's trigger tells the test when the fan-out is over.
async function postMessage(club, author) {
  const message = await createMessage(club, author);
  await handleMessageChange(services, { before: null, after: message });
  return message;
}

describe('a message', () => {
  test('reaches every member but its sender', async () => {
    const { club, maya } = await createClubWithTokens();
    await createMessage(club, maya);
    await expect.poll(() => listTokens(club)).toEqual(['Priya', 'Tom']);
  });

  test.each([
    ['switched messages off', ({ tom }) => updateProfile(tom, { notifyMessages: false })],
    ['blocked the sender', ({ tom, maya }) => updateProfile(tom, { blockedUserIds: [maya.id] })],
    ['was removed', ({ club, tom }) => addMember(club, tom, { status: 'removed' })],
  ])('skips a member who %s', async (_, prepareClub) => {
    const fixture = await createClubWithTokens();
    await prepareClub(fixture);
    await postMessage(fixture.club, fixture.maya);
    expect(await listTokens(fixture.club)).toEqual(['Priya']);
  });

  test('reaches the others when a member stores a reference as a push token', async () => {
    const { club, maya, tom } = await createClubWithTokens();
    await updateProfile(tom, { pushTokens: [database.doc(`users/${tom.id}`)] });
    await postMessage(club, maya);
    expect(await listTokens(club)).toEqual(['Priya']);
  });

  test('is not sent again after the phone has deleted its document', async () => {
    const { club, maya, priya } = await createClubWithTokens();
    const message = await postMessage(club, maya);
    const [delivered] = await findDocuments('pushMessages', { userId: priya.id });
    await (await createClient(priya)).deletePushMessage(delivered.id);
    await handleMessageChange(services, { before: null, after: message });
    expect(await listTokens(club)).toEqual(['Tom']);
  });

  test('is not sent by a creation event that arrives after its deletion', async () => {
    const { club, maya } = await createClubWithTokens();
    const message = await createMessage(club, maya, { deleted: true, body: '' });
    const after = { ...message, deleted: false, body: 'Hello' };
    await handleMessageChange(services, { before: null, after });
    expect(await listTokens(club)).toEqual([]);
  });

  test('leaves no text in pushMessages once deleted', async () => {
    const { club, maya } = await createClubWithTokens();
    const message = await postMessage(club, maya);
    await (await createClient(maya)).deleteMessage(message.id);
    await expect.poll(() => listTokens(club)).toEqual([]);
  });
});

describe('a tournament', () => {
  test('is announced to members with the toggle on, but not to its publisher', async () => {
    const { club, maya, tom } = await createClubWithTokens();
    await updateProfile(tom, { notifyTournaments: false });
    const { id } = await createTournament(club, { state: 'draft' });
    const api = await createClient(maya);
    await api.executeOperation(PUBLISH_TOURNAMENT, { clubId: club.id, tournamentId: id });
    await expect.poll(() => listTokens(club, 'New tournament')).toEqual(['Priya']);
  });

  test.each(['draft', 'finished'])('created as %s is not announced', async (state) => {
    const { club } = await createClubWithTokens();
    const after = await createTournament(club, { state });
    await notifyOfTournamentChange(services, { eventId: generateId(), before: null, after });
    expect(await listTokens(club)).toEqual([]);
  });

  test('is not announced by a publication event that arrives after its cancellation', async () => {
    const { club } = await createClubWithTokens();
    const tournament = await createTournament(club, { state: 'cancelled' });
    const after = { ...tournament, state: 'scheduled' };
    await notifyOfTournamentChange(services, { eventId: generateId(), before: null, after });
    expect(await listTokens(club)).toEqual([]);
  });

  test('that is cancelled notifies the other registered players, whatever their toggles', async () => {
    const { club, maya, priya } = await createClubWithTokens();
    await updateProfile(priya, { notifyTournaments: false });
    const tournament = await createTournament(club, { players: [maya, priya] });
    await sendCommand(tournament, maya, { type: 'cancelTournament' });
    await expect.poll(() => listTokens(club, 'Cancelled')).toEqual(['Priya']);
  });

  test('that is cancelled notifies once when the trigger repeats', async () => {
    const { club, maya, priya } = await createClubWithTokens();
    const before = await createTournament(club, { players: [maya, priya] });
    await sendCommand(before, maya, { type: 'cancelTournament' });
    const change = { eventId: generateId(), before, after: await readTournament(before) };
    await notifyOfTournamentChange(services, change);
    await notifyOfTournamentChange(services, change);
    expect(await listTokens(club, 'Cancelled')).toEqual(['Priya']);
  });

  describe('with Tom on the waiting list', () => {
    async function createFullTournament() {
      const { club, maya, priya, tom } = await createClubWithTokens();
      const waitingList = [{ playerId: tom.id, displayName: tom.displayName }];
      const tournament = await createTournament(club, {
        capacity: 2,
        players: [maya, priya],
        waitingList,
      });
      return {
        club,
        maya,
        priya,
        tom,
        tournament,
        input: { clubId: club.id, tournamentId: tournament.id },
      };
    }

    test('notifies him when he gets a seat', async () => {
      const { club, maya, priya, input } = await createFullTournament();
      const api = await createClient(maya);
      await api.executeOperation(WITHDRAW_PLAYER, { ...input, playerId: priya.id });
      await expect.poll(() => listTokens(club, 'You have a seat')).toEqual(['Tom']);
    });

    test('does not notify him when he leaves the list', async () => {
      const { club, tom, tournament, input } = await createFullTournament();
      await (await createClient(tom)).executeOperation(LEAVE_WAITING_LIST, input);
      const change = { before: tournament, after: await readTournament(tournament) };
      await notifyOfTournamentChange(services, { eventId: generateId(), ...change });
      expect(await listTokens(club, 'You have a seat')).toEqual([]);
    });
  });
});

describe('a request to join', () => {
  test('notifies the applicant when approved', async () => {
    const { club, tom } = await createClubWithTokens();
    await addMember(club, tom, { status: 'pending' });
    await addMember(club, tom, { status: 'active' });
    await expect
      .poll(() => listPushMessages(club))
      .toMatchObject([{ token: 'Tom', data: { path: `clubs/${club.id}` } }]);
  });

  test('notifies nobody when the event arrives after a removal', async () => {
    const { club, tom } = await createClubWithTokens();
    const membership = await addMember(club, tom, { status: 'removed' });
    await notifyOfMembershipChange(services, {
      eventId: generateId(),
      before: { ...membership, status: 'pending' },
      after: { ...membership, status: 'active' },
    });
    expect(await listTokens(club)).toEqual([]);
  });

  test('notifies once when its trigger repeats', async () => {
    const { club, tom } = await createClubWithTokens();
    const after = await addMember(club, tom);
    const change = { eventId: generateId(), before: { ...after, status: 'pending' }, after };
    await Promise.all([1, 2].map(() => notifyOfMembershipChange(services, change)));
    expect(await listTokens(club)).toEqual(['Tom']);
  });
});

describe('the Firestore gateway', () => {
  function buildRequest(recipientCount) {
    const club = { id: generateId() };
    const recipients = createRange(recipientCount).map((index) => ({
      userId: `user-${index}`,
      token: 'phone',
    }));
    const notification = { title: 'Title', body: 'Body', data: { clubId: club.id } };
    return { club, request: { notificationId: generateId(), recipients, notification } };
  }

  test('sends to 1,000 recipients', async () => {
    const { club, request } = buildRequest(1000);
    await services.pushGateway.sendPushMessages(request);
    expect(await listPushMessages(club)).toHaveLength(1000);
  });

  test('resumes an interrupted send after the last sent message', async () => {
    const { club, request } = buildRequest(20);
    await database
      .doc(`pushReceipts/${request.notificationId}`)
      .set({ lastSentId: '8', isClosed: false });
    await services.pushGateway.sendPushMessages(request);
    expect((await listPushMessages(club)).map(({ id }) => id).sort()[0]).toMatch(/^[89a-f]/);
  });

  test('sends nothing after a retraction', async () => {
    const { club, request } = buildRequest(1);
    await services.pushGateway.retractPushMessages(request.notificationId);
    await services.pushGateway.sendPushMessages(request);
    expect(await listPushMessages(club)).toEqual([]);
  });
});

test('a 21st push token replaces the oldest', async () => {
  const { organiser } = await createClub({ memberCount: 1 });
  const pushTokens = createRange(20).map(String);
  await updateProfile(organiser, { pushTokens });
  await (await createClient(organiser)).savePushToken('new');
  expect((await readDocument(`users/${organiser.id}`)).pushTokens).toEqual([
    ...pushTokens.slice(1),
    'new',
  ]);
});
