import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  date,
  foreignKey,
  index,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { createOwnerColumn } from '../auth/tables.js';
import { createEpochMillisecondsColumn, isoTimestamp } from '../database/columns.js';
import {
  ENTITY_NAMES,
  FLAG_KINDS,
  GEAR_CATEGORIES,
  SHOOT_STATES,
  VERIFY_RESULTS,
  WRAP_RESULTS,
} from './enums.js';

export const entityName = pgEnum('entity_name', ENTITY_NAMES);
export const gearCategory = pgEnum('gear_category', GEAR_CATEGORIES);
export const shootState = pgEnum('shoot_state', SHOOT_STATES);
export const verifyResult = pgEnum('verify_result', VERIFY_RESULTS);
export const wrapResult = pgEnum('wrap_result', WRAP_RESULTS);
export const flagKind = pgEnum('flag_kind', FLAG_KINDS);

/** The columns that every entity has besides its fields. `LiveRecord` documents them. */
const createSyncColumns = () => ({
  id: uuid('id').notNull(),
  syncedAt: createEpochMillisecondsColumn('synced_at').notNull(),
  updatedAt: createEpochMillisecondsColumn('updated_at').notNull(),
  firstCreatedAt: createEpochMillisecondsColumn('first_created_at').notNull(),
  lastCreatedAt: createEpochMillisecondsColumn('last_created_at').notNull(),
  lastDeletedAt: createEpochMillisecondsColumn('last_deleted_at'),
  fieldUpdatedAt: jsonb('field_updated_at').$type<Record<string, number>>().notNull(),
});

/** A child references its owner through its parent, which saves one foreign key check for each row. */
const createChildOwnerColumn = () => uuid('owner_id').notNull();

type KeyColumns = { ownerId: AnyPgColumn; id: AnyPgColumn; syncedAt: AnyPgColumn };

/**
 * The predicate holds for every row. It limits the index to queries that compare `column`: without it,
 * a lookup by id or a foreign key check can be planned as a scan of all the owner's rows in this index.
 */
const createOwnerIndex = (name: string, ownerId: AnyPgColumn, column: AnyPgColumn) =>
  index(`${name}_index`)
    .on(ownerId, column)
    .where(sql`${column} is not null`);

const createSyncIndexes = (tableName: string, table: KeyColumns) => [
  primaryKey({ columns: [table.ownerId, table.id] }),
  createOwnerIndex(`${tableName}_synced`, table.ownerId, table.syncedAt),
];

const createParentKey = (name: string, columns: [AnyPgColumn, AnyPgColumn], parent: KeyColumns) => [
  foreignKey({ name: `${name}_fk`, columns, foreignColumns: [parent.ownerId, parent.id] }).onDelete(
    'cascade',
  ),
  createOwnerIndex(name, ...columns),
];

export const accountSettings = pgTable(
  'account_settings',
  { ownerId: createOwnerColumn(), ...createSyncColumns(), currency: text('currency').notNull() },
  (table) => createSyncIndexes('account_settings', table),
);

export const gearItems = pgTable(
  'gear_items',
  {
    ownerId: createOwnerColumn(),
    ...createSyncColumns(),
    name: text('name').notNull(),
    brand: text('brand'),
    model: text('model'),
    serial: text('serial'),
    category: gearCategory('category').notNull(),
    highValue: boolean('high_value').notNull(),
    value: numeric('value', { precision: 12, scale: 3, mode: 'number' }),
    purchaseDate: date('purchase_date'),
  },
  (table) => [
    ...createSyncIndexes('gear_items', table),
    check('gear_items_name_check', sql`${table.name} <> ''`),
  ],
);

export const kits = pgTable(
  'kits',
  {
    ownerId: createOwnerColumn(),
    ...createSyncColumns(),
    name: text('name').notNull(),
    clientName: text('client_name'),
    essentialsHintDismissed: boolean('essentials_hint_dismissed').notNull(),
  },
  (table) => [...createSyncIndexes('kits', table), check('kits_name_check', sql`${table.name} <> ''`)],
);

