import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from './Notifications';

const CHANNEL_ID = 'reminders';

/** Android 13 shows no permission prompt until a channel exists. On iOS this does nothing. */
const createChannel = () =>
  ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Shoot reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });

const deviceNotifications: Notifications = {
  async getPermission() {
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android reports `denied` before the first prompt too, so `status` cannot tell the two apart.
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async requestPermission() {
    await createChannel();
    await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },
  listScheduledIds: async () =>
    (await ExpoNotifications.getAllScheduledNotificationsAsync()).map((request) => request.identifier),
  async schedule(identifier, { shootId, time, title, body }) {
    await createChannel();
    await ExpoNotifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { shootId } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
  dismissAll: () => ExpoNotifications.dismissAllNotificationsAsync(),
  subscribeToTaps(listener) {
    const handleResponse = (response: ExpoNotifications.NotificationResponse | null) => {
      const shootId = response?.notification.request.content.data?.shootId;
      if (typeof shootId !== 'string') return;
      ExpoNotifications.clearLastNotificationResponse();
      listener(shootId);
    };
    handleResponse(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

export type ReminderServices = { notifications: Notifications };

export function createDeviceReminderServices(): ReminderServices {
  // Without a handler, a reminder that is due while the app is open is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { notifications: deviceNotifications };
}
