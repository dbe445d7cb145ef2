import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildGear,
  buildKit,
  buildKitItem,
  buildShoot,
  buildShootItem,
  getTimeFromNow,
} from '../../../test/builders';
import { openShoot, press, renderApp, typeInto, waitForSync } from '../../../test/renderApp';

const tripod = buildGear();
const kit = buildKit({ clientName: 'Northline Realty' });

async function renderNewShoot() {
  const services = await renderApp([tripod, kit, buildKitItem(kit, tripod)]);
  await press('New shoot');
  return services;
}

it("copies the chosen kit's items and opens the new shoot", async () => {
  await renderNewShoot();
  typeInto('Title', 'Roof survey');
  await press(/Real estate/, 'checkbox');

  await press('Save shoot');

  expect(screen.getByText('items packed · Real estate')).toBeOnTheScreen();
  expect(screen.getByText('0/1')).toBeOnTheScreen();
});

it('requires a title', async () => {
  await renderNewShoot();

  await press('Save shoot');

  expect(screen.getByText('Give this shoot a title')).toBeOnTheScreen();
});

it('refuses an end before the start', async () => {
  await renderNewShoot();
  typeInto('Title', 'Roof survey');
  await press(/^End time/);
  typeInto('Picked time', getTimeFromNow(-1));

  await press('Save shoot');

  expect(screen.getAllByText('The end must be after the start')).not.toHaveLength(0);
});

it("keeps the shoot's length when its start moves", async () => {
  const { api } = await renderNewShoot();
  typeInto('Title', 'Roof survey');
  await press(/^Start date/);
  typeInto('Picked time', '2030-06-01T23:00:00.000Z');

  await press('Save shoot');
  await waitForSync();

  expect(api.records.list('shoot')).toMatchObject([{ end: '2030-06-02T01:00:00.000Z' }]);
});

it('creates one shoot on a double tap', async () => {
  const { api } = await renderNewShoot();
  typeInto('Title', 'Roof survey');

  fireEvent.press(screen.getByRole('button', { name: 'Save shoot' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save shoot' }));
  await waitForSync();

  expect(api.records.list('shoot')).toHaveLength(1);
});

it("completes a client's name and suggests that client's kit", async () => {
  await renderNewShoot();
  typeInto('Client (optional)', 'north');

  await press(/^Northline Realty/);

  expect(screen.getByRole('checkbox', { name: /Real estate.*Suggested/ })).toBeOnTheScreen();
});

it('keeps the typed text when the user declines to discard it', async () => {
  await renderNewShoot();
  typeInto('Title', 'Roof survey');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByDisplayValue('Roof survey')).toBeOnTheScreen();
});

it('keeps the form when the save fails', async () => {
  const { storage } = await renderNewShoot();
  typeInto('Title', 'Roof survey');
  storage.fillDisk();

  await press('Save shoot');

  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Roof survey')).toBeOnTheScreen();
});

it('shows a stored lockbox code only after the unlock check', async () => {
  await renderApp([buildShoot({ lockboxCode: '4071' })]);
  await openShoot('Alder St listing', 'Edit shoot');
  expect(screen.queryByDisplayValue('4071')).toBeNull();

  await press('Reveal lockbox code');

  expect(screen.getByDisplayValue('4071')).toBeOnTheScreen();
});

it('does not remove a packed line', async () => {
  const shoot = buildShoot();
  await renderApp([tripod, shoot, buildShootItem(shoot, tripod, { packed: true })]);
  await openShoot('Alder St listing', 'Edit shoot');

  await press('Remove Tripod');

  expect(screen.getByText('Unpack Tripod before you remove it.')).toBeOnTheScreen();
});

it('names a shoot without a title after its address', async () => {
  const { api } = await renderNewShoot();
  typeInto('Address (optional)', '12 Oak St');

  await press('Save shoot');
  await waitForSync();

  expect(api.records.list('shoot')).toMatchObject([{ title: '12 Oak St', address: '12 Oak St' }]);
});

it("plans the next stop with the shoot's list", async () => {
  const shoot = buildShoot();
  await renderApp([tripod, shoot, buildShootItem(shoot, tripod)]);
  await openShoot('Alder St listing');
  await press(/^Plan the next stop/);
  typeInto('Title', 'Maple Court');

  await press('Save shoot');

  expect(screen.getByText('Maple Court')).toBeOnTheScreen();
  expect(screen.getByText('0/1')).toBeOnTheScreen();
});
