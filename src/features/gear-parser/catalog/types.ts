import type { GearCategory } from '../../records/types';

/**
 * Terms separated by commas. Matching ignores case, accents, spaces and punctuation, and accepts a plural.
 * `#` stands for one digit, and `(a|b)` for alternatives. A term has either digits or `#`, never both.
 */
export type TermList = string;

export type CategoryCatalog = {
  category: GearCategory;
  /** Makers whose unlisted products most likely belong to this category. */
  brands: TermList;
  /** By maker, the model families that are recognized without the maker's name. */
  models: Record<string, TermList>;
  /** By maker, the model families that are recognized only after the maker's name. */
  brandedModels?: Record<string, TermList>;
  /** The last of these in a name decides its category: "drone case" is a case. */
  nouns: TermList;
  /** Nouns that take the category of a preceding accessory ("XLR adapter"), and otherwise this one. */
  dependentNouns?: TermList;
  /** Nouns that yield to any model or other noun: "zoom", "film". */
  weakNouns?: TermList;
};
