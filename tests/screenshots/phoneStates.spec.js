import { CHIP_SET_PRESETS } from '@feltnight/domain/chips';
import { indexLevels } from '@feltnight/domain/clock';
import { SUGGESTED_HOUSE_RULES } from '@feltnight/domain/clubs';
import { buildBreak, buildLevel } from '@feltnight/domain/testing/builders.js';
import { createMessage } from '../support/chat.js';
import { buildClockPath } from '../support/clock.js';
import { buildLocationOptions, createInvitation } from '../support/clubs.js';
import { FULL_RULES } from '../support/controlPage.js';
import {
  addMember,
  createClub,
  createTournament,
  createUser,
  storeDocument,
} from '../support/fixtures.js';
import { storeLeague } from '../support/results.js';
import { captureScreenshots } from '../support/screenshots.js';
import { database } from '../support/stack.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';
import { createFinishedTournament, createRunningTournament } from '../support/tournaments.js';
import { emulateFontScale } from './fontScale.js';

// Otherwise a screenshot shows the tab indicator in motion.
const REDUCED_MOTION_OPTIONS = { reducedMotion: 'reduce' };
const LARGE_TEXT_OPTIONS = {
  ...REDUCED_MOTION_OPTIONS,
  viewport: { width: 320, height: 640 },
  preparePage: (page) => emulateFontScale(page, 1.3),
};
const LARGE_LEVELS = indexLevels([
  buildLevel({ smallBlind: 100_000, bigBlind: 200_000, ante: 200_000 }),
  buildBreak({ note: 'Colour up the 25s' }),
  buildLevel({ smallBlind: 150_000, bigBlind: 300_000, ante: 300_000 }),
]);

function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

async function captureState(page, name, text) {
  await expect(findText(page, text)).toBeVisible({ timeout: 20_000 });
  await captureScreenshots(page, `phone/${name}`);
}

async function captureScrolled(page, name, text) {
  await findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'start' }));
  await captureScreenshots(page, `phone/${name}`);
}

function clickRole(page, role, name) {
  return page.getByRole(role, { name }).first().click();
}

/** Creates a club whose `user` has a 30-character name. */
async function createLongNameClub() {
  const { club, members, organiser } = await createClub({ memberCount: 5, visibility: 'public' });
  const user = await createUser({ displayName: 'Maximiliana Featherstonehaugh' });
  await addMember(club, user);
  return { club, organiser, user, players: [...members.slice(0, 1), user, ...members.slice(1)] };
}

test('tournament screens at 130% text', async ({ apps }) => {
  const { club, organiser, user, players } = await createLongNameClub();
  const fields = { organiser, players, levels: LARGE_LEVELS, startingStack: 5_000_000 };
  const running = await createRunningTournament(club, fields);
  await createTournament(club, { title: 'Winter League, night 7', players, levels: LARGE_LEVELS });
  await createTournament(club, { title: 'Sunday Turbo' });

  const page = await apps.openPhone(user, LARGE_TEXT_OPTIONS);
  await captureState(page, 'large-text-home', '6/6 left');
  await captureScrolled(page, 'large-text-home-upcoming', 'Coming up');
  await captureScrolled(page, 'large-text-home-clubs', 'Your clubs');
  await clickRole(page, 'button', 'Winter League, night 7');
  await captureState(page, 'large-text-tournament', 'seats left');
  await captureScrolled(page, 'large-text-tournament-players', 'Buy-in');
  await captureScrolled(page, 'large-text-tournament-structure', 'Structure');
  await clickRole(page, 'button', 'Unregister');
  await captureState(page, 'large-text-dialog', 'Keep my seat');

  await page.goto(buildClockPath(running));
  await captureState(page, 'large-text-clock', 'Average stack');
  await captureScrolled(page, 'large-text-clock-seating', 'Average stack');
  await clickRole(page, 'tab', 'Levels');
  await captureScrolled(page, 'large-text-clock-levels', 'Levels');
});

test('club screens at 130% text', async ({ apps }) => {
  const { club, organiser, user, players } = await createLongNameClub();
  const league = await storeLeague(club);
  await createFinishedTournament(club, { organiser, players, leagueId: league.id });
  await createMessage(club, organiser, { body: 'Doors at 19:00, cards in the air at 19:30.' });
  await createMessage(club, user, { body: 'Deal me in' });

  const path = `/clubs/${club.id}/standings`;
  const page = await apps.openPhone(user, { ...LARGE_TEXT_OPTIONS, path });
  await captureState(page, 'large-text-standings', 'You ·');
  await clickRole(page, 'tab', 'Race');
  await captureState(page, 'large-text-race', 'Rank, night by night');
  await clickRole(page, 'tab', 'Nights');
  await captureState(page, 'large-text-nights', /^1st · /);
  await clickRole(page, 'tab', 'Chat');
  await captureState(page, 'large-text-chat', 'Deal me in');
  await clickRole(page, 'tab', 'History');
  await captureState(page, 'large-text-history', '6 players');
  await clickRole(page, 'button', 'you finished');
  await captureState(page, 'large-text-results', 'Entrants');
  await clickRole(page, 'button', 'Back');
  await clickRole(page, 'button', 'Club menu');
  await captureState(page, 'large-text-club-menu', 'Leave club');
  await clickRole(page, 'button', 'Members');
  await captureState(page, 'large-text-members', 'Joined');
  await clickRole(page, 'button', 'Invite players');
  await captureState(page, 'large-text-invite', 'Scan to take a seat');
  await page.goto('/stats');
  await captureState(page, 'large-text-stats', 'Average finish');
  await captureScrolled(page, 'large-text-stats-chart', 'Your finishes');
  await page.goto(`/clubs/${club.id}/players/${organiser.id}`);
  await captureState(page, 'large-text-player', 'Finished higher');
  await page.goto('/');
  await captureState(page, 'large-text-home-result', 'of 6');
});

