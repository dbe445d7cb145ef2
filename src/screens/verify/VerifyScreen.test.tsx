import { act, screen } from '@testing-library/react-native';
import { buildGear, buildShoot, buildShootItem } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, openShoot, press, renderApp, typeInto, waitForSync } from '../../../test/renderApp';
import { ApiError } from '../../services/api/Api';
import { READ_TIMEOUT_MS } from '../../services/photos/readTextWithTimeout';

const PHOTO_PATH = expect.stringMatching(/^photos\//);

const shoot = buildShoot();
const camera = buildGear({ name: 'Canon R6', highValue: true, serial: 'AB-1234' });
const secondCamera = buildGear({ name: 'Canon R6', highValue: true, serial: 'ZX-9876' });
const drone = buildGear({ name: 'Mavic 3', highValue: true });

async function openVerify({
  gear = camera,
  text = '' as string | Error,
  access = 'granted',
  changes = [],
} = {}) {
  const services = createTestServices();
  services.textReader.text = text;
  services.camera.access = access;
  services.api.handlers['post /photos'] = () => ({});
  const item = buildShootItem(shoot, gear);
  await renderApp([camera, secondCamera, drone, shoot, item, ...changes], services);
  await openShoot('Alder St listing', /(Start|Continue) packing/);
  await press(changes.length > 0 ? /serial ends 1234/ : new RegExp(gear.fields.name), 'checkbox');

  async function getSyncedItem(shootGear = gear) {
    await waitForSync();
    return services.api.records.get('shootItem', buildShootItem(shoot, shootGear).id);
  }
  return { ...services, getSyncedItem };
}

async function overrideWith(reason: string) {
  await press('Override with a reason');
  typeInto('Reason', reason);
  await press('Pack anyway');
}

const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

describe('with a serial', () => {
  it('offers no override before a photo', async () => {
    await openVerify();

    expect(queryButton('Take photo')).toBeOnTheScreen();
    expect(queryButton('Override with a reason')).toBeNull();
  });

  it('packs a match and returns to the list', async () => {
    const { getSyncedItem } = await openVerify({ text: 'ab1234' });

    await press('Take photo');

    expect(screen.getByRole('checkbox', { name: /Canon R6, Serial matched/ })).toBeChecked();
    expect(await getSyncedItem()).toMatchObject({ verifyResult: 'match', verifiedPhotoPath: PHOTO_PATH });
  });

  it('shows the differences of a mismatch and leaves the item unpacked', async () => {
    const { getSyncedItem } = await openVerify({ text: 'S/N AB-1294' });

    await press('Take photo');

    expect(screen.getByText('No match')).toBeOnTheScreen();
    expect(screen.getByLabelText('Read A B 1 2 9 4. Differs in 9')).toBeOnTheScreen();
    expect((await getSyncedItem()).packed).toBe(false);
  });

  it('keeps only the last photo after a retake', async () => {
    const { textReader, photoFiles } = await openVerify({ text: 'AB-1294' });
    await press('Take photo');

    textReader.text = 'AB-1234';
    await press('Retake');
    await waitForSync();

    expect([...photoFiles.files.values()]).toMatchObject([{ content: 'photo 2' }]);
  });

  it.each([
    ['No match', 'AB-1294'],
    ['Nothing readable', ''],
    ["Couldn't read it", new Error('Recognition failed')],
  ])('saves the photo and the reason of an override after "%s"', async (title, text) => {
    const { getSyncedItem } = await openVerify({ text });
    await press('Take photo');
    expect(screen.getByText(title)).toBeOnTheScreen();

    await overrideWith('Label is worn');

    expect(await getSyncedItem()).toMatchObject({
      packed: true,
      verifyResult: 'mismatch_override',
      overrideReason: 'Label is worn',
      verifiedPhotoPath: PHOTO_PATH,
    });
  });

  it('stops waiting for a reader that does not answer', async () => {
    const { textReader } = await openVerify();
    textReader.delayMs = 10 * READ_TIMEOUT_MS;
    await press('Take photo');
    expect(screen.getByText('Reading the label')).toBeOnTheScreen();

    await advanceTime(READ_TIMEOUT_MS);

    expect(screen.getByText("Couldn't read it")).toBeOnTheScreen();
  });

  it('packs nothing and keeps no file when the user leaves during the reading', async () => {
    const { textReader, photoFiles, getSyncedItem } = await openVerify({ text: 'ab1234' });
    textReader.delayMs = 500;
    await press('Take photo');

    await press('Back');
    await advanceTime(500);

    expect((await getSyncedItem()).packed).toBe(false);
    expect(photoFiles.listUris()).toEqual([]);
  });
});

describe('with the serial of other gear', () => {
  it('names that gear and packs it instead', async () => {
    const { getSyncedItem } = await openVerify({
      text: 'ZX9876',
      changes: [buildShootItem(shoot, secondCamera)],
    });
    await press('Take photo');
    expect(screen.getByText('This is your other Canon R6.')).toBeOnTheScreen();

    await press('Pack that one');

    expect(await getSyncedItem(secondCamera)).toMatchObject({ packed: true, verifyResult: 'match' });
    expect((await getSyncedItem()).packed).toBe(false);
  });

  it('adds that gear if it is not on the list', async () => {
    const { getSyncedItem } = await openVerify({ text: 'ZX9876' });
    await press('Take photo');

    await press('Add and pack that one');

    expect(await getSyncedItem(secondCamera)).toMatchObject({ packed: true, verifiedPhotoPath: PHOTO_PATH });
  });

  it('does not offer to pack that gear twice', async () => {
    const packedItem = buildShootItem(shoot, secondCamera, { packed: true, verifyResult: 'match' });
    await openVerify({ text: 'ZX9876', changes: [packedItem] });

    await press('Take photo');

    expect(screen.getByText(/It is already packed/)).toBeOnTheScreen();
    expect(queryButton(/that one/)).toBeNull();
  });
});

describe('without a serial', () => {
  it.each(['', new Error('Recognition failed')])(
    'packs on the photo alone when the reader gives %p',
    async (text) => {
      const { getSyncedItem } = await openVerify({ gear: drone, text });

      await press('Take photo');

      expect(screen.getByRole('checkbox', { name: /Mavic 3/ })).toBeChecked();
      expect(await getSyncedItem()).toMatchObject({ verifyResult: 'none', verifiedPhotoPath: PHOTO_PATH });
    },
  );

  it('saves a serial that the user picks from the text', async () => {
    const { api } = await openVerify({ gear: drone, text: 'DJI L2AA\nSN: 1581F45TB' });
    await press('Take photo');

    await press('Use serial 1581F45TB');
    await waitForSync();

    expect(api.records.get('gearItem', drone.id).serial).toBe('1581F45TB');
  });

  it('stays packed when the user saves no serial', async () => {
    await openVerify({ gear: drone, text: 'SN: 1581F45TB' });
    await press('Take photo');

    await press('Not now');

    expect(screen.getByRole('checkbox', { name: /Mavic 3/ })).toBeChecked();
  });

  it('accepts a photo that also shows the serial of other gear', async () => {
    const { getSyncedItem } = await openVerify({ gear: drone, text: 'ZX9876' });
    await press('Take photo');

    await press('Use this photo');

    expect(await getSyncedItem()).toMatchObject({ packed: true, verifyResult: 'none' });
  });
});

describe('the camera', () => {
  it.each(['denied', 'unavailable'])('leaves only the override when it is %s', async (access) => {
    const { getSyncedItem } = await openVerify({ access });
    expect(queryButton('Take photo')).toBeNull();

    await overrideWith('No camera today');

    expect(screen.getByRole('checkbox', { name: /Canon R6/ })).toBeChecked();
    expect(await getSyncedItem()).toMatchObject({
      verifyResult: 'mismatch_override',
      verifiedPhotoPath: null,
    });
  });

  it('rejects a reason that has 2 characters after trimming', async () => {
    await openVerify({ access: 'denied' });

    await overrideWith(' ab ');

    expect(screen.getByText(/at least 3 characters/)).toBeOnTheScreen();
  });

  it('is offered again on return from Settings with access granted', async () => {
    const services = await openVerify({ access: 'denied' });
    await press('Open Settings');
    expect(services.externalApps.openSettings).toHaveBeenCalled();

    services.camera.access = 'granted';
    await act(async () => services.lifecycle.emit(true));
    await advanceTime(50);

    expect(queryButton('Take photo')).toBeOnTheScreen();
  });

  it('gives no override for a cancelled capture', async () => {
    const services = await openVerify();
    services.camera.outcome = 'cancelled';

    await press('Take photo');

    expect(screen.getByText('No photo was taken.')).toBeOnTheScreen();
    expect(queryButton('Override with a reason')).toBeNull();
  });

  it('keeps the last result when a retake is cancelled', async () => {
    const services = await openVerify({ text: 'AB-1294' });
    await press('Take photo');
    services.camera.outcome = 'cancelled';

    await press('Retake');

    expect(screen.getByText('No match')).toBeOnTheScreen();
  });

  it('offers another try and the override when it fails', async () => {
    const services = await openVerify();
    services.camera.outcome = 'failed';

    await press('Take photo');

    expect(queryButton('Take photo')).toBeOnTheScreen();
    expect(queryButton('Override with a reason')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('keeps the photo for another try when the disk is full', async () => {
    const { photoFiles, getSyncedItem } = await openVerify({ text: 'ab1234' });
    photoFiles.isDiskFull = true;
    await press('Take photo');
    expect(screen.getByText(/out of space/)).toBeOnTheScreen();

    photoFiles.isDiskFull = false;
    await press('Pack it');

    expect((await getSyncedItem()).packed).toBe(true);
  });

  it('queues no photo when the record cannot be stored', async () => {
    const { storage, photoFiles } = await openVerify({ text: 'ab1234' });
    storage.fillDisk();

    await press('Take photo');

    expect(photoFiles.listUris()).toEqual([expect.stringMatching(/^temporary/)]);
  });

  it('syncs the item while its photo is still uploading', async () => {
    const { api, getSyncedItem } = await openVerify({ text: 'ab1234' });
    api.handlers['post /photos'] = () => new Promise(() => undefined);

    await press('Take photo');

    expect((await getSyncedItem()).packed).toBe(true);
  });

  it('tells the user when the photo quota is used up', async () => {
    const { api } = await openVerify({ text: 'ab1234' });
    api.handlers['post /photos'] = () => Promise.reject(new ApiError('quota_exceeded', '', 403));

    await press('Take photo');
    await advanceTime(50);

    expect(screen.getByText(/photo storage is full/)).toBeOnTheScreen();
  });
});
