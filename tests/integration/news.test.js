import { HOUR_MS } from '@feltnight/domain/common';
import { describe, expect, test } from 'vitest';
import { queueReminders } from '../../functions/src/news/index.js';
import {
  notifyOfMembershipChange,
  notifyOfTournamentChange,
} from '../../functions/src/notifications/index.js';
import { markUnverified } from '../support/accounts.js';
import { updateProfile } from '../support/chat.js';
import { createApplicant, executeOperationAs } from '../support/clubs.js';
import { addMember, createTournament, findDocuments, generateId } from '../support/fixtures.js';
import {
  createClubWithTokens,
  listMailedNames,
  listPushedNames,
  waitForNews,
} from '../support/news.js';
import { buildWaitingList } from '../support/registration.js';
import { database, services } from '../support/stack.js';
import { readTournament, sendCommand } from '../support/tournaments.js';

/** Expects one push and one mail for each of `names` once the news of `type` is delivered. */
async function expectNews({ club, members }, type, prefix, names) {
  await waitForNews(club, type);
  expect(await listPushedNames(club, prefix)).toEqual(names);
  expect(await listMailedNames(members, prefix)).toEqual(names);
}

function announceTournament({ club, maya }) {
  return createTournament(club, { announcedTournamentCount: 1, publishedBy: maya.id });
}

/** Creates a full tournament of Maya and Priya, with Tom on its waiting list. */
async function createFullTournament() {
  const fixture = await createClubWithTokens();
  const { club, maya, priya, tom } = fixture;
  const fields = { capacity: 2, players: [maya, priya], waitingList: buildWaitingList([tom]) };
  const tournament = await createTournament(club, fields);
  const runOperation = (user, name, input) =>
    executeOperationAs(user, name, { clubId: club.id, tournamentId: tournament.id, ...input });
  return { ...fixture, tournament, runOperation };
}

describe('a new tournament', () => {
  test('reaches every member but its publisher', async () => {
    const fixture = await createClubWithTokens();
    await announceTournament(fixture);
    await expectNews(fixture, 'publication', 'New tournament', ['Priya', 'Tom']);
  });

  test('skips a member who switched new tournaments off', async () => {
    const fixture = await createClubWithTokens();
    await updateProfile(fixture.tom, { notifyTournaments: false });
    await announceTournament(fixture);
    await expectNews(fixture, 'publication', 'New tournament', ['Priya']);
  });

  test.each([
    ['an unconfirmed address', markUnverified],
    ['e-mail switched off', (user) => updateProfile(user, { notifyByMail: false })],
  ])('is pushed but not mailed to a member with %s', async (_, prepareMember) => {
    const fixture = await createClubWithTokens();
    await prepareMember(fixture.tom);
    await announceTournament(fixture);
    await waitForNews(fixture.club, 'publication');
    expect(await listPushedNames(fixture.club)).toEqual(['Priya', 'Tom']);
    expect(await listMailedNames(fixture.members, '')).toEqual(['Priya']);
  });

  test.each(['draft', 'finished'])('created as %s is not announced', async (state) => {
    const { club } = await createClubWithTokens();
    const after = await createTournament(club, { state, announcedTournamentCount: 1 });
    await notifyOfTournamentChange(services, { eventId: generateId(), before: null, after });
    expect(await findDocuments('news', { clubId: club.id })).toEqual([]);
  });

  test('is not announced by an event that arrives after its cancellation', async () => {
    const fixture = await createClubWithTokens();
    const tournament = await createTournament(fixture.club, { state: 'cancelled' });
    const after = { ...tournament, state: 'scheduled', announcedTournamentCount: 1 };
    await notifyOfTournamentChange(services, { eventId: generateId(), before: null, after });
    await expectNews(fixture, 'publication', '', []);
  });
});

describe('an edit', () => {
  test.each([
    ['newTime', 'New time:', { startsAt: new Date(Date.now() + 50 * HOUR_MS) }],
    ['newVenue', 'New venue:', { venueNote: 'The Crown' }],
  ])('sends %s to the registered and waiting players', async (type, prefix, changes) => {
    const fixture = await createClubWithTokens();
    const { club, priya, tom } = fixture;
    const fields = { players: [priya], waitingList: buildWaitingList([tom]) };
    const { id } = await createTournament(club, fields);
    await database.doc(`tournaments/${id}`).update(changes);
    await expectNews(fixture, type, prefix, ['Priya', 'Tom']);
  });
});

describe('a cancellation', () => {
  test('reaches the registered and waiting players whatever their toggles', async () => {
    const fixture = await createFullTournament();
    await updateProfile(fixture.priya, { notifyTournaments: false });
    await sendCommand(fixture.tournament, fixture.maya, { type: 'cancelTournament' });
    await expectNews(fixture, 'cancellation', 'Cancelled', ['Priya', 'Tom']);
  });

  test('is sent once when its trigger repeats', async () => {
    const fixture = await createFullTournament();
    const before = fixture.tournament;
    await sendCommand(before, fixture.maya, { type: 'cancelTournament' });
    await waitForNews(fixture.club, 'cancellation');
    const after = await readTournament(before);
    await notifyOfTournamentChange(services, { eventId: generateId(), before, after });
    await expectNews(fixture, 'cancellation', 'Cancelled', ['Priya', 'Tom']);
  });
});

