import { indexLevels } from '@feltnight/domain/clock';
import { buildLevel } from '@feltnight/domain/testing/builders.js';
import { convertToStoredFields } from '../../../functions/src/common/index.js';
import { buildClockPath, buildDisplayPath, getVisibleText } from '../../support/clock.js';
import { createClub } from '../../support/fixtures.js';
import { database } from '../../support/stack.js';
import { expect, test } from '../../support/test.js';
import { createRunningTournament, readTournament } from '../../support/tournaments.js';

const LEVEL_DURATION_MS = 60_000;
const WAIT_DURATION_MS = 6000;

function createLevels(firstDurationMin) {
  return indexLevels([
    buildLevel({ durationMin: firstDurationMin, smallBlind: 25, bigBlind: 50 }),
    buildLevel({ smallBlind: 50, bigBlind: 100, ante: 100 }),
    buildLevel({ smallBlind: 100, bigBlind: 200, ante: 200 }),
  ]);
}

// The first level starts long, so that it cannot end while the pages load.
async function startTournament() {
  const { club, members, organiser } = await createClub();
  const options = { organiser, players: members, levels: createLevels(20) };
  return { tournament: await createRunningTournament(club, options), members };
}

/** Makes the first level a 1-minute one that ends in WAIT_DURATION_MS. Returns that end. */
async function shortenFirstLevel(tournament) {
  const levelEndsAt = Date.now() + WAIT_DURATION_MS;
  const fields = { levels: createLevels(1), levelStartedAt: levelEndsAt - LEVEL_DURATION_MS };
  await database.doc(`tournaments/${tournament.id}`).update(convertToStoredFields(fields));
  return levelEndsAt;
}

test('the phone and the TV show the next level when a 1-minute level ends', async ({ apps }) => {
  const { tournament, members } = await startTournament();
  const [tv, phone] = await Promise.all([
    apps.openConsole(members[0], { path: buildDisplayPath(tournament) }),
    apps.openPhone(members[1], { path: buildClockPath(tournament) }),
  ]);
  for (const page of [phone, tv]) await expect(getVisibleText(page, 'Level 1')).toBeVisible();

  await shortenFirstLevel(tournament);

  for (const page of [phone, tv]) {
    await expect(getVisibleText(page, 'Level 2')).toBeVisible();
    await expect(getVisibleText(page, '50 / 100')).toBeVisible();
    await expect(getVisibleText(page, 'Ante 100')).toBeVisible();
    await expect(getVisibleText(page, '100 / 200')).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(/^(20:00|19:\d\d)$/);
  }
});

test('the server advances the stored level with no console open', async () => {
  const { tournament } = await startTournament();

  const levelEndsAt = await shortenFirstLevel(tournament);

  await expect
    .poll(() => readTournament(tournament), { timeout: 60_000 })
    .toMatchObject({ currentLevel: 1, levelStartedAt: levelEndsAt });
});
