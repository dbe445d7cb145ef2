import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { addCalendarRoutes } from '../../../test/fakes/calendarServices';
import { press, renderApp } from '../../../test/renderApp';
import { ApiError } from '../../services/api/Api';

async function openSettings(isLinked: boolean, handlers = {}) {
  const services = createTestServices();
  addCalendarRoutes(services.api, { isLinked });
  Object.assign(services.api.handlers, handlers);
  await renderApp([], services);
  await press('Settings', 'tab');
  return services;
}

it('connects the calendar', async () => {
  await openSettings(false);

  await press('Connect Google Calendar');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

it.each([
  ['closes the browser', null],
  ['declines', 'kitcall://calendar-link?state=test-state'],
])('stays unconnected when the user %s', async (_name, redirectUrl) => {
  const { authBrowser } = await openSettings(false);
  authBrowser.open.mockResolvedValueOnce(redirectUrl);

  await press('Connect Google Calendar');

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

it('explains an unticked scope', async () => {
  const error = new ApiError('calendar_scope_missing', 'Scope not granted', 403);
  await openSettings(false, { 'post /calendar/link': () => Promise.reject(error) });

  await press('Connect Google Calendar');

  expect(screen.getByText(/leave that box ticked/)).toBeOnTheScreen();
});

it('disconnects after a confirmation', async () => {
  await openSettings(true);

  await press('Disconnect Google Calendar');
  await press('Disconnect');

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

it('stays connected and says why when disconnecting fails', async () => {
  const { api } = await openSettings(true);
  api.isOffline = true;

  await press('Disconnect Google Calendar');
  await press('Disconnect');

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByText(/^No network/)).toBeOnTheScreen();
});

it('offers no Connect button on a server without Google credentials', async () => {
  await openSettings(false, { 'get /calendar/status': () => ({ isConfigured: false }) });

  expect(screen.getByText(/isn't set up for Google Calendar/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect Google Calendar' })).toBeNull();
});
