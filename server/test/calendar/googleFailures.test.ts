import { expect, it } from 'vitest';
import { buildErrorReply, buildGoogleEvent, NO_REPLY } from './FakeGoogle.js';
import { getErrorCode, isLinked, startCalendarServer } from './startCalendarServer.js';

const { google, logLines, signUpWithCalendar } = await startCalendarServer();

const RATE_LIMITS = [
  [403, 'rateLimitExceeded'],
  [403, 'userRateLimitExceeded'],
  [429, 'rateLimitExceeded'],
];

it('gets a new access token from the refresh token after Google refuses one', async () => {
  const { client } = await signUpWithCalendar();
  google.pages = [[buildGoogleEvent()]];
  google.nextReplies.token = [(response) => response.json({ access_token: 'expired', expires_in: 3599 })];
  await client.get('/calendar/events').expect(502);

  const { body } = await client.get('/calendar/events').expect(200);

  expect(body.events).toHaveLength(1);
});

it('asks for a new link after invalid_grant', async () => {
  const account = await signUpWithCalendar();
  google.refreshTokens.clear();

  const response = await account.client.get('/calendar/events').expect(409);

  expect(getErrorCode(response)).toBe('calendar_access_revoked');
  expect(await isLinked(account)).toBe(false);
});

it('asks for a new link when the token has lost the calendar scope', async () => {
  const { client } = await signUpWithCalendar();
  google.nextReplies.events = [buildErrorReply(403, 'insufficientPermissions')];

  expect(getErrorCode(await client.get('/calendar/events').expect(409))).toBe('calendar_access_revoked');
});

it.each([...RATE_LIMITS, [500, 'backendError']])('retries after %i %s', async (status, reason) => {
  const { client } = await signUpWithCalendar();
  google.nextReplies.events = [buildErrorReply(status, reason)];

  await client.get('/calendar/events').expect(200);
});

it.each(RATE_LIMITS)('stops after three replies of %i %s, and keeps the link', async (status, reason) => {
  const account = await signUpWithCalendar();
  google.nextReplies.events = Array(5).fill(buildErrorReply(status, reason));

  const response = await account.client.get('/calendar/events').expect(502);

  expect(getErrorCode(response)).toBe('calendar_unavailable');
  expect(google.eventQueries).toHaveLength(3);
  expect(await isLinked(account)).toBe(true);
});

it('does not retry a 403 that is not a rate limit', async () => {
  const { client } = await signUpWithCalendar();
  google.nextReplies.events = [buildErrorReply(403, 'accessNotConfigured')];

  await client.get('/calendar/events').expect(502);

  expect(logLines.join('')).toContain('403 accessNotConfigured');
});

it.each(['token', 'events'])('times out when the %s endpoint does not reply', async (endpoint) => {
  google.refreshTokens.add('refresh-token');
  google.nextReplies[endpoint] = [NO_REPLY];

  const result = google.createSource(500).findEvents('refresh-token', ['abc123']);

  await expect(result).rejects.toMatchObject({ failure: 'unavailable', providerCode: 'no_response' });
});

it.each([
  ['events', buildErrorReply(401, 'authError')],
  ['token', (response) => response.status(401).json({ error: 'invalid_client' })],
])('keeps the Kitcall session and the link after a 401 from the %s endpoint', async (endpoint, reply) => {
  const account = await signUpWithCalendar();
  google.nextReplies[endpoint] = [reply];

  const response = await account.client.get('/calendar/events').expect(502);

  expect(getErrorCode(response)).toBe('calendar_unavailable');
  expect(await isLinked(account)).toBe(true);
});

it('logs no token or client secret', async () => {
  const { client } = await signUpWithCalendar();
  google.nextReplies = {
    token: [buildErrorReply(403, 'forbidden')],
    events: [buildErrorReply(403, 'forbidden')],
    revoke: [buildErrorReply(403, 'forbidden')],
  };

  await client.get('/calendar/events').expect(502);
  await client.get('/calendar/events').expect(502);
  await client.delete('/calendar/link').expect(204);

  expect(logLines.join('')).toContain('Calendar token revocation failed');
  expect(logLines.join('')).not.toMatch(/refresh-|access-|test-client-secret/);
});
