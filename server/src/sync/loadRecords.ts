import { and, type Column, eq, sql } from 'drizzle-orm';
import { ENTITIES } from './entities.js';
import { ENTITY_NAMES, type EntityName } from './enums.js';
import { ENTITY_TABLES, getColumn, type RecordScope, toLiveRecord } from './recordRows.js';
import { listParents, type LiveRecord, type RecordReference, type Tombstone } from './records.js';
import { RecordSet } from './RecordSet.js';
import type { RecordChange } from './syncSchemas.js';
import { tombstones } from './tables.js';

/** Binds `ids` as one array parameter, where `inArray` would bind one parameter for each id. */
export const isAnyOf = (column: Column, ids: string[]) => sql`${column} = any(${sql.param(ids)})`;

const listIds = (references: RecordReference[], entity: EntityName) => [
  ...new Set(references.filter((reference) => reference.entity === entity).map(({ id }) => id)),
];

async function selectRecords(
  scope: RecordScope,
  entity: EntityName,
  fieldName: string,
  ids: string[],
): Promise<LiveRecord[]> {
  if (ids.length === 0) return [];
  const table = ENTITY_TABLES[entity];
  const rows = await scope.transaction
    .select()
    .from(table)
    .where(and(eq(table.ownerId, scope.ownerId), isAnyOf(getColumn(table, fieldName), ids)));
  return rows.map((row) => toLiveRecord(scope, entity, row));
}

async function selectTombstones(scope: RecordScope, ids: string[]): Promise<Tombstone[]> {
  if (ids.length === 0) return [];
  const rows = await scope.transaction
    .select({ entity: tombstones.entity, id: tombstones.id, updatedAt: tombstones.updatedAt })
    .from(tombstones)
    .where(and(eq(tombstones.ownerId, scope.ownerId), isAnyOf(tombstones.id, ids)));
  return rows.map((row) => ({ ...row, deleted: true }));
}

/** Loads every record that `changes` can read or change, with a number of queries that does not grow with them. */
export async function loadRecords(scope: RecordScope, changes: RecordChange[]): Promise<RecordSet> {
  const records = new RecordSet();
  const references = changes.flatMap((change): RecordReference[] =>
    change.operation === 'create' ? [change, ...listParents(change.entity, change.fields)] : [change],
  );
  // Deletions cascade to children, and a done shoot's clean-run result depends on its items.
  const parentsOfNeededChildren: RecordReference[] = changes.filter(
    (change) => change.operation === 'delete' || change.fields.state === 'done',
  );

  // Children come first, because a shoot item adds its shoot to the references.
  for (const entity of ENTITY_NAMES.toReversed()) {
    const loaded = await selectRecords(scope, entity, 'id', listIds(references, entity));
    records.addLoaded(loaded);
    for (const record of loaded) {
      if (entity === 'shootItem') references.push(...listParents(entity, record.fields));
      if (record.fields.state === 'done') parentsOfNeededChildren.push(record);
    }
  }

  const absentIds = references.filter((reference) => !records.get(reference)).map(({ id }) => id);
  records.addLoaded(await selectTombstones(scope, absentIds));

  for (const entity of ENTITY_NAMES) {
    for (const [fieldName, parentEntity] of Object.entries(ENTITIES[entity].parents ?? {})) {
      records.addLoaded(
        await selectRecords(scope, entity, fieldName, listIds(parentsOfNeededChildren, parentEntity)),
      );
    }
  }
  return records;
}
