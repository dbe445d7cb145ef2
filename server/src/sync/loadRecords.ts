import { definePreparedQuery } from '../database/definePreparedQuery.js';
import { ENTITIES } from './entities.js';
import { ENTITY_NAMES, type EntityName } from './enums.js';
import {
  convertLockboxCode,
  ENTITY_TABLES,
  getColumn,
  hasOwnerAndAnyId,
  mapByEntity,
  type RecordScope,
  selectFields,
} from './recordRows.js';
import { listParents, type LiveRecord, type RecordReference, type Tombstone } from './records.js';
import { RecordSet } from './RecordSet.js';
import type { RecordChange } from './syncSchemas.js';
import { tombstones } from './tables.js';

/** Returns a function that selects the records of `entity` whose `fieldName` is among `ids`. */
function defineRecordQuery(entity: EntityName, fieldName: string) {
  const table = ENTITY_TABLES[entity];
  const selectRows = definePreparedQuery(`select_${entity}_by_${fieldName}`, (database) =>
    database
      .select({
        id: table.id,
        fields: selectFields(entity),
        updatedAt: table.updatedAt,
        firstCreatedAt: table.firstCreatedAt,
        lastCreatedAt: table.lastCreatedAt,
        lastDeletedAt: table.lastDeletedAt,
        fieldUpdatedAt: table.fieldUpdatedAt,
      })
      .from(table)
      .where(hasOwnerAndAnyId(table, getColumn(table, fieldName))),
  );
  return async (scope: RecordScope, ids: string[]): Promise<LiveRecord[]> => {
    if (ids.length === 0) return [];
    const rows = await selectRows(scope.transaction, { ownerId: scope.ownerId, ids });
    return rows.map((row) => ({
      entity,
      deleted: false,
      ...row,
      fields: convertLockboxCode(scope, row, 'decrypt'),
    }));
  };
}

const RECORD_QUERIES = mapByEntity((entity) => defineRecordQuery(entity, 'id'));

const CHILD_QUERIES = ENTITY_NAMES.flatMap((entity) =>
  Object.entries(ENTITIES[entity].parents ?? {}).map(([fieldName, parentEntity]) => ({
    parentEntity,
    selectChildren: defineRecordQuery(entity, fieldName),
  })),
);

const selectTombstoneRows = definePreparedQuery('select_tombstones', (database) =>
  database
    .select({ entity: tombstones.entity, id: tombstones.id, updatedAt: tombstones.updatedAt })
    .from(tombstones)
    .where(hasOwnerAndAnyId(tombstones, tombstones.id)),
);

async function selectTombstones({ transaction, ownerId }: RecordScope, ids: string[]): Promise<Tombstone[]> {
  if (ids.length === 0) return [];
  const rows = await selectTombstoneRows(transaction, { ownerId, ids });
  return rows.map((row) => ({ ...row, deleted: true }));
}

const listIds = (references: RecordReference[], entity: EntityName) => [
  ...new Set(references.filter((reference) => reference.entity === entity).map(({ id }) => id)),
];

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
    const loaded = await RECORD_QUERIES[entity](scope, listIds(references, entity));
    records.addLoaded(loaded);
    for (const record of loaded) {
      if (entity === 'shootItem') references.push(...listParents(entity, record.fields));
      if (record.fields.state === 'done') parentsOfNeededChildren.push(record);
    }
  }

  const absentIds = references.filter((reference) => !records.get(reference)).map(({ id }) => id);
  records.addLoaded(await selectTombstones(scope, [...new Set(absentIds)]));

  for (const { parentEntity, selectChildren } of CHILD_QUERIES) {
    records.addLoaded(await selectChildren(scope, listIds(parentsOfNeededChildren, parentEntity)));
  }
  return records;
}
