export function buildClockPath({ clubId, id }) {
  return `/clubs/${clubId}/tournaments/${id}/clock`;
}

export function buildDisplayPath({ clubId, id }) {
  return `/clubs/${clubId}/tournaments/${id}/tv`;
}

/** Locates `text` on the phone's top screen. The screens below it stay mounted but hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Returns the countdown that `page` shows, in seconds. */
export async function readRemainingSec(page) {
  const text = await page.getByRole('timer').textContent();
  return text.split(':').reduce((totalSec, part) => totalSec * 60 + Number(part), 0);
}
