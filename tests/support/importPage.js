export const RESULT_ROWS = [
  ['Date', 'League', 'Player', 'Position', 'Buy-ins'],
  ['2026-05-15', 'Summer', 'Renée', 1, 1],
  ['2026-05-15', 'Summer', 'Maya', 2, 2],
  ['2026-05-15', 'Summer', 'André', 3, 1],
  ['2026-05-22', 'Summer', 'André', 1, 1],
  ['2026-05-22', 'Summer', 'Renée', 2, 1],
];

export function joinRows(rows, delimiter = ',') {
  return rows.map((row) => row.join(delimiter)).join('\r\n');
}

export function uploadFile(page, name, content) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  return page.locator('input[type=file]').setInputFiles(file);
}

export async function pasteCells(page, text) {
  await page.getByLabel('Or paste cells').fill(text);
  await page.getByRole('button', { name: 'Preview pasted cells' }).click();
}
