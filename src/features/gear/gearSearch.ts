import type { GearItem } from '../records/types';
import { compareStrings } from '../text/text';

export type GearSearchIndex = { gear: GearItem; searchText: string }[];

const foldText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase();

/** Sorts by name and folds case, accents and dashes once, so that a keystroke only scans strings. */
export const createGearSearchIndex = (gearItems: readonly GearItem[]): GearSearchIndex =>
  gearItems
    .map((gear) => ({
      gear,
      searchText: foldText([gear.name, gear.brand, gear.model, gear.serial].join('\n')),
    }))
    .sort((first, second) => compareStrings(first.searchText, second.searchText));

/** Returns the gear whose name, brand, model or serial contains every word of `query`. */
export function searchGear(index: GearSearchIndex, query: string): GearItem[] {
  let matches = index;
  for (const word of foldText(query).match(/\S+/g) ?? []) {
    matches = matches.filter((entry) => entry.searchText.includes(word));
  }
  return matches.map((entry) => entry.gear);
}
