import * as ExpoNotifications from 'expo-notifications';
import { createDeviceReminderServices } from './reminderServices';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const { notifications } = createDeviceReminderServices();

it.each([
  [
    'Android 13 before the first prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('reads the permission of %s', async (_description, response, expectedPermission) => {
  jest.mocked(ExpoNotifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

it('schedules a reminder at its time, with its shoot id', async () => {
  await notifications.schedule('id', {
    shootId: 'shoot',
    time: 1_800_000_000_000,
    title: 'Title',
    body: 'Body',
  });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: expect.objectContaining({ title: 'Title', data: { shootId: 'shoot' } }),
    trigger: { type: 'date', date: 1_800_000_000_000, channelId: 'reminders' },
  });
});

it('reports the tap that started the app', () => {
  jest
    .mocked(ExpoNotifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { content: { data: { shootId: 'shoot' } } } } });
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('shoot');
});
