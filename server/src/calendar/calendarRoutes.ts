import type { Request } from 'express';
import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { LIMITS } from '../limits.js';
import { completeAuthorization, startAuthorization } from './authorization.js';
import { readLinkedCalendar } from './calendarLinks.js';
import { calendarEventSchema, eventIdSchema } from './CalendarSource.js';
import { unlinkCalendar } from './unlinkCalendar.js';

const CALLBACK_PATH = '/calendar/callback';
const APP_LINK = 'kitcall://calendar-link';
const LIST_DURATION_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_OAUTH_PARAMETER_LENGTH = 2_048;

const SOURCE_ERRORS = { 501: 'calendar_not_configured', 502: 'calendar_unavailable' };
const EVENT_ERRORS = { 409: 'calendar_not_linked, calendar_access_revoked', ...SOURCE_ERRORS };

const oauthParameterSchema = z.string().min(1).max(MAX_OAUTH_PARAMETER_LENGTH);
const eventsResponseSchema = z
  .object({ events: z.array(calendarEventSchema) })
  .meta({ id: 'CalendarEvents' });

/** Google accepts only the redirect URIs that the operator has registered, so a forged Host has no effect. */
const getRedirectUri = (request: Request) => `${request.protocol}://${request.host}${CALLBACK_PATH}`;

const statusRoute = defineRoute(
  {
    method: 'get',
    path: '/calendar/status',
    summary: 'Tell whether this server has Google credentials',
    response: z.object({ isConfigured: z.boolean() }),
  },
  async (_input, { calendarSource }) => ({ isConfigured: calendarSource !== null }),
);

const authorizationRoute = defineRoute(
  {
    method: 'post',
    path: '/calendar/authorization',
    summary: 'Start linking: the app opens authorizationUrl and waits for a redirect to returnUrl',
    response: z.object({ authorizationUrl: z.string(), returnUrl: z.string() }),
    errors: { 501: SOURCE_ERRORS[501] },
  },
  async ({ session, request }, dependencies) => ({
    authorizationUrl: await startAuthorization(dependencies, session.ownerId, getRedirectUri(request)),
    returnUrl: APP_LINK,
  }),
);

// The browser that calls this has no session, so the route links nothing: whoever opens a consent
// address that another user started would otherwise give that user their calendar.
const callbackRoute = defineRoute(
  {
    method: 'get',
    path: CALLBACK_PATH,
    summary: "Pass Google's code and state on to the app. There is no code if the user declined",
    isPublic: true,
    query: z.object({ code: oauthParameterSchema.optional(), state: oauthParameterSchema }),
    openApi: { responses: { 302: { description: `Redirect to ${APP_LINK}` } } },
  },
  async ({ query: { code, state }, response }) =>
    response.redirect(`${APP_LINK}?${new URLSearchParams(code ? { code, state } : { state })}`),
);

const linkRoute = defineRoute(
  {
    method: 'post',
    path: '/calendar/link',
    summary: "Complete linking with the redirect's code and state",
    body: z.object({ code: oauthParameterSchema, state: oauthParameterSchema }),
    errors: { 403: 'calendar_scope_missing', 409: 'calendar_authorization_invalid', ...SOURCE_ERRORS },
  },
  ({ session, body, request }, dependencies) =>
    completeAuthorization(dependencies, session.ownerId, { ...body, redirectUri: getRedirectUri(request) }),
);

const unlinkRoute = defineRoute(
  { method: 'delete', path: '/calendar/link', summary: 'Delete the link and revoke its token' },
  ({ session }, dependencies) => unlinkCalendar(dependencies, session.ownerId),
);

const listRoute = defineRoute(
  {
    method: 'get',
    path: '/calendar/events',
    summary: 'List the events of the next 30 days',
    response: eventsResponseSchema,
    errors: EVENT_ERRORS,
  },
  async ({ session }, dependencies) => {
    const interval = { start: new Date(), end: new Date(Date.now() + LIST_DURATION_MS) };
    const events = await readLinkedCalendar(dependencies, session.ownerId, (source, refreshToken) =>
      source.listEvents(refreshToken, interval),
    );
    return { events };
  },
);

const lookupRoute = defineRoute(
  {
    method: 'post',
    path: '/calendar/events/lookup',
    summary: 'Return the given events at any date, without those that are cancelled, declined or unknown',
    body: z.object({ eventIds: z.array(eventIdSchema).max(LIMITS.calendarLookupCount) }),
    maxBodyBytes: 2 * LIMITS.calendarLookupCount * LIMITS.calendarEventIdLength,
    response: eventsResponseSchema,
    errors: EVENT_ERRORS,
  },
  async ({ session, body }, dependencies) => {
    const events = await readLinkedCalendar(dependencies, session.ownerId, (source, refreshToken) =>
      source.findEvents(refreshToken, body.eventIds),
    );
    return { events };
  },
);

export const calendarRoutes = [
  statusRoute,
  authorizationRoute,
  callbackRoute,
  linkRoute,
  unlinkRoute,
  listRoute,
  lookupRoute,
];
