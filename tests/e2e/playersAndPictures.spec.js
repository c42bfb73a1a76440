import { readFile } from 'node:fs/promises';
import { buildTournamentPath, getButton } from '../support/controlPage.js';
import { createClub, createTournament } from '../support/fixtures.js';
import { readStandings, storeLeague } from '../support/results.js';
import { expect, test } from '../support/test.js';
import { createFinishedTournament } from '../support/tournaments.js';

const PNG_WIDTH_OFFSET = 16;

async function playFirstTournament() {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const league = await storeLeague(club);
  const fields = { leagueId: league.id };
  const tournament = await createFinishedTournament(club, {
    ...fields,
    organiser,
    players: members,
    startsAt: Date.now(),
  });
  await createTournament(club, fields);
  await createTournament(club, { ...fields, state: 'draft' });
  await expect.poll(async () => (await readStandings(club, league))?.tournamentCount).toBe(1);
  return { members, organiser, tournament };
}

test("a member goes from their season on Home to another player's page", async ({ apps }) => {
  const { members } = await playFirstTournament();
  const phone = await apps.openPhone(members[1]);
  await phone.getByText('Night 1 of 2').click();
  await phone.getByRole('button', { name: /^1st, Maya/ }).click();
  await expect(phone.getByLabel('Finished higher: you 0, Maya 1')).toBeVisible();
});

test('the console saves the results as a PNG', async ({ apps }) => {
  const { organiser, tournament } = await playFirstTournament();
  const page = await apps.openConsole(organiser, {
    path: buildTournamentPath(tournament, 'results'),
  });
  await getButton(page, 'Share a picture').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download').click(),
  ]);
  const png = await readFile(await download.path());
  expect(download.suggestedFilename()).toBe('feltnight-friday-deepstack.png');
  expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
});
