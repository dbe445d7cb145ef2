import { diffLines, type GearLine, pickLineSettings } from '../gear/gearLines';
import { createRecord, deleteRecord, pickChangedFields, updateRecordIfChanged } from '../records/changes';
import { getKitItemId } from '../records/naturalIds';
import { requireRecord } from '../records/requireRecord';
import type { RecordChange, RecordReader } from '../records/types';

export type KitDraft = { name: string; clientName: string | null; lines: GearLine[] };

export const EMPTY_KIT_DRAFT: KitDraft = { name: '', clientName: null, lines: [] };

export function getKitDraft(records: RecordReader, kitId: string): KitDraft {
  const { name, clientName } = requireRecord(records, 'kit', kitId);
  const lines = records
    .listBy('kitItem', 'kitId', kitId)
    .map((item) => ({ gearId: item.gearId, ...pickLineSettings(item) }));
  return { name, clientName, lines };
}

function changeKitItems(
  records: RecordReader,
  kitId: string,
  before: GearLine[],
  after: GearLine[],
): RecordChange[] {
  const { added, removed, kept } = diffLines(before, after);
  const idsByGearId = new Map(
    records.listBy('kitItem', 'kitId', kitId).map((item) => [item.gearId, item.id]),
  );
  const getItemId = ({ gearId }: GearLine) => idsByGearId.get(gearId) ?? getKitItemId(kitId, gearId);
  return [
    ...added
      .filter((line) => records.get('gearItem', line.gearId))
      .map((line) =>
        createRecord('kitItem', getItemId(line), { kitId, gearId: line.gearId, ...pickLineSettings(line) }),
      ),
    ...removed.map((line) => deleteRecord('kitItem', getItemId(line))),
    ...kept.flatMap((line) =>
      updateRecordIfChanged(
        'kitItem',
        getItemId(line.after),
        pickChangedFields(line.before, pickLineSettings(line.after)),
      ),
    ),
  ];
}

export const createKit = (
  records: RecordReader,
  kitId: string,
  { lines, ...fields }: KitDraft,
): RecordChange[] => [
  createRecord('kit', kitId, { ...fields, essentialsHintDismissed: false }),
  ...changeKitItems(records, kitId, [], lines),
];

/** `before` is what the editor opened with, so that changes made meanwhile on another device are kept. */
export function updateKit(
  records: RecordReader,
  kitId: string,
  before: KitDraft,
  { lines, ...fields }: KitDraft,
): RecordChange[] {
  requireRecord(records, 'kit', kitId);
  return [
    ...updateRecordIfChanged('kit', kitId, pickChangedFields(before, fields)),
    ...changeKitItems(records, kitId, before.lines, lines),
  ];
}

export const deleteKit = (kitId: string): RecordChange[] => [deleteRecord('kit', kitId)];
