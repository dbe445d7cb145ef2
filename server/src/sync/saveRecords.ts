import { and, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { definePreparedQuery } from '../database/definePreparedQuery.js';
import { ENTITY_NAMES } from './enums.js';
import { withCursorUpdate } from './pushQueries.js';
import {
  convertLockboxCode,
  ENTITY_TABLES,
  hasOwnerAndAnyId,
  mapByEntity,
  type RecordScope,
} from './recordRows.js';
import type { StoredRecord } from './records.js';
import type { RecordRevision } from './RecordSet.js';
import { tombstones } from './tables.js';

/** Returns a function that upserts any number of rows with one statement and one JSON parameter. */
function defineUpsert(table: PgTable, keyColumns: PgColumn[]) {
  const columns = Object.entries(getTableColumns(table));
  const definitions = columns.map(([property, column]) => `"${property}" ${column.getSQLType()}`).join(', ');
  const assignments = columns.map(([property, column]) => [
    property,
    sql`excluded.${sql.identifier(column.name)}`,
  ]);
  const upsert = definePreparedQuery(`upsert_${getTableName(table)}`, (database) =>
    withCursorUpdate(database)
      .insert(table)
      .select(
        sql`select * from json_to_recordset(${sql.placeholder('rows')}) as source (${sql.raw(definitions)})`,
      )
      .onConflictDoUpdate({ target: keyColumns, set: Object.fromEntries(assignments) }),
  );
  return async ({ transaction, ownerId }: RecordScope, rows: object[], lastSyncedAt: number) => {
    if (rows.length > 0) await upsert(transaction, { ownerId, lastSyncedAt, rows: JSON.stringify(rows) });
  };
}

const ENTITY_QUERIES = mapByEntity((entity) => {
  const table = ENTITY_TABLES[entity];
  return {
    upsertRows: defineUpsert(table, [table.ownerId, table.id]),
    deleteRows: definePreparedQuery(`delete_${entity}`, (database) =>
      database.delete(table).where(hasOwnerAndAnyId(table, table.id)),
    ),
  };
});

const upsertTombstones = defineUpsert(tombstones, [tombstones.ownerId, tombstones.id, tombstones.entity]);

const deleteTombstones = definePreparedQuery('delete_tombstones', (database) =>
  database
    .delete(tombstones)
    .where(
      and(hasOwnerAndAnyId(tombstones, tombstones.id), eq(tombstones.entity, sql.placeholder('entity'))),
    ),
);

function toRow(scope: RecordScope, record: StoredRecord, syncedAt: number): object {
  const { ownerId } = scope;
  if (record.deleted) return { ownerId, syncedAt, ...record };
  const { entity: _entity, deleted: _deleted, fields: _fields, ...metadata } = record;
  return { ownerId, syncedAt, ...metadata, ...convertLockboxCode(scope, record, 'encrypt') };
}

/** Stores `revisions` with consecutive `synced_at` values from `firstSyncedAt`, and moves the user's cursor to the last. */
export async function saveRecords(
  scope: RecordScope,
  revisions: RecordRevision[],
  firstSyncedAt: number,
): Promise<void> {
  const { transaction, ownerId } = scope;
  const tombstoneRows: object[] = [];
  const lastSyncedAt = firstSyncedAt + revisions.length - 1;
  let syncedAt = firstSyncedAt;

  for (const entity of ENTITY_NAMES) {
    const liveRows: object[] = [];
    const deletedIds: string[] = [];
    const restoredIds: string[] = [];

    for (const { before, after } of revisions) {
      if (after.entity !== entity) continue;
      (after.deleted ? tombstoneRows : liveRows).push(toRow(scope, after, syncedAt));
      if (after.deleted && before?.deleted === false) deletedIds.push(after.id);
      if (!after.deleted && before?.deleted) restoredIds.push(after.id);
      syncedAt += 1;
    }

    const { upsertRows, deleteRows } = ENTITY_QUERIES[entity];
    await upsertRows(scope, liveRows, lastSyncedAt);
    if (deletedIds.length > 0) await deleteRows(transaction, { ownerId, ids: deletedIds });
    if (restoredIds.length > 0) await deleteTombstones(transaction, { ownerId, entity, ids: restoredIds });
  }
  await upsertTombstones(scope, tombstoneRows, lastSyncedAt);
}
