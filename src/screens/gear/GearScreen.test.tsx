import { screen } from '@testing-library/react-native';
import { buildFlag, buildGear } from '../../../test/builders';
import { press, renderApp, typeInto } from '../../../test/renderApp';

const camera = buildGear({ name: 'Canon R6', category: 'camera', highValue: true, serial: 'AB-1234' });
const tripod = buildGear({ name: 'Tripod' });

async function openGearTab(changes) {
  await renderApp(changes);
  await press('Gear', 'tab');
}

const queryRow = (name: RegExp) => screen.queryByRole('button', { name });

it('offers the import from the empty state', async () => {
  await openGearTab([]);

  await press('Import a CSV file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it("shows each item's status, and where a missing one was last seen", async () => {
  await openGearTab([
    camera,
    tripod,
    buildFlag(tripod, { kind: 'missing', shootTitleSnapshot: 'Harbor condo' }),
  ]);

  expect(queryRow(/^Canon R6, .*OK$/)).toBeOnTheScreen();
  expect(queryRow(/^Tripod, Last seen: Harbor condo, Missing$/)).toBeOnTheScreen();
});

it('lists only gear with an open flag under Flagged', async () => {
  await openGearTab([camera, tripod, buildFlag(tripod), buildFlag(camera, { cleared: true })]);

  await press('Flagged 1', 'radio');

  expect(queryRow(/Tripod/)).toBeOnTheScreen();
  expect(queryRow(/Canon R6/)).toBeNull();
});

it('lists only high-value gear under High-value', async () => {
  await openGearTab([camera, tripod]);

  await press('High-value 1', 'radio');

  expect(queryRow(/Canon R6/)).toBeOnTheScreen();
  expect(queryRow(/Tripod/)).toBeNull();
});

it('says so when nothing is flagged', async () => {
  await openGearTab([tripod]);

  await press('Flagged 0', 'radio');

  expect(screen.getByText('Nothing flagged')).toBeOnTheScreen();
});

it('finds gear by its serial', async () => {
  await openGearTab([camera, tripod]);

  typeInto('Search gear', 'ab12');

  expect(queryRow(/Canon R6/)).toBeOnTheScreen();
  expect(queryRow(/Tripod/)).toBeNull();
});

it('shows no results for a search that matches nothing', async () => {
  await openGearTab([tripod]);

  typeInto('Search gear', 'drone');

  expect(screen.getByText('No results')).toBeOnTheScreen();
});
