import type { Token, TokenKind } from './tokenize';

const NOUN_KINDS = new Set<TokenKind>(['noun', 'dependentNoun', 'weakNoun']);
const IDENTIFIER_KINDS = new Set<TokenKind>(['brand', 'model', 'focalLength', 'aperture']);
const NAME_KINDS = new Set<TokenKind>([
  ...NOUN_KINDS,
  ...IDENTIFIER_KINDS,
  'mount',
  'cinemaMarker',
  'topic',
  'modifier',
  'filler',
  'number',
  'unknown',
]);

export const isNoun = ({ kind }: Token): boolean => NOUN_KINDS.has(kind);

/** Whether the token says which product is meant, and not only what type of product. */
export const isIdentifier = ({ kind }: Token): boolean => IDENTIFIER_KINDS.has(kind);

export const isGearToken = (token: Token): boolean => isNoun(token) || isIdentifier(token);

/** Whether the token can be part of an item's name. */
export const isNameToken = ({ kind }: Token): boolean => NAME_KINDS.has(kind);
