/** `formatCount(2, 'item')` is "2 items". */
export const formatCount = (count: number, singular: string, plural = `${singular}s`): string =>
  `${count} ${count === 1 ? singular : plural}`;

/** Joins the parts that are present with a middle dot. */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

export const appendQuantity = (name: string, quantity: number): string =>
  quantity > 1 ? `${name} x${quantity}` : name;

/** Compares by code unit. `localeCompare` is a native call for each comparison in Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export const compareNames = (first: string, second: string): number =>
  compareStrings(first.toLowerCase(), second.toLowerCase());

/** Removes NUL and unpaired surrogates, which the server refuses. */
export const removeUnstorableCharacters = (text: string): string => text.replace(/[\0\ud800-\udfff]/gu, '');

/** Cuts `text` to at most `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export const truncateText = (text: string, maxLength: number): string =>
  removeUnstorableCharacters(text.slice(0, maxLength));
