import { openAuthSessionAsync } from 'expo-web-browser';
import { createDeviceCalendarServices } from './calendarServices';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

it.each([
  [{ type: 'success', url: 'kitcall://calendar-link?code=a' }, 'kitcall://calendar-link?code=a'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('maps the auth session result %j to %j', async (result, expected) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result);
  const { authBrowser } = createDeviceCalendarServices();

  expect(await authBrowser.open('https://consent.test', 'kitcall://calendar-link')).toBe(expected);
});
