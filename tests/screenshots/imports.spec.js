import { createClub } from '../support/fixtures.js';
import { joinRows, pasteCells, RESULT_ROWS, uploadFile } from '../support/importPage.js';
import { captureScreenshots } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

const SEASON_TEXT = `Autumn league,,Week 1,,Week 2,,Week 3,,Week 4,
Name,Total,Place,Points,Place,Points,Place,Points,Place,Points
Maya,150,1,50,2,40,3,20,2,40
Priya,130,2,40,1,50,,0,1,50
Dave,70,3,30,4,20,2,30,,0
David,35,,0,,0,,0,3,35
Renée,110,4,20,3,30,1,40,4,20
André,40,5,10,5,10,4,10,5,10`;

const DOUBTFUL_TEXT = `Date,Player,Position,Buy-in,Rebuy,Notes
05/06/2026,Maya,1,$20,0,
05/06/2026,Priya,2,$20,20,Late
05/06/2026,Renée,33,$20,0,
05/06/2026,André,4,$20,0,`;

async function openImportPage(apps) {
  const { club, organiser } = await createClub();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/import` });
  async function captureState(name, visibleText) {
    await expect(page.getByText(visibleText).first()).toBeVisible();
    await captureScreenshots(page, `console/import-${name}`, { fullPage: true });
  }
  return { page, captureState };
}

test('import: questions and refusals', async ({ apps }) => {
  const { page, captureState } = await openImportPage(apps);
  const cancelImport = () => page.getByRole('button', { name: 'Cancel' }).click();
  await captureState('empty', 'Choose a file');
  await pasteCells(page, DOUBTFUL_TEXT);
  await page.getByText('An amount').click();
  await captureState('questions', 'day first or month first');
  await cancelImport();
  await uploadFile(page, 'results.csv', joinRows([...RESULT_ROWS, ['soon', '', 'Bo', 1, 1]]));
  await captureState('errors', 'Nothing was imported');
  await cancelImport();
  await uploadFile(page, 'totals.csv', 'Name,Played,Wins,Points\nMaya,9,3,71\nPriya,8,1,55');
  await captureState('unreadable', 'No nightly results found');
});

test('import: guests', async ({ apps }) => {
  const { club, organiser } = await createClub();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/members` });
  await page.getByText('Guests', { exact: true }).click();
  await page.getByRole('button', { name: 'Add guests' }).click();
  await page.getByLabel('Names').fill('Dave\nDavid\nMaya\nUncle Rob');
  await expect(page.getByText('Already in the club')).toBeVisible();
  await captureScreenshots(page, 'console/guests-add');
  await page.getByRole('button', { name: 'Add 3 guests' }).click();
  await page.getByRole('button', { name: 'More for Dave' }).click();
  await expect(page.getByRole('menuitem', { name: 'Delete' })).toBeVisible();
  await captureScreenshots(page, 'console/guests-menu');
  await page.getByRole('menuitem', { name: 'Merge into another guest' }).click();
  await expect(page.getByRole('button', { name: 'Merge guests' })).toBeVisible();
  await captureScreenshots(page, 'console/guests-merge');
});

test('import: a season', async ({ apps }) => {
  const { page, captureState } = await openImportPage(apps);
  await uploadFile(page, 'Autumn league.csv', SEASON_TEXT);
  await page.getByLabel('Week 1').fill('2026-09-04');
  await page.getByRole('button', { name: 'Every week' }).click();
  await page.getByLabel('League', { exact: true }).selectOption('A new league');
  await page.getByLabel('Name', { exact: true }).fill('Autumn');
  await page.getByRole('button', { name: /^4 Sep 2026/ }).click();
  await captureState('preview', 'This rule matches');
  await page.getByRole('button', { name: 'Import 4 tournaments' }).click();
  await captureState('done', 'Imported 4 tournaments');
  await pasteCells(page, 'Date,1st,2nd\n2026-09-04,Priya,Maya\n2026-09-11,Maya,Dave');
  await captureState('changed', 'Already in your club');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureState('narrow', 'Already in your club');
});
