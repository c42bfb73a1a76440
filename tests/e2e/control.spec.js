import { getButton, openControlPage, recordKnockouts } from '../support/controlPage.js';
import { createClub, findDocuments, readDocument } from '../support/fixtures.js';
import { createNetworkLink } from '../support/tcpProxy.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament } from '../support/tournaments.js';

async function openRunningTournament(apps, options) {
  const { club, members, organiser } = await createClub({ memberCount: 5 });
  const tournament = await createRunningTournament(club, { organiser, players: members });
  const page = await openControlPage(apps, organiser, tournament, options);
  const readRegistration = (name) => {
    const { id } = members.find(({ displayName }) => displayName === name);
    return readDocument(`registrations/${tournament.id}_${id}`);
  };
  return { page, tournament, readRegistration };
}

async function listEventTypes(tournament) {
  const events = await findDocuments('tournamentEvents', { tournamentId: tournament.id });
  return events.sort((first, second) => first.createdAt - second.createdAt).map(({ type }) => type);
}

function waitForOfflineCopy(page) {
  return page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      localStorage.getItem('persist:feltnight-queries')?.includes('startTournament'),
  );
}

test('dragging a player onto a taken seat swaps the two', async ({ apps }) => {
  const { page, readRegistration } = await openRunningTournament(apps);
  const { seatNo } = await readRegistration('Priya');

  await getButton(page, /seat \d: Tom$/).dragTo(getButton(page, /seat \d: Priya$/), { steps: 5 });

  await expect.poll(() => readRegistration('Tom')).toMatchObject({ seatNo });
});

test('a knockout works with the keyboard alone', async ({ apps }) => {
  const { page, readRegistration } = await openRunningTournament(apps);

  await page.keyboard.type('ktom\n');
  await expect(getButton(page, 'Out in 5th')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect.poll(() => readRegistration('Tom')).toMatchObject({ finishPosition: 5 });
});

test.describe('a knockout queued offline', () => {
  async function queueKnockout(apps) {
    const fixture = await openRunningTournament(apps, { serviceWorkers: 'allow' });
    await waitForOfflineCopy(fixture.page);
    await fixture.page.context().setOffline(true);
    await recordKnockouts(fixture.page, ['Tom']);
    return fixture;
  }

  test('survives a reload', async ({ apps }) => {
    const { page, readRegistration } = await queueKnockout(apps);

    await page.reload();
    await expect(page.getByText('1 action waiting to be sent')).toBeVisible();
    await page.context().setOffline(false);

    await expect.poll(() => readRegistration('Tom')).toMatchObject({ finishPosition: 5 });
  });

  test("is sent once, before a second tab's rebuy", async ({ apps }) => {
    const { page, tournament } = await queueKnockout(apps);
    const secondTab = await page.context().newPage();
    await secondTab.goto(page.url());
    await getButton(secondTab, 'Rebuy for Tom').click();
    await expect(page.getByText('2 actions waiting to be sent')).toBeVisible();

    await page.context().setOffline(false);

    for (const tab of [page, secondTab]) await expect(getButton(tab, 'Pause')).toBeEnabled();
    expect(await listEventTypes(tournament)).toEqual([
      'startTournament',
      'recordKnockout',
      'addRebuy',
    ]);
  });
});

test('a knockout waits out a failure that the browser does not report', async ({ apps }) => {
  const link = await createNetworkLink();
  const { page, readRegistration } = await openRunningTournament(apps, {
    portOverrides: link.portOverrides,
  });

  link.closeConnections();
  await recordKnockouts(page, ['Tom']);
  await expect(page.getByText('1 action waiting to be sent')).toBeVisible();
  link.restoreConnections();

  await expect.poll(() => readRegistration('Tom')).toMatchObject({ finishPosition: 5 });
  await expect(getButton(page, 'Pause')).toBeEnabled();
});
