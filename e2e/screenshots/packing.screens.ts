import { expect, type Page } from '@playwright/test';
import { updateRecord } from '../../src/features/records/changes';
import { GEAR_CATEGORIES } from '../../src/services/api/generated/constants';
import { buildFlag, buildShoot, getTimeFromNow } from '../../test/builders';
import {
  buildLines,
  buildShootWithItems,
  type Line,
  RETURNED,
  VERIFIED,
} from '../../test/buildShootWithItems';
import { findText, openShoot, press, signIn, typeInto } from '../support/app';
import { captureScreen, test } from '../support/captureScreen';
import { signInWithShoot, toggleItems } from '../support/shootSteps';
import { TestAccount } from '../support/TestAccount';

const TITLE = 'Alder St listing';
const CONFETTI_FALL_MS = 2_000;
const LONG_NAME = 'Canon RF 100-500mm f/4.5-7.1 L IS USM with tripod collar and the long lens hood';
const LONG_TEXT = 'The rear mount came loose when the case fell off the cart at the side entrance. ';

const SITE = {
  address: '418 Alder Street\nPortland, OR 97204',
  lockboxCode: '4071',
  notes: 'Lockbox is on the side gate. Dog in the garage, keep that door shut. Twilight exterior last.',
};

const LINES: Line[] = [
  { name: 'Canon EOS R6', category: 'camera', packed: true, ...VERIFIED },
  { name: 'Canon EOS R5', category: 'camera', highValue: true },
  { name: 'RF 15-35mm f/2.8', category: 'lens', packed: true },
  { name: 'RF 24-70mm f/2.8', category: 'lens' },
  { name: 'LP-E6NH battery', category: 'power', quantity: 4 },
  { name: 'USB-C power bank', category: 'power', required: false },
  { name: 'SD card 128 GB', category: 'media', quantity: 3, packed: true },
];

const closeSheet = (page: Page) => page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

test('a shoot from the pack list to the flag summary', async ({ page }) => {
  const { gear, changes } = buildShootWithItems({ ...SITE, state: 'packing' }, ...LINES);
  await signIn(
    page,
    await TestAccount.create([...changes, buildFlag(gear[3], { note: 'zoom ring sticks' })]),
  );
  await openShoot(page, TITLE, 'Continue packing');
  await captureScreen(page, 'pack');
  await toggleItems(page, 'Canon EOS R6');
  await captureScreen(page, 'pack-unpack-confirmation');
  await press(page, 'Keep it packed');
  await press(page, /^Count LP-E6NH/);
  await press(page, 'In the bag: fewer');
  await captureScreen(page, 'pack-count-sheet');
  await press(page, 'Pack 3 of 4');
  await captureScreen(page, 'pack-partial');
  await press(page, 'Ready to leave?');
  await captureScreen(page, 'gate-blocked');
  await press(page, 'Leave anyway');
  await captureScreen(page, 'gate-confirmation');
  await press(page, 'Leave anyway');
  await captureScreen(page, 'on-site');
  await press(page, 'Reveal lockbox code');
  await captureScreen(page, 'on-site-revealed');
  await press(page, 'Edit notes');
  await captureScreen(page, 'on-site-notes-sheet');
  await closeSheet(page);
  await press(page, 'Start wrap');
  await captureScreen(page, 'wrap-start');
  await press(page, 'Mark the rest returned');
  await captureScreen(page, 'wrap-rest-confirmation');
  await press(page, 'Cancel');
  await press(page, 'Flag RF 15-35mm f/2.8');
  await press(page, 'Damaged', 'radio');
  await typeInto(page, 'Note (optional)', 'Front element scratched');
  await press(page, 'Flag as damaged');
  await press(page, 'Flag LP-E6NH battery');
  await captureScreen(page, 'wrap-flag-sheet');
  await press(page, 'Flag as missing');
  await toggleItems(page, 'Canon EOS R6');
  await captureScreen(page, 'wrap');
  await press(page, /^RF 15-35mm/);
  await captureScreen(page, 'wrap-flag-sheet-edit');
  await press(page, 'Close');
  await toggleItems(page, 'SD card');
  await press(page, 'Finish');
  await captureScreen(page, 'wrap-summary');
});

