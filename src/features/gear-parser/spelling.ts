/** The catalog's words by first letter and length. People rarely mistype the first letter. */
export type SpellingIndex = Map<string, string[]>;

/** Shorter words are one edit away from too many ordinary words ("flask", "drove"): only a swap counts. */
const MIN_EDITABLE_LENGTH = 6;

const getBucketKey = (word: string, length: number) => word.charAt(0) + length;

export function createSpellingIndex(text: string): SpellingIndex {
  const index: SpellingIndex = new Map();
  for (const word of new Set(text.match(/[a-z]{4,}/g))) {
    const key = getBucketKey(word, word.length);
    const bucket = index.get(key);
    if (bucket) bucket.push(word);
    else index.set(key, [word]);
  }
  return index;
}

function isTypoOf(typed: string, word: string): boolean {
  let index = 1;
  while (index < typed.length && typed[index] === word[index]) index++;
  const isSwap = typed[index] === word[index + 1] && typed[index + 1] === word[index];
  if (isSwap && typed.slice(index + 2) === word.slice(index + 2)) return true;
  if (typed.length > word.length && typed[index] === typed[index - 1]) {
    return typed.slice(index + 1) === word.slice(index);
  }
  if (word.length < MIN_EDITABLE_LENGTH) return false;
  const typedRest = typed.slice(typed.length < word.length ? index : index + 1);
  return typedRest === word.slice(typed.length > word.length ? index : index + 1);
}

function findCorrection(index: SpellingIndex, typed: string): string | undefined {
  for (const length of [typed.length, typed.length + 1, typed.length - 1]) {
    const bucket = index.get(getBucketKey(typed, length));
    if (bucket?.includes(typed)) return typed;
    const word = bucket?.find((candidate) => isTypoOf(typed, candidate));
    if (word) return word;
  }
  return undefined;
}

/** Returns the catalog word that is one edit away from `typed`, or else `typed`. */
export function correctSpelling(index: SpellingIndex, typed: string): string {
  if (!/^[a-z]{4,16}$/.test(typed) || /(?:ed|ing)$/.test(typed)) return typed;
  const correction = findCorrection(index, typed);
  if (correction) return typed === `${correction}s` ? typed : correction;
  const singular = typed.endsWith('s') && findCorrection(index, typed.slice(0, -1));
  return singular ? `${singular}s` : typed;
}
