import { describe, expect, test } from 'vitest';
import { LAYOUT_MESSAGE, parseResultSheet, parseResultsCsv } from './parseResults.js';
import { proposeMapping } from './proposeMapping.js';
import { buildSheet, readTextSheet } from './readSheets.js';

const FIRST = '2026-09-04: 1 Ines, 2 Kofi, 3 Wren';
const SECOND = '2026-09-18: 1 Wren, 2 Ines, 2 Kofi, 4 Yuri';

function summarizeTournament({ date, results }) {
  const names = results.map((result) => `${result.finishPosition} ${result.displayName}`);
  return `${date}: ${names.sort().join(', ')}`;
}

// Answers each question for a date with the next of `dates`.
function readSheets(sheets, dates = []) {
  const mapping = proposeMapping(sheets);
  const { rows } = sheets[mapping.sheetIndex];
  const { questions } = parseResultSheet(rows, mapping);
  const answers = Object.fromEntries(questions.map(({ id }, index) => [id, dates[index]]));
  const parsed = parseResultSheet(rows, mapping, { answers });
  return { ...parsed, mapping, summary: parsed.tournaments.map(summarizeTournament) };
}

const readText = (text, dates) => readSheets([readTextSheet(text)], dates);

describe('a layout gives the same results', () => {
  test.each([
    [
      'a row for each result, with the date only on the first',
      `Played,Name,Place\n2026-09-04,Ines,1\n,Kofi,2\n,Wren,3\n2026-09-18,Wren,1\n,Ines,2\n,Kofi,2\n,Yuri,3`,
    ],
    [
      'a table under each date',
      `4 Sep 2026\nPlace,Name\n1,Ines\n2,Kofi\n3,Wren\n\n18 Sep 2026\nPlace,Name\n1,Wren\nT2,Ines\nT2,Kofi\n4,Yuri`,
    ],
    [
      'a column for each position',
      `Date,Host,Winner,2nd,3rd,4th,Away\n2026-09-04,Wren,Ines,Kofi,Wren,,Yuri\n2026-09-18,Ines,Wren,Ines & Kofi,,Yuri,`,
    ],
    [
      'a column for each player, with positions',
      `Date,Ines,Kofi,Wren,Yuri,Pot\n2026-09-04,1,2,3,,60\n2026-09-18,2,2,1,4,80`,
    ],
    [
      'a column for each player, with points',
      `Date,Ines,Kofi,Wren,Yuri\n2026-09-04,12,8,5,0\n2026-09-18,8,8,12,3\nTotal,20,16,17,3`,
    ],
    [
      'a column of positions for each night',
      `Player,2026-09-04,2026-09-18\nInes,1st,2nd\nKofi,2nd,2nd\nWren,3rd,1st\nYuri,-,4th`,
    ],
    [
      'repeated headings',
      `Name,Date,Place,Date,Place\nInes,2026-09-04,1,2026-09-18,2\nKofi,2026-09-04,2,2026-09-18,2\nWren,2026-09-04,3,2026-09-18,1\nYuri,,,2026-09-18,4`,
    ],
    [
      'groups of columns under dates, beside a total with the same heading',
      `,,2026-09-04,,2026-09-18,\nName,Points,Place,Points,Place,Points\nInes,20,1,12,2,8\nKofi,16,2,8,2,8\nWren,17,3,5,1,12\nYuri,3,,0,4,3\n,56,,25,,31`,
    ],
    [
      'tables side by side',
      `2026-09-04,,,2026-09-18,\nPlace,Name,,Place,Name\n1,Ines,,1,Wren\n2,Kofi,,2,Ines\n3,Wren,,2,Kofi\n,,,4,Yuri`,
    ],
    [
      'numbered lists under dates',
      `4 September 2026\n1. Ines\n2. Kofi\n3. Wren\n\n18 September 2026\n1) Wren\n2) Ines, Kofi\n4) Yuri`,
    ],
    [
      'no header',
      `2026-09-04,Ines,1\n2026-09-04,Kofi,2\n2026-09-04,Wren,3\n2026-09-18,Wren,1\n2026-09-18,Ines,2\n2026-09-18,Kofi,2\n2026-09-18,Yuri,4`,
    ],
  ])('%s', (_, text) => {
    expect(readText(text).summary).toEqual([FIRST, SECOND]);
  });

  test.each([
    [
      'points for each round',
      `,,Total,Round 1,Round 2\n1,Ines,20 points,12 points,8 points\n2,Wren,17 points,5 points,12 points\n3,Kofi,16 points,8 points,8 points\n4,Yuri,3 points,0 points,3 points`,
    ],
    [
      'headings that name the night and the figure',
      `Rank,Name,Week 1 Place,Week 1 KOs,Week 2 Place,Week 2 KOs\n1,Ines,1,2,2,0\n2,Wren,3,0,1,3\n3,Kofi,2,0,2,0\n4,Yuri,,,4,0`,
    ],
    [
      'years',
      `Year,Name,Rank\n2024,Kofi,2\n2024,Ines,1\n2024,Wren,3\n2025,Wren,1\n2025,Ines,2\n2025,Kofi,2\n2025,Yuri,4`,
    ],
  ])('%s, once it has the dates', (_, text) => {
    expect(readText(text, ['2026-09-04', '2026-09-18']).summary).toEqual([FIRST, SECOND]);
  });
});

