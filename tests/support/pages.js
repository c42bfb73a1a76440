import { expect } from '@playwright/test';
import { HOST } from '../../dev/settings.js';
import { deferCleanUp } from './cleanUp.js';
import { trackListeners } from './firestoreListeners.js';
import { ports } from './stack.js';

const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };
const CONSOLE_OPTIONS = { viewport: { width: 1440, height: 900 } };

export async function submitSignIn(page, { email, password }) {
  // At phone width, a console path that the app can open leads with the app.
  const organiserButton = page.getByRole('button', { name: 'Sign in to the console' });
  const emailField = page.getByLabel('E-mail', { exact: true });
  await emailField.or(organiserButton).waitFor();
  if (await organiserButton.isVisible()) await organiserButton.click();
  await emailField.fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
}

async function openApp(
  browser,
  port,
  user,
  { path = '/', portOverrides, preparePage, ...options },
) {
  const context = await browser.newContext({
    baseURL: `http://${HOST}:${port}`,
    colorScheme: 'dark',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // The console's service worker would download the whole app again in every context.
    serviceWorkers: 'block',
    ...options,
  });
  const removeListeners = trackListeners(context);
  deferCleanUp(async () => {
    await context.close();
    await removeListeners();
  });
  await context.addInitScript(
    (clientPorts) => {
      globalThis.feltnightPorts = clientPorts;
    },
    { ...ports, ...portOverrides },
  );
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`Uncaught error on ${page.url()}: ${error.stack}`));
  await preparePage?.(page);
  await page.goto(path);
  if (user) await submitSignIn(page, user);
  return page;
}

/**
 * Opens the phone preview in its own browser context, signed in as `user` unless it is null.
 * `options` are Playwright context options plus `path`, `portOverrides` and `preparePage(page)`.
 */
export function openPhone(browser, user, options) {
  return openApp(browser, ports.preview, user, { ...PHONE_OPTIONS, ...options });
}

/** Opens the console. See `openPhone`. */
export function openConsole(browser, user, options) {
  return openApp(browser, ports.console, user, { ...CONSOLE_OPTIONS, ...options });
}
