import { PAIR_DISPLAY } from '@feltnight/api/operations';
import { resolveClock } from '@feltnight/domain/clock';
import { setPageVisibility } from '../support/chat.js';
import { createClient } from '../support/clients.js';
import { buildClockPath, getVisibleText } from '../support/clock.js';
import { openUnpairedTv } from '../support/displays.js';
import { createClub, createTournament } from '../support/fixtures.js';
import { database } from '../support/stack.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament, sendCommand } from '../support/tournaments.js';

// The limits are exact in the tests of `state/`. Here they allow for a busy machine.
const ALLOWANCE_MS = 5000;
const DETECTION_LIMIT = { timeout: 15_000 + ALLOWANCE_MS };
const RECOVERY_LIMIT = { timeout: 5000 + ALLOWANCE_MS };
const CORRECTION_LIMIT = { timeout: 60_000 + ALLOWANCE_MS };

async function openClock(apps, options) {
  const { club, members, organiser } = await createClub();
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const link = await createNetworkLink();
  const phone = await apps.openPhone(members[1], {
    path: buildClockPath(tournament),
    portOverrides: link.portOverrides,
    ...options,
  });
  await expect(getVisibleText(phone, '2/2').first()).toBeVisible();
  const pauseClock = () => sendCommand(tournament, organiser, { type: 'pauseClock' });
  return { club, tournament, link, phone, pauseClock };
}

async function openClockWithMissedPause(apps) {
  const { club, link, phone, pauseClock } = await openClock(apps);
  const discardedChunks = link.discardResponses(/documentChange/);
  await pauseClock();
  // Updates arrive in order, so this one marks the end of the pause's.
  await database.doc(`clubs/${club.id}`).update({ town: 'Marker' });
  await expect.poll(() => discardedChunks.join()).toContain('Marker');
  link.restoreConnections();
  await expect(getVisibleText(phone, 'Paused')).toBeHidden();
  return phone;
}

for (const [description, failureName] of [
  ['closed', 'closeConnections'],
  ['silently dropped', 'dropConnections'],
]) {
  test(`the phone disables Register while its connection is ${description}`, async ({ apps }) => {
    const { club, organiser } = await createClub({ memberCount: 1 });
    await createTournament(club, { title: 'Sunday Turbo' });
    const link = await createNetworkLink();
    const { portOverrides } = link;
    const phone = await apps.openPhone(organiser, { path: `/clubs/${club.id}`, portOverrides });
    const registerButton = phone.getByRole('button', { name: 'Register for Sunday Turbo' });
    await expect(registerButton).toBeEnabled();

    link[failureName]();
    await expect(getVisibleText(phone, 'Offline')).toBeVisible(DETECTION_LIMIT);
    await expect(registerButton).toBeDisabled();

    await createTournament(club, { title: 'Monday Deepstack' });
    link.restoreConnections();
    await expect(getVisibleText(phone, 'Monday Deepstack')).toBeVisible(RECOVERY_LIMIT);
    await expect(registerButton).toBeEnabled(RECOVERY_LIMIT);
  });
}

test('the console disables Send while the server is unreachable', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const link = await createNetworkLink();
  const page = await apps.openConsole(organiser, {
    path: `/clubs/${club.id}/messages`,
    portOverrides: link.portOverrides,
  });
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await page.getByLabel('Message', { exact: true }).fill('Hello');

  link.dropConnections();
  await expect(getVisibleText(page, 'Offline')).toBeVisible(DETECTION_LIMIT);
  await expect(sendButton).toBeDisabled();

  link.restoreConnections();
  await expect(sendButton).toBeEnabled(RECOVERY_LIMIT);
});

test('a paired TV reports an outage and recovers', async ({ apps }) => {
  const { club, members, organiser } = await createClub();
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const link = await createNetworkLink();
  const { tv, code } = await openUnpairedTv(apps, { portOverrides: link.portOverrides });
  const api = await createClient(organiser);
  await api.executeOperation(PAIR_DISPLAY, { clubId: club.id, tournamentId: tournament.id, code });
  await expect(tv.getByRole('timer')).toBeVisible();

  link.dropConnections();
  await expect(tv.getByText(/^Reconnecting/)).toBeVisible(DETECTION_LIMIT);

  link.restoreConnections();
  await expect(tv.getByText(/^Reconnecting/)).toBeHidden(RECOVERY_LIMIT);
});

test('a pause arrives in about one round trip of 4 s', async ({ apps }) => {
  const { link, phone, pauseClock } = await openClock(apps);
  link.setRoundTripMs(4000);
  for (let count = 0; count < 3; count += 1) {
    await phone.waitForResponse((response) => new URL(response.url()).pathname === '/');
  }

  await pauseClock();

  await expect(getVisibleText(phone, 'Paused')).toBeVisible({ timeout: 4000 + ALLOWANCE_MS });
  await expect(getVisibleText(phone, 'Offline')).toBeHidden();
});

test('a missed pause is corrected within 60 s', async ({ apps }) => {
  const phone = await openClockWithMissedPause(apps);
  await expect(getVisibleText(phone, 'Paused')).toBeVisible(CORRECTION_LIMIT);
});

test('a missed pause is corrected on return to the foreground', async ({ apps }) => {
  const phone = await openClockWithMissedPause(apps);
  await setPageVisibility(phone, 'hidden');
  await setPageVisibility(phone, 'visible');
  await expect(getVisibleText(phone, 'Paused')).toBeVisible(RECOVERY_LIMIT);
});

test("a removed member's open screen says so", async ({ apps }) => {
  const { club, members } = await createClub();
  const phone = await apps.openPhone(members[1], { path: `/clubs/${club.id}/chat` });
  await expect(phone.getByText('No messages yet')).toBeVisible();

  await database.doc(`memberships/${club.id}_${members[1].id}`).update({ status: 'removed' });

  await expect(phone.getByRole('heading', { name: "You're no longer a member" })).toBeVisible();
});

test('the first countdown is right on a phone whose time is 7 minutes fast', async ({ apps }) => {
  function recordFirstCountdown() {
    new MutationObserver(() => {
      globalThis.firstCountdown ??= document.querySelector('[role=timer]')?.textContent;
    }).observe(document, { childList: true, subtree: true });
  }
  const { phone, tournament } = await openClock(apps, {
    async preparePage(page) {
      await page.clock.setSystemTime(Date.now() + 7 * 60_000);
      await page.addInitScript(recordFirstCountdown);
    },
  });

  const [minutes] = (await phone.evaluate(() => globalThis.firstCountdown)).split(':');
  const expectedMinutes = resolveClock(tournament, Date.now()).remainingSec / 60;
  expect(Math.abs(minutes - expectedMinutes)).toBeLessThan(2);
});

test('a link with a malformed id opens an explanation', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const phone = await apps.openPhone(organiser, { path: `/clubs/${club.id}/tournaments/a%2Fb` });
  await expect(phone.getByText('Not available')).toBeVisible();
});
