import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { assertWorkbookSize } from './assertWorkbookSize.js';

const buildRow = (rowNumber, address) =>
  `<row r="${rowNumber}"><c r="${address}"><v>1</v></c></row>`;

function findRefusal(sheetData) {
  const xml = `<worksheet><sheetData>${buildRow(1, 'A1')}${sheetData}</sheetData></worksheet>`;
  const files = { 'xl/worksheets/sheet1.xml': new Uint8Array(Buffer.from(xml)) };
  try {
    return assertWorkbookSize(zipSync(files, { level: 0 }));
  } catch (error) {
    return error.userMessage ?? error;
  }
}

test.each([
  ['a stray value in the last cell', buildRow(1_048_576, 'XFD1048576'), 'Cell XFD1048576'],
  ['a value past the row limit', buildRow(50_000, 'A50000'), '20,000 rows'],
  ['a rectangle of too many cells', buildRow(9000, 'ZZ9000'), 'more cells'],
  ['a row number that Excel does not have', '<row r="999999999"/>', 'more cells'],
  ['too many unpacked bytes', ' '.repeat(33 * 1024 * 1024), 'more cells'],
])('refuses %s', (_, sheetData, expectedCause) => {
  expect(findRefusal(sheetData)).toContain(expectedCause);
});

test('accepts a formatted empty cell far from the results', () => {
  expect(findRefusal('<row r="1048576"><c r="XFD1048576" s="1"/></row>')).toBeUndefined();
});
