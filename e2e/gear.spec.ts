import { expect, type Page } from '@playwright/test';
import { buildGear, buildShoot, buildShootItem } from '../test/builders';
import { findControl, findText, press, signIn, test, typeInto } from './support/app';
import { chooseCsvFile, readSharedFile } from './support/files';
import { TestAccount } from './support/TestAccount';

async function openSettings(page: Page, changes = []) {
  const account = await TestAccount.create(changes);
  await signIn(page, account);
  await press(page, 'Settings', 'tab');
  return account;
}

// West of UTC, a purchase date that is read as a time falls on the day before.
test.use({ timezoneId: 'America/Los_Angeles' });

test('imports the good rows of a spreadsheet after the user settles a date', async ({ page }) => {
  const account = await openSettings(page);
  await press(page, /^Import gear/);
  await chooseCsvFile(
    page,
    '\ufeffStudio gear\r\n\r\nAsset Name;S/N;Price;Purchased\r\nRøde VideoMic;002100021;249,50;01/02/2024\r\nFlash;;cheap;\r\n',
  );

  await press(page, 'Feb 1, 2024', 'radio');
  await expect(findText(page, 'Row 5 · Flash')).toBeVisible();
  await press(page, 'Import 1 item');

  await expect(findControl(page, /^Røde VideoMic/)).toBeVisible();
  await expect
    .poll(() => account.listRecords('gearItem'))
    .toMatchObject([
      {
        name: 'Røde VideoMic',
        category: 'audio',
        serial: '002100021',
        value: 249.5,
        purchaseDate: '2024-02-01',
      },
    ]);
});

test('imports 10,000 rows and syncs them all', async ({ page }) => {
  await openSettings(page);
  const lines = Array.from({ length: 10_000 }, (_, index) => `XLR cable ${index},SN${index}`);
  await press(page, /^Import gear/);
  await chooseCsvFile(page, ['Name,Serial', ...lines].join('\n'));

  await press(page, 'Import 10000 items');

  await expect(findControl(page, /^All/, 'radio')).toBeVisible({ timeout: 60_000 });
  await expect(findControl(page, 'Sync status: Up to date')).toBeVisible({ timeout: 120_000 });
  await expect(findControl(page, 'All 10000', 'radio')).toBeVisible();
});

test('importing an export changes nothing', async ({ page }) => {
  await openSettings(page, [
    buildGear({ name: '=Tripod', value: 1.234 }),
    buildGear({ serial: '007' }),
    buildGear(),
    buildGear(),
  ]);
  const exportedFile = await readSharedFile(page, /^Export gear/);

  await press(page, /^Import gear/);
  await chooseCsvFile(page, exportedFile);

  await expect(findControl(page, 'Duplicates 4', 'radio')).toBeVisible();
  await expect(findControl(page, 'Nothing to import')).toBeDisabled();
});

test('an item flagged as missing from Gear shows where it was last packed', async ({ page }) => {
  const tripod = buildGear();
  const shoot = buildShoot({
    title: 'Harbor condo',
    address: '8 Pier Rd',
    start: '2020-05-04T21:00:00.000Z',
    end: '2020-05-04T23:00:00.000Z',
    state: 'done',
  });
  const account = await TestAccount.create([
    tripod,
    shoot,
    buildShootItem(shoot, tripod, { packed: true, wrapResult: 'returned' }),
  ]);
  await signIn(page, account);
  await press(page, 'Gear', 'tab');
  await press(page, /^Tripod/);

  await press(page, 'Flag missing or damaged');
  await press(page, 'Flag as missing');

  await expect(findControl(page, /^Harbor condo, May 4, 2020, 2:00\sPM/)).toBeVisible();
  await expect(findText(page, '8 Pier Rd')).toBeVisible();
  await expect
    .poll(() => account.listRecords('flagEvent'))
    .toMatchObject([{ kind: 'missing', shootId: null }]);
});

test('the insurance report has the value, date and currency that the user entered', async ({
  page,
  context,
}) => {
  await openSettings(page, [
    buildGear({ name: '<b>Tripod</b>', serial: 'AB-1234' }),
    buildGear({ value: 100 }),
  ]);
  await press(page, /^Currency/);
  await press(page, 'Euro, EUR', 'radio');
  await press(page, /^Insurance report/);
  await press(page, '<b>Tripod</b>, No value');
  await typeInto(page, 'Value in EUR (optional)', '1299.5');
  await press(page, 'Add purchase date');
  await press(page, /^Purchased date/);
  await typeInto(page, 'Choose a date', '2024-03-01');
  await press(page, 'Save gear');

  const reportFile = await readSharedFile(page, 'Share PDF');

  const report = await context.newPage();
  await report.setContent(reportFile.toString());
  await expect(
    report.getByRole('row', { name: '1 <b>Tripod</b> AB-1234 Mar 1, 2024 €1,299.50' }),
  ).toBeVisible();
  await expect(report.getByRole('row', { name: 'Total (EUR) €1,399.50' })).toBeVisible();
});
