import { expect, it } from 'vitest';
import { PASSWORD, startTestServer } from '../support/testServer.js';

const { anonymous, signUp } = await startTestServer({
  environment: { SUPPORT_EMAIL: 'support@example.com', RATE_LIMIT_WRONG_PASSWORDS: '2' },
});

const submitForm = (fields) =>
  anonymous
    .post('/delete-account')
    .type('form')
    .send({ password: PASSWORD, confirmation: 'DELETE', ...fields });

it('shows the form and the support address', async () => {
  const { text } = await anonymous.get('/delete-account').expect(200).expect('Content-Type', /html/);

  expect(text).toContain('<form method="post">');
  expect(text).toContain('mailto:support@example.com');
});

it('deletes the account', async () => {
  const { client, user } = await signUp();

  await submitForm({ email: user.email }).expect(200, /Account deleted/);

  await client.get('/sync').expect(401, /account_deleted/);
});

it('keeps the account after a wrong password', async () => {
  const { client, user } = await signUp();

  await submitForm({ email: user.email, password: 'not the password' }).expect(
    401,
    /Wrong email or password/,
  );

  await client.get('/sync').expect(200);
});

it('keeps the account without the typed confirmation', async () => {
  const { client, user } = await signUp();

  await submitForm({ email: user.email, confirmation: 'delete' }).expect(400, /type DELETE/);

  await client.get('/sync').expect(200);
});

it('shares the limit on wrong passwords with sign-in', async () => {
  const { user } = await signUp();
  const credentials = { email: user.email, password: 'not the password' };
  await anonymous.post('/auth/login').send(credentials).expect(401);
  await submitForm(credentials).expect(401);

  await submitForm({ email: user.email }).expect(429, /Too many attempts/);
});

it('shows a submitted email as text', async () => {
  const { text } = await submitForm({ email: '"><b>bold</b>' }).expect(400);

  expect(text).toContain('value="&#34;&#62;&#60;b&#62;bold&#60;/b&#62;"');
});
