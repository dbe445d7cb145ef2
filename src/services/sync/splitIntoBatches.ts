import type { SyncWrite } from '../../features/records/types';
import { LIMITS } from '../api/generated/constants';

// A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_BATCH_LENGTH = LIMITS.pushBytes / 3;

/** Splits `writes`, in order, into batches that fit the server's limits for one push. */
export function splitIntoBatches(writes: SyncWrite[]): SyncWrite[][] {
  const batches: { writes: SyncWrite[]; changeCount: number; jsonLength: number }[] = [];
  for (const write of writes) {
    const jsonLength = JSON.stringify(write).length;
    const batch = batches.at(-1);
    if (
      batch &&
      batch.changeCount + write.changes.length <= LIMITS.changesPerPush &&
      batch.jsonLength + jsonLength <= MAX_BATCH_LENGTH
    ) {
      batch.writes.push(write);
      batch.changeCount += write.changes.length;
      batch.jsonLength += jsonLength;
    } else {
      batches.push({ writes: [write], changeCount: write.changes.length, jsonLength });
    }
  }
  return batches.map((batch) => batch.writes);
}
