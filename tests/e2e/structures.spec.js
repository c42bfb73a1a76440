import { indexLevels } from '@feltnight/domain/clock';
import { createRange, LIMITS } from '@feltnight/domain/common';
import { buildLevel, buildLevels } from '@feltnight/domain/testing/builders.js';
import { getButton } from '../support/controlPage.js';
import { createClub, readDocument } from '../support/fixtures.js';
import { createStructure } from '../support/planning.js';
import { expect, test } from '../support/test.js';

/** Opens the editor. `saveLevels` saves the structure and returns its stored levels. */
async function openEditor(apps, levels) {
  const { club, organiser } = await createClub({ memberCount: 1 });
  const { id } = await createStructure(club, { levels });
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/structures/${id}` });
  async function saveLevels() {
    await getButton(page, 'Save structure').click();
    await expect(page.getByRole('heading', { name: 'Blind structures' })).toBeVisible();
    return (await readDocument(`blindStructures/${id}`)).levels;
  }
  return { page, saveLevels };
}

const listSmallBlinds = (levels) => levels.map(({ smallBlind }) => smallBlind);

test('a break can be moved with the keyboard', async ({ apps }) => {
  const { page, saveLevels } = await openEditor(apps, buildLevels());
  await getButton(page, 'Move Break 1').press('Space');
  await expect(page.getByText('Break 1 is at row 3.')).toBeAttached();
  await page.keyboard.press('ArrowDown');
  await expect(page.getByText('Break 1 is at row 4.')).toBeAttached();
  await page.keyboard.press('Space');
  expect(listSmallBlinds(await saveLevels())).toEqual([25, 50, 100, 0, 200]);
});

test('a level can be dragged to another row', async ({ apps }) => {
  const { page, saveLevels } = await openEditor(apps, buildLevels());
  await getButton(page, 'Move Level 1').dragTo(getButton(page, 'Move Level 2'), { steps: 8 });
  await expect(page.getByLabel('Level 1 small blind')).toHaveValue('50');
  expect(listSmallBlinds(await saveLevels())).toEqual([50, 25, 0, 100, 200]);
});

test('the last of 100 levels can be edited, and no more added', async ({ apps }) => {
  const levels = createRange(LIMITS.maxLevelCount, 1).map((step) =>
    buildLevel({ smallBlind: step * 1000, bigBlind: step * 2000 }),
  );
  const { page, saveLevels } = await openEditor(apps, indexLevels(levels));
  await page.getByLabel('Level 100 ante').fill('200000');
  await expect(page.getByText('Add level')).toBeDisabled();
  expect((await saveLevels()).at(-1).ante).toBe(200_000);
});
