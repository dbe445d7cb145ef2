import type { Page } from '@playwright/test';
import { test as baseTest } from './app';

/** Adds `secondPage`, which has a browser context and so a storage of its own. */
export const test = baseTest.extend<{ secondPage: Page }>({
  secondPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});
