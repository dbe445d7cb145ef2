import { screen } from '@testing-library/react-native';
import { buildFlag, buildGear, buildKit, buildKitItem } from '../../../test/builders';
import { press, renderApp, typeInto, waitForSync } from '../../../test/renderApp';

const kit = buildKit({ name: 'Weddings' });
const tripod = buildGear({ name: 'Tripod' });
const flash = buildGear({ name: 'Flash', category: 'lighting' });

async function openPicker(...changes) {
  const services = await renderApp([kit, ...changes]);
  await press('Kits', 'tab');
  await press(/Weddings/);
  await press('Add gear');
  return services;
}

async function saveKit({ api }) {
  await press('Save kit');
  await waitForSync();
  return api.records.list('kitItem').map(({ gearId }) => api.records.get('gearItem', gearId));
}

it('keeps a choice through a search and adds every chosen item', async () => {
  const services = await openPicker(tripod, flash);

  await press('Tripod', 'checkbox');
  typeInto('Search gear', 'fla');
  await press('Flash', 'checkbox');
  await press('Add 2 items');

  expect(await saveKit(services)).toMatchObject([{ name: 'Tripod' }, { name: 'Flash' }]);
});

it('leaves out gear that is already listed', async () => {
  await openPicker(tripod, buildKitItem(kit, tripod));

  expect(screen.getByText('All your gear is listed')).toBeOnTheScreen();
});

it("shows flagged gear's status and note", async () => {
  await openPicker(tripod, buildFlag(tripod, { note: 'Leg lock broken' }));

  expect(screen.getByRole('checkbox', { name: /Leg lock broken, Damaged$/ })).toBeEnabled();
});

it('creates gear from a search without results and chooses it', async () => {
  const services = await openPicker(tripod);
  typeInto('Search gear', 'DJI Mini 4 Pro');

  await press('New gear');
  await press('Save gear');
  await press('Add 1 item');

  expect(await saveKit(services)).toMatchObject([{ name: 'DJI Mini 4 Pro', category: 'drone' }]);
});

it('asks before it discards choices', async () => {
  await openPicker(tripod);
  await press('Tripod', 'checkbox');

  await press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('adds every listed item with Select all', async () => {
  const services = await openPicker(tripod, flash);

  await press('Select all');
  await press('Add 2 items');

  expect(await saveKit(services)).toHaveLength(2);
});

it('clears only the search results with Select none', async () => {
  const services = await openPicker(tripod, flash, buildGear({ name: 'Flash trigger' }));
  await press('Select all');
  typeInto('Search gear', 'flash');

  await press('Select none');
  await press('Add 1 item');

  expect(await saveKit(services)).toMatchObject([{ name: 'Tripod' }]);
});
