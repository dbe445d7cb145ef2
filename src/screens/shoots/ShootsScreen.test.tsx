import { screen } from '@testing-library/react-native';
import { buildFlag, buildGear, buildShoot, buildShootItem, getTimeFromNow } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { launchApp, press, renderApp } from '../../../test/renderApp';

it('offers both ways to add a shoot on a new account', async () => {
  await renderApp();

  expect(screen.getByText('No shoots yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New shoot' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import from calendar' })).toBeOnTheScreen();
});

it('leads a new account to its first kit', async () => {
  await renderApp();

  await press('Build your first kit');

  expect(screen.getByText('No kits yet')).toBeOnTheScreen();
});

it('does not call an account empty before its first sync', async () => {
  const services = createTestServices();
  services.api.isOffline = true;

  await renderApp([buildShoot()], services);

  expect(screen.getByText('Not loaded yet')).toBeOnTheScreen();
});

it('lists stored shoots when it starts offline', async () => {
  const services = await renderApp([buildShoot()]);
  screen.unmount();
  services.api.isOffline = true;

  await launchApp(services);

  expect(screen.getByText('Alder St listing')).toBeOnTheScreen();
});

it("warns about the next shoot's flagged and double-booked gear", async () => {
  const [lens, tripod] = [buildGear(), buildGear()];
  const [shoot, otherShoot] = [buildShoot(), buildShoot({ title: 'Other', start: getTimeFromNow(1) })];

  await renderApp([
    lens,
    tripod,
    buildFlag(lens),
    shoot,
    otherShoot,
    buildShootItem(shoot, lens),
    buildShootItem(shoot, tripod),
    buildShootItem(otherShoot, tripod),
  ]);

  expect(screen.getByText('1 item flagged · 1 double-booked')).toBeOnTheScreen();
});

it('marks a past shoot that was never wrapped', async () => {
  await renderApp([buildShoot({ start: getTimeFromNow(-5), end: getTimeFromNow(-3), state: 'on_site' })]);

  expect(screen.getByText(/Never wrapped/)).toBeOnTheScreen();
});
