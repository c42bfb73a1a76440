import { downloadFile } from '../../services/downloadFile.js';

export function downloadCsv(fileName, csv) {
  downloadFile(`${fileName}.csv`, new Blob([csv], { type: 'text/csv;charset=utf-8' }));
}
