import { RefusalError } from '@feltnight/domain/common';

/** Resolves with the sheets of `file`. A worker reads them, so that the page stays responsive. */
export async function readImportFile(file) {
  const worker = new Worker(new URL('./readSheets.worker.js', import.meta.url), { type: 'module' });
  const { sheets, userMessage } = await new Promise((resolve) => {
    worker.onmessage = ({ data }) => resolve(data);
    worker.onerror = () => resolve({ userMessage: 'Reload the page, and choose the file again.' });
    worker.postMessage(file);
  });
  worker.terminate();
  if (sheets?.length > 0) return sheets;
  throw new RefusalError(
    'unreadable-file',
    userMessage ?? `${file.name} can't be read. Save it as CSV or as an Excel workbook (.xlsx).`,
  );
}
