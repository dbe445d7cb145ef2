import { and, type Column, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Cipher } from '../crypto/cipher.js';
import type { Queryable } from '../database/database.js';
import { selectJson } from '../database/selectJson.js';
import { ENTITIES } from './entities.js';
import { ENTITY_NAMES, type EntityName } from './enums.js';
import type { Fields } from './records.js';
import {
  accountSettings,
  flagEvents,
  gearItems,
  kitItems,
  kits,
  shootItems,
  shoots,
  type tombstones,
} from './tables.js';

/** One user's records, as one transaction sees them. */
export type RecordScope = { transaction: Queryable; cipher: Cipher; ownerId: string };

export const ENTITY_TABLES = {
  accountSettings,
  gearItem: gearItems,
  kit: kits,
  kitItem: kitItems,
  shoot: shoots,
  shootItem: shootItems,
  flagEvent: flagEvents,
} satisfies Record<EntityName, PgTable>;

export type SyncedTable = (typeof ENTITY_TABLES)[EntityName] | typeof tombstones;

export const mapByEntity = <Value>(createValue: (entity: EntityName) => Value) =>
  Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, createValue(entity)])) as Record<
    EntityName,
    Value
  >;

export const getColumn = (table: PgTable, propertyName: string) =>
  getTableColumns(table)[propertyName] as PgColumn;

/** Matches the rows of the `ownerId` placeholder. */
export const hasOwner = (table: { ownerId: Column }) => eq(table.ownerId, sql.placeholder('ownerId'));

/** Matches the owner's rows whose `column` is in the `ids` placeholder, which is one array parameter. */
export const hasOwnerAndAnyId = (table: { ownerId: Column }, column: Column) =>
  and(hasOwner(table), sql`${column} = any(${sql.placeholder('ids')})`);

export function selectFields(entity: EntityName): SQL<Fields> {
  const { immutableFields, fields, serverFields } = ENTITIES[entity];
  const names = Object.keys({ ...immutableFields, ...fields, ...serverFields });
  return selectJson(Object.fromEntries(names.map((name) => [name, getColumn(ENTITY_TABLES[entity], name)])));
}

export function convertLockboxCode(
  scope: RecordScope,
  { id, fields }: { id: string; fields: Fields },
  direction: keyof Cipher,
): Fields {
  if (typeof fields.lockboxCode !== 'string') return fields;
  return {
    ...fields,
    lockboxCode: scope.cipher[direction](fields.lockboxCode, `lockbox:${scope.ownerId}:${id}`),
  };
}
