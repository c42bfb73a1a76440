import {
  getButton,
  listTableNames,
  FULL_RULES,
  openControlPage,
  PHONE_CONSOLE_OPTIONS,
  tapKnockout,
} from '../support/controlPage.js';
import { createClub } from '../support/fixtures.js';
import { expect, test } from '../support/test.js';
import { createRunningTournament } from '../support/tournaments.js';

const FULL_INTERSECTION = { ratio: 1 };

async function openRunningTournament(apps, memberCount) {
  const { club, members, organiser } = await createClub({ memberCount });
  const tournament = await createRunningTournament(club, {
    organiser,
    players: members,
    ...FULL_RULES,
  });
  return openControlPage(apps, organiser, tournament, PHONE_CONSOLE_OPTIONS);
}

test('18 players fit at 390 × 844', async ({ apps }) => {
  const page = await openRunningTournament(apps, 18);

  const tiles = page.getByRole('tabpanel').getByRole('button');

  await expect(tiles).toHaveCount(18);
  await expect(tiles.last()).toBeInViewport(FULL_INTERSECTION);
});

test('the clock and Pause stay in view while the tables scroll', async ({ apps }) => {
  const page = await openRunningTournament(apps, 19);
  await page.getByRole('tab', { name: 'Tables' }).tap();

  await page.getByRole('group', { name: 'Table 3' }).scrollIntoViewIfNeeded();

  await expect(page.getByRole('timer')).toBeInViewport(FULL_INTERSECTION);
  await expect(getButton(page, 'Pause')).toBeInViewport(FULL_INTERSECTION);
});

test('a balancing suggestion appears beside Undo', async ({ apps }) => {
  const page = await openRunningTournament(apps, 18);
  const names = await listTableNames(page, 2);

  for (const name of names.slice(0, 2)) await tapKnockout(page, name);

  await expect(getButton(page, 'Review')).toBeInViewport(FULL_INTERSECTION);
  await expect(getButton(page, `Undo: ${names[1]} out in 17th`)).toBeInViewport(FULL_INTERSECTION);
});
