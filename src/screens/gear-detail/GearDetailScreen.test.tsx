import { screen } from '@testing-library/react-native';
import {
  buildFlag,
  buildGear,
  buildKit,
  buildKitItem,
  buildShoot,
  buildShootItem,
} from '../../../test/builders';
import { advanceTime, press, renderApp, typeInto, waitForSync } from '../../../test/renderApp';

const tripod = buildGear({ name: 'Tripod', value: 1329.5, purchaseDate: '2024-03-01' });
const shoot = buildShoot({
  title: 'Harbor condo',
  address: '8 Pier Rd',
  start: new Date(2020, 4, 4, 14).toISOString(),
  end: new Date(2020, 4, 4, 16).toISOString(),
  state: 'done',
});

async function openTripod(...changes) {
  const services = await renderApp([tripod, ...changes]);
  await press('Gear', 'tab');
  await press(/^Tripod/);
  await advanceTime(50);
  return services;
}

it('shows the value and the purchase date', async () => {
  await openTripod();

  expect(screen.getByText('$1,329.50')).toBeOnTheScreen();
  expect(screen.getByText('Mar 1, 2024')).toBeOnTheScreen();
});

it('flags gear outside a wrap', async () => {
  const { api } = await openTripod();

  await press('Flag missing or damaged');
  await press('Damaged', 'radio');
  typeInto('Note (optional)', 'Leg lock broken');
  await press('Flag as damaged');
  await waitForSync();

  expect(screen.getByText(/^Flagged on .*Leg lock broken/)).toBeOnTheScreen();
  expect(api.records.list('flagEvent')).toMatchObject([
    { gearId: tripod.id, kind: 'damaged', shootId: null },
  ]);
});

it('shows the shoot, time and address where a missing item was last packed', async () => {
  await openTripod(
    shoot,
    buildShootItem(shoot, tripod, { packed: true }),
    buildFlag(tripod, { kind: 'missing' }),
  );

  expect(screen.getByRole('button', { name: /^Harbor condo, May 4, 2020, 2:00\sPM/ })).toBeOnTheScreen();
  expect(screen.getByText('8 Pier Rd')).toBeOnTheScreen();
});

it('names the shoot of a missing item after that shoot was deleted', async () => {
  await openTripod(
    buildFlag(tripod, { kind: 'missing', shootId: shoot.id, shootTitleSnapshot: 'Harbor condo' }),
  );

  expect(screen.getByText('Harbor condo. That shoot was deleted.')).toBeOnTheScreen();
});

it('does not say where a damaged item was last packed', async () => {
  await openTripod(buildFlag(tripod, { kind: 'damaged' }));

  expect(screen.queryByText('Last packed for')).toBeNull();
});

it('clears a flag on Mark OK and keeps it in the history', async () => {
  await openTripod(buildFlag(tripod));

  await press('Mark OK');

  expect(screen.getByText('Ready to pack')).toBeOnTheScreen();
  expect(screen.getByText('Cleared')).toBeOnTheScreen();
});

it('names the kits that hold the gear before it deletes it', async () => {
  const kit = buildKit({ name: 'Weddings' });
  const { api } = await openTripod(kit, buildKitItem(kit, tripod));

  await press('Delete gear');
  expect(screen.getByText(/It is removed from Weddings/)).toBeOnTheScreen();
  await press('Delete');
  await waitForSync();

  expect(api.records.list('gearItem')).toEqual([]);
});
