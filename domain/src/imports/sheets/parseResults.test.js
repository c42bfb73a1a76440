import { describe, expect, test } from 'vitest';
import { parseResultSheet, parseResultsCsv } from './parseResults.js';
import { proposeMapping } from './proposeMapping.js';
import { buildSheet } from './readSheets.js';

const CLEAN_LINES = [
  'date,league,player,position,points,buy-ins',
  '2026-05-15,Summer,Renée,1,10.5,1',
  '2026-05-15,Summer,Bo,2,7,2',
  '2026-05-22,Summer,Bo,1,10.5,1',
  '2026-05-22,Summer,Renée,2,7,1',
];
const CLEAN_TEXT = CLEAN_LINES.join('\n');
const CLEAN_SUMMARY = [
  '2026-05-15 Summer: Renée 1 10.5 1, Bo 2 7 2',
  '2026-05-22 Summer: Bo 1 10.5 1, Renée 2 7 1',
];

function summarizeParse({ tournaments, errors }) {
  const describeResult = ({ displayName, finishPosition, points, buyIns }) =>
    `${displayName} ${finishPosition} ${points} ${buyIns}`;
  return [
    ...errors.map(({ rowNumber, message }) => `Row ${rowNumber}: ${message}`),
    ...tournaments.map(
      ({ date, leagueName, results }) =>
        `${date} ${leagueName}: ${results.map(describeResult).join(', ')}`,
    ),
  ];
}

function parseTwoPlayers(dateText, options) {
  return parseResultsCsv(`date;player;position\n${dateText};Renée;1\n${dateText};Bo;2`, options);
}

describe('a file as people save it gives the clean result', () => {
  test.each([
    ['as it is', CLEAN_TEXT],
    ['semicolons with decimal commas', CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ',')],
    ['tabs', CLEAN_TEXT.replaceAll(',', '\t')],
    ['a separator hint', `sep=|\n${CLEAN_TEXT.replaceAll(',', '|')}`],
    ['a byte order mark and CRLF', `\ufeff${CLEAN_LINES.join('\r\n')}\r\n`],
    ['CR line ends', CLEAN_LINES.join('\r')],
    ['a title and empty rows', `Results, 2026\n\n${CLEAN_LINES.join('\n,,,,,\n')}`],
    [
      'a repeated header',
      [...CLEAN_LINES.slice(0, 3), CLEAN_LINES[0], ...CLEAN_LINES.slice(3)].join('\n'),
    ],
    [
      'synonyms',
      CLEAN_TEXT.replace(CLEAN_LINES[0], 'Game Date,SEASON,Name,Place,Pts (total),Buy ins'),
    ],
    ['reversed columns', CLEAN_LINES.map((line) => line.split(',').reverse().join()).join('\n')],
    ['reversed rows', [CLEAN_LINES[0], ...CLEAN_LINES.slice(1).reverse()].join('\n')],
    ['ordinals', CLEAN_TEXT.replaceAll(',1,10', ',1st,10').replaceAll(',2,7', ',2nd,7')],
    ['another case of a name', CLEAN_TEXT.replace('Renée,2', ' RENÉE ,2')],
    ['a control character', CLEAN_TEXT.replace('Renée', 'Renée\0')],
    ['direction marks', CLEAN_TEXT.replace('Renée', '\u202aRenée\u202c')],
    ['exponents', CLEAN_TEXT.replaceAll(',2,7', ',2E+00,7E+00')],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    [
      'rebuys in place of buy-ins',
      CLEAN_TEXT.replace('buy-ins', 'rebuys').replace(/\d$/gm, (count) => count - 1),
    ],
  ])('%s', (_, text) => {
    expect(summarizeParse(parseResultsCsv(text))).toEqual(CLEAN_SUMMARY);
  });

  test('a workbook with typed cells', () => {
    const convertCell = (cell) => (/^2026/.test(cell) ? new Date(cell) : Number(cell) || cell);
    const sheet = buildSheet(
      'Results',
      CLEAN_LINES.map((line) => line.split(',').map(convertCell)),
    );
    expect(summarizeParse(parseResultSheet(sheet.rows, proposeMapping([sheet])))).toEqual(
      CLEAN_SUMMARY,
    );
  });
});

