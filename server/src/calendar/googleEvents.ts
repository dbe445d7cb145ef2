import type { calendar_v3 } from '@googleapis/calendar';
import { type CalendarEvent, calendarEventSchema } from './CalendarSource.js';
import { convertDescription } from './convertDescription.js';
import { isNotFoundError } from './googleErrors.js';

const EVENT_FIELDS = 'id,status,summary,location,description,start,end,attendees(self,responseStatus)';
/** Leaves out birthdays, working locations, focus time and out-of-office entries. */
const EVENT_TYPES = ['default', 'fromGmail'];
const LOOKUP_CONCURRENCY = 5;

/** Returns no event if it is declined, or if the schema refuses it, as it does a cancelled one. */
function toCalendarEvents(event: calendar_v3.Schema$Event): CalendarEvent[] {
  if (event.attendees?.some(({ self, responseStatus }) => self && responseStatus === 'declined')) return [];
  const { data } = calendarEventSchema.safeParse({
    ...event,
    status: event.status ?? 'confirmed',
    description: event.description ? convertDescription(event.description) : undefined,
  });
  return data ? [data] : [];
}

export async function listGoogleEvents(
  client: calendar_v3.Calendar,
  { start, end }: { start: Date; end: Date },
): Promise<CalendarEvent[]> {
  const events: CalendarEvent[] = [];
  let pageToken: string | undefined;
  do {
    const { data } = await client.events.list({
      calendarId: 'primary',
      timeMin: start.toISOString(),
      timeMax: end.toISOString(),
      singleEvents: true,
      orderBy: 'startTime',
      eventTypes: EVENT_TYPES,
      fields: `nextPageToken,items(${EVENT_FIELDS})`,
      pageToken,
    });
    events.push(...(data.items ?? []).flatMap(toCalendarEvents));
    // A page can be empty and still have a next one.
    pageToken = data.nextPageToken ?? undefined;
  } while (pageToken);
  return events;
}

async function findGoogleEvent(client: calendar_v3.Calendar, eventId: string): Promise<CalendarEvent[]> {
  try {
    const { data } = await client.events.get({ calendarId: 'primary', eventId, fields: EVENT_FIELDS });
    return toCalendarEvents(data);
  } catch (error) {
    if (isNotFoundError(error)) return [];
    throw error;
  }
}

export async function findGoogleEvents(
  client: calendar_v3.Calendar,
  eventIds: string[],
): Promise<CalendarEvent[]> {
  const events: CalendarEvent[] = [];
  for (let index = 0; index < eventIds.length; index += LOOKUP_CONCURRENCY) {
    const batch = eventIds.slice(index, index + LOOKUP_CONCURRENCY);
    events.push(...(await Promise.all(batch.map((eventId) => findGoogleEvent(client, eventId)))).flat());
  }
  return events;
}
