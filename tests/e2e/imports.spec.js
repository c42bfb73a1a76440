import { readFile } from 'node:fs/promises';
import writeWorkbook from 'write-excel-file/node';
import { createClub } from '../support/fixtures.js';
import { joinRows, pasteCells, RESULT_ROWS, uploadFile } from '../support/importPage.js';
import { listScores } from '../support/results.js';
import { expect, test } from '../support/test.js';

const EXPECTED_STANDINGS = ['Renée 19', 'André 17', 'Maya 8'];

async function openImportPage(apps) {
  const { club, organiser } = await createClub();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/import` });
  return { club, page, readStandings: () => listScores(club) };
}

async function confirmImport(page) {
  await page.getByRole('button', { name: 'Import 2 tournaments' }).click();
  await expect(page.getByText('Imported 2 tournaments.')).toBeVisible();
}

async function openImportedClub(apps) {
  const fixture = await openImportPage(apps);
  await uploadFile(fixture.page, 'results.csv', joinRows(RESULT_ROWS));
  await confirmImport(fixture.page);
  await expect.poll(fixture.readStandings).toEqual(EXPECTED_STANDINGS);
  return fixture;
}

function buildWorkbook() {
  const convertCell = (cell) =>
    /^2026/.test(cell) ? { value: new Date(cell), format: 'dd/mm/yyyy' } : cell;
  return writeWorkbook(RESULT_ROWS.map((row) => row.map(convertCell))).toBuffer();
}

const FILE_BUILDERS = {
  'windows-1252.csv': () =>
    Buffer.from(`Thursday league;;;;\r\n${joinRows(RESULT_ROWS, ';')}`, 'latin1'),
  'utf-16.txt': () => Buffer.from(`\ufeff${joinRows(RESULT_ROWS, '\t')}`, 'utf16le'),
  'workbook.xlsx': buildWorkbook,
};

for (const [fileName, buildFile] of Object.entries(FILE_BUILDERS)) {
  test(`${fileName} previews the standings`, async ({ apps }) => {
    const { page } = await openImportPage(apps);
    await uploadFile(page, fileName, await buildFile());
    await page.getByRole('radiogroup', { name: 'View' }).getByText('Standings').click();
    await expect(page.getByRole('table', { name: 'Standings' })).toContainText(
      /Renée.*19\.0.*André.*17\.0.*Maya.*8\.0/,
    );
  });
}

test('a file that is not a workbook is refused with advice', async ({ apps }) => {
  const { page } = await openImportPage(apps);
  await uploadFile(page, 'results.xlsx', joinRows(RESULT_ROWS));
  await expect(page.getByRole('alert')).toContainText("results.xlsx can't be read");
});

test('a file is not imported twice', async ({ apps }) => {
  const { page } = await openImportedClub(apps);
  await uploadFile(page, 'results.csv', joinRows(RESULT_ROWS));
  await expect(page.getByText('Already imported')).toBeVisible();
});

test('an undone import leaves the standings', async ({ apps }) => {
  const { page, readStandings } = await openImportedClub(apps);
  await page.getByRole('button', { name: 'Undo results.csv' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect.poll(readStandings).toEqual([]);
});

test('a changed night replaces the stored one', async ({ apps }) => {
  const { page, readStandings } = await openImportedClub(apps);
  await pasteCells(page, 'Date,1st,2nd\n2026-05-22,Renée,André');
  await page.getByLabel('22 May 2026 · Poker night').selectOption('Replace with the file');
  await page.getByRole('button', { name: 'Import 1 tournament' }).click();
  await expect.poll(readStandings).toEqual(['Renée 22', 'André 14', 'Maya 8']);
});

test('the next import remembers who a name was matched to', async ({ apps }) => {
  const { page } = await openImportPage(apps);
  const match = page.getByRole('combobox', { name: 'Match for Renée' });
  await uploadFile(page, 'results.csv', joinRows(RESULT_ROWS));
  await match.click();
  await page.getByRole('option', { name: 'Priya (member)' }).click();
  await confirmImport(page);
  await pasteCells(page, 'Date,1st,2nd\n2026-05-29,Renée,André');
  await expect(match).toHaveValue('Priya (member)');
});

test("one club's export gives another club the same standings", async ({ apps }) => {
  const source = await openImportedClub(apps);
  const download = source.page.waitForEvent('download');
  await source.page.getByRole('button', { name: 'Export results' }).click();

  const target = await openImportPage(apps);
  await uploadFile(target.page, 'export.csv', await readFile(await (await download).path()));
  await confirmImport(target.page);
  await expect.poll(target.readStandings).toEqual(EXPECTED_STANDINGS);
});
