import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { updateRecord } from '../../src/features/records/changes';
import { buildGear, buildShoot, buildShootItem } from '../../test/builders';
import { findText, openShoot, press, setStandIn, signIn, typeInto } from '../support/app';
import { captureScreen, test } from '../support/captureScreen';
import { TestAccount } from '../support/TestAccount';

const buildCamera = (name: string, serial: string | null) =>
  buildGear({ name, serial, category: 'camera', highValue: true });

const shoot = buildShoot();
const camera = buildCamera('Canon EOS R5', '032021009852');
const secondCamera = buildCamera('Canon EOS R5', '052021007731');
const drone = buildGear({ name: 'DJI Mavic 3 Pro', category: 'drone', highValue: true });
const longNamedCamera = buildCamera(
  'Blackmagic Design URSA Mini Pro 12K with shoulder kit, viewfinder and PL mount',
  '1234567890ABCDEF'.repeat(4),
);

async function openPack(page: Page, ...gearItems) {
  const items = gearItems.map((gear) => buildShootItem(shoot, gear));
  const account = await TestAccount.create([camera, secondCamera, drone, longNamedCamera, shoot, ...items]);
  await signIn(page, account);
  await openShoot(page, 'Alder St listing', 'Start packing');
  return account;
}

async function photographLabel(page: Page, text: string) {
  await setStandIn(page, 'labelText', text);
  await press(page, /^(Take photo|Retake)$/);
}

test('results of a scan', async ({ page }) => {
  await openPack(page, camera);
  await press(page, /Canon EOS R5/, 'checkbox');
  await captureScreen(page, 'verify-ready');
  await photographLabel(page, 'Canon DS126831\nNo. 032021004417');
  await captureScreen(page, 'verify-mismatch');
  await photographLabel(page, 'Canon DS126831\nNo. 052021007731');
  await captureScreen(page, 'verify-other-gear');
  await photographLabel(page, '');
  await captureScreen(page, 'verify-unreadable');
  await setStandIn(page, 'textReader', 'hang');
  await photographLabel(page, 'No. 032021009852');
  await captureScreen(page, 'verify-reading');
  await expect(findText(page, "Couldn't read it")).toBeVisible();
  await captureScreen(page, 'verify-reader-failed');
  await press(page, 'Override with a reason');
  await typeInto(page, 'Reason', 'ok');
  await press(page, 'Pack anyway');
  await captureScreen(page, 'verify-override');
});

test('problems with the camera', async ({ page }) => {
  await openPack(page, camera);
  for (const setting of ['cancel', 'fail', 'denied', 'unavailable']) {
    await setStandIn(page, 'camera', setting);
    await press(page, /Canon EOS R5/, 'checkbox');
    if (setting === 'cancel' || setting === 'fail') await press(page, 'Take photo');
    await captureScreen(page, `verify-camera-${setting}`);
    await press(page, 'Back');
  }
});

test('no serial, long names and the photos of a report', async ({ page }) => {
  const account = await openPack(page, camera, drone, longNamedCamera);
  await press(page, /Mavic/, 'checkbox');
  await captureScreen(page, 'verify-no-serial');
  await photographLabel(page, 'DJI L2AA\nSN: 1581F45TB21A');
  await captureScreen(page, 'verify-save-serial');
  await press(page, 'Not now');

  await press(page, /Blackmagic/, 'checkbox');
  await photographLabel(page, '1234567890ABCDEE'.repeat(4));
  await captureScreen(page, 'verify-long-name');
  await photographLabel(page, longNamedCamera.fields.serial);
  await captureScreen(page, 'verify-matched');

  await account.push([
    updateRecord('shootItem', buildShootItem(shoot, camera).id, {
      packed: true,
      packedCount: 1,
      verifiedPhotoPath: `photos/${randomUUID()}`,
      verifyResult: 'match',
      overrideReason: null,
    }),
    updateRecord('shoot', shoot.id, { state: 'done' }),
  ]);
  await page.reload();
  await openShoot(page, 'Alder St listing');
  await findText(page, /Photo hasn't arrived/).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'report-photos');
  await press(page, /Mavic 3 Pro, Photo taken while packing/);
  await captureScreen(page, 'report-photo-enlarged');
});

test('scanning a serial in the Gear editor', async ({ page }) => {
  await signIn(page, await TestAccount.create([camera]));
  await press(page, 'Gear', 'tab');
  await press(page, 'Add gear');
  await setStandIn(page, 'labelText', 'Canon DS126831\nNo. 032021004417');
  await press(page, 'Scan the serial');
  await captureScreen(page, 'scan-serial');
  await photographLabel(page, 'Made in Japan');
  await captureScreen(page, 'scan-serial-empty');
  await press(page, 'Close');
  await setStandIn(page, 'camera', 'denied');
  await press(page, 'Scan the serial');
  await captureScreen(page, 'scan-serial-denied');
});
