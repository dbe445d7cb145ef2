import { isExplicitAperture, isFocalLength } from './lensNotation';
import { getLexicon, type Lexicon, type Term } from './lexicon';
import { type MatchableWord, matchTerm, splitAtoms, type TermMatch } from './matchTerm';
import { correctSpelling } from './spelling';
import { splitWords, type Word } from './words';

type PunctuationKind = 'comma' | 'period' | 'colon' | 'dash' | 'open' | 'close' | 'newline' | 'bullet';

export type TokenKind = Term['kind'] | PunctuationKind | 'focalLength' | 'aperture' | 'number' | 'unknown';

export type Token = Omit<Term, 'kind'> & Word & { kind: TokenKind; endsInsideWord?: boolean };

type AnalyzedWord = Word & MatchableWord;

const SYMBOL_KINDS: Record<string, TokenKind> = {
  ',': 'comma',
  ';': 'comma',
  '/': 'comma',
  '|': 'comma',
  '+': 'conjunction',
  '&': 'conjunction',
  '.': 'period',
  '!': 'period',
  '?': 'period',
  '…': 'period',
  ':': 'colon',
  '=': 'colon',
  '-': 'dash',
  '—': 'dash',
  '(': 'open',
  '[': 'open',
  ')': 'close',
  ']': 'close',
  '\n': 'newline',
  '#': 'countingUnit',
  $: 'functionWord',
  '£': 'functionWord',
  '€': 'functionWord',
  '@': 'preposition',
  '%': 'functionWord',
  '°': 'modifier',
};

const FOREIGN_WORD = /^[\u00c0-\u1fff\u3040-\ud7a3]/;

function analyzeWord(lexicon: Lexicon, word: Word, nextWord: Word | undefined): AnalyzedWord {
  if (/\d/.test(word.folded)) {
    const isFocal = isFocalLength(word.folded, nextWord?.folded ?? '');
    return { text: word.text, folded: word.folded, atoms: splitAtoms(word.folded), isFocalLength: isFocal };
  }
  const isKnown = lexicon.terms.has(word.folded);
  const folded = isKnown ? word.folded : correctSpelling(lexicon.spelling, word.folded);
  return { text: word.text, folded, atoms: splitAtoms(folded), isFocalLength: false };
}

/** Finds gear in a later part of a hyphenated word: "mini-tripod", "APO-Summicron". */
function matchHyphenatedPart(lexicon: Lexicon, word: AnalyzedWord): TermMatch | undefined {
  if (word.isFocalLength) return undefined;
  for (const part of word.folded.split('-', 4).slice(1)) {
    if (part.length < 4) continue;
    const match = matchTerm(lexicon, [{ atoms: splitAtoms(part), isFocalLength: false }], 0, undefined);
    if (match?.term.category) return match;
  }
  return undefined;
}

function getUnmatchedKind({ folded, atoms, isFocalLength: isFocal }: AnalyzedWord): TokenKind {
  if (atoms.length === 0) return SYMBOL_KINDS[folded] ?? (FOREIGN_WORD.test(folded) ? 'unknown' : 'bullet');
  if (isFocal) return 'focalLength';
  if (isExplicitAperture(folded)) return 'aperture';
  return /^\d+$/.test(folded) ? 'number' : 'unknown';
}

function findMatch(lexicon: Lexicon, words: AnalyzedWord[], index: number, brand: string | undefined) {
  const word = words[index]!;
  if (word.atoms.length === 0 || isExplicitAperture(word.folded)) return undefined;
  const match = matchTerm(lexicon, words, index, brand);
  if (!match) return word.folded.includes('-') ? matchHyphenatedPart(lexicon, word) : undefined;
  // In "a 7 foot stand" and "a 1.4x extender", "a" is the article and not the start of a model.
  const isArticle = word.folded === 'a' && match.term.category && brand === undefined;
  return isArticle ? matchTerm(lexicon, [word], 0, brand) : match;
}

/** Splits `text` into catalog terms, lens notation, numbers, unknown words and punctuation. */
export function tokenize(text: string): Token[] {
  const lexicon = getLexicon();
  const words = splitWords(text).map((word, index, all) => analyzeWord(lexicon, word, all[index + 1]));
  const tokens: Token[] = [];
  let brand: string | undefined;

  for (let index = 0; index < words.length;) {
    const word = words[index]!;
    const match = findMatch(lexicon, words, index, brand);
    const wordCount = match?.wordCount ?? 1;
    let { text: tokenText, folded } = word;
    for (let offset = 1; offset < wordCount; offset++) {
      tokenText += ` ${words[index + offset]!.text}`;
      folded += ` ${words[index + offset]!.folded}`;
    }
    const token: Token = match
      ? { ...match.term, text: tokenText, folded, endsInsideWord: match.endsInsideWord }
      : { kind: getUnmatchedKind(word), text: tokenText, folded };
    tokens.push(token);
    index += wordCount;
    // A maker's short codes ("X4", "T7") are looked up only right after its name.
    if (token.kind === 'brand') brand = token.brand;
    else if (token.kind !== 'unknown' && token.kind !== 'modifier') brand = undefined;
  }
  return tokens;
}
