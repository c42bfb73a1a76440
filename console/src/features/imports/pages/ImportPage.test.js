import { FINISH_IMPORT, IMPORT_CHUNK } from '@feltnight/api/operations';
import { createTimeoutError } from '@feltnight/domain/common';
import { buildSheet } from '@feltnight/domain/imports';
import {
  buildOpenLeague,
  buildScoredTournament,
  buildStandings,
} from '@feltnight/domain/testing/buildResults.js';
import { buildClub, START_MS } from '@feltnight/domain/testing/builders.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react';
import userEvent from '@testing-library/user-event';
import { describe, expect, test, vi } from 'vitest';
import { renderConsole } from '../../../../testing/renderConsole.jsx';
import { downloadCsv } from '../downloadCsv.js';
import { readImportFile } from '../files/readImportFile.js';

// jsdom has no workers and no downloads.
vi.mock('../files/readImportFile.js');
vi.mock('../downloadCsv.js');

const SCORED_SEASON = `Name,2026-05-01,2026-05-08,2026-05-15,2026-05-22,Total
Ines,30,20,10,30,90
Kofi,20,30,20,20,90
Wren,10,10,30,12,62`;

async function renderImportPage(queries) {
  const { api } = await renderConsole({
    path: '/clubs/club-1/import',
    api: { executeOperation: vi.fn(async () => ({})) },
    queries: {
      finishedTournaments: [],
      openTournaments: [],
      leagues: [],
      activeMemberships: [],
      guests: [],
      imports: [],
      ...queries,
    },
  });
  return api;
}

async function previewCells(text, queries) {
  const api = await renderImportPage(queries);
  fireEvent.change(await screen.findByLabelText(/^Or paste cells/), { target: { value: text } });
  await userEvent.click(screen.getByText('Preview pasted cells'));
  await screen.findByText('Columns of pasted cells');
  return api;
}

/** Confirms the import, and returns the input of its request for `operation`. */
async function confirmImport(api, operation = IMPORT_CHUNK) {
  await userEvent.click(screen.getByText(/^Import \d/));
  await screen.findByText(/^Imported \d/);
  return api.executeOperation.mock.calls.find(([sent]) => sent === operation)[1];
}

test('is blocked while the points formula fails for the buy-in', async () => {
  const club = buildClub({ pointsSystem: { type: 'custom', expression: '100 / buyIn' } });
  await previewCells('Date,1st,2nd\n2026-05-15,Ines,Kofi', { club });
  expect(screen.getByText('Import 1 tournament').closest('button')).toBeDisabled();
});

test('shows a column that it leaves out as ignored', async () => {
  await previewCells('Date,Host,1st,2nd\n2026-05-15,Wren,Ines,Kofi');
  expect(screen.getByLabelText('Column B')).toHaveDisplayValue('Ignored');
});

test('reads a column as what the organiser chooses', async () => {
  const api = await previewCells(
    'Date,Name,Place,Scalps\n2026-05-15,Ines,1,1\n2026-05-15,Kofi,2,0',
  );
  await userEvent.selectOptions(screen.getByLabelText('Column D'), 'Knockouts');
  expect((await confirmImport(api)).tournaments[0].results[0].knockoutCount).toBe(1);
});

test('ignores the column that had the role which another is given', async () => {
  await previewCells('Date,Name,Rank,Out\n2026-05-15,Ines,2,1\n2026-05-15,Kofi,1,2');
  await userEvent.selectOptions(screen.getByLabelText('Column D'), 'Position');
  expect(screen.getByLabelText('Column C')).toHaveDisplayValue('Ignored');
});

test('changes all similar columns at once', async () => {
  await previewCells('Name,Week 1,Week 2,Week 3\nInes,1,2,1\nKofi,2,1,2');
  await userEvent.selectOptions(screen.getByLabelText('Column B'), 'Points');
  await userEvent.click(screen.getByText('Change them'));
  expect(screen.getByLabelText('Column D')).toHaveDisplayValue('Points');
});

