import { REGISTER_PLAYER } from '@feltnight/api/operations';
import { createClient } from '../support/clients.js';
import { getButton, getStatTile, recordKnockouts } from '../support/controlPage.js';
import {
  addMember,
  createUser,
  deferClockStop,
  findDocuments,
  readDocument,
} from '../support/fixtures.js';
import { expect, test } from '../support/test.js';

const getLink = (page, name) => page.getByRole('link', { name, exact: true }).first();

async function createClubInConsole(page) {
  await page.getByLabel('Club name').fill('Harbour Hold’em');
  await page.getByRole('combobox', { name: 'Town' }).fill('Bristol');
  await page
    .getByRole('option', { name: /^Bristol/ })
    .first()
    .click();
  await getButton(page, 'Create club').click();
  await expect(page.getByRole('heading', { name: 'First steps' })).toBeVisible();
  const clubId = new URL(page.url()).pathname.split('/')[2];
  deferClockStop(clubId);
  return readDocument(`clubs/${clubId}`);
}

async function createLeagueInConsole(page) {
  await getLink(page, 'Leagues').click();
  await getButton(page, 'New league').click();
  await page.getByLabel('Name').fill('Winter League');
  await getButton(page, 'Save league').click();
  await expect(page.getByRole('article', { name: 'Winter League' })).toBeVisible();
}

async function submitTournament(page, { title, buyIn }) {
  await page.getByLabel('Title').fill(title);
  await page.getByLabel('Buy-in', { exact: true }).fill(buyIn);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: title, level: 1 })).toBeVisible();
}

async function publishTournaments(page) {
  await getLink(page, 'Tournaments').click();
  await getLink(page, 'New tournament').click();
  await page.getByLabel('League').selectOption({ label: 'Winter League' });
  await page.getByLabel('Rebuy stack').fill('10000');
  await submitTournament(page, { title: 'Night One', buyIn: '20' });
  await getButton(page, 'More actions').click();
  await page.getByRole('menuitem', { name: 'Duplicate a week later' }).click();
  await submitTournament(page, { title: 'Night Two', buyIn: '12,50' });
}

async function registerPlayers(club, organiser, players) {
  const api = await createClient(organiser);
  for (const { id: tournamentId } of await findDocuments('tournaments', { clubId: club.id })) {
    for (const { id: playerId } of players) {
      await api.executeOperation(REGISTER_PLAYER, { clubId: club.id, tournamentId, playerId });
    }
  }
}

async function playTournament(page, { title, rebuyName, knockoutNames }) {
  await getLink(page, 'Tournaments').click();
  const row = page.getByRole('listitem').filter({ hasText: title });
  await expect(row).toContainText('3/18 registered');
  await getLink(row, 'Run night').click();
  await getButton(page, 'Start').click();
  await getButton(page, 'Start with 3 players').click();
  await expect(getButton(page, 'Pause')).toBeEnabled();
  if (rebuyName) await getButton(page, `Rebuy for ${rebuyName}`).click();
  await recordKnockouts(page, knockoutNames);
  await getButton(page, 'Knock out and finish').click();
  const readState = async () =>
    (await readDocument(`tournaments/${new URL(page.url()).pathname.split('/')[4]}`)).state;
  await expect.poll(readState).toBe('finished');
}

async function correctSecondTournament(page) {
  await getLink(page, 'Overview').click();
  await getLink(page.getByRole('table'), 'Night Two').click();
  await getButton(page, 'Correct results').click();
  await getButton(page, 'Move Priya up').click();
  await page.getByLabel('Buy-ins of Priya').fill('2');
  await getButton(page, 'Save correction').click();
  await expect(getButton(page, 'Correct results')).toBeVisible();
}

test('a club plans, plays and scores a season', async ({ apps }) => {
  const [maya, priya, tom] = await Promise.all(
    ['Maya', 'Priya', 'Tom'].map((displayName) => createUser({ displayName })),
  );
  const page = await apps.openConsole(maya, { path: '/clubs/new' });
  const club = await createClubInConsole(page);
  await Promise.all([addMember(club, priya), addMember(club, tom)]);
  await createLeagueInConsole(page);
  await publishTournaments(page);

  const phone = await apps.openPhone(priya, { path: `/clubs/${club.id}` });
  await getButton(phone, 'Register for Night One').click();
  await getButton(phone, 'Register for Night Two').click();
  await registerPlayers(club, maya, [maya, tom]);

  await playTournament(page, {
    title: 'Night One',
    rebuyName: 'Tom',
    knockoutNames: ['Tom', 'Priya'],
  });
  await playTournament(page, { title: 'Night Two', knockoutNames: ['Maya', 'Priya'] });
  await correctSecondTournament(page);

  // 1st, 2nd and 3rd score 11, 8 and 6.
  await getLink(page, 'Leagues').click();
  await getLink(page.getByRole('article'), 'Standings').click();
  await expect(page.getByRole('table', { name: 'Standings' }).locator('tbody tr')).toHaveText([
    /Priya.*19\.0$/,
    /Maya.*17\.0$/,
    /Tom.*14\.0$/,
  ]);

  // Four buy-ins of £20 and four of £12.50.
  await getLink(page, 'Overview').click();
  await expect(getStatTile(page, 'Recorded')).toContainText('£130');
  await expect(getStatTile(page, 'Entrants')).toHaveText('Entrants6 about 3 a night');
  await expect(getStatTile(page, 'Rebuys')).toHaveText('Rebuys2');
  await page.getByText('Players', { exact: true }).click();
  await expect(page.getByRole('row', { name: /Priya/ }).getByRole('cell')).toHaveText([
    '2',
    '1',
    '3',
    '£45',
  ]);
});
