import { addHours } from 'date-fns/addHours';
import { max } from 'date-fns/max';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { LIMITS } from '../../services/api/generated/constants';
import type { components } from '../../services/api/generated/schema';
import type { Shoot } from '../records/types';
import { truncateText } from '../text/text';

export type CalendarEvent = components['schemas']['CalendarEvent'];
export type EventSnapshot = NonNullable<Shoot['calendarEventSnapshot']>;

const ALL_DAY_START_HOUR = 9;
const ALL_DAY_END_HOUR = 17;
const DEFAULT_DURATION_HOURS = 1;

/** Trims `text` and cuts it to `maxLength`. */
export const fitText = (text: string | undefined, maxLength: number): string =>
  truncateText(text?.trim() ?? '', maxLength).trim();

export const getEventTitle = (event: CalendarEvent): string =>
  fitText(event.summary, LIMITS.shootTitleLength) || 'Untitled event';

export const getEventAddress = (event: CalendarEvent): string | null =>
  fitText(event.location, LIMITS.addressLength) || null;

/** The times of the event's shoot. All-day dates are in the device's time zone, as `parseISO` reads them. */
export function getEventTimes({ start, end }: CalendarEvent): Pick<Shoot, 'start' | 'end'> {
  const startTime =
    'date' in start ? setHours(parseISO(start.date), ALL_DAY_START_HOUR) : new Date(start.dateTime);
  // The end date is exclusive, so the last day is the one before it.
  const endTime =
    'date' in end
      ? setHours(max([subDays(parseISO(end.date), 1), startTime]), ALL_DAY_END_HOUR)
      : new Date(end.dateTime);
  return {
    start: startTime.toISOString(),
    end: (endTime > startTime ? endTime : addHours(startTime, DEFAULT_DURATION_HOURS)).toISOString(),
  };
}

const toUtcTimestamp = (time: CalendarEvent['start']) =>
  new Date('date' in time ? time.date : time.dateTime).toISOString();

/** All-day dates are stored as midnight UTC, so a device that changes time zone does not see the event as moved. */
export const getEventSnapshot = (event: CalendarEvent): EventSnapshot => ({
  start: toUtcTimestamp(event.start),
  end: toUtcTimestamp(event.end),
  address: getEventAddress(event),
});
