import { z } from 'zod';
import { createTextSchema, dateSchema, timestampSchema } from '../http/schemas.js';
import { LIMITS } from '../limits.js';

export const eventIdSchema = createTextSchema(LIMITS.calendarEventIdLength).min(1);

const eventTimeSchema = z
  .union([z.object({ dateTime: timestampSchema }), z.object({ date: dateSchema })])
  .meta({ id: 'CalendarEventTime' });

/** Parsing with this schema drops every other field of a provider's event. */
export const calendarEventSchema = z
  .object({
    id: eventIdSchema,
    status: z.enum(['confirmed', 'tentative']),
    summary: z.string().optional(),
    location: z.string().optional(),
    description: z.string().optional().meta({ description: 'Plain text' }),
    start: eventTimeSchema,
    end: eventTimeSchema,
  })
  .meta({ id: 'CalendarEvent', description: 'end is exclusive, also for an all-day event' });

export type CalendarEvent = z.output<typeof calendarEventSchema>;

export type CalendarFailure = 'invalid_grant' | 'scope_missing' | 'unavailable';

/** `providerCode` is the provider's status and error code. It holds no token, so it can be logged. */
export class CalendarSourceError extends Error {
  constructor(
    readonly failure: CalendarFailure,
    readonly providerCode: string,
  ) {
    super(`Calendar request failed with ${failure} (${providerCode})`);
  }
}

/** A calendar provider. Methods reject with `CalendarSourceError`, and return no cancelled or declined event. */
export type CalendarSource = {
  createAuthorizationUrl(request: {
    state: string;
    codeChallenge: string;
    redirectUri: string;
  }): Promise<string>;
  /** Returns the refresh token. */
  exchangeCode(request: { code: string; codeVerifier: string; redirectUri: string }): Promise<string>;
  revokeToken(refreshToken: string): Promise<void>;
  /** Returns the events that overlap the interval. Each occurrence of a recurring event has its own id. */
  listEvents(refreshToken: string, interval: { start: Date; end: Date }): Promise<CalendarEvent[]>;
  /** Returns those of the events that still exist, at any date. */
  findEvents(refreshToken: string, eventIds: string[]): Promise<CalendarEvent[]>;
};
