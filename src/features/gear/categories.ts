import { GEAR_CATEGORIES } from '../../services/api/generated/constants';
import type { GearCategory, GearItem } from '../records/types';
import { compareNames } from '../text/text';

export const CATEGORY_LABELS: Record<GearCategory, string> = {
  camera: 'Camera',
  lens: 'Lens',
  audio: 'Audio',
  lighting: 'Lighting',
  drone: 'Drone',
  power: 'Power',
  media: 'Media',
  support: 'Support',
  other: 'Other',
};

export type CategoryGroup<Item> = { category: GearCategory; items: Item[] };

/** Returns the non-empty categories in their display order. Items keep their order. */
export function groupByCategory<Item>(
  items: readonly Item[],
  getCategory: (item: Item) => GearCategory,
): CategoryGroup<Item>[] {
  const itemsByCategory = new Map<GearCategory, Item[]>(GEAR_CATEGORIES.map((category) => [category, []]));
  for (const item of items) itemsByCategory.get(getCategory(item))?.push(item);
  return [...itemsByCategory]
    .map(([category, groupItems]) => ({ category, items: groupItems }))
    .filter((group) => group.items.length > 0);
}

/** By category, then by name. */
export function sortGearForDisplay(gearItems: readonly GearItem[]): GearItem[] {
  const sortedGear = [...gearItems].sort((first, second) => compareNames(first.name, second.name));
  return groupByCategory(sortedGear, (gear) => gear.category).flatMap((group) => group.items);
}
