import express from 'express';
import request from 'supertest';
import { expect, it } from 'vitest';
import { createHttpServer } from '../../src/http/createHttpServer.js';

it("keeps Express's request and response methods and the app's settings", async () => {
  const app = express()
    .set('trust proxy', 1)
    .get('/', ({ ip, query }, response) => response.status(201).json({ ip, query }));

  const response = await request(createHttpServer(app)).get('/?since=1').set('X-Forwarded-For', '192.0.2.1');

  expect(response.status).toBe(201);
  expect(response.body).toEqual({ ip: '192.0.2.1', query: { since: '1' } });
});

it('creates requests and responses with the prototypes that Express gives them', async () => {
  const app = express().get('/', (_request, response) => response.end());
  let prototypes = [];
  const server = createHttpServer(app).prependListener('request', (...messages) => {
    prototypes = messages.map(Object.getPrototypeOf);
  });

  await request(server).get('/');

  expect(prototypes[0]).toBe(app.request);
  expect(prototypes[1]).toBe(app.response);
});
