import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database, Queryable } from './database.js';

const BEGIN_STATEMENTS = { write: 'begin', snapshot: 'begin isolation level repeatable read read only' };

const connections = new WeakMap<pg.PoolClient, Queryable>();

/**
 * Like `database.transaction`, except that `action` gets the same object whenever it gets the same
 * connection, so the queries of `definePreparedQuery` are not built again for each transaction.
 */
export async function runTransaction<Result>(
  database: Database,
  mode: keyof typeof BEGIN_STATEMENTS,
  action: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  const connection = connections.get(client) ?? drizzle(client);
  connections.set(client, connection);
  try {
    await client.query(BEGIN_STATEMENTS[mode]);
    const result = await action(connection);
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
