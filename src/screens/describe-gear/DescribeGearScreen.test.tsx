import { fireEvent, screen } from '@testing-library/react-native';
import { buildGear } from '../../../test/builders';
import { advanceTime, press, renderApp, typeInto, waitForSync } from '../../../test/renderApp';
import { TYPING_PAUSE_MS } from './useIsTypingPaused';

const NO_GEAR_MESSAGE = "Couldn't find gear — add items manually.";

const typeDescription = (text: string) => typeInto('Describe your gear', text);
const listGearNames = (api) =>
  api.records
    .list('gearItem')
    .map((gear) => gear.name)
    .sort();

async function describeFromTab(tabName: string, text: string, changes = []) {
  const services = await renderApp(changes);
  await press(tabName, 'tab');
  await press(/^Describe (your )?gear$/);
  typeDescription(text);
  return services;
}

it('adds the proposed gear and returns to the Gear tab', async () => {
  const { api } = await describeFromTab('Gear', 'a Canon R6 and a tripod');

  await press('Add to gear');
  await waitForSync();

  expect(listGearNames(api)).toEqual(['Canon R6', 'Tripod']);
  expect(screen.getByRole('radio', { name: 'All 2' })).toBeOnTheScreen();
});

it('creates the gear once on a double tap', async () => {
  const { api } = await describeFromTab('Gear', 'a tripod');
  const button = screen.getByRole('button', { name: 'Add to gear' });

  fireEvent.press(button);
  fireEvent.press(button);
  await waitForSync();

  expect(listGearNames(api)).toEqual(['Tripod']);
});

it('opens a new kit with the quantities from the Kits empty state', async () => {
  await describeFromTab('Kits', 'three batteries');

  await press('Add 1 item to kit');

  expect(screen.getByRole('button', { name: 'Battery x3, Required' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save kit' })).toBeOnTheScreen();
});

it('keeps a correction while the user types on', async () => {
  await describeFromTab('Gear', 'a tripod');
  await press(/^Tripod/);
  typeInto('Name', 'Heavy tripod');
  await press('High-value', 'switch');
  await press('Done');

  typeDescription('a drone, a tripod and a flash');

  expect(screen.getByRole('button', { name: 'Heavy tripod, Support · High-value' })).toBeOnTheScreen();
});

it('refuses an empty name', async () => {
  await describeFromTab('Gear', 'a tripod');
  await press(/^Tripod/);
  typeInto('Name', ' ');

  await press('Done');

  expect(screen.getByText('Give this item a name')).toBeOnTheScreen();
});

it('restores a removed proposal', async () => {
  await describeFromTab('Gear', 'a tripod and a flash');
  await press('Remove Flash');
  expect(screen.queryByText('Flash')).toBeNull();

  await press('Restore 1 removed item');

  expect(screen.getByText('Flash')).toBeOnTheScreen();
});

it('has nothing to add when the user owns every item', async () => {
  await describeFromTab('Gear', 'a tripod', [buildGear({ name: 'Tripod' })]);

  expect(screen.getByText('Support · Already in your gear')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to gear' })).toBeDisabled();
});

it('shows the empty message only after a pause in typing', async () => {
  await describeFromTab('Gear', 'not sure yet');
  expect(screen.queryByText(NO_GEAR_MESSAGE)).toBeNull();

  await advanceTime(TYPING_PAUSE_MS);

  expect(screen.getByText(NO_GEAR_MESSAGE)).toBeOnTheScreen();
});

it('leads from the empty message to the Gear editor', async () => {
  await describeFromTab('Gear', 'not sure yet');
  await advanceTime(TYPING_PAUSE_MS);

  await press('Add manually');

  expect(screen.getByRole('button', { name: 'Save gear' })).toBeOnTheScreen();
});

it('keeps text over the limit and refuses to accept it', async () => {
  const text = 'tripod, '.repeat(70);
  await describeFromTab('Gear', text);

  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  expect(screen.getByText(/500 characters or fewer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add to gear' })).toBeDisabled();
});

it('keeps the proposals when the disk is full', async () => {
  const { storage } = await describeFromTab('Gear', 'a tripod');
  storage.fillDisk();

  await press('Add to gear');

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tripod, Support' })).toBeOnTheScreen();
});

it('asks before discarding a description', async () => {
  await describeFromTab('Gear', 'a tripod');

  await press('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
