import { EDITABLE_SHORT_WORDS } from './catalog/traits';
import { pluralizeWord } from './inflection';

export type SpellingIndex = {
  /** The catalog's words by each of `getBucketKeys` followed by their length. */
  buckets: Map<string, string[]>;
  /** The catalog's words with doubled letters collapsed, so that "baterry" finds "battery". */
  wordsByCollapsedForm: Map<string, string>;
  correctWords: Set<string>;
};

const WORD = /[a-z]{4,}/g;

/** Shorter words are one edit away from too many ordinary words ("flask", "drove"), so only a swap counts. */
const MIN_EDITABLE_LENGTH = 6;

/** People rarely mistype the first letter, and one edit leaves either the second or the last letter intact. */
const getBucketKeys = (word: string) => [
  word.slice(0, 2),
  `${word.charAt(0)}-${word.charAt(word.length - 1)}`,
];
const collapseDoubledLetters = (word: string) => word.replace(/(.)\1/g, '$1');

/** Corrections lead to the words of `targetText`. The words of `otherText` are never corrected. */
export function createSpellingIndex(targetText: string, otherText: string): SpellingIndex {
  const targetWords = new Set(targetText.match(WORD));
  const buckets = new Map<string, string[]>();
  const wordsByCollapsedForm = new Map<string, string>();
  for (const word of targetWords) {
    for (const letters of getBucketKeys(word)) {
      const bucket = buckets.get(letters + word.length);
      if (bucket) bucket.push(word);
      else buckets.set(letters + word.length, [word]);
    }
    if (word.length > 4) wordsByCollapsedForm.set(collapseDoubledLetters(word), word);
  }
  return {
    buckets,
    wordsByCollapsedForm,
    correctWords: new Set([...targetWords, ...(otherText.match(WORD) ?? [])]),
  };
}

/** Whether one swap, insertion, deletion or substitution turns `word` into `typed`. */
function isTypoOf(typed: string, word: string): boolean {
  let index = 1;
  while (index < typed.length && typed[index] === word[index]) index++;
  const isSwap = typed[index] === word[index + 1] && typed[index + 1] === word[index];
  if (isSwap && typed.slice(index + 2) === word.slice(index + 2)) return true;
  if (word.length < MIN_EDITABLE_LENGTH && !EDITABLE_SHORT_WORDS.includes(word)) return false;
  const typedRest = typed.slice(typed.length < word.length ? index : index + 1);
  return typedRest === word.slice(typed.length > word.length ? index : index + 1);
}

function findCorrection(index: SpellingIndex, typed: string): string | undefined {
  if (index.correctWords.has(typed)) return typed;
  let correction = index.wordsByCollapsedForm.get(collapseDoubledLetters(typed));
  const bucketKeys = getBucketKeys(typed);
  for (const length of [typed.length, typed.length + 1, typed.length - 1]) {
    for (const letters of bucketKeys) {
      correction ??= index.buckets.get(letters + length)?.find((word) => isTypoOf(typed, word));
    }
  }
  return correction;
}

/** Returns the catalog word that `typed` is a typo of, or else `typed`. */
export function correctSpelling(index: SpellingIndex, typed: string): string {
  if (!/^[a-z]{4,16}$/.test(typed) || /(?:ed|ing|ly)$/.test(typed)) return typed;
  const singular = typed.endsWith('s') ? findCorrection(index, typed.slice(0, -1)) : undefined;
  if (singular && !index.correctWords.has(typed))
    return singular.endsWith('s') ? singular : pluralizeWord(singular);
  return findCorrection(index, typed) ?? typed;
}
