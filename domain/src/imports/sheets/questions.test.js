import { describe, expect, test } from 'vitest';
import { parseResultsCsv } from './parseResults.js';

/** Returns a file of one tournament. Each of `rows` follows the date, as do `headings`. */
function buildText(headings, ...rows) {
  return [`Date,${headings}`, ...rows.map((row) => `2026-09-04,${row}`)].join('\n');
}

function parseText(text, answers) {
  return parseResultsCsv(text, { currency: 'GBP', maxDate: '2027-01-15', answers });
}

function listValues(text, answers, field) {
  return parseText(text, answers).tournaments[0].results.map((result) => result[field]);
}

function listRanking(text, answers) {
  return parseText(text, answers).tournaments[0].results.map(
    ({ finishPosition, displayName }) => `${finishPosition} ${displayName}`,
  );
}

const REPEATED = buildText('Name,Place', 'Ines,1', 'Kofi,2', 'Kofi,3', 'Wren,4');
const REBUY_AMOUNTS = buildText('Name,Place,Buy-in,Rebuy', 'Ines,1,25,15', 'Kofi,2,25,30');
const DOUBLE_REBUY = buildText('Name,Place,Buy-in,Rebuy', 'Ines,1,10,20', 'Kofi,2,10,0');
const FIELD_SIZE = buildText('Name,Place,Entries', 'Ines,1,3', 'Kofi,2,3');
const DOLLARS = buildText('Name,Place,Buy-in', 'Ines,1,$15', 'Kofi,2,$15');
const TYPO = buildText('Name,Place', 'Ines,1', 'Kofi,22', 'Wren,3');
const UNRANKED = buildText('Name,Place,Points', 'Ines,1,9', 'Kofi,2,5', 'Wren,,1', 'Yuri,,1');
const RESTARTED = buildText('Name,Place', 'Ines,1', 'Kofi,2', 'Wren,1', 'Yuri,2');
const BONUS = buildText('Name,Place,Points,Bonus', 'Ines,1,9,2', 'Kofi,2,5,');
const TOTALLED_SCORES = 'Name,2026-09-04,2026-09-18,Total\nInes,2,1,3\nKofi,1,2,3';
const PLAIN_LIST = '4 Sep 2026\nInes\nKofi';
const YEARLESS = 'Date,1st,2nd\n18 Dec,Ines,Kofi\n8 Jan,Kofi,Ines';

test.each([
  [REPEATED, 'Kofi is listed twice'],
  [REBUY_AMOUNTS, 'Rebuy column'],
  [buildText('Name,Place,Add-on (£)', 'Ines,1,2', 'Kofi,2,0'), 'Add-on (£) column'],
  [buildText('Name,Place,Buy-in', 'Ines,1,1', 'Kofi,2,2'), 'Buy-in column'],
  [FIELD_SIZE, 'Entries column'],
  [DOLLARS, 'Which currency is $?'],
  [buildText('Name,Place,Buy-in (€)', 'Ines,1,15', 'Kofi,2,15'), 'Which currency is €?'],
  [TYPO, 'Was Kofi really 22nd'],
  [UNRANKED, 'Did Wren play'],
  [RESTARTED, 'a second tournament'],
  [BONUS, 'include the adjustment'],
  [TOTALLED_SCORES, 'What are the numbers?'],
  [PLAIN_LIST, 'Who won?'],
  [YEARLESS, 'In which year was 18 Dec?'],
  ['1. Ines\n2. Kofi', 'Which date'],
])('asks once instead of guessing: %j', (text, expectedQuestion) => {
  expect(parseText(text)).toEqual({
    tournaments: [],
    errors: [{ rowNumber: expect.any(Number), message: expect.stringContaining(expectedQuestion) }],
  });
});

describe('a repeated name', () => {
  test('keeps its best position, and the others close up', () => {
    expect(listRanking(REPEATED, { repeatedPlayer: 'rebuy' })).toEqual([
      '1 Ines',
      '2 Kofi',
      '3 Wren',
    ]);
  });

  test.each([
    ['rebuy', [1, 2, 1]],
    ['mistake', [1, 1, 1]],
  ])('as a %s gives the buy-ins %j', (repeatedPlayer, expected) => {
    const { tournaments } = parseResultsCsv(REPEATED, { repeatedPlayer });
    expect(tournaments[0].results.map(({ buyIns }) => buyIns)).toEqual(expected);
  });
});

