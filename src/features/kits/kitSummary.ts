import { groupByCategory } from '../gear/categories';
import { getGearStatus } from '../gear/gearStatus';
import type { GearCategory, Kit, RecordReader } from '../records/types';
import { compareNames } from '../text/text';

export const sortKits = (kits: readonly Kit[]): Kit[] =>
  [...kits].sort((first, second) => compareNames(first.name, second.name));

export function countKitItems(records: RecordReader, kitId: string) {
  const items = records.listBy('kitItem', 'kitId', kitId);
  return {
    itemCount: items.length,
    flaggedCount: items.filter((item) => getGearStatus(records, item.gearId) !== 'ok').length,
  };
}

export function listKitCategories(records: RecordReader, kitId: string): GearCategory[] {
  const gearItems = records
    .listBy('kitItem', 'kitId', kitId)
    .flatMap((item) => records.get('gearItem', item.gearId) ?? []);
  return groupByCategory(gearItems, (gear) => gear.category).map((group) => group.category);
}
