import { openUnpairedTv } from '../support/displays.js';
import { createClub } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament, sendCommand } from '../support/tournaments.js';

async function createScenario() {
  const { club, members, organiser } = await createClub({ memberCount: 4 });
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const runPath = `/clubs/${club.id}/tournaments/${tournament.id}/run`;
  return { tournament, members, organiser, runPath };
}

test('journey: a TV follows the night from its pairing until it is unpaired', async ({ apps }) => {
  const { tournament, members, organiser, runPath } = await createScenario();
  const [{ tv, code }, control] = await Promise.all([
    openUnpairedTv(apps),
    apps.openConsole(organiser, { path: runPath }),
  ]);

  await test.step('pair it by its code', async () => {
    await control.getByRole('button', { name: 'Pair a TV' }).click();
    await control.getByLabel('Code on the TV').fill(code.toLowerCase());
    await control.getByRole('button', { name: 'Pair TV' }).click();
    await expect(tv.getByRole('group', { name: 'Players' })).toContainText('4/4');
  });

  await test.step('it announces a knockout', async () => {
    const knockout = { type: 'recordKnockout', playerId: members[2].id, expectedBuyInCount: 1 };
    await sendCommand(tournament, organiser, knockout);
    await expect(tv.getByLabel('Announcement')).toContainText('Tom is out in 4th');
  });

  await test.step('it stays paired after a reload', async () => {
    await tv.reload();
    await expect(tv.getByRole('group', { name: 'Last out' })).toContainText('Tom');
  });

  await test.step('unpair it', async () => {
    await control.getByRole('button', { name: 'Pair a TV' }).click();
    await control.getByRole('button', { name: `Unpair TV ${code}` }).click();
    await expect(tv.getByRole('status', { name: 'TV code' })).not.toHaveText(code);
  });
});

test("a TV in an organiser's browser leaves them signed in", async ({ apps }) => {
  const { organiser, runPath } = await createScenario();
  const control = await apps.openConsole(organiser, { path: runPath });
  const tv = await control.context().newPage();
  await tv.goto(new URL('/tv', control.url()).href);
  const code = await tv.getByRole('status', { name: 'TV code' }).textContent();

  await control.goto(new URL(`/pair/${code}`, control.url()).href);
  await control.getByRole('button', { name: 'Pair TV' }).click();

  await expect(tv.getByRole('timer')).toBeVisible();
});
