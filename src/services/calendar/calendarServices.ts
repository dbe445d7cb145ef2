export type CalendarServices = Record<never, never>;

export const createDeviceCalendarServices = (): CalendarServices => ({});
