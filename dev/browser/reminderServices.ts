import type { Reminder } from '../../src/features/reminders/planReminders';
import type { NotificationPermission } from '../../src/services/reminders/Notifications';
import type { ReminderServices } from '../../src/services/reminders/reminderServices';
import { getStandInSetting, setStandInSetting } from './standInSettings';

const readReminders = () => JSON.parse(getStandInSetting('reminders') ?? '{}') as Record<string, Reminder>;

const writeReminder = async (id: string, reminder: Reminder | undefined) =>
  setStandInSetting('reminders', JSON.stringify({ ...readReminders(), [id]: reminder }));

/**
 * Lists scheduled reminders in the `reminders` setting, and shows none. To tap one, run
 * `dispatchEvent(new CustomEvent('reminderTap', { detail: shootId }))`.
 */
export const createBrowserReminderServices = (): ReminderServices => ({
  notifications: {
    getPermission: async () =>
      (getStandInSetting('notificationPermission') ?? 'undetermined') as NotificationPermission,
    requestPermission: async () => setStandInSetting('notificationPermission', 'granted'),
    listScheduledIds: async () => Object.keys(readReminders()),
    schedule: writeReminder,
    cancel: (id) => writeReminder(id, undefined),
    dismissAll: async () => undefined,
    subscribeToTaps(listener) {
      const subscription = new AbortController();
      addEventListener(
        'reminderTap',
        (event) => listener((event as CustomEvent<string>).detail),
        subscription,
      );
      return () => subscription.abort();
    },
  },
});
