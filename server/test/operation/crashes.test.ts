import { expect, it, vi } from 'vitest';
import { buildGear, buildKit, buildUpdate, buildWrite } from '../support/builders.js';
import { lockKit, waitForBlockedQueries } from '../support/locks.js';
import { startPrivateCluster } from './privateCluster.js';
import { PushLoad } from './PushLoad.js';
import { createEmptyDatabase, startServerProcess } from './serverProcess.js';

vi.setConfig({ testTimeout: 180_000 });

it('loses no acknowledged write when one of two processes is killed under load', async () => {
  const { databaseUrl } = await createEmptyDatabase();
  const [killed, survivor] = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);
  const load = new PushLoad([killed, survivor], await killed.signUp());
  await load.waitForMoreWrites();
  expect(load.failureCount).toBe(0);

  await killed.kill('SIGKILL');

  await load.waitForMoreWrites();
  await load.expectNothingLost(survivor);
  expect(load.failureCount).toBeGreaterThan(0);
});

it('applies none of a push whose process is killed in its transaction, and all of its retry', async () => {
  const { databaseUrl, pool } = await createEmptyDatabase();
  const [killed, survivor] = await Promise.all([
    startServerProcess(databaseUrl),
    startServerProcess(databaseUrl),
  ]);
  const token = await killed.signUp();
  const kit = buildKit();
  await killed.push(token, buildWrite(1, kit));
  const { nextCursor } = await killed.pull(token);
  const write = buildWrite(2, buildGear(), buildUpdate(kit, { name: 'Wedding' }));
  const unlock = await lockKit(pool, kit);
  const interruptedPush = expect(killed.push(token, write)).rejects.toThrow();
  await waitForBlockedQueries(pool, 1);

  await killed.kill('SIGKILL');
  await interruptedPush;
  await unlock();

  expect((await survivor.pull(token, nextCursor)).records).toEqual([]);
  await survivor.push(token, write);
  expect((await survivor.pull(token, nextCursor)).records).toHaveLength(2);
});

it('the server killed mid-push and PostgreSQL restarted lose no acknowledged write', async () => {
  const cluster = await startPrivateCluster();
  const killed = await startServerProcess(cluster.databaseUrl);
  const load = new PushLoad([killed], await killed.signUp());
  await load.waitForMoreWrites();

  await Promise.all([killed.kill('SIGKILL'), cluster.crash()]);
  await cluster.start();
  const restarted = await startServerProcess(cluster.databaseUrl);

  load.servers = [restarted];
  await load.waitForMoreWrites();
  await load.expectNothingLost(restarted);
});

it('stays alive but not ready while PostgreSQL is down, and then goes on with no write lost', async () => {
  const cluster = await startPrivateCluster();
  const server = await startServerProcess(cluster.databaseUrl);
  const load = new PushLoad([server], await server.signUp());
  await load.waitForMoreWrites();

  await cluster.crash();
  await server.client.get('/health').expect(200);
  await server.client.get('/health/ready').expect(503);
  await cluster.start();

  await load.waitForMoreWrites();
  await server.client.get('/health/ready').expect(200);
  await load.expectNothingLost(server);
});
