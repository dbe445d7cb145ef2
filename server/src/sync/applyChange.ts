import { createFields, mergeFields } from './mergeFields.js';
import {
  type Fields,
  listParents,
  type LiveRecord,
  type RecordReference,
  type StoredRecord,
  WriteRejection,
} from './records.js';
import type { RecordSet } from './RecordSet.js';
import type { RecordChange } from './syncSchemas.js';

const isBeforeDeletion = (record: StoredRecord, time: number) =>
  time < (record.deleted ? record.updatedAt : (record.lastDeletedAt ?? -Infinity));

function getExisting(records: RecordSet, reference: RecordReference): StoredRecord {
  const record = records.get(reference);
  if (!record)
    throw new WriteRejection('unknown_record', `${reference.entity} ${reference.id} does not exist`);
  return record;
}

/** Returns the time of the parent deletion that a child created at `time` falls under, if any. */
function findParentDeletionTime(records: RecordSet, parents: RecordReference[], time: number): number | null {
  const parent = parents
    .map((reference) => getExisting(records, reference))
    .find((candidate) => candidate.deleted || isBeforeDeletion(candidate, time));
  if (!parent) return null;
  return parent.deleted ? parent.updatedAt : parent.lastDeletedAt;
}

function mergeRepeatedCreate(record: LiveRecord, fields: Fields, time: number): LiveRecord {
  const lastCreatedAt = Math.max(record.lastCreatedAt, time);
  // Every missing or damaged wrap result sends its flag as a create, so flags merge by field.
  if (record.entity === 'flagEvent') return { ...mergeFields(record, fields, time), lastCreatedAt };
  // Lowering firstCreatedAt lets the updates that follow this create win over another device's later create.
  return { ...record, firstCreatedAt: Math.min(record.firstCreatedAt, time), lastCreatedAt };
}

function applyCreate(
  records: RecordSet,
  { entity, id }: RecordReference,
  incomingFields: Fields,
  time: number,
): void {
  const fields = createFields(entity, incomingFields, time);
  const existing = records.get({ entity, id });
  if (existing && isBeforeDeletion(existing, time)) return;

  const parentDeletionTime = findParentDeletionTime(records, listParents(entity, fields), time);
  if (parentDeletionTime !== null) {
    // The tombstone keeps the updates that follow this create from being rejected as unknown.
    if (!existing) records.set({ entity, id, deleted: true, updatedAt: parentDeletionTime });
    return;
  }

  if (existing && !existing.deleted) {
    records.set(mergeRepeatedCreate(existing, fields, time));
    return;
  }
  records.set({
    entity,
    id,
    deleted: false,
    fields,
    updatedAt: time,
    firstCreatedAt: time,
    lastCreatedAt: time,
    lastDeletedAt: existing?.updatedAt ?? null,
    fieldUpdatedAt: {},
  });
}

function applyUpdate(records: RecordSet, reference: RecordReference, fields: Fields, time: number): void {
  const existing = getExisting(records, reference);
  if (existing.deleted) return;
  const isBeforeRestore = existing.lastDeletedAt !== null && time < existing.firstCreatedAt;
  if (isBeforeRestore) return;
  const merged = mergeFields(existing, fields, time);
  if (merged !== existing) records.set(merged);
}

function applyDelete(records: RecordSet, reference: RecordReference, time: number): void {
  const existing = records.get(reference);
  if (existing?.deleted && time <= existing.updatedAt) return;
  if (existing?.deleted === false) {
    // Gear that is in the bag must reach the wrap.
    const isPacked = existing.entity === 'shootItem' && Number(existing.fields.packedCount) > 0;
    if (isPacked || time < existing.lastCreatedAt) return;
  }
  for (const { entity, id } of [...records.listChildren(reference), reference]) {
    records.set({ entity, id, deleted: true, updatedAt: time });
  }
}

/** Applies one change made at `time`. Throws `WriteRejection`, which a race between devices never causes. */
export function applyChange(records: RecordSet, change: RecordChange, time: number): void {
  if (change.operation === 'create') applyCreate(records, change, change.fields, time);
  else if (change.operation === 'update') applyUpdate(records, change, change.fields, time);
  else applyDelete(records, change, time);
}
