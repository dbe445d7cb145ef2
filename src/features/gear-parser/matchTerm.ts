import { GRAMMAR } from './catalog/grammar';
import { type Lexicon, PREFIX_LENGTH, type Term } from './lexicon';

/** A run of letters or of digits within a word. `shape` has `#` for each digit. */
export type Atom = { text: string; shape: string; isNumber: boolean };

export type MatchableWord = { atoms: Atom[]; isFocalLength: boolean; isMultiplier: boolean };

export type TermMatch = { term: Term; key: string; wordCount: number; endsInsideWord: boolean };

const MAX_KEY_LENGTH = 28;
const MAX_WORD_COUNT = 5;

/** A generation suffix is an atom of its own, so that "5diii" and "5dmk4" start with the model "5d". */
const ATOM = /\d+|(?<=\d)[a-z]{1,2}?(?=mk|mark|ii|iv)|[a-z]+/g;

export function splitAtoms(foldedWord: string): Atom[] {
  const atomTexts = foldedWord.replace('&', ' and ').match(ATOM) ?? [];
  return atomTexts.map((text) => {
    const isNumber = text < 'a';
    return { text, isNumber, shape: isNumber ? '#'.repeat(text.length) : text };
  });
}

/** A model or brand may be followed by more within its word ("a7iv", "Summicron-M"). Other terms may not. */
const canEndInsideWord = (term: Term, key: string, shape: string) =>
  (term.kind === 'model' || term.kind === 'brand') &&
  (key.length > 3 || (key !== shape ? /[a-z]/.test(key) : key.length > 2));

/** People space gear names freely ("gorilla pod"). Other words join only as listed: "a long" is not "along". */
function canJoinWords(
  lexicon: Lexicon,
  term: Term,
  key: string,
  shorterMatch: TermMatch | undefined,
): boolean {
  if (lexicon.phraseKeys.has(key) || /\d/.test(key)) return true;
  return term.category !== undefined && !(shorterMatch && shorterMatch.term.kind in GRAMMAR);
}

/**
 * Returns the longest term that starts at `words[startIndex]`. Keys are built from atoms without the spaces
 * and punctuation between them, so "X-T5", "xt5" and "XT 5" are one key, and "xt#" is its shape.
 */
export function matchTerm(
  lexicon: Lexicon,
  words: readonly MatchableWord[],
  startIndex: number,
  brand: string | undefined,
): TermMatch | undefined {
  const { terms, prefixes } = lexicon;
  const brandTerms = brand === undefined ? undefined : lexicon.termsByBrand.get(brand);
  let match: TermMatch | undefined;
  let key = '';
  let shape = '';
  let endsWithNumber = false;
  let hasFocalLength = false;

  for (let wordCount = 1; wordCount <= MAX_WORD_COUNT; wordCount++) {
    const word = words[startIndex + wordCount - 1];
    if (!word || word.atoms.length === 0) break;
    // "Forza 60 x2" is two lights and not a "60x", but "One X2" is a model.
    if (wordCount > 1 && word.isMultiplier && (endsWithNumber || key.length < 3)) break;
    hasFocalLength ||= word.isFocalLength;
    for (let atomIndex = 0; atomIndex < word.atoms.length; atomIndex++) {
      const atom = word.atoms[atomIndex]!;
      if (atom.isNumber && endsWithNumber) return match;
      endsWithNumber = atom.isNumber;
      key += atom.text;
      shape += atom.shape;
      if (key.length > MAX_KEY_LENGTH) return match;
      if (key.length >= PREFIX_LENGTH && !prefixes.has(shape.slice(0, PREFIX_LENGTH))) return match;
      const term = brandTerms?.get(key) ?? brandTerms?.get(shape) ?? terms.get(key) ?? terms.get(shape);
      // "Z 50mm" is a lens, not the Z50.
      if (!term || (hasFocalLength && term.kind !== 'noun')) continue;
      if (wordCount > 1 && !canJoinWords(lexicon, term, key, match)) continue;
      // "Panasonic S5" does not start with a plural.
      if (term.isPlural && atomIndex === 0 && atom.text.length === 1) continue;
      const endsInsideWord = atomIndex < word.atoms.length - 1;
      if (!endsInsideWord || canEndInsideWord(term, key, shape))
        match = { term, key, wordCount, endsInsideWord };
    }
  }
  return match;
}
