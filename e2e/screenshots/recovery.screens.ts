import { expect } from '@playwright/test';
import { findControl, press, signIn } from '../support/app';
import { captureScreen, test } from '../support/captureScreen';
import { TestAccount } from '../support/TestAccount';

test('the recovery screen', async ({ page }) => {
  await signIn(page, await TestAccount.create());
  // The Shoot editor formats dates while it renders, so this causes a render error.
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: undefined });
  });
  await press(page, 'New shoot');
  await expect(findControl(page, 'Restart')).toBeVisible();
  await captureScreen(page, 'recovery');
});
