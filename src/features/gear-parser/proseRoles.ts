import { type Candidate, getCategory, getNameKey } from './candidates';
import { hasTrait } from './lexicon';
import { findLastToken, hasKind } from './token';

// A phrase can name gear without listing it. Each rule here recognizes one such role.

const isBareBrand = ({ tokens }: Candidate) => tokens.every(({ kind }) => kind === 'brand');

/** Whether the phrase only announces the items after it: "Lenses: ...", "two bodies (R5 and R6)". */
export function isHeading(candidate: Candidate, following: readonly Candidate[]): boolean {
  const { opener, closer, quantity } = candidate;
  const [next] = following;
  if (!next || !closer || (candidate.isSpecific && !isBareBrand(candidate))) return false;
  if (hasTrait(closer.key, 'containment')) return true;
  // "I moved from Canon to a Z8", "ARRI/Zeiss Master Prime"
  const isInProse = hasKind(opener, 'purpose', 'preposition', 'activityVerb') && !candidate.hasDeterminer;
  if (
    isBareBrand(candidate) &&
    next.isSpecific &&
    (isInProse || (closer.text === '/' && next.tokens[0]?.brand))
  )
    return true;
  // "Batteries: 4" has its quantity after the colon, and announces nothing.
  if (closer.kind === 'colon') return quantity === undefined || candidate.hasDeterminer;

  const isExample = (other: Candidate) =>
    getCategory(other) === getCategory(candidate) && (other.isSpecific || hasKind(closer, 'open', 'dash'));
  if (closer.kind === 'newline') {
    if (opener?.kind === 'bullet' || quantity !== undefined) return false;
    const isLabel = isBareBrand(candidate) || hasTrait(getNameKey(candidate), 'categoryLabel');
    return next.opener?.kind === 'bullet' || (isLabel && isExample(next));
  }
  if (next.opener !== closer) return false;
  if (closer.kind === 'copula') return next.isSpecific;
  if (hasKind(closer, 'dash', 'open')) return isExample(next);
  // "two cameras, an R5 and an R6"
  const examples = following.slice(0, quantity);
  return closer.kind === 'comma' && examples.length === quantity && quantity > 1 && examples.every(isExample);
}

/** Whether the phrase says what something is for, or where it is: "as the backup body", "in my bag". */
export function isCircumstance(candidate: Candidate, followsItem: boolean): boolean {
  const { opener, closer, isSpecific, hasDeterminer, quantity, tokens } = candidate;
  if (opener?.kind === 'purpose' && followsItem) return true;
  if (isSpecific || quantity !== undefined) return false;
  // "The light is best at dusk"
  if (
    closer?.kind === 'copula' &&
    hasTrait(getNameKey(candidate), 'everydayNoun') &&
    getCategory(candidate) !== 'camera'
  )
    return true;
  switch (opener?.kind) {
    case 'purpose':
      return true;
    case 'activityVerb':
      // "I shoot film", "I shoot drone with a Mavic"
      return !hasDeterminer && (closer?.kind === 'with' || !findLastToken(tokens, 'noun'));
    case 'preposition':
      return hasTrait(getNameKey(candidate), 'everydayNoun') && !(followsItem && hasDeterminer);
    default:
      return false;
  }
}

/** Whether a lone noun shares the topic of the next phrase: "drone and interior shots". */
export function sharesTopic(candidate: Candidate, next: Candidate | undefined): boolean {
  if (!next || next.classification || next.hasDeterminer || next.tokens.length < 2) return false;
  const isLoneNoun = candidate.tokens.length === 1 && !candidate.isSpecific && !candidate.hasDeterminer;
  return (
    isLoneNoun && candidate.closer?.key === 'and' && hasKind(next.tokens[next.tokens.length - 1], 'topic')
  );
}

/** Whether the phrase says more about `subject`: "Mavic 3 (my main drone)", "the R5 is my main body". */
export function isRemark(candidate: Candidate, subject: Candidate): boolean {
  if (!hasKind(candidate.opener, 'open', 'copula', 'dash')) return false;
  // "V1 - softbox - stand" is a list.
  const continuesList = candidate.closer?.kind === 'dash' || candidate.quantity !== undefined;
  if (candidate.opener?.kind === 'dash' && continuesList) return false;
  if (candidate.classification && getCategory(candidate) !== getCategory(subject)) return false;
  const hasFocalLength = ({ tokens }: Candidate) => findLastToken(tokens, 'focalLength') !== undefined;
  // "FE 35mm (SEL35F14GM)" is one lens.
  const isLensCode =
    getCategory(subject) === 'lens' && !(hasFocalLength(candidate) && hasFocalLength(subject));
  return !candidate.isSpecific || isBareBrand(candidate) || isLensCode;
}