export const kitItems = pgTable(
  'kit_items',
  {
    ownerId: createChildOwnerColumn(),
    ...createSyncColumns(),
    kitId: uuid('kit_id').notNull(),
    gearId: uuid('gear_id').notNull(),
    quantity: smallint('quantity').notNull(),
    required: boolean('required').notNull(),
  },
  (table) => [
    ...createSyncIndexes('kit_items', table),
    ...createParentKey('kit_items_kit', [table.ownerId, table.kitId], kits),
    ...createParentKey('kit_items_gear', [table.ownerId, table.gearId], gearItems),
    check('kit_items_quantity_check', sql`${table.quantity} > 0`),
  ],
);

export const shoots = pgTable(
  'shoots',
  {
    ownerId: createOwnerColumn(),
    ...createSyncColumns(),
    title: text('title').notNull(),
    clientName: text('client_name'),
    start: isoTimestamp('start_time').notNull(),
    end: isoTimestamp('end_time').notNull(),
    address: text('address'),
    lockboxCode: text('encrypted_lockbox_code'),
    notes: text('notes').notNull(),
    kitIds: uuid('kit_ids').array().notNull(),
    calendarEventId: text('calendar_event_id'),
    calendarEventSnapshot: jsonb('calendar_event_snapshot'),
    state: shootState('state').notNull(),
    leftWithMissing: uuid('left_with_missing').array().notNull(),
    isCleanRun: boolean('is_clean_run').notNull(),
    createdAt: isoTimestamp('created_at').notNull(),
  },
  (table) => [
    ...createSyncIndexes('shoots', table),
    check('shoots_time_check', sql`${table.end} > ${table.start}`),
  ],
);

export const shootItems = pgTable(
  'shoot_items',
  {
    ownerId: createChildOwnerColumn(),
    ...createSyncColumns(),
    shootId: uuid('shoot_id').notNull(),
    gearId: uuid('gear_id').notNull(),
    nameSnapshot: text('name_snapshot').notNull(),
    categorySnapshot: gearCategory('category_snapshot').notNull(),
    quantity: smallint('quantity').notNull(),
    required: boolean('required').notNull(),
    highValue: boolean('high_value').notNull(),
    packed: boolean('packed').notNull(),
    packedCount: smallint('packed_count').notNull(),
    verifiedPhotoPath: text('verified_photo_path'),
    verifyResult: verifyResult('verify_result').notNull(),
    overrideReason: text('override_reason'),
    wrapResult: wrapResult('wrap_result').notNull(),
    wrapNote: text('wrap_note'),
    flaggedCount: smallint('flagged_count').notNull(),
  },
  (table) => [
    ...createSyncIndexes('shoot_items', table),
    ...createParentKey('shoot_items_shoot', [table.ownerId, table.shootId], shoots),
    index('shoot_items_photo_index')
      .on(table.ownerId, table.verifiedPhotoPath)
      .where(sql`${table.verifiedPhotoPath} is not null`),
    check('shoot_items_quantity_check', sql`${table.quantity} > 0`),
    check('shoot_items_packed_check', sql`${table.packed} = (${table.packedCount} >= ${table.quantity})`),
  ],
);

export const flagEvents = pgTable(
  'flag_events',
  {
    ownerId: createChildOwnerColumn(),
    ...createSyncColumns(),
    gearId: uuid('gear_id').notNull(),
    shootId: uuid('shoot_id'),
    shootTitleSnapshot: text('shoot_title_snapshot'),
    kind: flagKind('kind').notNull(),
    note: text('note'),
    count: smallint('count').notNull(),
    totalCount: smallint('total_count').notNull(),
    at: isoTimestamp('flagged_at').notNull(),
    cleared: boolean('cleared').notNull(),
  },
  (table) => [
    ...createSyncIndexes('flag_events', table),
    ...createParentKey('flag_events_gear', [table.ownerId, table.gearId], gearItems),
  ],
);

export const tombstones = pgTable(
  'tombstones',
  {
    ownerId: createOwnerColumn(),
    entity: entityName('entity').notNull(),
    id: uuid('id').notNull(),
    syncedAt: createEpochMillisecondsColumn('synced_at').notNull(),
    updatedAt: createEpochMillisecondsColumn('updated_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.entity] }),
    createOwnerIndex('tombstones_synced', table.ownerId, table.syncedAt),
  ],
);

export const appliedWrites = pgTable(
  'applied_writes',
  { ownerId: createOwnerColumn(), id: uuid('id').notNull() },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