describe('a workbook with its results below the standings of its second sheet', () => {
  const parsed = readSheets([
    buildSheet('Rules', [['Be on time']]),
    buildSheet('Autumn', [
      ['Player', 'Games played', 'Points'],
      ['Ines', 1, 12],
      ['Kofi', 1, 8],
      [],
      ['Date', new Date('2026-09-04'), null, null, new Date('2026-09-18')],
      ['Pot', 60],
      [null, 'Place', 'Prize', 'Points', 'Place', 'Prize', 'Points'],
      ['Ines', 1, 40, 12, null, null, 0],
      ['Kofi', 2, 20, 8, null, null, 0],
      ['Wren', 3, null, 5, null, null, 0],
      ['Yuri', null, null, 0, null, null, 0],
      ['Field size', 3, null, null, 0],
    ]),
  ]);

  test('is read from the lower block', () => {
    expect(parsed.summary).toEqual([FIRST]);
  });

  test('counts what it skips', () => {
    expect(parsed.skipped).toMatchObject({
      absenceCount: 1,
      emptyTournamentCount: 1,
      totalRowCount: 1,
    });
  });
});

test('stops at the header of another table', () => {
  const text =
    'Date,Name,Place\n2026-09-04,Ines,1\n2026-09-04,Kofi,2\n2026-09-04,Wren,3\n\nRank,Name,Points\n1,Ines,12';
  expect(readText(text)).toMatchObject({ summary: [FIRST], skipped: { nextTableRowNumber: 6 } });
});

test('reads the points after a listed name', () => {
  const { tournaments } = readText('4 Sep 2026\n1. Ines - 12 pts\n2. Kofi (£20)');
  expect(tournaments[0].results).toMatchObject([
    { displayName: 'Ines', points: 12 },
    { displayName: 'Kofi', points: null },
  ]);
});

describe('points beside columns of names', () => {
  function listScores(text) {
    const [{ results }] = readText(text, ['2026-09-04']).tournaments;
    return results.map(({ displayName, points }) => `${displayName} ${points}`);
  }

  test.each([
    'Date,1st,Points,2nd,Points\n2026-09-04,Ines,12,Kofi,7.5',
    'Date,Winner,Winner pts,2nd,2nd pts\n2026-09-04,Ines,12,Kofi,7.5',
    'Date,1st,2nd,1st place points,2nd place points,Total points\n2026-09-04,Ines,Kofi,12,7.5,19.5',
    'Date,1st,2nd,Points 1,Points 2\n2026-09-04,Ines,Kofi,12,7.5',
    'Week,1st,Points,2nd,Points\n3,Ines,12,Kofi,7.5',
  ])('are read from %j', (text) => {
    expect(listScores(text)).toEqual(['Ines 12', 'Kofi 7.5']);
  });

  test('name a cell that is not a number', () => {
    const { errors } = readText('Date,1st,Points,2nd,Points\n2026-09-04,Ines,#REF!,Kofi,7');
    expect(errors).toEqual([{ rowNumber: 2, message: expect.stringContaining('"#REF!"') }]);
  });

  test('go to each player of a tie', () => {
    const text = 'Date,1st,Pts,2nd,Pts\n2026-09-04,Ines,12,Kofi & Wren,6';
    expect(listScores(text)).toEqual(['Ines 12', 'Kofi 6', 'Wren 6']);
  });

  test.each([
    ['one column serves every position', 'Date,1st,2nd,Points\n2026-09-04,Ines,Kofi,20'],
    ['their order differs', 'Date,1st,2nd,2nd pts,1st pts\n2026-09-04,Ines,Kofi,7,12'],
  ])('are ignored when %s', (_, text) => {
    expect(listScores(text)).toEqual(['Ines null', 'Kofi null']);
  });
});

test('takes the title and the entrant count from the row of a tournament', () => {
  const { tournaments } = readText('Week,Date,Players,1st,2nd\n3,2026-09-04,9,Ines,Kofi');
  expect(tournaments).toMatchObject([{ title: 'Week 3', entrantCount: 9 }]);
});

test('refuses a grid with more cells than it can hold', () => {
  const header = ['Name', ...Array.from({ length: 500 }, (_, index) => `Week ${index + 1}`)];
  const rows = [header, ...Array(1000).fill(['Ines', '1'])];
  expect(readSheets([{ rows }]).errors[0].message).toContain('Split the file');
});

test('joins a first name and a last name', () => {
  const text = 'Date,First name,Surname,Place\n2026-09-04,Ines,Adu,1\n2026-09-04,Ines,Roy,2';
  expect(readText(text).summary).toEqual(['2026-09-04: 1 Ines Adu, 2 Ines Roy']);
});

test('does not read "last name, first name" as a tie', () => {
  const text = 'Date;1st;2nd\n2026-09-04;Adu, Kofi;Roy, Ines';
  expect(readText(text).summary).toEqual(['2026-09-04: 1 Adu, Kofi, 2 Roy, Ines']);
});

test('reads a player who has the name of a summary row', () => {
  const text = 'Date,Name,Place\n2026-09-04,Host,1\n2026-09-04,Kofi,2';
  expect(readText(text).summary).toEqual(['2026-09-04: 1 Host, 2 Kofi']);
});

test.each([
  ['season totals', 'Rank,Name,Played,Wins,Points\n1,Ines,9,3,71\n2,Kofi,8,1,55'],
  ['season totals with tabs', 'Name\tPlayed\tPoints\nInes\t9\t71\nKofi\t8\t55'],
  ['names and points alone', 'Name,Points\nInes,71\nKofi,55'],
  [
    'an event log',
    'Time,Event,Player,By\n19:02,Buy-in,Ines,\n19:04,Buy-in,Kofi,\n21:30,Knockout,Kofi,Ines',
  ],
])('refuses %s, and says what it needs', (_, text) => {
  expect(parseResultsCsv(text).errors).toEqual([{ rowNumber: 1, message: LAYOUT_MESSAGE }]);
});
