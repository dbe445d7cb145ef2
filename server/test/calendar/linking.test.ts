import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { deleteExpiredLinkStates } from '../../src/calendar/deleteExpiredLinkStates.js';
import { calendarLinks, calendarLinkStates } from '../../src/calendar/tables.js';
import { buildErrorReply } from './FakeGoogle.js';
import { getErrorCode, isLinked, startCalendarServer } from './startCalendarServer.js';

const { dependencies, anonymous, google, signUp, authorize, signUpWithCalendar } =
  await startCalendarServer();
const { database } = dependencies;

const postLink = ({ client }, redirectQuery) => client.post('/calendar/link').send(redirectQuery);

const expireState = ({ user }) =>
  database
    .update(calendarLinkStates)
    .set({ expiresAt: new Date(0) })
    .where(eq(calendarLinkStates.ownerId, user.id));

describe('authorization', () => {
  it('asks for offline, read-only access with PKCE', async () => {
    const { client } = await signUp();

    const { body } = await client.post('/calendar/authorization').expect(200);

    expect(Object.fromEntries(new URL(body.authorizationUrl).searchParams)).toMatchObject({
      scope: 'https://www.googleapis.com/auth/calendar.events.readonly',
      access_type: 'offline',
      prompt: 'consent',
      code_challenge_method: 'S256',
      redirect_uri: expect.stringMatching(/^http:\/\/127\.0\.0\.1:\d+\/calendar\/callback$/),
    });
  });

  it("redirects only code and state to the app's link", async () => {
    const response = await anonymous
      .get('/calendar/callback')
      .query({ code: '4/a&b', state: 's', scope: 'x' })
      .expect(302);

    expect(response.headers.location).toBe('kitcall://calendar-link?code=4%2Fa%26b&state=s');
  });

  it('redirects without a code when the user declines', async () => {
    const response = await anonymous
      .get('/calendar/callback')
      .query({ error: 'access_denied', state: 's' })
      .expect(302);

    expect(response.headers.location).toBe('kitcall://calendar-link?state=s');
  });

  it('links nothing in the callback', async () => {
    const account = await signUp();
    const redirectQuery = await authorize(account);

    await anonymous.get('/calendar/callback').query(redirectQuery).expect(302);

    expect(await isLinked(account)).toBe(false);
  });
});

describe('linking', () => {
  it('marks the user as linked', async () => {
    expect(await isLinked(await signUpWithCalendar())).toBe(true);
  });

  it('stores the refresh token encrypted', async () => {
    const { user } = await signUpWithCalendar();

    const [link] = await database.select().from(calendarLinks).where(eq(calendarLinks.ownerId, user.id));

    expect(link.encryptedRefreshToken).not.toContain('refresh-');
    expect(Buffer.from(link.encryptedRefreshToken, 'base64').toString()).not.toContain('refresh-');
  });

  it('refuses a grant whose calendar scope was unticked', async () => {
    const account = await signUp();

    const response = await postLink(account, await authorize(account, 'openid')).expect(403);

    expect(getErrorCode(response)).toBe('calendar_scope_missing');
    expect(await isLinked(account)).toBe(false);
  });

  it('refuses an expired state', async () => {
    const account = await signUp();
    const redirectQuery = await authorize(account);
    await expireState(account);

    const response = await postLink(account, redirectQuery).expect(409);

    expect(getErrorCode(response)).toBe('calendar_authorization_invalid');
  });

  it('refuses a reused state, even with a new code', async () => {
    const account = await signUp();
    const { body } = await account.client.post('/calendar/authorization');
    await postLink(account, google.grantConsent(body.authorizationUrl)).expect(204);

    const response = await postLink(account, google.grantConsent(body.authorizationUrl)).expect(409);

    expect(getErrorCode(response)).toBe('calendar_authorization_invalid');
  });

  it("refuses another user's state, and leaves it usable by its owner", async () => {
    const [owner, otherUser] = [await signUp(), await signUp()];
    const redirectQuery = await authorize(owner);
    await authorize(otherUser);

    await postLink(otherUser, redirectQuery).expect(409);

    expect(await isLinked(otherUser)).toBe(false);
    await postLink(owner, redirectQuery).expect(204);
  });

  it('refuses a code that Google does not know', async () => {
    const account = await signUp();
    const { state } = await authorize(account);

    const response = await postLink(account, { code: 'unknown', state }).expect(409);

    expect(getErrorCode(response)).toBe('calendar_authorization_invalid');
  });

  it('deletes only expired states in maintenance', async () => {
    const [expired, pending] = [await signUp(), await signUp()];
    await authorize(expired);
    await authorize(pending);
    await expireState(expired);

    await deleteExpiredLinkStates(dependencies);

    const ownerIds = (await database.select().from(calendarLinkStates)).map(({ ownerId }) => ownerId);
    expect(ownerIds).toContain(pending.user.id);
    expect(ownerIds).not.toContain(expired.user.id);
  });
});

describe('unlinking', () => {
  it('revokes the refresh token', async () => {
    const account = await signUpWithCalendar();

    await account.client.delete('/calendar/link').expect(204);

    expect(google.refreshTokens.size).toBe(0);
    expect(await isLinked(account)).toBe(false);
  });

  it('revokes the refresh token when the account is deleted', async () => {
    const { client } = await signUpWithCalendar();

    await client.delete('/account').expect(204);

    expect(google.refreshTokens.size).toBe(0);
  });

  it('deletes the link when Google refuses the revocation', async () => {
    const account = await signUpWithCalendar();
    google.nextReplies.revoke = [buildErrorReply(403, 'forbidden')];

    await account.client.delete('/calendar/link').expect(204);

    expect(await isLinked(account)).toBe(false);
  });

  it("succeeds without a link, and keeps another user's", async () => {
    const otherUser = await signUpWithCalendar();
    const { client } = await signUp();

    await client.delete('/calendar/link').expect(204);

    expect(await isLinked(otherUser)).toBe(true);
  });
});
