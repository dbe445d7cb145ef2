import { screen } from '@testing-library/react-native';
import { press, typeInto } from '../../../test/renderApp';
import { applyOnOtherDevice, renderShoot } from '../../../test/renderShoot';
import { updateRecord } from '../../features/records/changes';

const ADDRESS = '418 Alder Street';

const renderOnSite = (fields = {}) =>
  renderShoot({ state: 'on_site', address: ADDRESS, ...fields }, { name: 'Tripod', packed: true });

it('shows the title, address and notes, with no list and no tab bar', async () => {
  await renderOnSite({ notes: 'Dog in the garage' });
  for (const text of ['Alder St listing', ADDRESS, 'Dog in the garage'])
    expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByText('Tripod')).toBeNull();
  expect(screen.queryByRole('tab')).toBeNull();
});

it('copies the address', async () => {
  const { externalApps } = await renderOnSite();
  await press('Copy');
  expect(externalApps.copyText).toHaveBeenCalledWith(ADDRESS);
  expect(screen.getByText('Address copied')).toBeOnTheScreen();
});

it('hands the address to the maps app', async () => {
  const { externalApps } = await renderOnSite();
  await press('Open in Maps');
  expect(externalApps.openMaps).toHaveBeenCalledWith(ADDRESS);
});

it('says so when the phone has no maps app', async () => {
  const { externalApps } = await renderOnSite();
  externalApps.openMaps.mockRejectedValue(new Error('No activity found'));
  await press('Open in Maps');
  expect(screen.getByText(/No maps app found/)).toBeOnTheScreen();
});

it('has no address buttons without an address', async () => {
  await renderOnSite({ address: null });
  expect(screen.queryByRole('button', { name: 'Copy' })).toBeNull();
});

it('adds a lockbox code, which is then hidden', async () => {
  const { getSyncedShoot } = await renderOnSite();

  await press('Add lockbox code');
  typeInto('Code', 'K4071');
  await press('Save');

  expect(screen.queryByText('K4071')).toBeNull();
  expect((await getSyncedShoot()).lockboxCode).toBe('K4071');
});

it('edits the notes', async () => {
  const { getSyncedShoot } = await renderOnSite();

  await press('Edit notes');
  typeInto('Shoot notes', 'Twilight last');
  await press('Save');

  expect((await getSyncedShoot()).notes).toBe('Twilight last');
});

it('switches between the dark and the daylight theme', async () => {
  await renderOnSite();
  await press('Switch to daylight');
  expect(screen.getByRole('button', { name: 'Switch to dark' })).toBeOnTheScreen();
});

it('starts the wrap', async () => {
  const { getSyncedShoot } = await renderOnSite();
  await press('Start wrap');
  expect(screen.getByRole('heading', { name: 'Wrap' })).toBeOnTheScreen();
  expect((await getSyncedShoot()).state).toBe('wrapping');
});

it('keeps the details, and offers the result, when another device finishes the shoot', async () => {
  const { api, shoot } = await renderOnSite();

  await applyOnOtherDevice(api, [updateRecord('shoot', shoot.id, { state: 'done' })]);

  expect(screen.getByText(ADDRESS)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See the result' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start wrap|Add lockbox code/ })).toBeNull();
});
