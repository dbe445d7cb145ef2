import { and, gt, type SQL, sql } from 'drizzle-orm';
import { getUser } from '../auth/users.js';
import { definePreparedQuery } from '../database/definePreparedQuery.js';
import type { CoreDependencies } from '../dependencies.js';
import { ENTITY_NAMES, type EntityName } from './enums.js';
import {
  convertLockboxCode,
  ENTITY_TABLES,
  hasOwner,
  type RecordScope,
  selectFields,
  type SyncedTable,
} from './recordRows.js';
import type { Fields } from './records.js';
import { runSyncTransaction } from './runSyncTransaction.js';
import type { PullResponse, SyncRecord } from './syncSchemas.js';
import { tombstones } from './tables.js';

export const PULL_PAGE_SIZE = 5_000;

/** One row more than a page shows whether another page follows. */
const ORDER_AND_LIMIT = sql.raw(`order by synced_at limit ${PULL_PAGE_SIZE + 1}`);

type ChangedRow = {
  entity: EntityName;
  id: string;
  updatedAt: number;
  syncedAt: number;
  fields: Fields | null;
};

const selectChanges = (table: SyncedTable, entity: SQL, fields: SQL, condition?: SQL) => sql`(
  select ${entity}::text as entity, id, updated_at, synced_at, ${fields} as fields from ${table}
  where ${and(hasOwner(table), gt(table.syncedAt, sql.placeholder('since')), condition)} ${ORDER_AND_LIMIT})`;

// PostgreSQL merges the tables' index scans, so it reads one page in all and not one for each table.
const selectChangedRows = definePreparedQuery('select_changed_rows', (database) => {
  const branches = [
    ...ENTITY_NAMES.map((entity) =>
      selectChanges(ENTITY_TABLES[entity], sql`${entity}`, selectFields(entity)),
    ),
    selectChanges(tombstones, sql`entity`, sql`null`, sql`${sql.placeholder('includeDeleted')}`),
  ];
  return database
    .select({
      entity: sql<EntityName>`entity`,
      id: sql<string>`id`,
      updatedAt: sql`updated_at`.mapWith(Number),
      syncedAt: sql`synced_at`.mapWith(Number),
      fields: sql<Fields | null>`fields`,
    })
    .from(sql`(${sql.join(branches, sql` union all `)} ${ORDER_AND_LIMIT}) as changes`)
    .orderBy(sql`synced_at`);
});

const toIsoString = (time: number) => new Date(time).toISOString();

function toSyncRecord(scope: RecordScope, { entity, id, updatedAt: time, fields }: ChangedRow): SyncRecord {
  const updatedAt = toIsoString(time);
  if (fields === null) return { entity, id, updatedAt, deleted: true, fields: {} };
  return {
    entity,
    id,
    updatedAt,
    deleted: false,
    fields: convertLockboxCode(scope, { id, fields }, 'decrypt'),
  };
}

/** Reads one page of the records changed after `since`, or of all live records, in one snapshot. */
export function pullRecords(
  dependencies: CoreDependencies,
  ownerId: string,
  since: number | undefined,
): Promise<PullResponse> {
  return runSyncTransaction(dependencies, ownerId, 'snapshot', async (scope) => {
    const { transaction } = scope;
    const { user, lastSyncedAt } = await getUser(transaction, ownerId);
    const isUpToDate = since !== undefined && since >= lastSyncedAt;
    const rows = isUpToDate
      ? []
      : await selectChangedRows(transaction, {
          ownerId,
          since: since ?? -1,
          includeDeleted: since !== undefined,
        });
    const lastOfFullPage = rows.length > PULL_PAGE_SIZE ? rows[PULL_PAGE_SIZE - 1] : undefined;
    return {
      records: rows.slice(0, PULL_PAGE_SIZE).map((row) => toSyncRecord(scope, row)),
      nextCursor: toIsoString(lastOfFullPage?.syncedAt ?? lastSyncedAt),
      hasMore: lastOfFullPage !== undefined,
      serverTime: toIsoString(Date.now()),
      user,
    };
  });
}
