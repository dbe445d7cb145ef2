import { readdir } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { buildKit, buildUpdate, buildWrite, listStatuses } from '../support/builders.js';
import { lockKit, waitForBlockedQueries } from '../support/locks.js';
import { createEmptyDatabase, startServerProcess } from './serverProcess.js';

vi.setConfig({ testTimeout: 120_000 });

it('applies each migration once when two processes migrate at the same time', async () => {
  const { databaseUrl, pool } = await createEmptyDatabase();
  // An uncommitted schema of the migrator's name stalls the first process until the second has started.
  const blocker = await pool.connect();
  await blocker.query('begin; create schema drizzle');
  const startingServers = Promise.all([startServerProcess(databaseUrl), startServerProcess(databaseUrl)]);
  await waitForBlockedQueries(pool, 2);

  await blocker.query('rollback');
  blocker.release();

  for (const server of await startingServers) await server.client.get('/health/ready').expect(200);
  const fileNames = await readdir(new URL('../../migrations', import.meta.url));
  const { rowCount } = await pool.query('select from drizzle.__drizzle_migrations');
  expect(rowCount).toBe(fileNames.filter((name) => name.endsWith('.sql')).length);
});

it('on SIGTERM refuses new requests, finishes the running push and exits with 0', async () => {
  const { databaseUrl, pool } = await createEmptyDatabase();
  const server = await startServerProcess(databaseUrl);
  const token = await server.signUp();
  const kit = buildKit();
  await server.push(token, buildWrite(1, kit));
  const unlock = await lockKit(pool, kit);
  const runningPush = server.push(token, buildWrite(2, buildUpdate(kit, { name: 'Wedding' })));
  await waitForBlockedQueries(pool, 1);

  const exitCode = server.kill('SIGTERM');
  await server.waitForLog('Shutting down');
  await expect(server.client.get('/health')).rejects.toThrow();
  await unlock();

  expect(listStatuses(await runningPush)).toEqual(['applied']);
  expect(await exitCode).toBe(0);
});
