import { screen } from '@testing-library/react-native';
import { buildFlag, buildGear, buildShoot, buildShootItem, getTimeFromNow } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { launchApp, press, renderApp, typeInto } from '../../../test/renderApp';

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

it('resumes a shoot that runs past its end time from the top of the list', async () => {
  await renderApp([buildShoot({ start: getTimeFromNow(-3), end: getTimeFromNow(-1), state: 'on_site' })]);

  await press('Resume');

  expect(screen.getByRole('button', { name: 'Start wrap' })).toBeOnTheScreen();
});

describe('search', () => {
  const listings = Array.from({ length: 9 }, (_, index) => buildShoot({ title: `Listing ${index}` }));
  const cafeShoot = buildShoot({ title: 'Café menu', clientName: 'Northline', address: '7 Maple Court' });

  it('is absent from a short list', async () => {
    await renderApp(listings);

    expect(screen.queryByLabelText('Search shoots')).toBeNull();
  });

  it('matches words of the title, the client and the address', async () => {
    await renderApp([...listings, cafeShoot]);

    typeInto('Search shoots', 'maple cafe NORTH');

    expect(screen.getByText('Café menu')).toBeOnTheScreen();
    expect(screen.queryByText(/^Listing/)).toBeNull();
  });

  it('says when nothing matches', async () => {
    await renderApp([...listings, cafeShoot]);

    typeInto('Search shoots', 'wedding');

    expect(screen.getByText('No results')).toBeOnTheScreen();
  });
});

it("reads out the next shoot's progress", async () => {
  const [tripod, shoot] = [buildGear(), buildShoot()];

  await renderApp([tripod, shoot, buildShootItem(shoot, tripod)]);

  expect(screen.getByRole('button', { name: /^Next shoot: .*0\/1 packed$/ })).toBeOnTheScreen();
});