test('account screens at 130% text', async ({ apps }) => {
  const { club } = await createClub({ memberCount: 1, visibility: 'public' });
  const signInPage = await apps.openPhone(null, LARGE_TEXT_OPTIONS);
  await captureState(signInPage, 'large-text-sign-in', 'Create account');

  const user = await createUser({ displayName: 'Maximiliana Featherstonehaugh' });
  const page = await apps.openPhone(user, { ...LARGE_TEXT_OPTIONS, ...buildLocationOptions(club) });
  await captureState(page, 'large-text-home-empty', 'Pull up a chair');
  await clickRole(page, 'tab', 'Find clubs');
  await captureState(page, 'large-text-find-clubs', 'within 50 km');
  await clickRole(page, 'tab', 'Profile');
  await captureState(page, 'large-text-profile', 'Change name');
  await captureScrolled(page, 'large-text-profile-options', 'This phone');
  await page.goto('/join');
  await captureState(page, 'large-text-join-code', 'Got a code?');
});

test('rules and invitations at 130% text', async ({ apps }) => {
  const { club, organiser, user, players } = await createLongNameClub();
  const league = await storeLeague(club, { qualifierCount: 3 });
  const fields = { ...FULL_RULES, leagueId: league.id, players, pointsMultiplier: 2 };
  const scheduled = await createTournament(club, fields);
  const running = await createRunningTournament(club, { ...fields, organiser });
  await database.doc(`clubs/${club.id}`).update({ chipSet: CHIP_SET_PRESETS[0].chipSet });
  await storeDocument('houseRules', {
    id: club.id,
    clubId: club.id,
    rules: SUGGESTED_HOUSE_RULES,
    updatedAt: Date.now(),
  });

  const path = `/clubs/${club.id}/tournaments/${scheduled.id}`;
  const page = await apps.openPhone(user, { ...LARGE_TEXT_OPTIONS, path });
  await captureScrolled(page, 'large-text-tournament-rules', 'Late entry');
  await page.goto(buildClockPath(running));
  await captureState(page, 'large-text-clock-cut-off', 'close in');
  await clickRole(page, 'tab', 'League');
  await captureScrolled(page, 'large-text-clock-league', 'As it stands');
  await captureScrolled(page, 'large-text-clock-chips', 'Chips in play');
  await page.goto(`/clubs/${club.id}/points`);
  await captureState(page, 'large-text-points-rules', 'How points are earned');
  await captureScrolled(page, 'large-text-points-example', /^With \d+ players/);
  await page.goto(`/clubs/${club.id}/rules`);
  await captureState(page, 'large-text-house-rules', 'How we play');

  const invitationPath = await createInvitation(club, organiser);
  const invitedPage = await apps.openPhone(null, { ...LARGE_TEXT_OPTIONS, path: invitationPath });
  await captureState(invitedPage, 'large-text-sign-in-invited', 'Create account and join');
  const signedInPage = await apps.openPhone(await createUser(), LARGE_TEXT_OPTIONS);
  await signedInPage.goto(invitationPath);
  await captureState(signedInPage, 'large-text-invitation', 'Join club');
});

test('loading and timeout', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const link = await createNetworkLink(['firestore']);
  const options = {
    ...REDUCED_MOTION_OPTIONS,
    path: `/clubs/${club.id}`,
    portOverrides: link.portOverrides,
  };
  const page = await apps.openPhone(organiser, options);
  await expect(findText(page, 'Nothing scheduled')).toBeVisible();
  await clickRole(page, 'button', 'Club menu');
  link.dropConnections();
  await clickRole(page, 'button', 'House rules');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreenshots(page, 'phone/loading');
  await captureState(page, 'timeout', 'Retry');
});

test('offline, with and without stored data', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  await createTournament(club);
  const page = await apps.openPhone(organiser, REDUCED_MOTION_OPTIONS);
  await expect(findText(page, '0/24')).toBeVisible();
  await page.context().setOffline(true);
  await captureState(page, 'home-offline', 'Offline');
  await clickRole(page, 'tab', 'My stats');
  await captureState(page, 'offline-no-data', 'No connection');
});

test('the results of a cancelled tournament', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const tournament = await createTournament(club, { state: 'cancelled' });
  const path = `/clubs/${club.id}/tournaments/${tournament.id}/results`;
  const page = await apps.openPhone(organiser, { path });
  await captureState(page, 'results-cancelled', 'No results');
});

test("another club's screens", async ({ apps }) => {
  const { club } = await createClub({ memberCount: 1 });
  const tournament = await createTournament(club);
  const page = await apps.openPhone(await createUser(), { path: `/clubs/${club.id}` });
  await captureState(page, 'no-access-club', 'Members only');
  await page.goto(buildClockPath(tournament));
  await captureState(page, 'no-access-clock', 'Not available');
});

test('recovery from a rendering error', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const tournament = await createTournament(club);
  await database.doc(`tournaments/${tournament.id}`).update({ levels: null });
  const page = await apps.openPhone(organiser, { path: buildClockPath(tournament) });
  await captureState(page, 'recovery', 'Start again');
});
