import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/environment.js';

// The preview's fake system notification, which would cover a screen's header.
const HIDDEN_NOTIFICATION_STYLE = '[aria-label^="Notification: "] { visibility: hidden }';

function waitForPaint(page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

// The console's shell animates its padding after a resize, which changes the page's height.
async function waitForTransitions(page) {
  await waitForPaint(page);
  await page.evaluate(() => {
    const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
    return Promise.allSettled(transitions.map(({ finished }) => finished));
  });
}

/** Writes `screenshots/<name>-light.png` and `screenshots/<name>-dark.png`. */
export async function captureScreenshots(
  page,
  name,
  { fullPage, hasNotification, ...options } = {},
) {
  const viewport = page.viewportSize();
  const style = hasNotification ? undefined : HIDDEN_NOTIFICATION_STYLE;
  // Playwright's own `fullPage` leaves sticky and fixed elements at the old viewport's edge.
  if (fullPage) {
    await waitForTransitions(page);
    const height = await page.evaluate(() => document.documentElement.scrollHeight);
    await page.setViewportSize({ ...viewport, height });
  }
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    const filePath = path.join(ROOT_DIRECTORY, 'screenshots', `${name}-${colorScheme}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled', style, ...options });
  }
  if (fullPage) await page.setViewportSize(viewport);
}
