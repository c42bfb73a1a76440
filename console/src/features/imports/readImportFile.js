import { LIMITS, RefusalError } from '@feltnight/domain/common';
import { FILE_SIZE_MESSAGE } from '@feltnight/domain/imports';
import { detect } from 'chardet';
import readWorkbook from 'read-excel-file/universal';

const UNSUPPORTED_PATTERN = /\.(xls|xlsb|ods|numbers|pdf|docx?)$/i;

async function readContent(file) {
  const buffer = await file.arrayBuffer();
  if (/\.xls[xm]$/i.test(file.name)) {
    return { sheets: (await readWorkbook(buffer)).map(({ data }) => data) };
  }
  const bytes = new Uint8Array(buffer);
  return { text: new TextDecoder(detect(bytes) ?? undefined).decode(bytes) };
}

/** Returns `{ name, text }` for a text file, or `{ name, sheets }` for an xlsx workbook. */
export async function readImportFile(file) {
  if (file.size > LIMITS.maxImportByteCount) {
    throw new RefusalError('file-too-large', FILE_SIZE_MESSAGE, { byteCount: file.size });
  }
  const formatError = new RefusalError(
    'unreadable-file',
    `${file.name} can't be read. Save it as CSV or as an Excel workbook (.xlsx).`,
  );
  if (UNSUPPORTED_PATTERN.test(file.name)) throw formatError;
  try {
    return { name: file.name, ...(await readContent(file)) };
  } catch {
    throw formatError;
  }
}
