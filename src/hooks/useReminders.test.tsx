import { act, screen } from '@testing-library/react-native';
import { buildShoot, getTimeFromNow } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { advanceTime, launchApp, press, renderApp, typeInto } from '../../test/renderApp';
import { deleteShoot } from '../features/shoots/shootChanges';

const shoot = buildShoot({ start: getTimeFromNow(72), end: getTimeFromNow(74) });

async function renderWithReminders(changes = [shoot], services = createTestServices()) {
  services.notifications.permission = 'granted';
  await renderApp(changes, services);
  await advanceTime(2_000);
  return services;
}

it('asks for no permission at launch', async () => {
  const { notifications } = await renderApp([shoot]);
  await advanceTime(2_000);

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it('asks for permission when the first shoot is saved', async () => {
  const { notifications } = await renderApp();
  await press('New shoot');
  typeInto('Title', 'Roof survey');

  await press('Save shoot');

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});

it('schedules the reminders of a shoot that came by sync', async () => {
  const { notifications } = await renderWithReminders();

  expect(notifications.listTitles()).toEqual(['Charge and pack tonight', 'Got everything?']);
});

it('cancels the reminders of a shoot that another device deleted', async () => {
  const { api, notifications } = await renderWithReminders();

  api.applyChanges(deleteShoot(shoot.id));
  await advanceTime(65_000);

  expect(notifications.listTitles()).toEqual([]);
});

it('cancels every reminder when they are switched off', async () => {
  const { notifications } = await renderWithReminders();
  await press('Settings', 'tab');

  await press(/Shoot reminders/, 'switch');
  await advanceTime(2_000);

  expect(notifications.listTitles()).toEqual([]);
});

it('cancels every reminder on sign-out', async () => {
  const { notifications } = await renderWithReminders();
  await press('Settings', 'tab');

  await press('Sign out');
  await press('Sign out');
  await advanceTime(2_000);

  expect(notifications.listTitles()).toEqual([]);
});

it.each([
  ['planned', 'Pack'],
  ['on_site', 'On site'],
  ['wrapping', 'Wrap'],
])('opens a tapped reminder of a %s shoot on %s', async (state, heading) => {
  const tappedShoot = buildShoot({ state });
  const { notifications } = await renderWithReminders([tappedShoot]);

  act(() => notifications.tap(tappedShoot.id));

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

it('opens the shoot of the reminder that started the app', async () => {
  const services = createTestServices();
  await renderWithReminders([shoot], services);
  screen.unmount();
  services.notifications.subscribeToTaps = (listener) => {
    listener(shoot.id);
    return () => {};
  };

  await launchApp(services);

  expect(screen.getByRole('heading', { name: 'Pack' })).toBeOnTheScreen();
});
