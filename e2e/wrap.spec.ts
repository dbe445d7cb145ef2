import { expect } from '@playwright/test';
import { buildShoot, buildShootItem, getTimeFromNow } from '../test/builders';
import { buildShootWithItems, RETURNED, VERIFIED } from '../test/buildShootWithItems';
import { findControl, findText, openShoot, press, signIn, test, typeInto } from './support/app';
import { getServerRecord, signInWithShoot, toggleItems } from './support/shootSteps';
import { TestAccount } from './support/TestAccount';

const TITLE = 'Alder St listing';
const WRAPPING = { state: 'wrapping' } as const;
const TRIPOD = { name: 'Tripod', packed: true };
const LENS = { name: 'Wide lens', category: 'lens', packed: true } as const;

test('acceptance 8: a lens flagged at the wrap is damaged in Gear, with a flag event', async ({ page }) => {
  const { account, shoot, gear } = await signInWithShoot(page, WRAPPING, LENS, TRIPOD);
  await openShoot(page, TITLE, 'Continue wrap', 'Flag Wide lens');

  await press(page, 'Damaged', 'radio');
  await typeInto(page, 'Note (optional)', 'Front element scratched');
  await press(page, 'Flag as damaged');

  await press(page, 'Back');
  await press(page, 'Back');
  await press(page, 'Gear', 'tab');
  await press(page, 'Flagged 1', 'radio');
  await expect(findControl(page, /^Wide lens/)).toContainText('Damaged');
  await expect(findControl(page, /^Tripod/)).toHaveCount(0);
  await expect
    .poll(() => account.listRecords('flagEvent'))
    .toMatchObject([
      { gearId: gear[0].id, shootId: shoot.id, kind: 'damaged', note: 'Front element scratched' },
    ]);
});

test('acceptance 9: returning every item shows the celebration and adds one clean run', async ({ page }) => {
  const { account } = await signInWithShoot(page, WRAPPING, LENS, TRIPOD);
  const getCleanRunCount = async () => (await account.request('get', '/sync')).user.cleanRunCount;
  expect(await getCleanRunCount()).toBe(0);
  await openShoot(page, TITLE, 'Continue wrap');

  await toggleItems(page, 'Wide lens', 'Tripod');
  await press(page, 'Finish');

  await expect(findText(page, 'All 2 items are back in the bag.')).toBeVisible();
  await expect(page.getByTestId('confetti').locator('canvas')).toBeVisible();
  await expect.poll(getCleanRunCount).toBe(1);
  await expect(page.getByTestId('clean-run-count')).toHaveText('1');
});

test('one of four batteries is missing in the summary and in Gear', async ({ page }) => {
  await signInWithShoot(page, WRAPPING, { name: 'Battery', quantity: 4, packed: true });

  await openShoot(page, TITLE, 'Continue wrap', 'Flag Battery', 'Flag as missing', 'Finish');

  await expect(findText(page, 'Wrapped')).toBeVisible();
  await expect(findText(page, '1 of 4 missing')).toBeVisible();
  await press(page, 'Done');
  await press(page, 'Gear', 'tab');
  await expect(findControl(page, /^Battery/)).toContainText('1 of 4 missing');
});

test('marking the rest returned leaves the high-value item to check', async ({ page }) => {
  await signInWithShoot(page, WRAPPING, LENS, TRIPOD, { name: 'Camera', packed: true, ...VERIFIED });

  await openShoot(page, TITLE, 'Continue wrap', 'Mark the rest returned', 'Mark returned');

  await expect(findControl(page, 'Finish · 1 left')).toBeDisabled();
  await expect(findControl(page, 'Camera', 'checkbox')).not.toBeChecked();
});

test('the same bag goes to the next shoot, whose gate lists only what it lacks', async ({ page }) => {
  const { shoot, gear, changes } = buildShootWithItems(
    WRAPPING,
    { name: 'Camera', ...RETURNED, ...VERIFIED },
    { ...LENS, wrapResult: 'damaged', flaggedCount: 1 },
  );
  const nextShoot = buildShoot({ title: 'Birch Ave condo', start: shoot.fields.end, end: getTimeFromNow(4) });
  const nextItems = gear.map((gearItem) => buildShootItem(nextShoot, gearItem));
  const account = await TestAccount.create([...changes, nextShoot, ...nextItems]);
  await signIn(page, account);

  await openShoot(page, TITLE, 'Continue wrap', 'Finish', /^Next shoot, same bag/);

  await expect(findText(page, '1 required item is not packed')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText(['Wide lens']);
  await expect
    .poll(() => getServerRecord(account, 'shootItem', nextItems[0].id))
    .toMatchObject({ packed: true, ...VERIFIED });
});

test('a shoot continues at another location with its bag packed', async ({ page }) => {
  const { account } = await signInWithShoot(
    page,
    { ...WRAPPING, clientName: 'Okafor' },
    { ...TRIPOD, ...RETURNED },
  );
  await openShoot(page, TITLE, 'Continue wrap', 'Finish', 'Continue at another location');

  await typeInto(page, 'Address (optional)', '9 Harbor Road');
  await typeInto(page, 'Title', 'Reception');
  await press(page, 'Continue there');

  await expect(findText(page, 'All set')).toBeVisible();
  await press(page, 'Go on site');
  await expect(findText(page, '9 Harbor Road')).toBeVisible();
  await expect
    .poll(() => account.listRecords('shoot'))
    .toContainEqual(expect.objectContaining({ title: 'Reception', clientName: 'Okafor', state: 'on_site' }));
});
