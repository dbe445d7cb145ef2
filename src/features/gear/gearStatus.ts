import { updateRecord } from '../records/changes';
import type { FlagEvent, RecordChange, RecordReader } from '../records/types';
import { compareStrings } from '../text/text';

export type GearStatus = 'ok' | FlagEvent['kind'];

/** Newest first. */
export const listFlagHistory = (records: RecordReader, gearId: string): FlagEvent[] =>
  [...records.listBy('flagEvent', 'gearId', gearId)].sort((first, second) =>
    compareStrings(second.at, first.at),
  );

const listOpenFlags = (records: RecordReader, gearId: string) =>
  listFlagHistory(records, gearId).filter((flag) => !flag.cleared);

/** Returns the open flag that decides the gear's status: missing outranks damaged, then the newest. */
export function findActiveFlag(records: RecordReader, gearId: string): FlagEvent | undefined {
  const openFlags = listOpenFlags(records, gearId);
  return openFlags.find((flag) => flag.kind === 'missing') ?? openFlags[0];
}

export const getGearStatus = (records: RecordReader, gearId: string): GearStatus =>
  findActiveFlag(records, gearId)?.kind ?? 'ok';

export const markGearOk = (records: RecordReader, gearId: string): RecordChange[] =>
  listOpenFlags(records, gearId).map((flag) => updateRecord('flagEvent', flag.id, { cleared: true }));

/** "Missing", or "1 of 4 missing" where the flag is for a line of several units. */
export function formatFlagLabel({
  kind,
  count,
  totalCount,
}: Pick<FlagEvent, 'kind' | 'count' | 'totalCount'>): string {
  if (totalCount > 1) return `${count} of ${totalCount} ${kind}`;
  return kind === 'missing' ? 'Missing' : 'Damaged';
}
