import { RefusalError } from '@feltnight/domain/common';
import { MAX_SHEET_COLUMN_COUNT, MAX_SHEET_ROW_COUNT } from '@feltnight/domain/imports';
import { strFromU8, unzipSync } from 'fflate';
import { Parser } from 'saxen';

// 20,000 rows of an export unpack to about 20 MB.
const MAX_UNPACKED_BYTE_COUNT = 32 * 1024 * 1024;
const MAX_CELL_COUNT = 2_000_000;
// Excel formats empty rows down to this one, its last.
const MAX_ROW_COUNT = 1_048_576;
const ADVICE = 'Copy the results into a new workbook, or paste them here.';

function createSizeError(reason = 'The workbook holds more cells than Feltnight can read.') {
  return new RefusalError('workbook-too-large', `${reason} ${ADVICE}`);
}

function unpackXmlFiles(bytes) {
  let byteCount = 0;
  const files = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.xml(\.rels)?$/.test(name)) return false;
      byteCount += originalSize;
      if (byteCount > MAX_UNPACKED_BYTE_COUNT) throw createSizeError();
      return true;
    },
  });
  return Object.values(files);
}

function parseAddress(address = '') {
  const [, letters, digits] = /^([A-Z]*)(\d*)/.exec(address);
  const addLetter = (number, letter) => number * 26 + letter.charCodeAt(0) - 64;
  return { columnNumber: [...letters].reduce(addLetter, 0), rowNumber: Number(digits) };
}

// Returns the cells of the rectangle that holds the sheet's values, plus its empty rows.
function countCells(xml) {
  const size = { rowCount: 0, columnCount: 0, lastRowNumber: 0 };
  let address;
  const parser = new Parser();
  parser.on('openTag', (qualifiedName, getAttributes) => {
    const name = qualifiedName.split(':').at(-1);
    if (name === 'c') address = getAttributes().r;
    if (name === 'row') size.lastRowNumber = Number(getAttributes().r) || size.lastRowNumber + 1;
    if (size.lastRowNumber > MAX_ROW_COUNT) throw createSizeError();
    if (name !== 'v' && name !== 'is') return;
    const { columnNumber, rowNumber } = parseAddress(address);
    if (columnNumber > MAX_SHEET_COLUMN_COUNT) {
      throw createSizeError(`Cell ${address} is far to the right of any results.`);
    }
    size.rowCount = Math.max(size.rowCount, rowNumber, size.lastRowNumber);
    size.columnCount = Math.max(size.columnCount, columnNumber);
    if (size.rowCount > MAX_SHEET_ROW_COUNT) {
      throw createSizeError(`Cell ${address} is past the limit of 20,000 rows of results.`);
    }
  });
  parser.parse(xml);
  return size.rowCount * size.columnCount + size.lastRowNumber;
}

/**
 * Refuses a workbook that would exhaust the memory of its reader, which unpacks every sheet whole
 * and fills the rectangle between A1 and the farthest value.
 */
export function assertWorkbookSize(bytes) {
  let cellCount = 0;
  for (const content of unpackXmlFiles(bytes)) {
    cellCount += countCells(strFromU8(content));
    if (cellCount > MAX_CELL_COUNT) throw createSizeError();
  }
}
