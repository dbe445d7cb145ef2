import { expect } from '@playwright/test';
import { findControl, findText, openShoot, press, setStandIn, test } from './support/app';
import { getServerRecord, signInWithShoot, toggleItems } from './support/shootSteps';

const TITLE = 'Alder St listing';
const TWO_UNPACKED = [
  { name: 'Tripod' },
  { name: 'Flash' },
  { name: 'Lens' },
  { name: 'Gaffer tape', required: false },
];

test('acceptance 4: the gate lists both unpacked required items, and the state stays packing', async ({
  page,
}) => {
  const { account, shoot } = await signInWithShoot(page, {}, ...TWO_UNPACKED);
  await openShoot(page, TITLE, 'Start packing');
  await toggleItems(page, 'Lens');

  await press(page, 'Ready to leave?');

  await expect(findText(page, '2 required items are not packed')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText(['Flash', 'Tripod']);
  await expect.poll(() => getServerRecord(account, 'shoot', shoot.id)).toMatchObject({ state: 'packing' });
});

test('acceptance 5: leaving anyway moves the shoot on site and records both items', async ({ page }) => {
  const { account, shoot, items } = await signInWithShoot(page, {}, ...TWO_UNPACKED);
  await openShoot(page, TITLE, 'Start packing');
  await toggleItems(page, 'Lens');
  await press(page, 'Ready to leave?');

  await press(page, 'Leave anyway');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Leave anyway' }).click();

  await expect(findControl(page, 'Start wrap')).toBeVisible();
  await expect.poll(() => getServerRecord(account, 'shoot', shoot.id)).toMatchObject({ state: 'on_site' });
  const { leftWithMissing } = await getServerRecord(account, 'shoot', shoot.id);
  expect(leftWithMissing.sort()).toEqual([items[0].id, items[1].id].sort());
});

test('a line packed as 3 of 4 blocks the gate until it is completed there', async ({ page }) => {
  const { account, items } = await signInWithShoot(page, {}, { name: 'Battery', quantity: 4 });
  await openShoot(page, TITLE, 'Start packing', /^Count Battery/, 'In the bag: fewer', 'Pack 3 of 4');
  await expect
    .poll(() => getServerRecord(account, 'shootItem', items[0].id))
    .toMatchObject({ packed: false, packedCount: 3 });

  await press(page, 'Ready to leave?');
  await press(page, 'Battery x4, 3 of 4 packed', 'checkbox');

  await expect(findText(page, 'All set')).toBeVisible();
});

test('the lockbox code shows only after a passed unlock check', async ({ page }) => {
  await signInWithShoot(page, { state: 'on_site', lockboxCode: 'K4071' });
  await setStandIn(page, 'deviceLock', 'fail');
  await openShoot(page, TITLE, 'Open on-site view', 'Reveal lockbox code');
  await expect(page.getByText('K4071')).toHaveCount(0);

  await setStandIn(page, 'deviceLock', 'pass');
  await press(page, 'Reveal lockbox code');

  await expect(findText(page, 'K4071')).toBeVisible();
});

test('reopening the app returns to the on-site view', async ({ page }) => {
  await signInWithShoot(page, { state: 'on_site' });
  await openShoot(page, TITLE, 'Open on-site view');
  await expect(findControl(page, 'Start wrap')).toBeVisible();

  await page.reload();

  await expect(findControl(page, 'Start wrap')).toBeVisible();
});
