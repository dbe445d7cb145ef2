import { LIMITS } from '../../services/api/generated/constants';
import { type Classification, classifyTokens } from './classifyTokens';
import { getMaker, type Maker } from './formatName';
import { resolveAmbiguities } from './resolveAmbiguities';
import { type Token, tokenize, type TokenKind } from './tokenize';
import { isGearToken, isNameToken } from './tokenKinds';

export type GearClassification = Classification & Maker;

/** What follows one of these describes something else: "charger for Canon R6", "R6 with 24-105mm". */
const QUALIFIER_KINDS: TokenKind[] = ['purpose', 'with', 'open', 'conjunction'];

const MAX_NAME_LENGTH = LIMITS.brandLength + LIMITS.modelLength + LIMITS.gearNameLength;

function removeQualifier(tokens: Token[]): Token[] {
  const gearIndex = tokens.findIndex((token) => isGearToken(token) && token.kind !== 'brand');
  const endIndex = tokens.findIndex(
    ({ kind }, index) =>
      (index > gearIndex && index > 1 && QUALIFIER_KINDS.includes(kind)) ||
      (gearIndex === 0 && index === 1 && QUALIFIER_KINDS.includes(kind)),
  );
  return endIndex < 0 ? tokens : tokens.slice(0, endIndex);
}

/** Treats all of `name` as one item. A name that the catalog does not recognize is "other". */
export function classifyGearName(name: string): GearClassification {
  const tokens = removeQualifier(resolveAmbiguities(tokenize(name.slice(0, MAX_NAME_LENGTH)))).filter(
    isNameToken,
  );
  return {
    ...(classifyTokens(tokens) ?? { category: 'other', highValue: false }),
    ...getMaker(tokens, false),
  };
}
