import { LIMITS } from '../../services/api/generated/constants';
import { truncateText } from '../text/text';
import { singularize } from './inflection';
import { getLexicon } from './lexicon';
import type { Token } from './tokenize';
import { isNoun } from './tokenKinds';
import { foldText } from './words';

export type Maker = { brand: string | null; model: string | null };

const capitalize = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
const toLetters = (text: string) => foldText(text).replace(/[^a-z0-9]/g, '');
const fitText = (text: string, maxLength: number) => truncateText(text, maxLength).trim();

/** Restores the capitals of a word that was typed in lowercase. */
function formatWord(word: string, isProperNoun: boolean): string {
  if (word !== word.toLowerCase()) return word;
  if (getLexicon().acronyms.has(word)) return word.toUpperCase();
  if (/^\d+[gt]b$/.test(word)) return word.toUpperCase();
  if (!isProperNoun) return word;
  if (/^i(?:pad|phone|mac)/.test(word)) return `i${capitalize(word.slice(1))}`;
  return /\d/.test(word)
    ? word.replace(/[a-z]+/g, (run) => (run.length > 4 ? capitalize(run) : run.toUpperCase()))
    : capitalize(word);
}

function formatToken(token: Token, followsMaker: boolean): string {
  if (token.kind === 'focalLength' || token.kind === 'aperture') return token.text;
  // A recognized term is written without its typo. An unknown word is never corrected.
  const isMisspelled = token.category !== undefined && foldText(token.text) !== token.folded;
  const text = isMisspelled ? token.folded : token.text;
  if (
    token.brand &&
    token.kind === 'brand' &&
    toLetters(singularize(text)).replace(/(.)\1/g, '$1') ===
      toLetters(singularize(token.brand)).replace(/(.)\1/g, '$1')
  ) {
    return token.isPlural ? `${token.brand}s` : token.brand;
  }
  const isProperNoun =
    token.kind === 'brand' || token.kind === 'model' || (followsMaker && token.kind === 'modifier');
  return text
    .split(' ')
    .map((word) =>
      token.brand && word === token.brand.toLowerCase() ? token.brand : formatWord(word, isProperNoun),
    )
    .join(' ');
}

const formatTokens = (tokens: readonly Token[]) =>
  tokens.map((token, index) =>
    formatToken(
      token,
      tokens.slice(0, index).some(({ brand }) => brand),
    ),
  );

/** "R6s" and "580EX's" are plurals, but the catalog matches all of "a7s" and "Air 2S". */
const hasPluralEnding = (token: Token) =>
  token.isPlural ||
  /'s$/.test(token.folded) ||
  (token.kind !== 'noun' &&
    (token.endsInsideWord ?? true) &&
    /(?:\d|mm|ii|iv|pro|[A-Z]{2})s$/.test(token.text)) ||
  /^(?:sd|ssd|aa|aaa|nd)s$/.test(token.folded);

/** Returns the user's wording with capitals restored. A counted item is singular: "Flash" for "two flashes". */
export function formatName(tokens: readonly Token[], isCounted: boolean): string {
  const parts = formatTokens(tokens).map((part, index) =>
    isCounted && hasPluralEnding(tokens[index]!) ? formatWord(singularize(part), false) : part,
  );
  const name = parts.join(' ');
  return fitText(/^[a-z][A-Z]/.test(name) ? name : capitalize(name), LIMITS.gearNameLength);
}

/** The brand is the one that is named, or else the one that the model implies. */
export function getMaker(tokens: readonly Token[], isCounted: boolean): Maker {
  const brandToken = tokens.find(({ kind }) => kind === 'brand') ?? tokens.find(({ brand }) => brand);
  const brand = brandToken?.brand ?? null;
  const modelTokens = tokens.slice(brandToken?.kind === 'brand' ? tokens.indexOf(brandToken) + 1 : 0);
  while (modelTokens.length > 0 && isNoun(modelTokens[modelTokens.length - 1]!)) modelTokens.pop();
  const hasModel = modelTokens.some(
    ({ kind, folded }) => kind === 'model' || kind === 'focalLength' || (brand !== null && /\d/.test(folded)),
  );
  if (!hasModel) return { brand, model: null };
  const model = formatName(modelTokens, isCounted);
  const modelWithoutBrand = brand && model.startsWith(`${brand} `) ? model.slice(brand.length) : model;
  return { brand, model: fitText(modelWithoutBrand, LIMITS.modelLength) || null };
}