test('reads the table under the header row that the organiser chooses', async () => {
  await previewCells(
    'Date,1st,2nd\n2026-05-15,Ines,Kofi\n\nDate,Winner,Second\n2026-06-19,Wren,Yuri',
  );
  await userEvent.selectOptions(screen.getByLabelText('Header row'), '3');
  expect(screen.getByText('19 Jun 2026 · Poker night')).toBeVisible();
});

test('imports nothing while a question is open', async () => {
  await previewCells('date,player,position\n05/06/2026,Ines,1\n05/06/2026,Kofi,2');
  expect(screen.getByText('Import').closest('button')).toBeDisabled();
});

test('previews the date that the organiser chooses', async () => {
  await previewCells('date,player,position\n05/06/2026,Ines,1\n05/06/2026,Kofi,2');
  await userEvent.click(screen.getByText('6 May 2026 (month first)'));
  expect(screen.getByText('6 May 2026 · Poker night')).toBeVisible();
});

test('fills in weekly dates after the first', async () => {
  const api = await previewCells('Name,Week 1,Week 2,Week 3\nInes,1,2,1\nKofi,2,1,2');
  fireEvent.change(screen.getByLabelText('Week 1'), { target: { value: '2026-03-20' } });
  await userEvent.click(screen.getByText('Every week'));
  const { tournaments } = await confirmImport(api);
  expect(tournaments.map(({ date }) => date)).toEqual(['2026-03-20', '2026-03-27', '2026-04-03']);
});

test('shows a column as what the answer makes it', async () => {
  await previewCells('Date,Name,Place,Rebuy\n2026-05-15,Ines,1,20\n2026-05-15,Kofi,2,0');
  await userEvent.click(screen.getByText('An amount'));
  expect(screen.getByLabelText('Column D')).toHaveDisplayValue('Rebuy (amount)');
});

test('allows no change after a request that may have been stored', async () => {
  const api = await previewCells('Date,1st,2nd\n2026-05-15,Ines,Kofi');
  const error = Object.assign(createTimeoutError(1), { isUnconfirmed: true });
  api.executeOperation.mockRejectedValueOnce(error);
  await userEvent.click(screen.getByText('Import 1 tournament'));
  await screen.findByText(error.userMessage);
  expect(screen.getByLabelText('Column B')).toBeDisabled();
});

test('names a faulty row', async () => {
  await previewCells('date,player,position\n2026-05-15,Ines,1\n2026-05-15,Kofi,out');
  expect(screen.getByRole('alert')).toHaveTextContent(/Row 3.*position "out"/);
});

test('shows the layouts that it reads when it refuses a file', async () => {
  await previewCells('Name,Played,Points\nInes,9,71\nKofi,8,55');
  expect(screen.getByLabelText('No nightly results found')).toHaveTextContent(
    'A row for each night',
  );
});

test('previews entrants, buy-ins and the amount', async () => {
  await previewCells(
    'Date,Name,Place,Buy-in,Rebuys\n2026-05-15,Ines,1,£15,0\n2026-05-15,Kofi,2,£15,1',
  );
  expect(screen.getByText('2 entrants · 3 buy-ins · £45 · won by Ines')).toBeVisible();
});

async function previewWithBuyIn(text) {
  const api = await previewCells('Date,1st,2nd\n2026-05-15,Ines,Kofi');
  fireEvent.change(screen.getByLabelText(/^Buy-in \(GBP\)/), { target: { value: text } });
  return api;
}

test.each([
  ['12,50', 1250],
  ['1.000', 100_000],
])('stores a buy-in typed as %s', async (text, expectedAmount) => {
  const api = await previewWithBuyIn(text);
  expect((await confirmImport(api)).tournaments[0].buyInAmount).toBe(expectedAmount);
});

test('names the limit of a buy-in that is too large', async () => {
  await previewWithBuyIn('9,000,000,000');
  expect(screen.getByText(/^Buy-in can be at most/)).toBeVisible();
});

