import { GEAR_CATEGORIES } from '../../services/api/generated/constants';
import { getGearStatus } from '../gear/gearStatus';
import type { Kit, RecordReader } from '../records/types';
import { compareNames } from '../text/text';

export const sortKits = (kits: readonly Kit[]): Kit[] =>
  [...kits].sort((first, second) => compareNames(first.name, second.name));

export function summarizeKit(records: RecordReader, kitId: string) {
  const items = records.listBy('kitItem', 'kitId', kitId);
  const categories = new Set(items.map((item) => records.get('gearItem', item.gearId)?.category));
  return {
    itemCount: items.length,
    flaggedCount: items.filter((item) => getGearStatus(records, item.gearId) !== 'ok').length,
    mainCategory:
      (['drone', ...GEAR_CATEGORIES] as const).find((category) => categories.has(category)) ?? 'other',
  };
}
