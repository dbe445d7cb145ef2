const foldText = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase();

export type SearchIndex<Item> = { item: Item; searchText: string }[];

/** Folds case, accents and dashes once, so that a keystroke only scans strings. */
export const createSearchIndex = <Item>(
  items: readonly Item[],
  listTexts: (item: Item) => (string | null)[],
): SearchIndex<Item> => items.map((item) => ({ item, searchText: foldText(listTexts(item).join('\n')) }));

/** Returns the items whose texts contain every word of `query`, in the order of `index`. */
export function searchItems<Item>(index: SearchIndex<Item>, query: string): Item[] {
  let matches = index;
  for (const word of foldText(query).match(/\S+/g) ?? []) {
    matches = matches.filter((entry) => entry.searchText.includes(word));
  }
  return matches.map((entry) => entry.item);
}
