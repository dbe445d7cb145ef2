import { v5 as createUuidV5 } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Reminder } from '../../features/reminders/planReminders';
import type { NotificationPermission, Notifications } from './Notifications';

/** The id follows the content, so an unchanged reminder is left alone and a changed one is replaced. */
const getReminderId = (reminder: Reminder) => createUuidV5(JSON.stringify(reminder), createUuidV5.URL);

/** Keeps the phone's scheduled notifications equal to a plan. Its operations run one at a time. */
export class ReminderScheduler {
  /** As of the last operation. */
  readonly permission = createStore<NotificationPermission>(() => 'undetermined');

  private lastOperation: Promise<void> = Promise.resolve();

  constructor(private readonly notifications: Notifications) {}

  replaceAll(reminders: Reminder[]): Promise<void> {
    return this.enqueue(async () => {
      const isAllowed = (await this.refreshPermission()) === 'granted';
      const remindersById = new Map(
        isAllowed ? reminders.map((reminder) => [getReminderId(reminder), reminder]) : [],
      );
      // Cancelling comes first, so that the count never passes the platform's limit.
      for (const id of await this.notifications.listScheduledIds()) {
        if (!remindersById.delete(id)) await this.notifications.cancel(id);
      }
      for (const [id, reminder] of remindersById) await this.notifications.schedule(id, reminder);
    });
  }

  /** Removes the scheduled reminders and those that are showing. */
  removeAll(): Promise<void> {
    void this.replaceAll([]);
    return this.enqueue(() => this.notifications.dismissAll());
  }

  /** Shows the system's prompt, unless the user has already decided. */
  requestPermission(): Promise<void> {
    return this.enqueue(async () => {
      if ((await this.refreshPermission()) !== 'undetermined') return;
      await this.notifications.requestPermission();
      await this.refreshPermission();
    });
  }

  private async refreshPermission(): Promise<NotificationPermission> {
    const permission = await this.notifications.getPermission();
    this.permission.setState(permission, true);
    return permission;
  }

  private enqueue(operation: () => Promise<unknown>): Promise<void> {
    // A failed operation needs no report: the next `replaceAll` compares with the phone's list again.
    this.lastOperation = this.lastOperation.then(operation).then(
      () => undefined,
      () => undefined,
    );
    return this.lastOperation;
  }
}
