import { createClub } from '../support/fixtures.js';
import { joinRows, pasteCells, RESULT_ROWS, uploadFile } from '../support/importPage.js';
import { captureScreenshots } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('import and export', async ({ apps }) => {
  const { club, organiser } = await createClub();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/import` });

  async function captureState(name, visibleText) {
    await expect(page.getByText(visibleText).first()).toBeVisible();
    await captureScreenshots(page, `console/import-${name}`);
  }

  await captureState('empty', 'Choose a file');
  await pasteCells(page, 'date,player,position\n05/06/2026,Maya,1\n05/06/2026,Bo,2');
  await captureState('date-question', 'Which day is');
  await uploadFile(
    page,
    'results.csv',
    joinRows([...RESULT_ROWS, RESULT_ROWS[1], ['soon', '', 'Bo', 1, 1]]),
  );
  await captureState('errors', 'Nothing was imported');
  await uploadFile(page, 'results.csv', joinRows(RESULT_ROWS));
  await captureState('preview', 'Who is who');
  await page.getByRole('button', { name: 'Import 2 tournaments' }).click();
  await captureState('done', 'Imported 2 tournaments');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureState('narrow', 'Earlier imports');
});
