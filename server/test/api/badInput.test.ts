import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { createFilledAccount } from '../account/filledAccount.js';
import { startTestServer } from '../support/testServer.js';
import { expectDocumentedResponse, operations, sendRequest } from './contract.js';
import { createInputArbitrary } from './inputArbitrary.js';

const server = await startTestServer({ environment: { RATE_LIMIT_WRONG_PASSWORDS: '1000000' } });
const account = await createFilledAccount(server);

// The routes that hash a password on each request get fewer runs.
const getRunCount = ({ path }) => (path.startsWith('/auth') ? 40 : 400);

const createNestedJson = (depth) => '['.repeat(depth) + ']'.repeat(depth);

// No operation documents a 500, so a documented response excludes it.
it.each(operations.filter(({ parameters, requestBody }) => parameters || requestBody))(
  '$name answers generated input as documented',
  async (operation) => {
    await fc.assert(
      fc.asyncProperty(createInputArbitrary(operation, account), async (input) => {
        expectDocumentedResponse(operation, await sendRequest(account.client, operation, input));
      }),
      { numRuns: getRunCount(operation) },
    );
  },
);

describe.each(operations.filter(({ requestBody }) => requestBody))('$name', (operation) => {
  it.each([
    ['an empty body', ''],
    ['truncated JSON', '{"email":'],
    ['deep nesting', `{"email":${createNestedJson(15_000)}}`],
    ['an oversize body', JSON.stringify({ text: 'x'.repeat(LIMITS.pushBytes) })],
  ])('refuses %s', async (_name, rawBody) => {
    const response = await sendRequest(account.client, operation, { rawBody });

    expect([400, 413]).toContain(response.status);
    expectDocumentedResponse(operation, response);
  });

  it.each([
    ['Content-Type', 'text/plain'],
    ['Content-Type', `${operation.contentType}; charset=unknown`],
    ['Content-Encoding', 'gzip'],
  ])('refuses a body with %s: %s', async (headerName, value) => {
    const response = await sendRequest(account.client, operation, { rawBody: '{}' })
      .set(headerName, value)
      .expect(400);

    expectDocumentedResponse(operation, response);
  });
});

it('rejects a write that is nested 100,000 levels deep', async () => {
  const write = `{"id":"${randomUUID()}","changes":[${createNestedJson(100_000)}]}`;

  const { body } = await account.client.post('/sync').type('json').send(`{"writes":[${write}]}`).expect(200);

  expect(body.results[0].status).toBe('rejected');
});

it.each(operations.filter(({ path }) => path.includes('{')))(
  '$name refuses invalid percent-encoding',
  async ({ method, path }) => {
    await account.client[method](path.replaceAll(/\{\w+\}/g, '%E0%A4%A')).expect(400, /invalid_request/);
  },
);
