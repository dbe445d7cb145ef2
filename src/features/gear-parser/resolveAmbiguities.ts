import { LIMITS } from '../../services/api/generated/constants';
import { isAperture, isCommonFocalLength } from './lensNotation';
import { getLexicon } from './lexicon';
import type { Token, TokenKind } from './tokenize';
import { isNameToken, isNoun } from './tokenKinds';

const MULTIPLIER = /^(?:x(\d{1,3})|(\d{1,3})(?:x|pcs|pc|-?pack|pk))$/;
const TELECONVERTER = /^(?:tele ?converter|extender|converter|tc)s?$/;
const LOOKAHEAD = 5;

const toQuantity = (token: Token, quantity: number): Token => ({ ...token, kind: 'quantity', quantity });
const withKind = (token: Token, kind: TokenKind): Token => ({ kind, text: token.text, folded: token.folded });

/** Whether the name that starts at `startIndex` has a plural noun. */
function startsPluralName(tokens: Token[], startIndex: number): boolean {
  for (const token of tokens.slice(startIndex, startIndex + LOOKAHEAD)) {
    if (!isNameToken(token)) return false;
    if (isNoun(token) && token.isPlural) return true;
  }
  return false;
}

function resolveNumber(tokens: Token[], index: number, previous: Token | undefined): Token {
  const token = tokens[index]!;
  const next = tokens[index + 1];
  const value = Number(token.folded);
  const followsName = previous !== undefined && isNameToken(previous) && previous.kind !== 'filler';
  if (next && getLexicon().measurementUnits.has(next.folded)) return token;
  if (token.folded.startsWith('0')) return token;
  if (next?.kind === 'countingUnit' || next?.folded === 'pack') return toQuantity(token, value);
  if (previous?.kind === 'countingUnit' && !(next && isNameToken(next) && value > LIMITS.quantity)) {
    return toQuantity(token, value);
  }

  const precedesName = next !== undefined && isNameToken(next);
  const isLensContext = previous?.kind === 'mount' || next?.category === 'lens';
  if (followsName) {
    const followsMaker = previous.kind === 'brand' && ['camera', 'lens'].includes(previous.category ?? '');
    const isFocal =
      previous.kind === 'mount' || previous.kind === 'model'
        ? previous.category !== 'camera' && isLensContext
        : followsMaker;
    if (isFocal && isCommonFocalLength(token.folded)) return withKind(token, 'focalLength');
    // In "tripod 2 batteries", only the number separates the items.
    const isCount = isNoun(previous)
      ? precedesName || previous.isPlural
      : previous.kind !== 'brand' && /\d/.test(previous.folded) && startsPluralName(tokens, index + 1);
    return isCount && value <= LIMITS.quantity ? toQuantity(token, value) : token;
  }
  if (isCommonFocalLength(token.folded)) {
    if (isLensContext && (value > LIMITS.quantity || !next?.isPlural)) return withKind(token, 'focalLength');
    if (!precedesName && previous?.kind !== 'colon' && previous?.kind !== 'open') return token;
  }
  const isCount = value <= LIMITS.quantity || (value < 100 && startsPluralName(tokens, index + 1));
  return isCount ? toQuantity(token, value) : token;
}

/** Whether a word of the sentence grammar is part of a model name here: "70-200 IS", "Pentax A 50mm". */
function isPartOfName(token: Token, previous: Token | undefined, next: Token | undefined): boolean {
  if (!previous) return false;
  switch (token.folded) {
    case 'is':
      return (
        /\d|^l$|^macro$/.test(previous.folded) &&
        (token.text === 'IS' || !next || /^(?:usm|stm|ii|iii|pro|,|\n)$/.test(next.folded))
      );
    case 'a':
      return (previous.kind === 'brand' && token.text === 'A') || previous.folded === 'type';
    case 'i':
      return previous.folded === 'mark' || previous.folded === 'mk';
    case 'plus':
      return (
        previous.kind === 'model' &&
        (!next ||
          !(
            isNameToken(next) ||
            next.kind === 'determiner' ||
            next.kind === 'quantity' ||
            next.kind === 'number'
          ))
      );
    case 'in':
      return previous.kind === 'number' && next !== undefined && isNoun(next);
    case 'one':
    case 'two':
    case 'three':
    case 'four':
      return previous.kind === 'brand' || previous.folded === 'mark';
    case 'off':
    case 'on':
      return false;
    default:
      return false;
  }
}

/** Decides from its neighbors whether a token is a quantity, a focal length, grammar or part of a name. */
export function resolveAmbiguities(tokens: Token[]): Token[] {
  const resolved: Token[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    const previous = resolved[resolved.length - 1];
    const next = tokens[index + 1];
    const multiplier = token.kind === 'unknown' ? MULTIPLIER.exec(token.folded) : null;
    const isNextNumber = next?.kind === 'number' && Number(next.folded) < 100;

    if (multiplier) {
      const isModel =
        previous?.kind === 'brand' &&
        previous.category === 'camera' &&
        !previous.isPlural &&
        /^X/.test(token.text) &&
        previous.brand !== 'GoPro';
      const isMagnification =
        token.folded === '2x' &&
        tokens
          .slice(index - 1 < 0 ? 0 : index - 1, index + 3)
          .some(({ folded, isPlural }) => TELECONVERTER.test(folded) && !isPlural);
      resolved.push(
        isModel || isMagnification ? token : toQuantity(token, Number(multiplier[1] ?? multiplier[2])),
      );
    } else if (token.folded === 'x' && previous?.kind === 'quantity') {
      resolved.push(withKind(token, 'countingUnit'));
    } else if (token.folded === 'x' && isNextNumber && previous?.kind !== 'number') {
      resolved.push(toQuantity(token, Number(next.folded)));
      index++;
    } else if (token.folded === 'pack' && previous?.kind === 'quantity') {
      resolved.push(withKind(token, 'countingUnit'));
    } else if (token.kind === 'number') {
      resolved.push(resolveNumber(tokens, index, previous));
    } else if (previous?.kind === 'focalLength' && isAperture(token.folded)) {
      resolved.push(withKind(token, 'aperture'));
    } else if (token.kind === 'dash' && (!previous || previous.kind === 'newline')) {
      resolved.push(withKind(token, 'bullet'));
    } else {
      resolved.push(isPartOfName(token, previous, next) ? withKind(token, 'modifier') : token);
    }
  }
  return resolved;
}
