import { screen } from '@testing-library/react-native';
import { buildGear, buildShoot, buildShootItem } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { openShoot, press, renderApp } from '../../test/renderApp';

it('recovers from a render error with the unsynced work intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const [shoot, gear] = [buildShoot(), buildGear()];
  const services = createTestServices();
  services.DateTimePicker = () => {
    throw new Error('Render failure');
  };
  await renderApp([gear, shoot, buildShootItem(shoot, gear)], services);
  services.api.isOffline = true;
  await openShoot('Alder St listing', 'Start packing');
  await press('Tripod', 'checkbox');
  await press('Edit this list');
  await press(/^Start date/);

  await press('Restart');

  expect(screen.getByText('1/1 packed')).toBeOnTheScreen();
  consoleError.mockRestore();
});
