import { MINUTE_MS } from '@feltnight/domain/common';
import { buildDemoUser } from '../../dev/demo/demoClubs.js';
import { DEMO_PASSWORD } from '../../dev/demo/logins.js';
import { seedDemoData } from '../../dev/demo/seedDemoData.js';
import { buildClockPath, buildDisplayPath } from '../support/clock.js';
import { buildTournamentPath, openControlPage } from '../support/controlPage.js';
import { findDocuments, storeDocument } from '../support/fixtures.js';
import { captureScreenshots } from '../support/screenshots.js';
import { services } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import { sendCommand } from '../support/tournaments.js';

const CLUB_ID = 'riverside';
const TV_VIEWPORT = { width: 1440, height: 900 };

const buildLogin = (displayName) => ({ ...buildDemoUser(displayName), password: DEMO_PASSWORD });

// The TV shows recent seat changes instead of the league table.
async function backdateEvents({ id: tournamentId }) {
  for (const event of await findDocuments('tournamentEvents', { tournamentId })) {
    const createdAt = event.createdAt - 10 * MINUTE_MS;
    await storeDocument('tournamentEvents', { ...event, createdAt });
  }
}

async function findBestLeagueTournament(playerId) {
  const filters = { leagueId: 'riverside-premier', state: 'finished' };
  const getPosition = ({ results }) =>
    results.find((result) => result.playerId === playerId).finishPosition;
  const tournaments = await findDocuments('tournaments', filters);
  return tournaments.sort((first, second) => getPosition(first) - getPosition(second))[0];
}

async function captureWithText(page, name, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshots(page, `demo/${name}`);
}

test("the README's pictures", async ({ apps }) => {
  await seedDemoData(services);
  const [running] = await findDocuments('tournaments', { clubId: CLUB_ID, state: 'running' });
  await sendCommand(running, buildLogin('Tom'), { type: 'drawSeats' });
  await backdateEvents(running);
  const finished = await findBestLeagueTournament('maya');

  const phone = await apps.openPhone(buildLogin('Maya'), { reducedMotion: 'reduce' });
  await expect(phone.getByText("You're in").first()).toBeVisible();
  await captureWithText(phone, 'home', '14/18 left');
  await phone.goto(buildClockPath(running));
  await captureWithText(phone, 'clock', 'Your seat');
  await phone.goto(buildTournamentPath(finished, 'results'));
  await captureWithText(phone, 'results', 'in league');
  await phone.goto(`/clubs/${CLUB_ID}/standings`);
  await captureWithText(phone, 'standings', 'You ·');

  const page = await openControlPage(apps, buildLogin('Tom'), running);
  await captureWithText(page, 'run-night', 'is out in 15th');
  await page.setViewportSize(TV_VIEWPORT);
  await page.goto(buildDisplayPath(running));
  await page.getByRole('timer').click();
  await expect(page.getByRole('main')).toHaveAttribute('data-idle');
  await captureWithText(page, 'tv', 'The league as it stands');
});
