import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { max } from 'date-fns/max';
import { requireRecord } from '../records/requireRecord';
import type { RecordReader } from '../records/types';
import { createEmptyShootDraft, getShootDraft, mergeKitLines, type ShootDraft } from './shootDraft';

const TRAVEL_MINUTES = 30;

export const createShootDraftFromKit = (records: RecordReader, kitId: string, now: Date): ShootDraft => ({
  ...createEmptyShootDraft(now),
  clientName: requireRecord(records, 'kit', kitId).clientName,
  kitIds: [kitId],
  lines: mergeKitLines(records, [kitId]),
});

/** Moves `draft` to `start` with its length kept, and drops the kits and gear that have been deleted. */
const copyDraft = (records: RecordReader, draft: ShootDraft, start: Date): ShootDraft => ({
  ...draft,
  start: start.toISOString(),
  end: addMilliseconds(start, differenceInMilliseconds(draft.end, draft.start)).toISOString(),
  kitIds: draft.kitIds.filter((kitId) => records.get('kit', kitId)),
  lines: draft.lines.filter((line) => records.get('gearItem', line.gearId)),
});

/** A copy at the same time of day, on the day after the original or tomorrow, whichever is later. */
export function getShootCopyDraft(records: RecordReader, shootId: string, now: Date): ShootDraft {
  const draft = getShootDraft(records, shootId);
  const start = addDays(draft.start, differenceInCalendarDays(max([draft.start, now]), draft.start) + 1);
  return copyDraft(records, draft, start);
}

/** The shoot's client and list at another location, `TRAVEL_MINUTES` after its end or now, whichever is later. */
export function getNextStopDraft(records: RecordReader, shootId: string, now: Date): ShootDraft {
  const draft = getShootDraft(records, shootId);
  return {
    ...copyDraft(records, draft, max([addMinutes(draft.end, TRAVEL_MINUTES), now])),
    title: '',
    address: null,
    lockboxCode: null,
    notes: '',
  };
}
