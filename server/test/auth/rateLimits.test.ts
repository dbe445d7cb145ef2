import request from 'supertest';
import { beforeEach, expect, it } from 'vitest';
import { createApp } from '../../src/app.js';
import { createAuthDependencies } from '../../src/auth/authDependencies.js';
import { getAddressKey } from '../../src/auth/clientAddress.js';
import { rateLimits } from '../../src/auth/tables.js';
import { findRows } from '../account/filledAccount.js';
import { createEmail, PASSWORD, startTestServer } from '../support/testServer.js';

const environment = {
  TRUSTED_PROXY_COUNT: '1',
  RATE_LIMIT_WRONG_PASSWORDS: '3',
  RATE_LIMIT_SIGN_INS: '10',
  RATE_LIMIT_SIGN_UPS: '2',
  RATE_LIMIT_RESET_REQUESTS: '2',
};
const { anonymous, dependencies, signUp } = await startTestServer({ environment });

// Documentation addresses, which appear only in the X-Forwarded-For header of requests to the test server.
const ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';
const WRONG_PASSWORD = 'not the password';

const postRequest = (path, body, { address = ADDRESS, client = anonymous } = {}) =>
  client.post(path).set('X-Forwarded-For', address).send(body);
const logIn = ({ email }, password, options = {}) => postRequest('/auth/login', { email, password }, options);

/** Sends `count` requests at once, and returns their sorted statuses. */
async function sendRepeatedly(count, createRequest) {
  const responses = await Promise.all(Array.from({ length: count }, (_, index) => createRequest(index)));
  return responses.map(({ status }) => status).sort();
}

async function signUpAndExhaustAttempts() {
  const { user } = await signUp();
  await sendRepeatedly(3, () => logIn(user, WRONG_PASSWORD));
  return user;
}

beforeEach(() => dependencies.database.delete(rateLimits).then(() => undefined));

it('checks no more simultaneous passwords than the limit', async () => {
  const { user } = await signUp();

  expect(await sendRepeatedly(5, () => logIn(user, WRONG_PASSWORD))).toEqual([401, 401, 401, 429, 429]);
});

it('refuses even the right password past the limit, with Retry-After', async () => {
  const user = await signUpAndExhaustAttempts();

  await logIn(user, PASSWORD)
    .expect(429, /rate_limited/)
    .expect('Retry-After', /^\d+$/);
});

it('lets the owner sign in from another address', async () => {
  const user = await signUpAndExhaustAttempts();

  await logIn(user, PASSWORD, { address: OTHER_ADDRESS }).expect(200);
});

it('lets another user sign in from the same address', async () => {
  await signUpAndExhaustAttempts();

  await logIn((await signUp()).user, PASSWORD).expect(200);
});

it('lets the owner reset the password past the limit', async () => {
  const { email } = await signUpAndExhaustAttempts();
  await postRequest('/auth/reset-code', { email }).expect(204);

  const [code] = dependencies.printingMailer.listResetCodes(email);
  await postRequest('/auth/reset-password', { email, code, newPassword: PASSWORD }).expect(200);
});

it('allows attempts again after the window', async () => {
  const user = await signUpAndExhaustAttempts();
  await dependencies.database.update(rateLimits).set({ expire: Date.now() - 1 });

  await logIn(user, PASSWORD).expect(200);
});

it('clears the count after a successful sign-in', async () => {
  const { user } = await signUp();
  await sendRepeatedly(2, () => logIn(user, WRONG_PASSWORD));

  await logIn(user, PASSWORD).expect(200);

  expect(await sendRepeatedly(3, () => logIn(user, WRONG_PASSWORD))).toEqual([401, 401, 401]);
});

it('shares the count with another server instance', async () => {
  const user = await signUpAndExhaustAttempts();
  const client = request(
    createApp({ ...dependencies, ...createAuthDependencies(dependencies, environment) }),
  );

  await logIn(user, PASSWORD, { client }).expect(429);
});

it('ignores addresses that the client put before the one from the proxy', async () => {
  const user = await signUpAndExhaustAttempts();

  await logIn(user, PASSWORD, { address: `${OTHER_ADDRESS}, ${ADDRESS}` }).expect(429);
});

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  const { user } = await signUp();
  const client = request(
    createApp({ ...dependencies, config: { ...dependencies.config, TRUSTED_PROXY_COUNT: 0 } }),
  );

  const statuses = await sendRepeatedly(4, (index) =>
    logIn(user, WRONG_PASSWORD, { client, address: `203.0.113.${index}` }),
  );

  expect(statuses).toEqual([401, 401, 401, 429]);
});

it('limits sign-ins from one address across emails', async () => {
  await sendRepeatedly(10, () => logIn({ email: createEmail() }, PASSWORD).expect(401));

  await logIn({ email: createEmail() }, PASSWORD).expect(429);
});

it('limits sign-ups from one address', async () => {
  expect(
    await sendRepeatedly(3, () => postRequest('/auth/signup', { email: createEmail(), password: PASSWORD })),
  ).toEqual([200, 200, 429]);
});

it('limits requests for reset codes from one address', async () => {
  expect(await sendRepeatedly(3, () => postRequest('/auth/reset-code', { email: createEmail() }))).toEqual([
    204, 204, 429,
  ]);
});

it('limits wrong reset codes', async () => {
  const body = { email: createEmail(), code: 'AAAA-AAAA', newPassword: PASSWORD };

  expect(await sendRepeatedly(4, () => postRequest('/auth/reset-password', body))).toEqual([
    401, 401, 401, 429,
  ]);
});

it('limits wrong current passwords in a password change', async () => {
  const { client } = await signUp();
  const body = { currentPassword: WRONG_PASSWORD, newPassword: PASSWORD };

  expect(await sendRepeatedly(4, () => postRequest('/auth/change-password', body, { client }))).toEqual([
    403, 403, 403, 429,
  ]);
});

it('does not store the address', async () => {
  await signUpAndExhaustAttempts();

  expect(await findRows(dependencies, ADDRESS)).toEqual([]);
});

it.each([
  ['203.0.113.1', '203.0.113.1'],
  ['::ffff:203.0.113.1', '203.0.113.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:0DB8:0001:0002::9', '2001:db8:1:2'],
  ['2001:db8::1:2:3:4:5', '2001:db8:0:1'],
  ['::1', '0:0:0:0'],
])('counts %s under %s', (address, expectedKey) => {
  expect(getAddressKey(address)).toBe(expectedKey);
});
