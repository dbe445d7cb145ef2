import { expect } from '@playwright/test';
import { buildLines, RETURNED } from '../test/buildShootWithItems';
import { findControl, findText, openShoot, press, signIn } from './support/app';
import { signInWithShoot, toggleItems } from './support/shootSteps';
import { test } from './support/twoDevices';

const TITLE = 'Alder St listing';

test('acceptance 10: three items checked offline reach a second device after reconnecting', async ({
  page,
  secondPage,
}) => {
  const { account } = await signInWithShoot(page, {}, ...buildLines(5));
  await signIn(secondPage, account);
  await openShoot(secondPage, TITLE, 'Start packing');
  await page.context().setOffline(true);
  await openShoot(page, TITLE, 'Start packing');
  await toggleItems(page, 'Item 01', 'Item 02', 'Item 04');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  expect((await account.listRecords('shootItem')).filter((item) => item.packed)).toEqual([]);

  await page.context().setOffline(false);

  await expect(secondPage.getByRole('checkbox', { checked: true })).toHaveText([
    'Item 01',
    'Item 02',
    'Item 04',
  ]);
});

test('a wrap that a second device finishes leads to its result', async ({ page, secondPage }) => {
  const { account } = await signInWithShoot(page, { state: 'wrapping' }, { name: 'Tripod', ...RETURNED });
  await openShoot(page, TITLE, 'Continue wrap');
  await expect(findControl(page, 'Finish')).toBeVisible();
  await signIn(secondPage, account);

  await openShoot(secondPage, TITLE, 'Continue wrap', 'Finish');

  await press(page, 'See the result');
  await expect(findText(page, 'Your item is back in the bag.')).toBeVisible();
});
