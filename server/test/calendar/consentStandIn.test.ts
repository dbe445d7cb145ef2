import request from 'supertest';
import { expect, it } from 'vitest';
import { createDevApp } from '../../dev/createDevApp.js';
import { startTestServer } from '../support/testServer.js';

const { dependencies, signUp } = await startTestServer();

it("links the fake calendar through the redirects that a phone's browser follows", async () => {
  const browser = request(createDevApp(dependencies));
  const { client } = await signUp();
  const consentUrl = new URL((await client.post('/calendar/authorization')).body.authorizationUrl);

  const page = await browser.get(consentUrl.pathname + consentUrl.search).expect(200);
  const redirect = await browser.get(page.text.match(/href="([^"]+)">Allow</)[1]).expect(302);
  const appLink = new URL(redirect.headers.location);
  await client.post('/calendar/link').send(Object.fromEntries(appLink.searchParams)).expect(204);

  expect(appLink.protocol).toBe('kitcall:');
  expect((await client.get('/calendar/events')).body.events[0].summary).toBe('Smith listing');
});
