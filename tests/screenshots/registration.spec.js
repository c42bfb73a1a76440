import { createRange } from '@feltnight/domain/common';
import { buildLevel } from '@feltnight/domain/testing/builders.js';
import {
  addMember,
  createClub,
  createTournament,
  createUser,
  generateId,
  storeDocument,
} from '../support/fixtures.js';
import { buildWaitingList } from '../support/registration.js';
import { captureScreenshots } from '../support/screenshots.js';
import { database } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import { createFinishedTournament, createRunningTournament } from '../support/tournaments.js';

const DAY_MS = 86_400_000;
const LONG_NAME = 'Maximiliana Featherstonehaughs';

function getEveningMs(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).setUTCHours(19, 30, 0, 0);
}

function buildTournamentPath({ id, clubId }) {
  return `/clubs/${clubId}/tournaments/${id}`;
}

async function captureWhenVisible(page, text, name) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreenshots(page, name);
}

async function captureTournament(phone, tournament, text, name) {
  await phone.goto(buildTournamentPath(tournament));
  await captureWhenVisible(phone, text, `phone/tournament-${name}`);
}

test('Home, Upcoming and each state of a tournament', async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 10 });
  const [maya, ...others] = members;
  // A notification of a new tournament would cover the header.
  await database.doc(`users/${maya.id}`).update({ notifyTournaments: false });
  const league = await storeDocument('leagues', {
    id: generateId(),
    clubId: club.id,
    name: 'Winter League',
    startDate: '2020-01-01',
    endDate: '2099-01-01',
    countedResultCount: null,
  });
  const players = [others[0], maya, ...others.slice(1, 5)];
  const finished = await createFinishedTournament(club, {
    organiser,
    players,
    leagueId: league.id,
  });
  const running = await createRunningTournament(club, { organiser, players, elapsedMs: 444_000 });
  const registered = await createTournament(club, {
    title: 'Winter League, night 7',
    leagueId: league.id,
    startsAt: getEveningMs(5),
    capacity: 18,
    players: members,
  });
  const open = await createTournament(club, {
    title: 'Sunday Turbo',
    startsAt: getEveningMs(7),
    capacity: 8,
    players: others.slice(0, 7),
  });
  const full = await createTournament(club, {
    title: 'Six-max Shootout',
    startsAt: getEveningMs(12),
    capacity: 6,
    players: others.slice(0, 6),
    waitingList: buildWaitingList([others[6]]),
  });

  const phone = await apps.openPhone(maya);
  await expect(phone.getByText('2nd', { exact: true })).toBeVisible();
  await captureWhenVisible(phone, /6\/6 left/, 'phone/home');
  await phone.goto(`/clubs/${club.id}`);
  await captureWhenVisible(phone, /7\/8/, 'phone/upcoming');
  await captureTournament(phone, registered, 'Unregister', 'registered');
  await captureTournament(phone, running, "Who's playing", 'running');
  await captureTournament(phone, finished, 'See results', 'finished');
  await captureTournament(phone, full, 'Full · 1 waiting', 'full');
  await phone.getByRole('button', { name: 'Register', exact: true }).click();
  await captureWhenVisible(phone, 'Tournament full', 'phone/tournament-full-dialog');
  await phone.getByRole('button', { name: 'Join waiting list' }).click();
  await captureWhenVisible(phone, 'Full · 2 waiting', 'phone/tournament-waiting');
  await phone.getByText("Who's coming").click();
  await captureWhenVisible(phone, 'Waiting list', 'phone/tournament-players');

  const cancelled = await createTournament(club, { state: 'cancelled' });
  await captureTournament(phone, cancelled, 'was cancelled', 'cancelled');
  const closed = await createTournament(club, { startsAt: Date.now() - 600_000, players: others });
  await captureTournament(phone, closed, 'Registration has closed', 'starting-soon');
  await captureTournament(phone, { ...open, id: 'missing' }, 'Not available', 'unavailable');
  await captureTournament(phone, open, '1 seat left', 'open');
  await phone.context().setOffline(true);
  await captureWhenVisible(phone, 'Offline', 'phone/tournament-offline');
});

test('Home without clubs, with a request and without tournaments', async ({ apps }) => {
  const { club } = await createClub({ memberCount: 1 });
  const user = await createUser({ displayName: 'Yara' });
  const phone = await apps.openPhone(user);
  await captureWhenVisible(phone, 'Pull up a chair', 'phone/home-empty');
  await addMember(club, user, { status: 'pending' });
  await captureWhenVisible(phone, 'Request pending', 'phone/home-pending');
  const { club: joinedClub } = await createClub({ memberCount: 1, name: 'Kitchen Table Kings' });
  await addMember(joinedClub, user);
  await captureWhenVisible(phone, 'Nothing scheduled', 'phone/home-nothing-scheduled');
  await phone.goto(`/clubs/${joinedClub.id}`);
  await captureWhenVisible(phone, 'Suggest a night', 'phone/upcoming-empty');
});

test('long names on a narrow phone', async ({ apps }) => {
  const user = await createUser({ displayName: LONG_NAME });
  const { club } = await createClub({
    memberCount: 1,
    name: 'The Greater Wolverhampton Card Room',
  });
  const { club: otherClub } = await createClub({ memberCount: 1 });
  await Promise.all([addMember(club, user), addMember(otherClub, user)]);
  const fields = {
    title: 'The Annual Midwinter Deepstack Championship of Champions',
    venueNote: 'Flat 4, behind the bakery. Park on the street and ring the top bell twice, please.',
    capacity: 200,
    buyInAmount: 0,
    startingStack: 10_000_000,
    rebuyStack: 10_000_000,
    levels: [buildLevel({ index: 0, smallBlind: 100_000, bigBlind: 200_000, ante: 200_000 })],
  };
  const players = createRange(198).map(() => ({ id: generateId(), displayName: LONG_NAME }));
  await createTournament(club, { ...fields, players });
  const tournament = await createTournament(club, { ...fields, players: [user, ...players] });
  const phone = await apps.openPhone(user, { viewport: { width: 320, height: 640 } });
  await captureWhenVisible(phone, /198\/200/, 'phone/home-narrow');
  await captureTournament(phone, tournament, 'Unregister', 'narrow');
  await phone.getByText('Structure').last().scrollIntoViewIfNeeded();
  await captureScreenshots(phone, 'phone/tournament-narrow-scrolled');
  await phone.getByText("Who's coming").click();
  await expect(phone.getByRole('button', { name: 'Close' })).toBeVisible();
  await captureScreenshots(phone, 'phone/tournament-narrow-players');
});

test("the console's registrations", async ({ apps }) => {
  const { club, members, organiser } = await createClub({ memberCount: 8 });
  const players = members.slice(0, 6);
  const open = await createTournament(club, { capacity: 8, players });
  const waitingList = buildWaitingList(members.slice(6));
  const full = await createTournament(club, { capacity: 6, players, waitingList });
  const page = await apps.openConsole(organiser, { path: buildTournamentPath(open) });
  await captureWhenVisible(page, '6/8 registered', 'console/registrations');
  await page.getByRole('button', { name: 'New guest' }).click();
  await captureWhenVisible(page, "Guest's name", 'console/registrations-new-guest');
  await page.goto(buildTournamentPath(full));
  await captureWhenVisible(page, '2nd in line', 'console/registrations-full');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreenshots(page, 'console/registrations-narrow', { fullPage: true });
});
