import { listViolations } from '../support/accessibility.js';
import { resolveClock } from '@feltnight/domain/clock';
import {
  buildClockPath,
  buildDisplayPath,
  getVisibleText,
  readRemainingSec,
} from '../support/clock.js';
import { createClub } from '../support/fixtures.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament, sendCommand } from '../support/tournaments.js';

const RECONNECTING_TEXT = 'Reconnecting… The clock may be out of date.';

async function startTournament({ memberCount = 2, ...overrides } = {}) {
  const { club, members, organiser } = await createClub({ memberCount });
  const options = { organiser, players: members, ...overrides };
  return { tournament: await createRunningTournament(club, options), organiser };
}

async function openClock(apps, { tournament, organiser }, options) {
  const phone = await apps.openPhone(organiser, { path: buildClockPath(tournament), ...options });
  await expect(phone.getByRole('timer')).toBeVisible();
  return phone;
}

test('the countdown is right on a phone whose time is 10 minutes fast', async ({ apps }) => {
  const scenario = await startTournament();
  const phone = await openClock(apps, scenario, {
    preparePage: (page) => page.clock.setSystemTime(Date.now() + 600_000),
  });

  async function measureErrorSec() {
    const shownSec = await readRemainingSec(phone);
    return Math.abs(shownSec - resolveClock(scenario.tournament, Date.now()).remainingSec);
  }
  await expect.poll(measureErrorSec).toBeLessThanOrEqual(1);
});

for (const [description, failureName] of [
  ['closed', 'closeConnections'],
  ['silently dropped', 'dropConnections'],
]) {
  test(`the phone reports a ${description} connection and recovers without a tap`, async ({
    apps,
  }) => {
    const scenario = await startTournament();
    const link = await createNetworkLink();
    const phone = await openClock(apps, scenario, { portOverrides: link.portOverrides });
    const notice = getVisibleText(phone, RECONNECTING_TEXT);
    await expect(notice).toBeHidden();

    link[failureName]();
    await expect(notice).toBeVisible();
    const remainingSec = await readRemainingSec(phone);
    await expect.poll(() => readRemainingSec(phone)).toBeLessThan(remainingSec);

    await sendCommand(scenario.tournament, scenario.organiser, { type: 'pauseClock' });
    link.restoreConnections();
    await expect(getVisibleText(phone, 'Paused')).toBeVisible();
    await expect(notice).toBeHidden();
  });
}

test('the seating chart pages from the own table to the other', async ({ apps }) => {
  const phone = await openClock(apps, await startTournament({ memberCount: 4, seatsPerTable: 3 }));
  const ownSeat = phone.getByLabel(/^Seat \d: You$/);
  const nextButton = phone.getByRole('button', { name: 'Next table' });
  await nextButton.scrollIntoViewIfNeeded();
  await expect(ownSeat).toBeInViewport();

  await nextButton.click();

  await expect(ownSeat).not.toBeInViewport();
  await expect(phone.getByRole('heading', { name: /^Table \d$/ }).last()).toBeInViewport();
});

test('the TV display has no accessibility violations', async ({ apps }) => {
  const { tournament, organiser } = await startTournament();
  const path = buildDisplayPath(tournament);
  const tv = await apps.openConsole(organiser, { path, colorScheme: 'light' });
  await expect(tv.getByRole('region', { name: 'Seat draw' })).toBeVisible();

  expect(await listViolations(tv)).toEqual([]);
});
