import { HOST } from '../../dev/settings.js';
import { restoreReleasedClub } from '../released/restoreReleasedClub.js';
import { buildTournamentPath } from '../support/controlPage.js';
import { findDocuments } from '../support/fixtures.js';
import { ports } from '../support/stack.js';
import { expect, test } from '../support/test.js';

/** Replaces the app's local storage with `storage` at the next page load. The sign-in stays. */
function installStorage(page, storage) {
  return page.addInitScript((values) => {
    Object.keys(localStorage)
      .filter((key) => !key.startsWith('firebase:'))
      .forEach((key) => localStorage.removeItem(key));
    Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
  }, storage);
}

function blockBackend(page) {
  const backendHosts = [ports.firestore, ports.functions].map((port) => `${HOST}:${port}`);
  return page.route(
    (url) => backendHosts.includes(url.host),
    (route) => route.abort(),
  );
}

function findVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('the phone opens each cached screen without the server', async ({ apps }) => {
  const { players, phoneStorage } = await restoreReleasedClub();
  const phone = await apps.openPhone(players.Priya);
  await installStorage(phone, phoneStorage);
  await blockBackend(phone);
  await phone.reload();

  await expect(findVisibleText(phone, /5\/7 left/)).toBeVisible();
  await phone.getByRole('button', { name: /^Harbour Poker Club/ }).click();
  for (const [tabName, text] of [
    ['Upcoming', 'Heads-up Special'],
    ['Standings', 'Uncle Rob'],
    ['Chat', 'I will bring the chips'],
    ['History', 'Opening Night'],
  ]) {
    await phone.getByRole('tab', { name: tabName }).click();
    await expect(findVisibleText(phone, text)).toBeVisible();
  }
});

test('the console opens Run night and its queue without the server', async ({ apps }) => {
  const { players, tournaments, consoleStorage } = await restoreReleasedClub();
  const page = await apps.openConsole(players.Maya);
  await installStorage(page, consoleStorage);
  await blockBackend(page);
  await page.goto(buildTournamentPath(tournaments['Friday Deepstack'], 'run'));

  await expect(findVisibleText(page, '3 actions waiting to be sent')).toBeVisible();
  await expect(findVisibleText(page, /Uncle Rob is out in 5th/)).toBeVisible();
});

test("the console sends its stored queue's commands in order", async ({ apps }) => {
  const { players, tournaments, consoleStorage } = await restoreReleasedClub();
  const tournament = tournaments['Friday Deepstack'];
  const page = await apps.openConsole(players.Maya);
  await installStorage(page, consoleStorage);
  await page.goto(buildTournamentPath(tournament, 'run'));

  await expect
    .poll(() => findDocuments('registrations', { tournamentId: tournament.id }))
    .toEqual(
      expect.arrayContaining([
        expect.objectContaining({ displayName: 'Freya', status: 'playing', buyIns: 2 }),
        expect.objectContaining({ displayName: 'Uncle Rob', finishPosition: 5 }),
      ]),
    );
});
