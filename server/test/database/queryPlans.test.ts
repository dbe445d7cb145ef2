import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { loadRecords } from '../../src/sync/loadRecords.js';
import { runSyncTransaction } from '../../src/sync/runSyncTransaction.js';
import { buildShoot, buildShootItem, buildUpdate, buildWrite } from '../support/builders.js';
import { startTestServer } from '../support/testServer.js';

const { dependencies, signUp } = await startTestServer();

async function countRowsRead({ transaction }) {
  const { rows } = await transaction.execute(
    sql`select sum(seq_tup_read + idx_tup_fetch) as row_count from pg_stat_xact_user_tables`,
  );
  return Number(rows[0].row_count);
}

it('reads only an item and its shoot for a toggle, with plans made while the tables were empty', async () => {
  const { user, push } = await signUp();
  const shoots = Array.from({ length: 200 }, () => buildShoot());
  const items = shoots.flatMap((shoot) => [buildShootItem(shoot), buildShootItem(shoot)]);
  await push(buildWrite(0, ...shoots, ...items));

  const rowCount = await runSyncTransaction(dependencies, user.id, 'write', async (scope) => {
    const initialRowCount = await countRowsRead(scope);
    await loadRecords(scope, [buildUpdate(items.at(-1), { packed: true })]);
    return (await countRowsRead(scope)) - initialRowCount;
  });

  // The item is read twice: once as a record, and once for the id of its shoot.
  expect(rowCount).toBe(3);
});
