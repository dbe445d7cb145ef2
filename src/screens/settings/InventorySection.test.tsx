import { screen } from '@testing-library/react-native';
import { buildGear } from '../../../test/builders';
import { press, renderApp, waitForSync } from '../../../test/renderApp';

async function openSettings() {
  const services = await renderApp([buildGear({ name: 'Tripod' })]);
  await press('Settings', 'tab');
  return services;
}

it('shares the gear as a CSV file', async () => {
  const { files } = await openSettings();

  await press(/^Export gear/);

  expect(files.shareText).toHaveBeenCalledWith({
    fileName: expect.stringMatching(/^kitcall-gear-.*\.csv$/),
    mimeType: 'text/csv',
    text: expect.stringContaining('Tripod'),
  });
});

it('says so when the export fails', async () => {
  const { files } = await openSettings();
  files.shareText.mockRejectedValue(new Error('The disk is full'));

  await press(/^Export gear/);

  expect(screen.getByText(/Couldn't export/)).toBeOnTheScreen();
});

it('syncs the chosen currency', async () => {
  const { api } = await openSettings();

  await press('Currency, USD · US dollar');
  await press('Euro, EUR', 'radio');
  await waitForSync();

  expect(screen.getByRole('button', { name: 'Currency, EUR · Euro' })).toBeOnTheScreen();
  expect(api.records.list('accountSettings')).toMatchObject([{ currency: 'EUR' }]);
});
