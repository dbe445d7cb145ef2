import type { ReminderServices } from '../../src/services/reminders/reminderServices';

export const createBrowserReminderServices = (): ReminderServices => ({});
