import { getTableColumns } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Cipher } from '../crypto/cipher.js';
import type { Queryable } from '../database/database.js';
import type { EntityName } from './enums.js';
import type { Fields, LiveRecord } from './records.js';
import { accountSettings, flagEvents, gearItems, kitItems, kits, shootItems, shoots } from './tables.js';

/** One user's records, as one transaction sees them. */
export type RecordScope = { transaction: Queryable; cipher: Cipher; ownerId: string };

export type EntityTable = PgTable & { ownerId: PgColumn; id: PgColumn; syncedAt: PgColumn };

export const ENTITY_TABLES: Record<EntityName, EntityTable> = {
  accountSettings,
  gearItem: gearItems,
  kit: kits,
  kitItem: kitItems,
  shoot: shoots,
  shootItem: shootItems,
  flagEvent: flagEvents,
};

export type Row = Record<string, unknown>;

type EntityRow = Omit<LiveRecord, 'entity' | 'deleted' | 'fields'> & { ownerId: string; syncedAt: number };

export const getColumn = (table: PgTable, propertyName: string) =>
  getTableColumns(table)[propertyName] as PgColumn;

function convertLockboxCode(
  scope: RecordScope,
  shootId: string,
  fields: Fields,
  direction: keyof Cipher,
): Fields {
  if (typeof fields.lockboxCode !== 'string') return fields;
  return {
    ...fields,
    lockboxCode: scope.cipher[direction](fields.lockboxCode, `lockbox:${scope.ownerId}:${shootId}`),
  };
}

export function toLiveRecord(
  scope: RecordScope,
  entity: EntityName,
  row: Row,
): LiveRecord & { syncedAt: number } {
  const {
    ownerId: _ownerId,
    id,
    syncedAt,
    updatedAt,
    firstCreatedAt,
    lastCreatedAt,
    lastDeletedAt,
    fieldUpdatedAt,
    ...fields
  } = row as EntityRow;
  return {
    entity,
    id,
    deleted: false,
    fields: convertLockboxCode(scope, id, fields, 'decrypt'),
    syncedAt,
    updatedAt,
    firstCreatedAt,
    lastCreatedAt,
    lastDeletedAt,
    fieldUpdatedAt,
  };
}

export function toRow(scope: RecordScope, record: LiveRecord, syncedAt: number): Row {
  const { entity: _entity, deleted: _deleted, fields, ...metadata } = record;
  return {
    ...metadata,
    ...convertLockboxCode(scope, record.id, fields, 'encrypt'),
    ownerId: scope.ownerId,
    syncedAt,
  };
}
