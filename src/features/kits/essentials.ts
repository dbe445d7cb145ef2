import type { GearLine } from '../gear/gearLines';
import { updateRecord } from '../records/changes';
import type { RecordChange, RecordReader } from '../records/types';

const ESSENTIAL_CATEGORIES = ['media', 'power'] as const;

export type EssentialCategory = (typeof ESSENTIAL_CATEGORIES)[number];

/** The categories that a list with a camera or a drone cannot work without, and lacks. */
export function listMissingEssentials(
  records: RecordReader,
  lines: readonly GearLine[],
): EssentialCategory[] {
  const categories = new Set(lines.map((line) => records.get('gearItem', line.gearId)?.category));
  if (!categories.has('camera') && !categories.has('drone')) return [];
  return ESSENTIAL_CATEGORIES.filter((category) => !categories.has(category));
}

export const dismissEssentialsHint = (kitId: string): RecordChange[] => [
  updateRecord('kit', kitId, { essentialsHintDismissed: true }),
];