describe('dates', () => {
  test.each([
    '2026/5/15',
    '15/05/2026',
    '5/15/26',
    '15.05.2026',
    '15-May-26',
    'May 15, 2026',
    'Friday 15th May 2026',
    '2026-05-15T19:30:00Z',
    '5/15/2026 7:30 PM',
    '20260515',
    '46157',
  ])('reads %s', (dateText) => {
    expect(parseTwoPlayers(dateText).tournaments[0].date).toBe('2026-05-15');
  });

  test('asks when the order is ambiguous', () => {
    expect(parseTwoPlayers('05/06/2026')).toMatchObject({
      tournaments: [],
      errors: [{ rowNumber: 2, message: 'Is the date "05/06/2026" day first or month first?' }],
    });
  });

  test('follows the given order', () => {
    expect(parseTwoPlayers('05/06/2026', { dateOrder: 'monthFirst' }).tournaments[0].date).toBe(
      '2026-05-06',
    );
  });

  test('takes the order from another date in the file', () => {
    const text = CLEAN_TEXT.replaceAll('2026-05-15', '05/06/2026').replaceAll(
      '2026-05-22',
      '19/06/2026',
    );
    expect(parseResultsCsv(text).tournaments.map(({ date }) => date)).toEqual([
      '2026-06-05',
      '2026-06-19',
    ]);
  });

  test('refuses a date after maxDate', () => {
    expect(parseTwoPlayers('2026-05-15', { maxDate: '2026-05-14' }).errors[0].message).toContain(
      'future',
    );
  });
});

describe('an error names its row and cause, and nothing is returned', () => {
  test.each([
    ['2026-02-30,Summer,Al,3,1,1', '"2026-02-30" isn\'t a date'],
    [',Summer,Al,3,1,1', 'The date is missing'],
    ['2026-05-22,Summer,,3,1,1', 'player name is missing'],
    [`2026-05-22,Summer,${'A'.repeat(31)},3,1,1`, '2 to 30 characters'],
    ['2026-05-22,Summer,Al,DNF,1,1', 'position "DNF"'],
    ['2026-05-22,Summer,Al,201,1,1', 'from 1 to 200'],
    ['2026-05-22,Summer,Al,3,1.234,1', 'could be read two ways'],
    ['2026-05-22,Summer,Al,3,many,1', 'points "many"'],
    ['2026-05-22,Summer,Al,3,1,lots', 'buy-ins "lots"'],
    ['2026-05-22,Summer,Al,3,1,5,1', 'has no column heading'],
    ['2026-05-22,Summer,"Al,3,1,1', 'quotation mark'],
    ['2026-05-29,Summer,Al,1,1,1', 'has one player'],
  ])('%s', (line, expectedCause) => {
    expect(parseResultsCsv(`${CLEAN_TEXT}\n${line}`)).toEqual({
      tournaments: [],
      errors: [{ rowNumber: 6, message: expect.stringContaining(expectedCause) }],
    });
  });

  test.each([
    ['an empty file', '', 'who played'],
    ['a missing column', 'date,player\n2026-05-15,Bo', 'their position or points'],
    [
      'a buy-in over the limit',
      'date,player,position,buy-in\n2026-05-15,Bo,1,100000001',
      'at most 100,000,000',
    ],
    ['a header alone', CLEAN_LINES[0], 'no results'],
    ['more than 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), '5 MB'],
  ])('%s', (_, text, expectedCause) => {
    expect(parseResultsCsv(text).errors[0].message).toContain(expectedCause);
  });

  test('more than 20,000 rows', () => {
    const text = `date,player,position${'\n2026-05-15,Bo,1'.repeat(20_001)}`;
    expect(parseResultsCsv(text).errors).toEqual([
      { rowNumber: 20_002, message: expect.stringContaining('20,000') },
    ]);
  });
});

test('a marked tie shares its position', () => {
  const { tournaments } = parseResultsCsv(
    'date,player,position\n2026-05-15,Bo,T1\n2026-05-15,Al,=1',
  );
  expect(tournaments[0].results.map(({ finishPosition }) => finishPosition)).toEqual([1, 1]);
});

test('a "Buy-in" column is an amount, not a count', () => {
  const text = 'date,player,position,buy-in\n2026-05-15,Bo,1,£20\n2026-05-15,Al,2,£20.00';
  expect(parseResultsCsv(text, { currency: 'GBP' }).tournaments[0]).toMatchObject({
    buyInAmount: 2000,
    results: [{ buyIns: 1 }, { buyIns: 1 }],
  });
});

test.each([
  ['', null],
  ['-', 0],
  ['1.200,5', 1200.5],
  ['1,200.5', 1200.5],
  ['7.25E+00', 7.25],
  ['34.641016', 34.64],
])('reads the points "%s" as %s', (pointsText, expected) => {
  const text = `date;player;position;points\n2026-05-15;Bo;1;${pointsText}\n2026-05-15;Al;2;1`;
  expect(parseResultsCsv(text).tournaments[0].results[0].points).toBe(expected);
});
