import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/ApiError.js';
import { type CalendarSource, CalendarSourceError } from './CalendarSource.js';

export function requireCalendarSource({ calendarSource }: Dependencies): CalendarSource {
  if (!calendarSource)
    throw new ApiError(501, 'calendar_not_configured', 'This server has no Google credentials');
  return calendarSource;
}

/** Returns the failure of a `CalendarSourceError` that a new authorization can fix. Throws for any other error. */
export function requireGrantFailure({ logger }: Dependencies, error: unknown) {
  if (!(error instanceof CalendarSourceError)) throw error;
  if (error.failure !== 'unavailable') return error.failure;
  logger.warn({ providerCode: error.providerCode }, 'Calendar request failed');
  // The status is never Google's own, because a 401 from this API means that the session has ended.
  throw new ApiError(502, 'calendar_unavailable', 'Google Calendar timed out or refused the request');
}
