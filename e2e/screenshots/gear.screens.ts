import { expect } from '@playwright/test';
import { buildFlag, buildGear, buildShoot, buildShootItem } from '../../test/builders';
import { findControl, findText, press, signIn, typeInto } from '../support/app';
import { captureScreen, test } from '../support/captureScreen';
import { chooseCsvFile } from '../support/files';
import { TestAccount } from '../support/TestAccount';

const LONG_NAME = 'Canon RF 100-500mm f/4.5-7.1 L IS USM with the replacement Arca-Swiss foot, no 2';

const SPREADSHEET = `Studio gear

Asset Name;Manufacturer;S/N;Purchase Cost;Purchased;Location
Sony FX3;Sony;5012345;€4.299;05/06/2023;Van
Aputure 300d II;Aputure;;€999;;Studio
Canon EOS R6;Canon;084022001193;;;Van
NP-FZ100 battery;Sony;;;;Van
NP-FZ100 battery;Sony;;;;Van
Sigma 35mm f/1.4;Sigma;5.50123E+11;;;Van
;Godox;;;;Studio`;

test('gear without any items', async ({ page }) => {
  await signIn(page, await TestAccount.create());
  await press(page, 'Gear', 'tab');
  await captureScreen(page, 'gear-empty');
  await press(page, 'Add gear');
  await press(page, 'Save gear');
  await captureScreen(page, 'gear-editor-error');
  await typeInto(page, 'Name', 'Sony FX3');
  await captureScreen(page, 'gear-editor-suggestion');
  await press(page, 'Back');
  await press(page, 'Discard');
  await press(page, 'Kits', 'tab');
  await press(page, 'New kit');
  await press(page, 'Add gear');
  await captureScreen(page, 'gear-picker-empty');
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'Settings', 'tab');
  await press(page, /^Insurance report/);
  await captureScreen(page, 'insurance-empty');
});

test('gear list, detail, editor and picker', async ({ page }) => {
  await signIn(page, await TestAccount.createDemo());
  await press(page, 'Gear', 'tab');
  await captureScreen(page, 'gear-list');
  await typeInto(page, 'Search gear', 'hasselblad');
  await captureScreen(page, 'gear-no-results');
  await press(page, 'Clear search');
  await press(page, /^Canon EOS R5/);
  await captureScreen(page, 'gear-detail');
  await press(page, 'Flag missing or damaged');
  await captureScreen(page, 'gear-detail-flag-sheet');
  await press(page, 'Close');
  await press(page, 'Edit gear');
  await findControl(page, 'Remove date').scrollIntoViewIfNeeded();
  await captureScreen(page, 'gear-editor-insurance');
  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, /^Flagged/, 'radio');
  await captureScreen(page, 'gear-flagged');
  await press(page, /^Rode Wireless/);
  await captureScreen(page, 'gear-detail-missing');
  await press(page, 'Back');
  await press(page, 'Kits', 'tab');
  await press(page, 'New kit');
  await press(page, 'Add gear');
  await press(page, /^Canon EOS R5/, 'checkbox');
  await captureScreen(page, 'gear-picker');
  await typeInto(page, 'Search gear', 'hasselblad');
  await captureScreen(page, 'gear-picker-no-results');
});

test('gear with very long text, offline', async ({ page, context }) => {
  const gear = buildGear({
    name: LONG_NAME,
    model: LONG_NAME,
    serial: '0123456789'.repeat(6),
    category: 'lens',
    highValue: true,
    value: 999_999_999,
  });
  const shoot = buildShoot({ state: 'done' });
  const item = buildShootItem(shoot, gear, { packed: true, verifiedPhotoPath: `photos/${shoot.id}` });
  const flag = buildFlag(gear, { count: 12, totalCount: 20, note: LONG_NAME });
  await signIn(page, await TestAccount.create([gear, shoot, item, flag]));
  await context.setOffline(true);
  await press(page, 'Gear', 'tab');
  await captureScreen(page, 'gear-long');
  await press(page, /^Canon RF/);
  await captureScreen(page, 'gear-detail-long');
  await press(page, 'Delete gear');
  await captureScreen(page, 'gear-detail-delete');
  await press(page, 'Cancel');
  await press(page, 'Back');
  await press(page, 'Settings', 'tab');
  await press(page, /^Insurance report/);
  await press(page, 'Share PDF');
  await expect(findControl(page, 'Share anyway')).toBeVisible();
  await captureScreen(page, 'insurance-photos-unavailable');
});

test('import, currency and insurance', async ({ page }) => {
  await signIn(page, await TestAccount.createDemo());
  await press(page, 'Settings', 'tab');
  await press(page, /^Currency/);
  await captureScreen(page, 'currency-sheet');
  await press(page, 'Close');
  await captureScreen(page, 'settings-inventory');
  await press(page, /^Insurance report/);
  await captureScreen(page, 'insurance');
  await press(page, 'Back');
  await press(page, /^Import gear/);
  await captureScreen(page, 'import-start');
  await chooseCsvFile(page, Buffer.from('Name\nTrépied', 'latin1'));
  await captureScreen(page, 'import-error');
  await chooseCsvFile(page, 'Bezeichnung;Ort\nStativ;Keller', 'Choose another file');
  await captureScreen(page, 'import-unknown-headers');
  await chooseCsvFile(page, SPREADSHEET, 'Choose another file');
  await captureScreen(page, 'import-questions');
  await press(page, '4299', 'radio');
  await press(page, 'Jun 5, 2023', 'radio');
  await press(page, /^Serial column/);
  await captureScreen(page, 'import-column-sheet');
  await press(page, 'Close');
  for (const groupName of ['Problems', 'Duplicates', 'New']) {
    await press(page, new RegExp(`^${groupName}`), 'radio');
    await page.mouse.wheel(0, 2_000);
    await captureScreen(page, `import-${groupName.toLowerCase()}`);
  }
});

test('a long import', async ({ page }) => {
  await page.clock.install();
  await signIn(page, await TestAccount.create());
  await press(page, 'Gear', 'tab');
  await press(page, 'Import a CSV file');
  await chooseCsvFile(
    page,
    ['Name', ...Array.from({ length: 10_000 }, (_, index) => `XLR cable ${index}`)].join('\n'),
  );
  await expect(findControl(page, 'Import 10000 items')).toBeVisible();
  await captureScreen(page, 'import-plain');
  await page.clock.pauseAt(Date.now() + 60_000);
  await press(page, 'Import 10000 items');
  await expect(findText(page, /^Importing/)).toBeVisible();
  await page.screenshot({ path: 'screenshots/import-progress.dark-390.png' });
});
