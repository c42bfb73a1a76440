import { getButton, getStatTile } from '../support/controlPage.js';
import { createClub, findDocuments } from '../support/fixtures.js';
import { createStructure } from '../support/planning.js';
import { storeLeague } from '../support/results.js';
import { expect, test } from '../support/test.js';
import { waitForTotals } from '../support/totals.js';
import { createFinishedTournament, sendCommand } from '../support/tournaments.js';

async function submitTournament(page, { title, buyIn }) {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Buy-in', { exact: true }).fill(buyIn);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
}

/** Maya wins at £20, then Tom at £12.50. `correctSecondResult` gives that win to Priya. */
async function playTwoTournaments() {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const [maya, priya, tom] = members;
  const league = await storeLeague(club);
  const options = { organiser, leagueId: league.id };
  await createFinishedTournament(club, { ...options, players: members, buyInAmount: 2000 });
  const players = [tom, priya, maya];
  const second = await createFinishedTournament(club, { ...options, players, buyInAmount: 1250 });
  await waitForTotals(club);
  const correctSecondResult = () =>
    sendCommand(second, organiser, {
      type: 'correctResults',
      rankedPlayerIds: [priya.id, tom.id, maya.id],
      buyInsByPlayerId: { [priya.id]: 2 },
    });
  return { club, organiser, correctSecondResult };
}

test('an organiser starts a league', async ({ apps }) => {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/leagues` });
  await getButton(page, 'New league').click();
  await page.getByLabel('Name').fill('Winter League');
  await getButton(page, 'Save league').click();
  await expect(page.getByRole('article', { name: 'Winter League' })).toContainText('In season');
});

test('a duplicated tournament stays in its league', async ({ apps }) => {
  const { club, organiser } = await createClub();
  await createStructure(club);
  const league = await storeLeague(club);
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/tournaments/new` });
  await submitTournament(page, { title: 'Night One', buyIn: '20' });
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Duplicate a week later' }).click();
  await submitTournament(page, { title: 'Night Two', buyIn: '12,50' });
  expect(await findDocuments('tournaments', { clubId: club.id, title: 'Night Two' })).toMatchObject(
    [{ leagueId: league.id, buyInAmount: 1250 }],
  );
});

test('open standings follow a correction', async ({ apps }) => {
  const { club, organiser, correctSecondResult } = await playTwoTournaments();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/standings` });
  const rows = page.getByRole('table', { name: 'Standings' }).locator('tbody tr');
  // 1st, 2nd and 3rd score 11, 8 and 6.
  await expect(rows).toHaveText([/Maya.*17\.0$/, /Tom.*17\.0$/, /Priya.*16\.0$/]);
  await correctSecondResult();
  await expect(rows).toHaveText([/Priya.*19\.0$/, /Maya.*17\.0$/, /Tom.*14\.0$/]);
});

test("the overview adds up a season's corrected buy-ins", async ({ apps }) => {
  const { club, organiser, correctSecondResult } = await playTwoTournaments();
  await correctSecondResult();
  await waitForTotals(club);
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}` });
  // Three buy-ins of £20 and four of £12.50.
  await expect(getStatTile(page, 'Recorded')).toContainText('£110');
  await expect(getStatTile(page, 'Entrants')).toHaveText('Entrants6 about 3 a night');
  await page.getByText('Players', { exact: true }).click();
  await expect(page.getByRole('row', { name: /Priya/ }).getByRole('cell').last()).toHaveText(
    '£45.00',
  );
});

test('closing a season crowns its champion on the phone', async ({ apps }) => {
  const { club, organiser } = await playTwoTournaments();
  const phone = await apps.openPhone(organiser, { path: `/clubs/${club.id}/standings` });
  await expect(phone.getByText('2 tournaments')).toBeVisible();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/leagues` });
  await getButton(page, 'Close season').click();
  await getButton(page.getByRole('dialog'), 'Close season').click();
  await expect(phone.getByText("You're the champion")).toBeVisible();
});
