import { vi } from 'vitest';

/** Blocks every push that changes `kit`, in the middle of its transaction, until the returned function is called. */
export async function lockKit(pool, kit) {
  const client = await pool.connect();
  await client.query('begin');
  await client.query('select from kits where id = $1 for update', [kit.id]);
  return async function unlock() {
    await client.query('commit');
    client.release();
  };
}

export const waitForBlockedQueries = (pool, expectedCount) =>
  vi.waitUntil(
    async () => {
      const { rowCount } = await pool.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
      return rowCount === expectedCount;
    },
    { timeout: 45_000 },
  );
