import type { ReminderServices } from '../../src/services/reminders/reminderServices';

export const createFakeReminderServices = () => ({}) satisfies ReminderServices;
