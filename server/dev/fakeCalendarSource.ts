import { type CalendarSource, CalendarSourceError } from '../src/calendar/CalendarSource.js';
import { listFakeEvents } from './fakeCalendarEvents.js';

export const CONSENT_PATH = '/calendar/consent';

/** The codes that the consent page can return. Each one but `scopeMissing` is also its refresh token. */
export const FAKE_CODES = {
  events: 'events',
  empty: 'empty',
  unavailable: 'unavailable',
  revoked: 'revoked',
  scopeMissing: 'scope-missing',
} as const;

function readEvents(refreshToken: string) {
  if (refreshToken === FAKE_CODES.unavailable) throw new CalendarSourceError('unavailable', 'fake');
  if (refreshToken === FAKE_CODES.revoked) throw new CalendarSourceError('invalid_grant', 'fake');
  return refreshToken === FAKE_CODES.empty ? [] : listFakeEvents();
}

export const fakeCalendarSource: CalendarSource = {
  // The consent page is on the host that the app used, so a phone on the same network can open it.
  createAuthorizationUrl: async ({ state, redirectUri }) =>
    new URL(`/dev${CONSENT_PATH}?${new URLSearchParams({ state })}`, redirectUri).href,
  async exchangeCode({ code }) {
    if (code === FAKE_CODES.scopeMissing) throw new CalendarSourceError('scope_missing', 'fake');
    return code;
  },
  revokeToken: async () => undefined,
  listEvents: async (refreshToken, { end }) =>
    readEvents(refreshToken).filter(
      ({ start }) => new Date('date' in start ? start.date : start.dateTime) < end,
    ),
  findEvents: async (refreshToken, eventIds) =>
    readEvents(refreshToken).filter(({ id }) => eventIds.includes(id)),
};
