import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { users } from '../../src/auth/tables.js';
import { runTransaction } from '../../src/database/runTransaction.js';
import { createEmail, startTestServer } from '../support/testServer.js';

const { dependencies, signUp } = await startTestServer();
const { database } = dependencies;

const countBusyConnections = () => database.$client.totalCount - database.$client.idleCount;

it('rolls back when the action throws', async () => {
  const { user } = await signUp();
  const email = createEmail();

  const result = runTransaction(database, async (transaction) => {
    await transaction.update(users).set({ email }).where(eq(users.id, user.id));
    throw new Error('action failed');
  });

  await expect(result).rejects.toThrow('action failed');
  expect(await database.$count(users, eq(users.email, email))).toBe(0);
});

it('releases the connection when the begin statement fails', async () => {
  await expect(runTransaction(database, async () => {}, 'begin nonsense')).rejects.toThrow('syntax error');

  expect(countBusyConnections()).toBe(0);
});

it('works again after it loses its connection', async () => {
  const terminateConnection = (transaction) =>
    transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`);
  await expect(runTransaction(database, terminateConnection)).rejects.toThrow();

  const { rows } = await runTransaction(database, (transaction) =>
    transaction.execute(sql`select 1 as value`),
  );

  expect(rows).toEqual([{ value: 1 }]);
  expect(countBusyConnections()).toBe(0);
});
