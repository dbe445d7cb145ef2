import { and, eq, gt } from 'drizzle-orm';
import { getUser } from '../auth/users.js';
import type { CoreDependencies } from '../dependencies.js';
import { ENTITY_NAMES } from './enums.js';
import { ENTITY_TABLES, type EntityTable, type RecordScope, type Row, toLiveRecord } from './recordRows.js';
import type { StoredRecord, Tombstone } from './records.js';
import type { PullResponse, SyncRecord } from './syncSchemas.js';
import { tombstones } from './tables.js';

export const PULL_PAGE_SIZE = 5_000;

type SyncedRecord = StoredRecord & { syncedAt: number };

const toIsoString = (time: number) => new Date(time).toISOString();

function toSyncRecord(record: StoredRecord): SyncRecord {
  const { entity, id } = record;
  const updatedAt = toIsoString(record.updatedAt);
  if (record.deleted) return { entity, id, updatedAt, deleted: true, fields: {} };
  return { entity, id, updatedAt, deleted: false, fields: record.fields };
}

const selectRowsAfter = (scope: RecordScope, table: EntityTable, since: number): Promise<Row[]> =>
  scope.transaction
    .select()
    .from(table)
    .where(and(eq(table.ownerId, scope.ownerId), gt(table.syncedAt, since)))
    .orderBy(table.syncedAt)
    .limit(PULL_PAGE_SIZE + 1);

/** Returns more than a page of records if more exist, ordered by `syncedAt`. */
async function selectRecordsAfter(scope: RecordScope, since: number | undefined): Promise<SyncedRecord[]> {
  const records: SyncedRecord[] = [];
  for (const entity of ENTITY_NAMES) {
    const rows = await selectRowsAfter(scope, ENTITY_TABLES[entity], since ?? -1);
    records.push(...rows.map((row) => toLiveRecord(scope, entity, row)));
  }
  if (since !== undefined) {
    const rows = await selectRowsAfter(scope, tombstones, since);
    records.push(...rows.map((row) => ({ ...row, deleted: true }) as Tombstone & { syncedAt: number }));
  }
  return records.sort((first, second) => first.syncedAt - second.syncedAt);
}

/** Reads one page of the records changed after `since`, or of all live records, in one snapshot. */
export function pullRecords(
  { database, cipher }: CoreDependencies,
  ownerId: string,
  since: number | undefined,
): Promise<PullResponse> {
  return database.transaction(
    async (transaction) => {
      const { user, lastSyncedAt } = await getUser(transaction, ownerId);
      const isUpToDate = since !== undefined && since >= lastSyncedAt;
      const records = isUpToDate ? [] : await selectRecordsAfter({ transaction, cipher, ownerId }, since);
      const lastOfFullPage = records.length > PULL_PAGE_SIZE ? records[PULL_PAGE_SIZE - 1] : undefined;
      return {
        records: records.slice(0, PULL_PAGE_SIZE).map(toSyncRecord),
        nextCursor: toIsoString(lastOfFullPage?.syncedAt ?? lastSyncedAt),
        hasMore: lastOfFullPage !== undefined,
        serverTime: toIsoString(Date.now()),
        user,
      };
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
