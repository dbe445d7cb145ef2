import { screen } from '@testing-library/react-native';
import { buildGear } from '../../../test/builders';
import { press, renderApp } from '../../../test/renderApp';

async function openGearEditor() {
  const services = await renderApp([buildGear()]);
  await press('Gear', 'tab');
  await press('Add gear');
  return services;
}

it('fills in the serial that the user picks, and keeps no photo', async () => {
  const { textReader, photoFiles } = await openGearEditor();
  textReader.text = 'Canon DS126831\nNo. 032021004417';
  await press('Scan the serial');

  await press('Use serial 032021004417');

  expect(screen.getByLabelText('Serial (optional)')).toHaveDisplayValue('032021004417');
  expect(photoFiles.listUris()).toEqual([]);
});

it.each([
  ['Made in Japan', /No serial found/],
  [new Error('Recognition failed'), /Couldn't read this photo/],
])('offers a retake when the reader gives %p', async (text, expected) => {
  const { textReader } = await openGearEditor();
  textReader.text = text;

  await press('Scan the serial');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retake' })).toBeEnabled();
});

it('links to Settings when the camera is denied', async () => {
  const { camera } = await openGearEditor();
  camera.access = 'denied';

  await press('Scan the serial');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

it('shows no sheet after a cancelled capture', async () => {
  const { camera } = await openGearEditor();
  camera.outcome = 'cancelled';

  await press('Scan the serial');

  expect(screen.queryByRole('heading', { name: 'Scan the serial' })).toBeNull();
});
