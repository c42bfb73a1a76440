import { buildTournamentPath, getButton } from '../support/controlPage.js';
import { createClub } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';
import { waitForTotals } from '../support/totals.js';
import { createFinishedTournament, sendCommand } from '../support/tournaments.js';

async function openResultsInBothApps(apps) {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const tournament = await createFinishedTournament(club, { organiser, players: members });
  await waitForTotals(club);
  const path = buildTournamentPath(tournament, 'results');
  const consolePage = await apps.openConsole(organiser, { path });
  const phone = await apps.openPhone(members[2], { path });
  await expect(phone.getByText('You · now 3rd overall')).toBeVisible();
  return { consolePage, phone };
}

test("a correction reaches the phone's results", async ({ apps }) => {
  const { consolePage, phone } = await openResultsInBothApps(apps);

  await getButton(consolePage, 'Correct results').click();
  await getButton(consolePage, 'Move Tom up').click();
  await consolePage.getByLabel('Buy-ins of Tom').fill('3');
  await getButton(consolePage, 'Save correction').click();

  await expect(phone.getByLabel('2nd, Tom, 8.0 points, now 2nd overall · 3 buy-ins')).toBeVisible();
  await expect(phone.getByText('You · now 2nd overall')).toBeVisible();
});

test('reopening leads both apps back to the paused clock', async ({ apps }) => {
  const { consolePage, phone } = await openResultsInBothApps(apps);

  await getButton(consolePage, 'Reopen').click();
  await getButton(consolePage, 'Reopen tournament').click();

  await expect(getButton(consolePage, 'Resume')).toBeVisible();
  await expect(phone.getByText('Paused', { exact: true })).toBeVisible();
});

test('the event log names the organiser who corrected the results', async ({ apps }) => {
  const { club, members, organiser } = await createClub();
  const tournament = await createFinishedTournament(club, { organiser, players: members });
  const rankedPlayerIds = members.toReversed().map(({ id }) => id);
  await sendCommand(tournament, organiser, { type: 'correctResults', rankedPlayerIds });

  const page = await apps.openConsole(organiser, {
    path: buildTournamentPath(tournament, 'results'),
  });

  const events = page.getByRole('list', { name: 'Event log' }).getByRole('listitem');
  await expect(events.first()).toContainText(/Priya.*by Maya/);
});
