import type { Reminder } from '../../src/features/reminders/planReminders';
import type { NotificationPermission, Notifications } from '../../src/services/reminders/Notifications';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  readonly scheduled = new Map<string, Reminder>();
  /** Simulates a tap on a reminder. */
  tap = (_shootId: string) => {};

  getPermission = async () => this.permission;
  requestPermission = jest.fn(async () => void (this.permission = 'granted'));
  listScheduledIds = async () => [...this.scheduled.keys()];
  schedule = jest.fn(async (id, reminder) => void this.scheduled.set(id, reminder));
  cancel = async (id) => void this.scheduled.delete(id);
  dismissAll = jest.fn(async () => {});

  subscribeToTaps(listener) {
    this.tap = listener;
    return () => void (this.tap = () => {});
  }

  listTitles = () => [...this.scheduled.values()].map((reminder) => reminder.title);
}

export const createFakeReminderServices = () => ({ notifications: new FakeNotifications() });
