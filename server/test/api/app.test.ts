import { expect, it, vi } from 'vitest';
import { createAuthDependencies } from '../../src/auth/authDependencies.js';
import { createEmail, startTestServer } from '../support/testServer.js';

// Production's account dependencies, with no optional setting.
const { anonymous, dependencies, signUp } = await startTestServer({
  environment: { LOG_LEVEL: 'silent' },
  override: (core) => createAuthDependencies(core, {}),
});

it.each(['/health', '/health/ready'])('answers %s without a token', async (path) => {
  await anonymous.get(path).expect(200, { status: 'ok' });
});

it('is alive but not ready while queries fail', async () => {
  vi.spyOn(dependencies.database.$client, 'query').mockRejectedValueOnce(new Error('Connection refused'));

  await anonymous.get('/health').expect(200);
  await anonymous.get('/health/ready').expect(503, /not_ready/);
});

it('answers an unknown path in the error format', async () => {
  const { body } = await anonymous.get('/unknown').expect(404);

  expect(body).toEqual({ error: { code: 'not_found', message: expect.any(String) } });
});

it('serves no development route', async () => {
  await anonymous.get(`/dev/reset-codes/${createEmail()}`).expect(404);
});

it('forbids caching', async () => {
  const { client } = await signUp();

  await client.get('/sync').expect('Cache-Control', 'no-store');
});

it('lists no optional sign-in feature', async () => {
  await anonymous.get('/auth/options').expect(200, { appleSignIn: false, passwordReset: false });
});

it.each([
  ['/auth/reset-code', { email: createEmail() }],
  ['/auth/apple', { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' }],
])('answers not_configured at %s', async (path, body) => {
  await anonymous
    .post(path)
    .send(body)
    .expect(404, /not_configured/);
});
