import { openShoot, press, signIn, typeInto } from '../support/app';
import { captureScreen, test } from '../support/captureScreen';
import { TestAccount } from '../support/TestAccount';

test('a shoot from the list to the wrap', async ({ page }) => {
  await signIn(page, await TestAccount.createDemo());
  await captureScreen(page, 'shoots');
  await openShoot(page, 'Alder St listing');
  await captureScreen(page, 'shoot-detail');
  await press(page, 'Continue packing');
  await captureScreen(page, 'pack');
  await press(page, 'Ready to leave?');
  await captureScreen(page, 'gate-blocked');
  await press(page, 'Leave anyway');
  await captureScreen(page, 'gate-confirmation');
  await press(page, 'Leave anyway');
  await captureScreen(page, 'on-site');
  await press(page, 'Start wrap');
  await press(page, 'Flag RF 15-35mm f/2.8');
  await press(page, 'Damaged', 'radio');
  await typeInto(page, 'Note (optional)', 'Front element scratched');
  await captureScreen(page, 'wrap-flag-sheet');
  await press(page, 'Flag as damaged');
  await press(page, /Canon EOS R6/, 'checkbox');
  await captureScreen(page, 'wrap');
});

test('tabs and editors', async ({ page }) => {
  await signIn(page, await TestAccount.createDemo());
  await press(page, 'New shoot');
  await captureScreen(page, 'shoot-editor');
  await press(page, 'Back');
  await press(page, 'Gear', 'tab');
  await captureScreen(page, 'gear');
  await press(page, 'Kits', 'tab');
  await press(page, /Real estate/);
  await captureScreen(page, 'kit-editor');
  await press(page, 'Back');
  await press(page, 'Settings', 'tab');
  await captureScreen(page, 'settings');
});
