import { screen } from '@testing-library/react-native';
import { buildGear, buildShoot, buildShootItem } from '../../../test/builders';
import { openShoot, press, renderApp, waitForSync } from '../../../test/renderApp';

const shoot = buildShoot();
const tripod = buildGear({ name: 'Tripod' });
const item = buildShootItem(shoot, tripod);

it('packs an item on a tap and syncs it', async () => {
  const { api } = await renderApp([tripod, shoot, item]);
  await openShoot('Alder St listing', 'Start packing');

  await press('Tripod', 'checkbox');
  await waitForSync();

  expect(screen.getByRole('checkbox', { name: 'Tripod' })).toBeChecked();
  expect(api.records.get('shootItem', item.id).packed).toBe(true);
});

it('shows an error and leaves the item unpacked when the disk is full', async () => {
  const { storage } = await renderApp([tripod, shoot, item]);
  await openShoot('Alder St listing', 'Start packing');
  storage.fillDisk();

  await press('Tripod', 'checkbox');

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Tripod' })).not.toBeChecked();
});
