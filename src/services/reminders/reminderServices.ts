export type ReminderServices = Record<never, never>;

export const createDeviceReminderServices = (): ReminderServices => ({});
