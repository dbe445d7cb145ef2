import { ENTITIES } from './entities.js';
import { type EntityName, SHOOT_STATES } from './enums.js';
import { type Fields, type LiveRecord, WriteRejection } from './records.js';

const getStateIndex = (state: unknown) => SHOOT_STATES.findIndex((candidate) => candidate === state);

/** `packed` without `packedCount` means all of the quantity or none of it. */
function addPackedCount(entity: EntityName, fields: Fields, quantity: unknown): Fields {
  if (entity !== 'shootItem' || !('packed' in fields) || 'packedCount' in fields) return fields;
  return { ...fields, packedCount: fields.packed ? (fields.quantity ?? quantity) : 0 };
}

/** Enforces the rules that span several fields of one record. */
function applyInvariants(entity: EntityName, fields: Fields): Fields {
  if (entity === 'shootItem')
    return { ...fields, packed: Number(fields.packedCount) >= Number(fields.quantity) };
  if (entity === 'shoot' && String(fields.end) <= String(fields.start)) {
    throw new WriteRejection('invalid_write', 'end: must be after start');
  }
  return fields;
}

export function createFields(entity: EntityName, fields: Fields, time: number): Fields {
  const { defaults } = ENTITIES[entity];
  const serverFields = entity === 'shoot' && { isCleanRun: false, createdAt: new Date(time).toISOString() };
  return applyInvariants(entity, {
    ...defaults,
    ...addPackedCount(entity, fields, defaults.quantity),
    ...serverFields,
  });
}

/**
 * Merges field by field: the later time wins, and on a tie the incoming value does. `shoot.state`
 * ignores time and only moves forward. Returns `record` itself when no field wins.
 */
export function mergeFields(record: LiveRecord, incomingFields: Fields, time: number): LiveRecord {
  const { entity } = record;
  const winningFields = Object.entries(addPackedCount(entity, incomingFields, record.fields.quantity)).filter(
    ([name, value]) => {
      if (!(name in ENTITIES[entity].fields)) return false;
      if (name === 'state') return getStateIndex(value) > getStateIndex(record.fields.state);
      return time >= (record.fieldUpdatedAt[name] ?? record.firstCreatedAt);
    },
  );
  if (winningFields.length === 0) return record;

  const fields = { ...record.fields };
  const fieldUpdatedAt = { ...record.fieldUpdatedAt };
  for (const [name, value] of winningFields) {
    fields[name] = value;
    fieldUpdatedAt[name] = time;
  }
  return {
    ...record,
    fields: applyInvariants(entity, fields),
    fieldUpdatedAt,
    updatedAt: Math.max(record.updatedAt, time),
  };
}
