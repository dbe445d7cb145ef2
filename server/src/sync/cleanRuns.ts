import type { LiveRecord } from './records.js';
import type { RecordSet } from './RecordSet.js';

function isCleanRun(shoot: LiveRecord, items: LiveRecord[]): boolean {
  const wrappedItems = items.filter((item) => Number(item.fields.packedCount) > 0);
  return (
    (shoot.fields.leftWithMissing as string[]).length === 0 &&
    wrappedItems.length > 0 &&
    wrappedItems.every((item) => item.fields.wrapResult === 'returned')
  );
}

/** Recomputes `isCleanRun` for each done shoot that the current write changed, itself or through an item. */
export function updateCleanRuns(records: RecordSet): void {
  const shootIds = new Set<string>();
  for (const { before, after } of records.listUncommitted()) {
    // One write can unpack and delete an item, and its tombstone no longer names the shoot.
    const record = after.deleted ? before : after;
    if (!record || record.deleted) continue;
    if (record.entity === 'shoot') shootIds.add(record.id);
    if (record.entity === 'shootItem') shootIds.add(record.fields.shootId as string);
  }

  for (const id of shootIds) {
    const shoot = records.get({ entity: 'shoot', id });
    if (!shoot || shoot.deleted || shoot.fields.state !== 'done') continue;
    const isClean = isCleanRun(shoot, records.listChildren(shoot));
    if (isClean === shoot.fields.isCleanRun) continue;
    records.set({ ...shoot, fields: { ...shoot.fields, isCleanRun: isClean } });
    records.cleanRunDelta += isClean ? 1 : -1;
  }
}
