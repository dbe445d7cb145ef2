// The server that the app's tests run against. It prints its address, and cleans up when its input closes.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { runCommand } from '../src/runCommand.js';
import { createDevApp } from './createDevApp.js';
import { createTemporaryDependencies } from './createTemporaryDependencies.js';
import { DEMO_CREDENTIALS, seedDemoAccountIfMissing } from './demoAccount.js';
import { createSimulationRouter } from './simulationRouter.js';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

runCommand(async () => {
  const { dependencies, dispose } = await createTemporaryDependencies({ LOG_LEVEL: 'error' });
  const app = createDevApp(dependencies);
  const server = express()
    .post('/dev/demo-accounts', async (_request, response) => {
      const credentials = { ...DEMO_CREDENTIALS, email: `demo-${randomUUID().slice(0, 8)}@example.com` };
      await seedDemoAccountIfMissing(dependencies, credentials);
      response.json(credentials);
    })
    .use(createSimulationRouter(dependencies))
    // The most frequent request skips the lookup of a preview file.
    .get('/sync', app)
    .use(express.static(PREVIEW_DIRECTORY))
    .use(app)
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  console.log(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  await once(process.stdin.resume(), 'close');
  server.close().closeAllConnections();
  await dispose();
});
