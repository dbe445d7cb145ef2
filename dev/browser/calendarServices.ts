import type { CalendarServices } from '../../src/services/calendar/calendarServices';

export const createBrowserCalendarServices = (): CalendarServices => ({});
