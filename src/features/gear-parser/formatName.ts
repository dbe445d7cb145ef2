import { LIMITS } from '../../services/api/generated/constants';
import { singularizeWord } from './inflection';
import { hasTrait, toKey } from './lexicon';
import { hasKind, type Token } from './token';
import { foldText } from './words';

export type Maker = { brand: string | null; model: string | null };

/** Longer runs of letters in a model code are words: "Hero12", not "HERO12". */
const MAX_CODE_LETTERS = 3;

const capitalizeWord = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const fitText = (text: string, maxLength: number) => text.slice(0, maxLength).trim();

/** Restores the capitals of a word that was typed in lowercase. */
function formatWord(word: string, isProperNoun: boolean): string {
  if (word !== word.toLowerCase()) return word;
  const key = word.replace('-', '');
  if (hasTrait(key, 'acronym') || /^\d+[gt]b$/.test(word)) return word.toUpperCase();
  if (word.endsWith('s') && hasTrait(key.slice(0, -1), 'acronym'))
    return `${word.slice(0, -1).toUpperCase()}s`;
  if (!isProperNoun) return word;
  if (/^i(?:pad|phone|mac)/.test(word)) return `i${capitalizeWord(word.slice(1))}`;
  if (!/\d/.test(word)) return capitalizeWord(word);
  return word.replace(/[a-z]+/g, (run) =>
    run.length > MAX_CODE_LETTERS ? capitalizeWord(run) : run.toUpperCase(),
  );
}

/** "R6s" and "580EX's" are plurals, but the "s" of "a7s" and "Air 2S" is part of the catalog's key. */
function isPlural({ kind, text, key, isPlural: isPluralTerm }: Token): boolean {
  if (isPluralTerm || text.endsWith("'s")) return true;
  return kind !== 'noun' && /(?:\d|mm|ii|iv|[A-Z])s$/.test(text) && !(kind === 'model' && key.endsWith('s'));
}

function formatToken(token: Token, followsMaker: boolean, isCounted: boolean): string {
  // A recognized term is written without its typo. An unknown word is never corrected.
  const isMisspelled = token.category !== undefined && foldText(token.text) !== token.folded;
  const spelling = isMisspelled ? token.folded : token.text;
  const text = isCounted && isPlural(token) ? singularizeWord(spelling) : spelling;
  if (hasKind(token, 'focalLength', 'aperture')) return text;
  if (token.kind === 'brand' && token.brand && toKey(text) === toKey(token.brand)) return token.brand;

  const isProperNoun = token.brand !== undefined || (followsMaker && token.kind === 'modifier');
  const words = text.split(' ');
  return words
    .map((word) => (word === token.brand?.toLowerCase() ? token.brand : formatWord(word, isProperNoun)))
    .join(' ');
}

/** Returns the user's wording with capitals restored. A counted item is singular: "Flash" for "two flashes". */
export function formatName(tokens: readonly Token[], isCounted: boolean): string {
  const makerIndex = tokens.findIndex(({ brand }) => brand !== undefined);
  const name = tokens
    .map((token, index) => formatToken(token, makerIndex >= 0 && index > makerIndex, isCounted))
    .join(' ');
  return fitText(/^[a-z][A-Z]/.test(name) ? name : capitalizeWord(name), LIMITS.gearNameLength);
}

/** The brand is the one that is named, or else the one that the model implies. */
export function getMaker(tokens: readonly Token[], isCounted: boolean): Maker {
  const brandIndex = tokens.findIndex(({ kind }) => kind === 'brand');
  const brand = (tokens[brandIndex] ?? tokens.find((token) => token.brand))?.brand ?? null;
  const modelTokens = tokens.slice(brandIndex + 1);
  while (hasKind(modelTokens[modelTokens.length - 1], 'noun', 'dependentNoun')) modelTokens.pop();
  const hasModel = modelTokens.some(
    (token) => hasKind(token, 'model', 'focalLength') || (brand !== null && /\d/.test(token.key)),
  );
  if (!hasModel) return { brand, model: null };

  const model = formatName(modelTokens, isCounted);
  const modelWithoutBrand = brand && model.startsWith(`${brand} `) ? model.slice(brand.length) : model;
  return { brand, model: fitText(modelWithoutBrand, LIMITS.modelLength) || null };
}
