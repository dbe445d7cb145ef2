import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { LIMITS } from '../../services/api/generated/constants';
import { appendLines, type GearLine, pickLineSettings } from '../gear/gearLines';
import { requireRecord } from '../records/requireRecord';
import type { RecordReader, Shoot } from '../records/types';
import { truncateText } from '../text/text';
import { listShootItems } from './shootState';

const DEFAULT_DURATION_HOURS = 2;

export type ShootDraft = Pick<
  Shoot,
  'title' | 'clientName' | 'start' | 'end' | 'address' | 'lockboxCode' | 'notes' | 'kitIds'
> & { lines: GearLine[] };

export type KitSelection = Pick<ShootDraft, 'kitIds' | 'lines'>;

export function createEmptyShootDraft(now: Date): ShootDraft {
  const start = addHours(startOfHour(now), 1);
  return {
    title: '',
    clientName: null,
    start: start.toISOString(),
    end: addHours(start, DEFAULT_DURATION_HOURS).toISOString(),
    address: null,
    lockboxCode: null,
    notes: '',
    kitIds: [],
    lines: [],
  };
}

/** A blank title becomes the address, which is how a listing is usually named. */
export const applyDefaultTitle = (draft: ShootDraft): ShootDraft => ({
  ...draft,
  title: draft.title.trim() || truncateText(draft.address?.trim() ?? '', LIMITS.shootTitleLength),
});

export function getShootDraft(records: RecordReader, shootId: string): ShootDraft {
  const { title, clientName, start, end, address, lockboxCode, notes, kitIds } = requireRecord(
    records,
    'shoot',
    shootId,
  );
  const lines = listShootItems(records, shootId).map((item) => ({
    gearId: item.gearId,
    ...pickLineSettings(item),
  }));
  return { title, clientName, start, end, address, lockboxCode, notes, kitIds, lines };
}

/** Gear in several kits becomes one line: the larger quantity, required if any kit requires it. */
export function mergeKitLines(records: RecordReader, kitIds: readonly string[]): GearLine[] {
  const linesByGearId = new Map<string, GearLine>();
  for (const { gearId, quantity, required } of kitIds.flatMap((kitId) =>
    records.listBy('kitItem', 'kitId', kitId),
  )) {
    const line = linesByGearId.get(gearId);
    linesByGearId.set(gearId, {
      gearId,
      quantity: Math.max(quantity, line?.quantity ?? 0),
      required: required || (line?.required ?? false),
    });
  }
  return [...linesByGearId.values()];
}

/** Adds a kit's lines. A line that is already saved on the shoot (`savedGearIds`) keeps its settings. */
export function addKit(
  records: RecordReader,
  selection: KitSelection,
  kitId: string,
  savedGearIds: ReadonlySet<string>,
): KitSelection {
  const kitLines = mergeKitLines(records, [kitId]);
  const mergedLines = selection.lines.map((line) => {
    const kitLine = kitLines.find(({ gearId }) => gearId === line.gearId);
    if (!kitLine || savedGearIds.has(line.gearId)) return line;
    return {
      ...line,
      quantity: Math.max(line.quantity, kitLine.quantity),
      required: line.required || kitLine.required,
    };
  });
  return { kitIds: [...selection.kitIds, kitId], lines: appendLines(mergedLines, kitLines) };
}

/** Removes a kit's lines, except packed ones and those that a remaining kit holds. */
export function removeKit(
  records: RecordReader,
  selection: KitSelection,
  kitId: string,
  packedGearIds: ReadonlySet<string>,
): KitSelection {
  const kitIds = selection.kitIds.filter((id) => id !== kitId);
  const listGearIds = (ids: string[]) => new Set(mergeKitLines(records, ids).map((line) => line.gearId));
  const removedGearIds = listGearIds([kitId]);
  const remainingGearIds = listGearIds(kitIds);
  const lines = selection.lines.filter(
    ({ gearId }) => !removedGearIds.has(gearId) || remainingGearIds.has(gearId) || packedGearIds.has(gearId),
  );
  return { kitIds, lines };
}
