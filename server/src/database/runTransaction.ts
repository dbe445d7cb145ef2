import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database, Queryable } from './database.js';

const connections = new WeakMap<pg.PoolClient, Queryable>();

/**
 * Use this instead of `database.transaction`, which never releases a connection that fails at `begin`.
 * `action` gets the same object whenever it gets the same connection, so a query from
 * `definePreparedQuery` is built once for each connection and not for each transaction.
 */
export async function runTransaction<Result>(
  database: Database,
  action: (transaction: Queryable) => Promise<Result>,
  beginStatement = 'begin',
): Promise<Result> {
  const client = await database.$client.connect();
  const connection = connections.get(client) ?? drizzle(client);
  connections.set(client, connection);
  try {
    await client.query(beginStatement);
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
