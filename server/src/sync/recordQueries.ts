import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { definePreparedQuery } from '../database/definePreparedQuery.js';
import { selectJson } from '../database/selectJson.js';
import { ENTITIES } from './entities.js';
import { ENTITY_NAMES, type EntityName } from './enums.js';
import {
  convertLockboxCode,
  ENTITY_TABLES,
  getColumn,
  hasOwner,
  hasOwnerAndAnyId,
  type RecordScope,
  selectFields,
  type SyncedTable,
} from './recordRows.js';
import type { StoredRecord } from './records.js';
import { shootItems, shoots, tombstones } from './tables.js';

/**
 * The owner's rows with `ids`, as one primary key lookup for each. `offset 0` makes PostgreSQL keep that
 * form; given `id = any(ids)`, it can choose to scan all the owner's rows.
 */
const lookUpRows = (table: SyncedTable, ids: SQLWrapper) => sql`
  unnest(${ids}::uuid[]) as lookup_id,
  lateral (select * from ${table} where ${hasOwner(table)} and id = lookup_id offset 0) as ${table}`;

function selectLiveRecords(entity: EntityName, rows: SQL): SQL {
  const table = ENTITY_TABLES[entity];
  const record = selectJson({
    entity: sql`${entity}::text`,
    id: table.id,
    deleted: sql`false`,
    fields: selectFields(entity),
    updatedAt: table.updatedAt,
    firstCreatedAt: table.firstCreatedAt,
    lastCreatedAt: table.lastCreatedAt,
    lastDeletedAt: table.lastDeletedAt,
    fieldUpdatedAt: table.fieldUpdatedAt,
  });
  return sql`select ${record} as record from ${rows}`;
}

function selectTombstones(rows: SQL): SQL {
  const { entity, id, updatedAt } = tombstones;
  const record = selectJson({ entity, id, deleted: sql`true`, updatedAt });
  return sql`select ${record} as record from ${rows}`;
}

/** Returns a function that runs `selects` as one statement, with a list of ids for each placeholder. */
function defineRecordQuery(name: string, selects: SQL[]) {
  const selectRows = definePreparedQuery(name, (database) =>
    database
      .select({ record: sql<StoredRecord>`record` })
      .from(sql`(${sql.join(selects, sql` union all `)}) as records`),
  );
  return async (scope: RecordScope, idLists: Record<string, string[]>): Promise<StoredRecord[]> => {
    const rows = await selectRows(scope.transaction, { ownerId: scope.ownerId, ...idLists });
    return rows.map(({ record }) =>
      record.deleted ? record : { ...record, fields: convertLockboxCode(scope, record, 'decrypt') },
    );
  };
}

const shootIdsOfItems = sql`array(select distinct shoot_id from ${lookUpRows(shootItems, sql.placeholder('shootItem'))})`;

/** Takes the ids of each entity, and those of `tombstone`. It also returns the shoots of the shoot items. */
export const selectReferencedRecords = defineRecordQuery('select_referenced_records', [
  ...ENTITY_NAMES.map((entity) =>
    selectLiveRecords(entity, lookUpRows(ENTITY_TABLES[entity], sql.placeholder(entity))),
  ),
  selectLiveRecords('shoot', lookUpRows(shoots, shootIdsOfItems)),
  selectTombstones(lookUpRows(tombstones, sql.placeholder('tombstone'))),
]);

/** One query for each reference to a parent. It takes the parents' `ids`. */
export const CHILD_QUERIES = ENTITY_NAMES.flatMap((entity) =>
  Object.entries(ENTITIES[entity].parents ?? {}).map(([fieldName, parentEntity]) => {
    const table = ENTITY_TABLES[entity];
    const select = selectLiveRecords(
      entity,
      sql`${table} where ${hasOwnerAndAnyId(table, getColumn(table, fieldName))}`,
    );
    return { parentEntity, selectChildren: defineRecordQuery(`select_${entity}_by_${fieldName}`, [select]) };
  }),
);
