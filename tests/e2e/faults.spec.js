import { indexLevels } from '@feltnight/domain/clock';
import { buildLevel } from '@feltnight/domain/testing/builders.js';
import { buildClockPath, getVisibleText, readRemainingSec } from '../support/clock.js';
import { createClient } from '../support/clients.js';
import { getButton, getStatTile, openControlPage } from '../support/controlPage.js';
import { createClub, storeDocument } from '../support/fixtures.js';
import { database } from '../support/stack.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament, readTournament } from '../support/tournaments.js';

const LEVELS = indexLevels(
  [50, 100, 200, 400].map((bigBlind) => buildLevel({ smallBlind: bigBlind / 2, bigBlind })),
);
const TWO_AND_A_HALF_LEVELS_MS = 2.5 * LEVELS[0].durationMin * 60_000;

async function startTournament() {
  const { club, members, organiser } = await createClub({ memberCount: 3 });
  const options = { organiser, players: members, levels: LEVELS };
  return { tournament: await createRunningTournament(club, options), members, organiser };
}

async function openScreens(apps, { tournament, members, organiser }) {
  const [controlPage, phone] = await Promise.all([
    openControlPage(apps, organiser, tournament),
    apps.openPhone(members[1], { path: buildClockPath(tournament) }),
  ]);
  await expect(getVisibleText(phone, '3/3')).toBeVisible();
  return [controlPage, phone];
}

// Only an update schedules a level task, so a new document stays on its stored level.
async function storeWithoutLevelTask(tournament) {
  await database.doc(`tournaments/${tournament.id}`).delete();
  await storeDocument('tournaments', tournament);
}

test('the screens agree on a pause after the server missed two level changes', async ({ apps }) => {
  const scenario = await startTournament();
  const levelStartedAt = Date.now() - TWO_AND_A_HALF_LEVELS_MS;
  await storeWithoutLevelTask({ ...scenario.tournament, levelStartedAt });
  const [controlPage, phone] = await openScreens(apps, scenario);
  await expect(getVisibleText(phone, 'Level 3')).toBeVisible();
  expect(await readTournament(scenario.tournament)).toMatchObject({ currentLevel: 0 });

  await getButton(controlPage, 'Pause').click();

  await expect(getVisibleText(phone, 'Paused')).toBeVisible();
  const { currentLevel, pausedRemainingSec } = await readTournament(scenario.tournament);
  expect(currentLevel).toBe(2);
  for (const page of [phone, controlPage]) {
    await expect.poll(() => readRemainingSec(page)).toBe(pausedRemainingSec);
  }
});

test('a player who deletes their account stays in the tournament as Former player', async ({
  apps,
}) => {
  const scenario = await startTournament();
  const [controlPage, phone] = await openScreens(apps, scenario);

  const api = await createClient(scenario.members[2]);
  await api.deleteAccount();

  await expect(getVisibleText(phone, 'Former player')).toBeVisible();
  await getButton(controlPage, 'Knock out Former player').click();
  await expect(getStatTile(controlPage, 'Players')).toContainText('2/3');
  await expect(getVisibleText(phone, '2/3')).toBeVisible();
});

test('the phone opens the clock when every stored slice is truncated', async ({ apps }) => {
  const { tournament, members } = await startTournament();
  const phone = await apps.openPhone(members[1], { path: buildClockPath(tournament) });
  await expect(phone.getByRole('timer')).toBeVisible();
  await phone.addInitScript(() => {
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('persist:'))
      .forEach(([key, value]) => localStorage.setItem(key, value.slice(0, value.length / 2)));
  });

  await phone.reload();

  await expect(getVisibleText(phone, '3/3')).toBeVisible();
});
