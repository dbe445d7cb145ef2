import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const SETTLE_MS = 350;

// The last variant is the default, which the test goes on with.
const VARIANTS = [
  { theme: 'daylight', colorScheme: 'light', width: 390, height: 844 },
  { theme: 'daylight', colorScheme: 'light', width: 320, height: 568 },
  { theme: 'dark', colorScheme: 'dark', width: 320, height: 568 },
  { theme: 'dark', colorScheme: 'dark', width: 390, height: 844 },
] as const;

/** A test whose app follows the emulated color scheme. */
export const test = baseTest.extend({
  colorScheme: 'dark',
  page: async ({ page }, runTest) => {
    await page.addInitScript(() => localStorage.setItem('device/preferences', '{"appearance":"system"}'));
    await runTest(page);
  },
});

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
}

/** Saves the screen in both themes at both sizes, and checks it with axe. */
export async function captureScreen(page: Page, name: string) {
  for (const { theme, colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${theme}-${width}.png` });
  }
  expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}
