import { afterAll, beforeEach } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { startTestServer } from '../support/testServer.js';
import { FakeGoogle } from './FakeGoogle.js';

/** Starts the app with the Google adapter, and the fake that the adapter calls. Call it at the top level. */
export async function startCalendarServer() {
  const google = await new FakeGoogle().start();
  const logLines: string[] = [];
  const server = await startTestServer({
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    override: () => ({ calendarSource: google.createSource() }),
  });
  beforeEach(() => google.reset());
  afterAll(() => google.stop());

  /** Starts an authorization and consents to it. Returns the `code` and `state` of the redirect. */
  async function authorize({ client }, scope = undefined) {
    const { body } = await client.post('/calendar/authorization').expect(200);
    return google.grantConsent(body.authorizationUrl, scope);
  }

  async function signUpWithCalendar() {
    const account = await server.signUp();
    const redirectQuery = await authorize(account);
    await account.client.post('/calendar/link').send(redirectQuery).expect(204);
    return account;
  }

  return { ...server, google, logLines, authorize, signUpWithCalendar };
}

export const isLinked = async ({ pull }) => (await pull()).user.calendarLinked;

export const getErrorCode = (response) => response.body.error.code;
