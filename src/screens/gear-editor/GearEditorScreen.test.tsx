import { screen } from '@testing-library/react-native';
import { buildGear } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { advanceTime, press, renderApp, typeInto, waitForSync } from '../../../test/renderApp';

async function openNewGear(services = createTestServices()) {
  await renderApp([], services);
  await press('Gear', 'tab');
  await press('Add gear');
  return services;
}

async function openExistingGear(fields = {}) {
  const services = await renderApp([buildGear({ name: 'Tripod', ...fields })]);
  await press('Gear', 'tab');
  await press(/^Tripod/);
  await press('Edit gear');
  return services;
}

async function saveGear({ api }) {
  await press('Save gear');
  await waitForSync();
  return api.records.list('gearItem')[0];
}

describe('suggestions', () => {
  it('sets category and high-value from the name', async () => {
    const services = await openNewGear();

    typeInto('Name', 'Canon R6');

    expect(await saveGear(services)).toMatchObject({ category: 'camera', highValue: true });
  });

  it('follows the name as it changes', async () => {
    const services = await openNewGear();

    typeInto('Name', 'Canon R6');
    typeInto('Name', 'Canon R6 battery');

    expect(await saveGear(services)).toMatchObject({ category: 'power', highValue: false });
  });

  it('keeps a category that the user chose', async () => {
    const services = await openNewGear();

    await press('Other', 'radio');
    typeInto('Name', 'Canon R6');

    expect(await saveGear(services)).toMatchObject({ category: 'other', highValue: true });
  });

  it('keeps high-value off once the user switched it off', async () => {
    const services = await openNewGear();
    typeInto('Name', 'Canon R6');

    await press(/High-value/, 'switch');
    typeInto('Name', 'DJI Mini 4 Pro');

    expect(await saveGear(services)).toMatchObject({ category: 'drone', highValue: false });
  });

  it('leaves saved gear as it is when it is renamed', async () => {
    const services = await openExistingGear();

    typeInto('Name', 'Canon R6');

    expect(await saveGear(services)).toMatchObject({
      name: 'Canon R6',
      category: 'support',
      highValue: false,
    });
  });
});

it("reads the value in the phone's number format and stores its currency", async () => {
  const locale = { languageTag: 'de-DE', uses24HourClock: true, currencyCode: 'EUR' };
  const services = await openNewGear({ ...createTestServices(), locale });

  typeInto('Name', 'Tripod');
  typeInto('Value in EUR (optional)', '1.299,5');

  expect((await saveGear(services)).value).toBe(1299.5);
  expect(services.api.records.list('accountSettings')).toMatchObject([{ currency: 'EUR' }]);
});

it('saves the picked day as the purchase date', async () => {
  const services = await openExistingGear();

  await press('Add purchase date');
  await press(/^Purchased date/);
  typeInto('Picked time', '2024-03-12T23:30');

  expect((await saveGear(services)).purchaseDate).toBe('2024-03-12');
});

it('clears the value and the purchase date', async () => {
  const services = await openExistingGear({ value: 329, purchaseDate: '2024-03-12' });

  typeInto('Value in USD (optional)', '');
  await press('Remove date');

  expect(await saveGear(services)).toMatchObject({ value: null, purchaseDate: null });
});

it('shows each error under its field and saves nothing', async () => {
  const services = await openNewGear();

  typeInto('Value in USD (optional)', '12,5');

  expect(await saveGear(services)).toBeUndefined();
  expect(screen.getByText('Give this item a name')).toBeOnTheScreen();
  expect(screen.getByText('Enter an amount such as 1299.50')).toBeOnTheScreen();
});

it('removes the error once a name is typed', async () => {
  await openNewGear();
  await press('Save gear');

  typeInto('Name', 'Tripod');
  await advanceTime(0);

  expect(screen.queryByText('Give this item a name')).toBeNull();
});

it('asks before it discards a changed form', async () => {
  await openNewGear();
  typeInto('Name', 'Tripod');

  await press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('keeps the form when the disk is full', async () => {
  const { storage } = await openNewGear();
  typeInto('Name', 'Tripod');
  storage.fillDisk();

  await press('Save gear');

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tripod');
});
