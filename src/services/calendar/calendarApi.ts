import { type CalendarContents, listUnlistedEventIds } from '../../features/calendar-import/eventChanges';
import type { RecordReader } from '../../features/records/types';
import type { Api } from '../api/Api';
import { LIMITS } from '../api/generated/constants';
import type { AuthBrowser } from './calendarServices';

/** Takes the user through Google's consent page. Resolves to `false` if they close it or decline. */
export async function linkCalendar(api: Api, authBrowser: AuthBrowser): Promise<boolean> {
  const { authorizationUrl, returnUrl } = await api.request('post', '/calendar/authorization');
  const redirectUrl = await authBrowser.open(authorizationUrl, returnUrl);
  if (redirectUrl === null) return false;

  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  const state = searchParams.get('state');
  if (!code || !state) return false;
  await api.request('post', '/calendar/link', { body: { code, state } });
  return true;
}

/** Lists the next 30 days, then looks up the imported events that are not among them. */
export async function fetchCalendarContents(api: Api, records: RecordReader): Promise<CalendarContents> {
  const { events } = await api.request('get', '/calendar/events');
  // Shoots that were never wrapped accumulate, so only the latest ones are looked up.
  const eventIds = listUnlistedEventIds(records.list('shoot'), events).slice(-LIMITS.calendarLookupCount);
  if (eventIds.length === 0) return { events, unlistedEvents: [], cancelledEventIds: [] };

  const { events: unlistedEvents } = await api.request('post', '/calendar/events/lookup', {
    body: { eventIds },
  });
  const cancelledEventIds = eventIds.filter((eventId) => !unlistedEvents.some(({ id }) => id === eventId));
  return { events, unlistedEvents, cancelledEventIds };
}