describe('a seat', () => {
  test('that an organiser withdraws is news to its player', async () => {
    const { runOperation, ...fixture } = await createFullTournament();
    await runOperation(fixture.maya, 'withdrawPlayer', { playerId: fixture.priya.id });
    await expectNews(fixture, 'seatLost', 'You no longer have a seat', ['Priya']);
  });

  test('that is freed is news to the first on the waiting list', async () => {
    const { runOperation, ...fixture } = await createFullTournament();
    await runOperation(fixture.priya, 'declineTournament');
    await expectNews(fixture, 'seatGained', 'You', ['Tom']);
  });

  test('that an organiser gives is news to the player, not to the organiser', async () => {
    const fixture = await createClubWithTokens();
    const { club, maya, priya } = fixture;
    const { id: tournamentId } = await createTournament(club);
    const input = { clubId: club.id, tournamentId, playerIds: [maya.id, priya.id] };
    await executeOperationAs(maya, 'registerPlayers', input);
    await expectNews(fixture, 'seatGained', 'You have a seat', ['Priya']);
  });

  test('is no news to a player who leaves the waiting list', async () => {
    const { club, tom, runOperation } = await createFullTournament();
    await runOperation(tom, 'leaveWaitingList');
    expect(await findDocuments('news', { clubId: club.id })).toEqual([]);
  });
});

describe('the reminder', () => {
  // A date of its own keeps the sweep away from the tournaments of other tests.
  const STARTS_AT = Date.UTC(2040, 5, 1, 19);

  async function createRemindedTournament(hoursBeforeStart) {
    const fixture = await createClubWithTokens();
    await createTournament(fixture.club, { startsAt: STARTS_AT, players: [fixture.priya] });
    for (const hourCount of hoursBeforeStart)
      await queueReminders(services, STARTS_AT - hourCount * HOUR_MS);
    return fixture;
  }

  test('reaches the registered players once, the day before', async () => {
    await expectNews(await createRemindedTournament([24, 23]), 'reminder', 'Reminder', ['Priya']);
  });

  test('is not sent earlier', async () => {
    const { club } = await createRemindedTournament([25]);
    expect(await findDocuments('news', { clubId: club.id })).toEqual([]);
  });
});

describe('a request to join', () => {
  test('reaches the organisers', async () => {
    const fixture = await createClubWithTokens();
    await createApplicant(fixture.club, 'Yara');
    await expectNews(fixture, 'joinRequest', 'Yara asks to join', ['Maya']);
  });

  test('is news 3 times a day at most', async () => {
    const { club, tom } = await createClubWithTokens();
    const after = { clubId: club.id, userId: tom.id, status: 'pending' };
    for (const eventId of Array.from({ length: 4 }, generateId)) {
      await notifyOfMembershipChange(services, { eventId, before: null, after });
    }
    expect(await findDocuments('news', { clubId: club.id, type: 'joinRequest' })).toHaveLength(3);
  });

  test('counts once against that limit when its trigger repeats', async () => {
    const { club, tom } = await createClubWithTokens();
    const after = { clubId: club.id, userId: tom.id, status: 'pending' };
    for (const eventId of [...Array(3).fill(generateId()), generateId()]) {
      await notifyOfMembershipChange(services, { eventId, before: null, after });
    }
    expect(await findDocuments('news', { clubId: club.id, type: 'joinRequest' })).toHaveLength(2);
  });

  test('is news to the applicant when approved', async () => {
    const fixture = await createClubWithTokens();
    await addMember(fixture.club, fixture.tom, { status: 'pending' });
    await addMember(fixture.club, fixture.tom, { status: 'active' });
    await expectNews(fixture, 'approval', "You're in", ['Tom']);
  });

  test('is not announced as approved after a removal', async () => {
    const fixture = await createClubWithTokens();
    const membership = await addMember(fixture.club, fixture.tom, { status: 'removed' });
    await notifyOfMembershipChange(services, {
      eventId: generateId(),
      before: { ...membership, status: 'pending' },
      after: { ...membership, status: 'active' },
    });
    await expectNews(fixture, 'approval', "You're in", []);
  });

  test('is announced as approved once when its trigger repeats', async () => {
    const fixture = await createClubWithTokens();
    const after = await addMember(fixture.club, fixture.tom);
    const change = { eventId: generateId(), before: { ...after, status: 'pending' }, after };
    await Promise.all([1, 2].map(() => notifyOfMembershipChange(services, change)));
    await expectNews(fixture, 'approval', "You're in", ['Tom']);
  });
});

test('an organiser sees who gets no e-mail, and why', async () => {
  const { club, maya, priya, tom } = await createClubWithTokens();
  await Promise.all([markUnverified(priya), updateProfile(tom, { notifyByMail: false })]);
  const members = await executeOperationAs(maya, 'listUnreachableMembers', { clubId: club.id });
  expect(
    members.toSorted((first, second) => first.displayName.localeCompare(second.displayName)),
  ).toEqual([
    { userId: priya.id, displayName: 'Priya', reason: 'unconfirmed' },
    { userId: tom.id, displayName: 'Tom', reason: 'unsubscribed' },
  ]);
});
