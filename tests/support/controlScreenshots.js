import { listViolations } from './accessibility.js';
import { captureScreenshots } from './screenshots.js';
import { expect } from './test.js';

/** Returns functions that capture `<prefix><name>` and check its accessibility. */
export function createCaptures(prefix) {
  async function captureState(page, name, options) {
    await page.evaluate(() => window.scrollTo(0, 0));
    await captureScreenshots(page, `${prefix}${name}`, options);
    expect.soft(await listViolations(page), name).toEqual([]);
  }

  async function captureDialog(page, name, opener) {
    await opener.click();
    await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
    await expect(page.locator('.mantine-Skeleton-root')).toHaveCount(0);
    await captureState(page, name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  return { captureState, captureDialog };
}
