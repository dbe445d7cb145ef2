import { buildGear } from '../../test/builders';
import { findText, press, signIn, typeInto } from '../support/app';
import { captureScreen, test } from '../support/captureScreen';
import { TestAccount } from '../support/TestAccount';

const LABEL = 'Describe your gear';

test('describing gear for a kit', async ({ page }) => {
  await signIn(page, await TestAccount.create([buildGear({ name: 'Tripod' })]));
  await press(page, 'Kits', 'tab');
  await press(page, LABEL);
  await captureScreen(page, 'describe-gear-empty');
  await typeInto(page, LABEL, 'not sure yet');
  await findText(page, /Couldn't find gear/).waitFor();
  await captureScreen(page, 'describe-gear-nothing-found');
  await typeInto(page, LABEL, 'I shoot real estate with a Canon R6, two flashes, 3 SD cards and a tripod');
  await captureScreen(page, 'describe-gear');
  await press(page, /^Flash x2/);
  await captureScreen(page, 'describe-gear-sheet');
  await press(page, 'Done');
  await press(page, /^Tripod/);
  await captureScreen(page, 'describe-gear-sheet-owned');
});

test('describing gear for the inventory', async ({ page }) => {
  await signIn(page, await TestAccount.create());
  await press(page, 'Gear', 'tab');
  await press(page, LABEL);
  await typeInto(
    page,
    LABEL,
    '2x Blackmagic Pocket Cinema Camera 6K Pro, Nikon AF-S Nikkor 180-400mm f/4E TC1.4 FL ED VR, gaffer tape',
  );
  await press(page, 'Remove Gaffer tape');
  await captureScreen(page, 'describe-gear-long-names');
  await typeInto(page, LABEL, 'Canon R6, tripod, '.repeat(29));
  await captureScreen(page, 'describe-gear-too-long');
});
