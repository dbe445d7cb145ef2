import { randomUUID } from 'node:crypto';
import { EMPTY_GEAR } from '../src/features/gear/gearChanges';
import { UNPACKED_FIELDS, UNWRAPPED_FIELDS } from '../src/features/packing/itemFields';
import { getKitItemId, getShootItemId } from '../src/features/records/naturalIds';
import type { CreateFields, RecordChange } from '../src/features/records/types';
import { RecordTables } from '../src/services/store/RecordTables';
import { WriteReplay } from '../src/services/store/WriteReplay';

// Each builder returns the `create` change of one record. Its id is `.id`.

const HOUR_MS = 60 * 60 * 1000;

export const getTimeFromNow = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

const buildCreate = (entity, fields, id: string = randomUUID()) => ({
  entity,
  id,
  operation: 'create' as const,
  fields,
});

export const buildGear = (fields: Partial<CreateFields<'gearItem'>> = {}) =>
  buildCreate('gearItem', { ...EMPTY_GEAR, name: 'Tripod', category: 'support', ...fields });

export const buildKit = (fields: Partial<CreateFields<'kit'>> = {}) =>
  buildCreate('kit', { name: 'Real estate', clientName: null, essentialsHintDismissed: false, ...fields });

export const buildKitItem = (kit, gear, fields: Partial<CreateFields<'kitItem'>> = {}) =>
  buildCreate(
    'kitItem',
    { kitId: kit.id, gearId: gear.id, quantity: 1, required: true, ...fields },
    getKitItemId(kit.id, gear.id),
  );

export const buildShoot = (fields: Partial<CreateFields<'shoot'>> = {}) =>
  buildCreate('shoot', {
    title: 'Alder St listing',
    clientName: null,
    start: getTimeFromNow(0),
    end: getTimeFromNow(2),
    address: null,
    lockboxCode: null,
    notes: '',
    kitIds: [],
    calendarEventId: null,
    calendarEventSnapshot: null,
    state: 'planned',
    leftWithMissing: [],
    ...fields,
  });

/** `packed: true` also sets `packedCount` to the quantity. */
export function buildShootItem(shoot, gear, fields: Partial<CreateFields<'shootItem'>> = {}) {
  const { quantity = 1, packed = false } = fields;
  const snapshot = {
    nameSnapshot: gear.fields.name,
    categorySnapshot: gear.fields.category,
    highValue: gear.fields.highValue,
  };
  const defaults = {
    ...snapshot,
    ...UNPACKED_FIELDS,
    ...UNWRAPPED_FIELDS,
    quantity,
    required: true,
    packedCount: packed ? quantity : 0,
  };
  return buildCreate(
    'shootItem',
    { shootId: shoot.id, gearId: gear.id, ...defaults, ...fields },
    getShootItemId(shoot.id, gear.id),
  );
}

export const buildFlag = (gear, fields: Partial<CreateFields<'flagEvent'>> = {}) =>
  buildCreate('flagEvent', {
    gearId: gear.id,
    shootId: null,
    shootTitleSnapshot: null,
    kind: 'damaged',
    note: null,
    count: 1,
    totalCount: 1,
    at: getTimeFromNow(-24),
    cleared: false,
    ...fields,
  });

/** Records for a feature function to read, and `apply` for the changes that it returns. */
export function buildRecords(...changes: RecordChange[]) {
  const records = new RecordTables();
  const replay = new WriteReplay(records);
  const apply = (newChanges: RecordChange[]) =>
    replay.apply({ id: randomUUID(), updatedAt: getTimeFromNow(0), changes: newChanges });
  apply(changes);
  return { records, apply };
}