test('a clean run and its carry-over', async ({ page }) => {
  const lines = LINES.map((line) => ({ ...line, ...RETURNED, ...(line.highValue && VERIFIED) }));
  const { shoot, changes } = buildShootWithItems({ state: 'wrapping' }, ...lines);
  const nextShoot = buildShoot({ title: 'Birch Ave condo', start: shoot.fields.end, end: getTimeFromNow(4) });
  await signIn(page, await TestAccount.create([...changes, nextShoot]));
  await openShoot(page, TITLE, 'Continue wrap', 'Finish');
  await page.waitForTimeout(CONFETTI_FALL_MS);
  await captureScreen(page, 'celebration');
  await press(page, 'Continue at another location');
  await captureScreen(page, 'continuation-sheet');
  await press(page, 'Continue there');
  await captureScreen(page, 'gate-all-set');
});

test('a shoot without items', async ({ page }) => {
  await signInWithShoot(page, {});
  await openShoot(page, TITLE, 'Start packing');
  await captureScreen(page, 'pack-empty');
  await press(page, 'Ready to leave?');
  await captureScreen(page, 'gate-empty');
  await press(page, 'Go on site');
  await captureScreen(page, 'on-site-empty');
  await press(page, 'Add lockbox code');
  await captureScreen(page, 'on-site-lockbox-sheet');
  await closeSheet(page);
  await press(page, 'Start wrap');
  await captureScreen(page, 'wrap-empty');
  await press(page, 'Finish');
  await captureScreen(page, 'wrap-summary-empty');
});

test('a list of 60 items', async ({ page }) => {
  const lines = buildLines(60).map((line, index) => ({
    ...line,
    category: GEAR_CATEGORIES[index % GEAR_CATEGORIES.length],
    packed: index % 4 !== 0,
  }));
  await signInWithShoot(page, { state: 'packing' }, ...lines);
  await openShoot(page, TITLE, 'Continue packing');
  await captureScreen(page, 'pack-60');
  await press(page, 'Ready to leave?');
  await captureScreen(page, 'gate-60');
  for (const name of ['Leave anyway', 'Leave anyway', 'Start wrap']) await press(page, name);
  await captureScreen(page, 'wrap-60');
  await press(page, 'Mark the rest returned');
  await press(page, 'Mark returned');
  await press(page, 'Remaining', 'radio');
  await captureScreen(page, 'wrap-nothing-remaining');
});

test('very long names', async ({ page }) => {
  const { gear, changes } = buildShootWithItems(
    {
      title: `${TITLE} with the twilight exterior, the drone pass over the river and the agent's portrait on the porch`,
      address:
        'Building 14, Riverside Business Park, 22418 Northwest Alder Street Extension, Portland, OR 97204',
      lockboxCode: 'Gate 4071#, then lockbox A7-0O1l-99231',
      notes: LONG_TEXT.repeat(6),
      state: 'packing',
    },
    { name: LONG_NAME, category: 'lens', quantity: 20, packedCount: 12 },
    { name: LONG_NAME.replace('Canon', 'Spare'), category: 'lens', highValue: true, quantity: 2 },
  );
  const flag = buildFlag(gear[0], { note: LONG_TEXT, count: 10, totalCount: 20 });
  await signIn(page, await TestAccount.create([...changes, flag]));
  await openShoot(page, TITLE, 'Continue packing');
  await captureScreen(page, 'pack-long');
  await press(page, 'Ready to leave?');
  await captureScreen(page, 'gate-long');
  for (const name of ['Leave anyway', 'Leave anyway', 'Reveal lockbox code']) await press(page, name);
  await captureScreen(page, 'on-site-long');
  await press(page, 'Start wrap');
  await press(page, /^Flag Canon/);
  await typeInto(page, 'Note (optional)', LONG_TEXT.repeat(2));
  await press(page, 'Flag as missing');
  await captureScreen(page, 'wrap-long');
  await press(page, 'Finish');
  await captureScreen(page, 'wrap-summary-long');
});

test('a shoot that another device finishes', async ({ page }) => {
  const { account, shoot } = await signInWithShoot(
    page,
    { state: 'wrapping' },
    { name: 'Tripod', ...RETURNED },
  );
  await openShoot(page, TITLE, 'Continue wrap');
  await account.push([updateRecord('shoot', shoot.id, { state: 'done' })]);
  await expect(findText(page, 'Already wrapped')).toBeVisible();
  await captureScreen(page, 'wrap-finished-elsewhere');
});

test('the on-site view of a shoot that another device finishes', async ({ page }) => {
  const { account, shoot } = await signInWithShoot(page, { ...SITE, state: 'on_site' });
  await openShoot(page, TITLE, 'Open on-site view');
  await account.push([updateRecord('shoot', shoot.id, { state: 'done' })]);
  // This screen polls only once a minute, and a reconnection starts a sync at once.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(findText(page, 'See the result')).toBeVisible();
  await captureScreen(page, 'on-site-finished-elsewhere');
});
