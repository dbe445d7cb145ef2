import type { Reminder } from '../../features/reminders/planReminders';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** The phone's local notifications. */
export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<unknown>;
  listScheduledIds(): Promise<string[]>;
  schedule(id: string, reminder: Reminder): Promise<unknown>;
  cancel(id: string): Promise<unknown>;
  /** Removes the notifications that are already showing. */
  dismissAll(): Promise<unknown>;
  /** Calls `listener` when the user taps a reminder, including the tap that started the app. */
  subscribeToTaps(listener: (shootId: string) => void): () => void;
};
