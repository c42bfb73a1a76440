import { readFile } from 'node:fs/promises';
import writeWorkbook from 'write-excel-file/node';
import { createClub, findDocuments, readDocument } from '../support/fixtures.js';
import { joinRows, pasteCells, RESULT_ROWS, uploadFile } from '../support/importPage.js';
import { expect, test } from '../support/test.js';

const EXPECTED_STANDINGS = ['Renée 19', 'André 17', 'Maya 8'];

async function openImportPage(apps) {
  const { club, organiser } = await createClub();
  const page = await apps.openConsole(organiser, { path: `/clubs/${club.id}/import` });
  const readStandings = async () =>
    (await readDocument(`standings/${club.id}_all-time`))?.rows.map(
      ({ displayName, points }) => `${displayName} ${points}`,
    );
  return { club, page, readStandings };
}

async function confirmImport(page) {
  await page.getByRole('button', { name: 'Import 2 tournaments' }).click();
  await expect(page.getByText('Imported 2 tournaments.')).toBeVisible();
}

test('every format previews the same standings', async ({ apps }) => {
  const { page } = await openImportPage(apps);
  const convertCell = (cell) =>
    /^2026/.test(cell) ? { value: new Date(cell), format: 'dd/mm/yyyy' } : cell;
  const workbook = await writeWorkbook(RESULT_ROWS.map((row) => row.map(convertCell))).toBuffer();
  const sources = {
    'Windows-1252': () =>
      uploadFile(
        page,
        'a.csv',
        Buffer.from(`Thursday league;;;;\r\n${joinRows(RESULT_ROWS, ';')}`, 'latin1'),
      ),
    'UTF-16': () =>
      uploadFile(page, 'a.txt', Buffer.from(`\ufeff${joinRows(RESULT_ROWS, '\t')}`, 'utf16le')),
    xlsx: () => uploadFile(page, 'a.xlsx', workbook),
    pasted: () => pasteCells(page, joinRows(RESULT_ROWS, '\t')),
  };
  for (const [name, openSource] of Object.entries(sources)) {
    await test.step(name, async () => {
      await openSource();
      await page.getByRole('radiogroup', { name: 'View' }).getByText('Standings').click();
      await expect(page.getByRole('table', { name: 'Standings' })).toContainText(
        /Renée.*19\.0.*André.*17\.0.*Maya.*8\.0/,
      );
      await page.getByRole('button', { name: 'Cancel' }).click();
    });
  }
});

test('an import reaches the standings, is not repeated, and can be undone', async ({ apps }) => {
  const { page, readStandings } = await openImportPage(apps);
  await uploadFile(page, 'results.csv', joinRows(RESULT_ROWS));
  await confirmImport(page);
  await expect.poll(readStandings).toEqual(EXPECTED_STANDINGS);

  await uploadFile(page, 'results.csv', joinRows(RESULT_ROWS));
  await expect(page.getByText('Already imported')).toBeVisible();
  await page.getByRole('button', { name: 'Choose another file' }).click();

  await page.getByRole('button', { name: 'Undo results.csv' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect.poll(readStandings).toEqual([]);
});

test('the organiser changes who a name is matched to', async ({ apps }) => {
  const { page, readStandings } = await openImportPage(apps);
  await uploadFile(page, 'results.csv', joinRows(RESULT_ROWS));
  await page.getByRole('combobox', { name: 'Match for Renée' }).click();
  await page.getByRole('option', { name: 'Priya (member)' }).click();
  await confirmImport(page);
  await expect.poll(readStandings).toContain('Priya 19');
});

test('an ambiguous date asks which day it is', async ({ apps }) => {
  const { page } = await openImportPage(apps);
  await pasteCells(page, 'date,player,position\n05/06/2026,Maya,1\n05/06/2026,Bo,2');
  await page.getByRole('button', { name: '6 May 2026 (month first)' }).click();
  await expect(page.getByText('6 May 2026 · Poker night')).toBeVisible();
});

test('a faulty row is named and nothing is stored', async ({ apps }) => {
  const { club, page } = await openImportPage(apps);
  await uploadFile(
    page,
    'results.csv',
    joinRows([...RESULT_ROWS, ['2026-05-22', 'Summer', 'André', 3, 1]]),
  );
  await expect(page.getByRole('alert')).toContainText(/Row 7.*André is listed twice on 2026-05-22/);
  expect(await findDocuments('tournaments', { clubId: club.id })).toEqual([]);
});

test("one club's export gives another club the same standings", async ({ apps }) => {
  const source = await openImportPage(apps);
  await uploadFile(source.page, 'results.csv', joinRows(RESULT_ROWS));
  await confirmImport(source.page);
  const download = source.page.waitForEvent('download');
  await source.page.getByRole('button', { name: 'Export results' }).click();

  const target = await openImportPage(apps);
  await uploadFile(target.page, 'export.csv', await readFile(await (await download).path()));
  await confirmImport(target.page);
  await expect.poll(target.readStandings).toEqual(EXPECTED_STANDINGS);
});
