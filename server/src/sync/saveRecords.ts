import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { ENTITY_NAMES } from './enums.js';
import { isAnyOf } from './loadRecords.js';
import { ENTITY_TABLES, type RecordScope, type Row, toRow } from './recordRows.js';
import type { RecordRevision } from './RecordSet.js';
import { tombstones } from './tables.js';

/** Upserts any number of rows with one statement and one JSON parameter. */
async function upsertRows(
  scope: RecordScope,
  table: PgTable,
  keyNames: string[],
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([, column]) => `"${column.name}"`).join(', ');
  const definitions = columns.map(([property, column]) => `"${property}" ${column.getSQLType()}`).join(', ');
  const assignments = columns.map(([, column]) => `"${column.name}" = excluded."${column.name}"`).join(', ');
  await scope.transaction.execute(sql`
    insert into ${table} (${sql.raw(names)})
    select * from json_to_recordset(${JSON.stringify(rows)}) as source (${sql.raw(definitions)})
    on conflict (${sql.raw(keyNames.join(', '))}) do update set ${sql.raw(assignments)}`);
}

/** Stores `revisions` with consecutive `synced_at` values that start at `firstSyncedAt`. */
export async function saveRecords(
  scope: RecordScope,
  revisions: RecordRevision[],
  firstSyncedAt: number,
): Promise<void> {
  const { transaction, ownerId } = scope;
  const tombstoneRows: Row[] = [];
  let syncedAt = firstSyncedAt;

  for (const entity of ENTITY_NAMES) {
    const table = ENTITY_TABLES[entity];
    const liveRows: Row[] = [];
    const deletedIds: string[] = [];
    const restoredIds: string[] = [];

    for (const { before, after } of revisions) {
      if (after.entity !== entity) continue;
      if (after.deleted) tombstoneRows.push({ ...after, ownerId, syncedAt });
      else liveRows.push(toRow(scope, after, syncedAt));
      if (after.deleted && before?.deleted === false) deletedIds.push(after.id);
      if (!after.deleted && before?.deleted) restoredIds.push(after.id);
      syncedAt += 1;
    }

    await upsertRows(scope, table, ['owner_id', 'id'], liveRows);
    if (deletedIds.length > 0) {
      await transaction.delete(table).where(and(eq(table.ownerId, ownerId), isAnyOf(table.id, deletedIds)));
    }
    if (restoredIds.length > 0) {
      await transaction
        .delete(tombstones)
        .where(
          and(
            eq(tombstones.ownerId, ownerId),
            eq(tombstones.entity, entity),
            isAnyOf(tombstones.id, restoredIds),
          ),
        );
    }
  }
  await upsertRows(scope, tombstones, ['owner_id', 'id', 'entity'], tombstoneRows);
}
