import { test as baseTest } from '@playwright/test';
import { runCleanUp } from './cleanUp.js';
import { openConsole, openPhone } from './pages.js';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  // Depends on `browser` so that pages close before the browser does.
  apps: [
    async ({ browser }, provideFixture) => {
      await provideFixture({
        openPhone: (user, options) => openPhone(browser, user, options),
        openConsole: (user, options) => openConsole(browser, user, options),
      });
      await runCleanUp();
    },
    { auto: true },
  ],
});
