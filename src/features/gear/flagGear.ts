import { createRecord } from '../records/changes';
import { requireRecord } from '../records/requireRecord';
import type { FlagEvent, RecordChange, RecordReader } from '../records/types';

/** Flags gear outside a wrap. `flag.id` is random, because such a flag has no natural key. */
export function flagGear(
  records: RecordReader,
  gearId: string,
  { id, kind, note, at }: Pick<FlagEvent, 'id' | 'kind' | 'note' | 'at'>,
): RecordChange[] {
  requireRecord(records, 'gearItem', gearId);
  return [
    createRecord('flagEvent', id, {
      gearId,
      shootId: null,
      shootTitleSnapshot: null,
      kind,
      note,
      count: 1,
      totalCount: 1,
      at,
      cleared: false,
    }),
  ];
}
