import { LIMITS, RefusalError } from '@feltnight/domain/common';
import { buildSheet, FILE_SIZE_MESSAGE, readTextSheet } from '@feltnight/domain/imports';
import { detect } from 'chardet';
import readWorkbook from 'read-excel-file/universal';
import { assertWorkbookSize } from './assertWorkbookSize.js';

const UNSUPPORTED_PATTERN = /\.(xls|xlsb|ods|numbers|pdf|docx?)$/i;

/** Returns the sheets, `{ name, rows }`, of a workbook or of a text file, which has one. */
export async function readSheets(file) {
  if (file.size > LIMITS.maxImportByteCount) {
    throw new RefusalError('file-too-large', FILE_SIZE_MESSAGE, { byteCount: file.size });
  }
  if (UNSUPPORTED_PATTERN.test(file.name))
    throw new TypeError('file.name has an unsupported extension');
  const bytes = new Uint8Array(await file.arrayBuffer());
  if (!/\.xls[xm]$/i.test(file.name)) {
    return [readTextSheet(new TextDecoder(detect(bytes) ?? undefined).decode(bytes))];
  }
  assertWorkbookSize(bytes);
  return (await readWorkbook(bytes)).map(({ sheet, data }) => buildSheet(sheet, data));
}