describe('amounts', () => {
  test('rebuy amounts become counts at their own price', () => {
    expect(parseText(REBUY_AMOUNTS, { 'meaning:rebuys': 'rebuyAmount' }).tournaments).toMatchObject(
      [{ buyInAmount: 2500, rebuyAmount: 1500, results: [{ buyIns: 2 }, { buyIns: 3 }] }],
    );
  });

  test('twice the buy-in can be two rebuys', () => {
    const answers = { 'meaning:rebuys': 'rebuyAmount', 'price:rebuyAmount': '1000' };
    expect(listValues(DOUBLE_REBUY, answers, 'buyIns')).toEqual([3, 1]);
  });

  test('what each player paid in all gives their buy-ins', () => {
    const text = buildText('Name,Place,Buy-in', 'Ines,1,£15', 'Kofi,2,£45');
    expect(listValues(text, {}, 'buyIns')).toEqual([1, 3]);
  });

  test('an amount that is no multiple of the price is an error', () => {
    const text = buildText('Name,Place,Buy-in', 'Ines,1,£15', 'Kofi,2,£20');
    expect(parseText(text).errors).toMatchObject([{ rowNumber: 3 }]);
  });

  test('the field size is not a count of buy-ins', () => {
    expect(parseText(FIELD_SIZE, { 'meaning:buyIns': 'entrantCount' }).tournaments).toMatchObject([
      { entrantCount: 3, results: [{ buyIns: 1 }, { buyIns: 1 }] },
    ]);
  });

  test('another currency is recorded as such', () => {
    expect(parseText(DOLLARS, { 'currency:$': 'USD' }).tournaments).toMatchObject([
      { buyInAmount: 1500, currency: 'USD' },
    ]);
  });

  test('"$" is the own currency of a Canadian club', () => {
    expect(parseResultsCsv(DOLLARS, { currency: 'CAD' }).tournaments[0].currency).toBe('CAD');
  });

  test('a tick is one add-on', () => {
    const text = buildText('Name,Place,Add-on', 'Ines,1,yes', 'Kofi,2,no');
    expect(listValues(text, {}, 'addOnCount')).toEqual([1, 0]);
  });
});

describe('positions', () => {
  test('a mistyped position takes the unused one', () => {
    expect(listRanking(TYPO, { 'positionGap:large': 'mistake' })).toEqual([
      '1 Ines',
      '2 Kofi',
      '3 Wren',
    ]);
  });

  test('a partial list keeps its positions', () => {
    expect(listRanking(TYPO, { 'positionGap:large': 'partial' })).toEqual([
      '1 Ines',
      '3 Wren',
      '22 Kofi',
    ]);
  });

  test('players without a position tie behind the others', () => {
    expect(listValues(UNRANKED, { unrankedPlayer: 'last' }, 'finishPosition')).toEqual([
      1, 2, 3, 3,
    ]);
  });

  test('positions that start again are a second tournament', () => {
    expect(parseText(RESTARTED, { restartedPositions: 'split' }).tournaments).toHaveLength(2);
  });

  test('a plain list can end with the winner', () => {
    expect(listRanking(PLAIN_LIST, { listOrder: 'last' })).toEqual(['1 Kofi', '2 Ines']);
  });

  test('numbers that are points rank the highest first', () => {
    expect(listRanking(TOTALLED_SCORES, { 'meaning:score': 'points' })).toEqual([
      '1 Ines',
      '2 Kofi',
    ]);
  });
});

test('an extra bonus is added to the points', () => {
  expect(listValues(BONUS, { adjustedPoints: 'extra' }, 'points')).toEqual([11, 5]);
});

test('dates without a year run into the next year', () => {
  expect(parseText(YEARLESS, { year: '2025' }).tournaments.map(({ date }) => date)).toEqual([
    '2025-12-18',
    '2026-01-08',
  ]);
});
