import type { CalendarEvent } from '../../src/features/calendar-import/calendarEvent';
import { ApiError } from '../../src/services/api/Api';
import { getTimeFromNow } from '../builders';
import type { FakeApi } from './FakeApi';

/** The user allows access at once, unless a test replaces `authBrowser.open`. */
export const createFakeCalendarServices = () => ({
  authBrowser: {
    open: jest.fn(async (_url, returnUrl) => `${returnUrl}?code=4%2Ftest-code&state=test-state`),
  },
});

export const buildEvent = (fields: Partial<CalendarEvent> = {}): CalendarEvent => ({
  id: 'abc123',
  status: 'confirmed',
  summary: 'Smith listing',
  location: '12 Oak St',
  start: { dateTime: getTimeFromNow(24) },
  end: { dateTime: getTimeFromNow(26) },
  ...fields,
});

/** Adds the calendar routes to `api`. Only a lookup returns `unlistedEvents`. */
export function addCalendarRoutes(api: FakeApi, { events = [], unlistedEvents = [], isLinked = true } = {}) {
  api.user.calendarLinked = isLinked;
  Object.assign(api.handlers, {
    'get /calendar/status': () => ({ isConfigured: true }),
    'post /calendar/authorization': () => ({
      authorizationUrl: 'https://consent.test',
      returnUrl: 'kitcall://calendar-link',
    }),
    'post /calendar/link': () => void (api.user.calendarLinked = true),
    'delete /calendar/link': () => void (api.user.calendarLinked = false),
    'get /calendar/events': () => {
      if (!api.user.calendarLinked) throw new ApiError('calendar_not_linked', 'No link', 409);
      return { events };
    },
    'post /calendar/events/lookup': ({ body }) => ({
      events: unlistedEvents.filter(({ id }) => body.eventIds.includes(id)),
    }),
  });
}
