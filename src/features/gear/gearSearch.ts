import type { GearItem } from '../records/types';
import { compareStrings } from '../text/text';
import { createSearchIndex, type SearchIndex, searchItems } from '../text/textSearch';

/** Indexes name, brand, model and serial, sorted by name. */
export const createGearSearchIndex = (gearItems: readonly GearItem[]): SearchIndex<GearItem> =>
  createSearchIndex(gearItems, ({ name, brand, model, serial }) => [name, brand, model, serial]).sort(
    (first, second) => compareStrings(first.searchText, second.searchText),
  );

export const searchGear = searchItems<GearItem>;