test('makes one guest of two spellings', async () => {
  const api = await previewCells('Date,1st,2nd\n2026-05-15,Dave,Ines\n2026-05-22,Ines,David');
  await userEvent.click(screen.getByRole('combobox', { name: 'Match for Dave' }));
  await userEvent.click(await screen.findByText('Same as David'));
  const { newGuests } = await confirmImport(api);
  expect(newGuests.map(({ displayName }) => displayName)).toEqual(['David', 'Ines']);
});

test('lists the results that differ from the rule that it finds', async () => {
  await previewCells(SCORED_SEASON);
  expect(await screen.findByText('This rule matches 11 of 12 results')).toBeVisible();
  expect(screen.getByText(/Wren, 3rd: 12.0 in the file, 10.0 by the rule/)).toBeVisible();
});

test('gives a new league the rule that it finds', async () => {
  const api = await previewCells(SCORED_SEASON);
  await userEvent.selectOptions(screen.getByLabelText('League'), 'A new league');
  await userEvent.type(screen.getByLabelText('Name'), 'May');
  await userEvent.click(screen.getByLabelText("Use it as the league's points system"));
  expect((await confirmImport(api)).newLeagues).toMatchObject([
    { name: 'May', pointsSystem: { type: 'table', table: [30, 20, 10] } },
  ]);
});

test('changes no points system unless the organiser asks', async () => {
  const api = await previewCells(SCORED_SEASON);
  expect((await confirmImport(api, FINISH_IMPORT)).leagueUpdates).toEqual([]);
});

test('offers to finish an interrupted undo', async () => {
  const counts = { tournamentCount: 3, resultCount: 24 };
  const fields = { id: 'import-1', sourceName: 'season.csv', createdAt: START_MS, ...counts };
  await renderImportPage({ imports: [{ ...fields, isComplete: true, isUndoing: true }] });
  expect(await screen.findByLabelText('Finish undoing season.csv')).toBeVisible();
});

describe('a workbook of two sheets', () => {
  const buildResultSheet = (name, text) =>
    buildSheet(
      name,
      text.split('\n').map((line) => line.split(',')),
    );

  async function previewWorkbook() {
    vi.mocked(readImportFile).mockResolvedValue([
      buildResultSheet('Spring', 'Date,1st,2nd\n2026-03-20,Ines,Kofi\n2026-03-27,Kofi,Ines'),
      buildResultSheet('Summer', 'Date,1st,2nd,Buy-in\n2026-06-19,Wren,Yuri,£15'),
    ]);
    const api = await renderImportPage();
    fireEvent.drop(await screen.findByText('Drop a CSV or Excel file here'), {
      dataTransfer: { files: [new File([], 'season.xlsx')] },
    });
    await userEvent.selectOptions(await screen.findByLabelText('Sheet'), 'Spring');
    return api;
  }

  test('imports only the sheet that the organiser chooses', async () => {
    const api = await previewWorkbook();
    await userEvent.selectOptions(screen.getByLabelText('Sheet'), 'Summer');
    expect((await confirmImport(api)).tournaments).toMatchObject([{ date: '2026-06-19' }]);
  });

  test('ignores an invalid buy-in that the chosen sheet does not need', async () => {
    await previewWorkbook();
    fireEvent.change(screen.getByLabelText(/^Buy-in \(GBP\)/), { target: { value: 'ten' } });
    await userEvent.selectOptions(screen.getByLabelText('Sheet'), 'Summer');
    expect(screen.getByText('Import 1 tournament').closest('button')).toBeEnabled();
  });
});

test('exports the all-time table after the selected league is deleted', async () => {
  const standings = buildStandings([buildScoredTournament([1, 2])]);
  const api = await renderImportPage({ leagues: [buildOpenLeague()], standings });
  await userEvent.selectOptions(
    await screen.findByLabelText('Standings to export'),
    'Winter League',
  );
  await act(async () => api.setQueryData('leagues', []));
  await userEvent.click(screen.getByText('Export standings'));
  await waitFor(() =>
    expect(downloadCsv).toHaveBeenCalledWith(
      'Riverside Poker Club - Standings - All-time',
      expect.stringContaining('Maya'),
    ),
  );
});
