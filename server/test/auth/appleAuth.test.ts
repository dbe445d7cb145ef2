import { randomUUID } from 'node:crypto';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { afterEach, expect, it } from 'vitest';
import { LocalAppleServer } from '../../dev/LocalAppleServer.js';
import { findRows } from '../account/filledAccount.js';
import { createEmail, PASSWORD, startTestServer } from '../support/testServer.js';

const { anonymous, createClient, dependencies, signUp } = await startTestServer({
  environment: { LOG_LEVEL: 'silent' },
});
const { localAppleServer, printingMailer } = dependencies;

const createCredential = (claims = {}) => localAppleServer.createCredential({ sub: randomUUID(), ...claims });
const postCredential = (credential) => anonymous.post('/auth/apple').send(credential);
const expectRefusal = (credential) => postCredential(credential).expect(401, /invalid_apple_credential/);
const signIn = async (claims = {}) => (await postCredential(await createCredential(claims)).expect(200)).body;

afterEach(() => {
  localAppleServer.isUnreachable = false;
  localAppleServer.activeRefreshTokens.clear();
});

it('creates an account with a working session', async () => {
  const email = createEmail();

  const { token } = await signIn({ email, email_verified: 'true' });

  expect((await createClient(token).get('/sync').expect(200)).body.user.email).toBe(email);
});

it('returns the same account later, and keeps its email if the token has none', async () => {
  const sub = randomUUID();
  const first = await signIn({ sub, email: createEmail() });

  const second = await signIn({ sub });

  expect(second.user).toEqual(first.user);
});

it('creates separate accounts for users without an email', async () => {
  const [first, second] = [await signIn(), await signIn()];

  expect(first.user.email).toBeNull();
  expect(second.user.id).not.toBe(first.user.id);
});

it.each([false, 'false'])('ignores an email whose email_verified is %j', async (isVerified) => {
  const { user } = await signIn({ email: createEmail(), email_verified: isVerified });

  expect(user.email).toBeNull();
});

it('does not link to a password account with the same email', async () => {
  const { user } = await signUp();

  const appleSession = await signIn({ email: user.email });

  const { body } = await anonymous
    .post('/auth/login')
    .send({ email: user.email, password: PASSWORD })
    .expect(200);
  expect(appleSession.user.id).not.toBe(user.id);
  expect(body.user.id).toBe(user.id);
});

it('sends no reset code to an Apple account', async () => {
  const { user } = await signIn({ email: createEmail() });

  await anonymous.post('/auth/reset-code').send({ email: user.email }).expect(204);

  expect(printingMailer.listResetCodes(user.email)).toEqual([]);
});

it.each([
  ['a wrong audience', { aud: 'com.example.other' }],
  ['a wrong issuer', { iss: 'https://example.com' }],
  ['a wrong nonce', { nonce: 'other' }],
  ['no nonce', { nonce: undefined }],
  ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 120 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
])('refuses a token with %s', async (_name, claims) => {
  await expectRefusal(await createCredential(claims));
});

it('refuses a token that another key signed', async () => {
  const sub = randomUUID();
  const { authorizationCode } = await createCredential({ sub });

  await expectRefusal({ ...(await new LocalAppleServer().createCredential({ sub })), authorizationCode });
});

it('refuses an unsigned token', async () => {
  const credential = await createCredential();

  await expectRefusal({
    ...credential,
    identityToken: new UnsecuredJWT(decodeJwt(credential.identityToken)).encode(),
  });
});

it('refuses a credential that was used before', async () => {
  const credential = await createCredential();
  await postCredential(credential).expect(200);

  await expectRefusal(credential);
});

it("refuses a token with another user's authorization code", async () => {
  const { authorizationCode } = await createCredential();

  await expectRefusal({ ...(await createCredential()), authorizationCode });
});

it('answers 503 while Apple is unreachable', async () => {
  localAppleServer.isUnreachable = true;

  await postCredential(await createCredential()).expect(503, /apple_unavailable/);
});

it('stores the refresh token encrypted', async () => {
  await signIn();

  const [refreshToken] = localAppleServer.activeRefreshTokens;
  expect(await findRows(dependencies, refreshToken)).toEqual([]);
});

it('revokes the grant when the account is deleted', async () => {
  const { token } = await signIn();
  expect(localAppleServer.activeRefreshTokens.size).toBe(1);

  await createClient(token).delete('/account').expect(204);

  expect(localAppleServer.activeRefreshTokens.size).toBe(0);
});

it('deletes the account even if the revocation fails', async () => {
  const { token, user } = await signIn();
  localAppleServer.isUnreachable = true;

  await createClient(token).delete('/account').expect(204);

  expect(await findRows(dependencies, user.id)).toEqual([]);
});
