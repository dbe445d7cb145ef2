import { UNWRAPPED_FIELDS } from '../packing/itemFields';
import { createRecord, deleteRecord, updateRecord } from '../records/changes';
import { getWrapFlagId } from '../records/naturalIds';
import { requireRecord } from '../records/requireRecord';
import { RuleError } from '../records/RuleError';
import type { FlagEvent, RecordChange, RecordReader } from '../records/types';
import { listShootItems, requireOpenItem, requireOpenShoot } from '../shoots/shootState';
import { getWrapProgress } from './wrapProgress';

export function startWrap(records: RecordReader, shootId: string): RecordChange[] {
  const shoot = requireOpenShoot(records, shootId);
  return shoot.state === 'wrapping' ? [] : [updateRecord('shoot', shootId, { state: 'wrapping' })];
}

/** Always sends the flag's deletion, because another device may have created the flag. */
function setUnflaggedResult(
  records: RecordReader,
  shootItemId: string,
  wrapResult: 'pending' | 'returned',
): RecordChange[] {
  requireOpenItem(records, shootItemId);
  return [
    updateRecord('shootItem', shootItemId, { ...UNWRAPPED_FIELDS, wrapResult }),
    deleteRecord('flagEvent', getWrapFlagId(shootItemId)),
  ];
}

export const markReturned = (records: RecordReader, shootItemId: string) =>
  setUnflaggedResult(records, shootItemId, 'returned');

export const resetWrapResult = (records: RecordReader, shootItemId: string) =>
  setUnflaggedResult(records, shootItemId, 'pending');

/** `count` defaults to every packed unit. */
export type WrapFlag = Pick<FlagEvent, 'kind' | 'note' | 'at'> & { count?: number };

export function flagAtWrap(records: RecordReader, shootItemId: string, flag: WrapFlag): RecordChange[] {
  const { item, shoot } = requireOpenItem(records, shootItemId);
  if (item.packedCount === 0) throw new RuleError('This item was not packed for this shoot.');
  const { kind, note, at, count = item.packedCount } = flag;
  return [
    updateRecord('shootItem', item.id, { wrapResult: kind, wrapNote: note, flaggedCount: count }),
    createRecord('flagEvent', getWrapFlagId(item.id), {
      gearId: item.gearId,
      shootId: shoot.id,
      shootTitleSnapshot: shoot.title,
      kind,
      note,
      count,
      totalCount: item.packedCount,
      at,
      cleared: false,
    }),
  ];
}

export function finishWrap(records: RecordReader, shootId: string): RecordChange[] {
  if (requireRecord(records, 'shoot', shootId).state === 'done') return [];
  if (getWrapProgress(listShootItems(records, shootId)).pendingCount > 0) {
    throw new RuleError('Account for every item before you finish.');
  }
  return [updateRecord('shoot', shootId, { state: 'done' })];
}
