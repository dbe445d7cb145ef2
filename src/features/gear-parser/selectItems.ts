import { type Classification, classifyAs, classifyTokens } from './classifyTokens';
import { isCommonFocalLength } from './lensNotation';
import type { Phrase } from './splitPhrases';
import type { Token, TokenKind } from './tokenize';
import { isGearToken, isIdentifier, isNoun } from './tokenKinds';

export type Item = Classification & {
  tokens: Token[];
  /** What an accessory is for, which is part of its name: "for Canon R6". */
  qualifier: Token[];
  quantity: number | undefined;
};

type Candidate = Phrase & { classification: Classification | undefined; isSpecific: boolean };

const LIST_SEPARATORS: TokenKind[] = ['comma', 'conjunction', 'alternative', 'newline', 'bullet'];
const UNKNOWN_OPENERS: TokenKind[] = [...LIST_SEPARATORS, 'carryVerb', 'with', 'colon'];
const UNKNOWN_CLOSERS: TokenKind[] = [...LIST_SEPARATORS, 'period', 'purpose', 'open', 'with'];
const HEADING_CLOSERS: TokenKind[] = ['colon', 'dash', 'open', 'copula', 'newline'];
const MAX_UNKNOWN_WORDS = 4;

const isOneOf = (token: Token | undefined, kinds: TokenKind[]) =>
  token !== undefined && kinds.includes(token.kind);
const isProse = ({ kind }: Token) => kind === 'topic' || kind === 'filler';

/** Returns the tokens of the name without the prose around it, or none if the gear noun only describes a topic. */
function trimName({ tokens, opener, hasDeterminer }: Phrase): Token[] {
  const firstIndex = tokens.findIndex(isGearToken);
  if (firstIndex < 0) return tokens.filter(({ kind }) => kind !== 'filler');
  const lastIndex = tokens.map(isGearToken).lastIndexOf(true);
  const isSpecific =
    tokens.some((token) => isIdentifier(token) && token.kind !== 'brand') ||
    (tokens.some(isIdentifier) && tokens.some(isNoun));
  // "drone shots", "Canon shooter"
  if (
    !isSpecific &&
    tokens[lastIndex + 1]?.kind === 'topic' &&
    !/^(?:gear|equipment|setup|stuff|backup|action|digital)$/.test(tokens[lastIndex + 1]!.folded)
  )
    return [];

  let startIndex = firstIndex;
  // A topic can describe a noun ("video tripod"), but before a brand or model it is a heading.
  if (isNoun(tokens[firstIndex]!) && tokens[firstIndex - 1]?.kind === 'topic') startIndex--;
  while (startIndex > 0 && !isProse(tokens[startIndex - 1]!)) startIndex--;
  const startsWithVerb = opener?.kind === 'subject' && !hasDeterminer && tokens[0]!.kind === 'unknown';
  if (startsWithVerb && startIndex === 0) startIndex++;
  let endIndex = lastIndex + 1;
  while (endIndex < tokens.length && !isProse(tokens[endIndex]!)) endIndex++;
  return tokens.slice(startIndex, endIndex);
}

function createCandidate(phrase: Phrase): Candidate {
  const tokens = trimName(phrase);
  return { ...phrase, tokens, classification: classifyTokens(tokens), isSpecific: tokens.some(isIdentifier) };
}

/** Whether a generic phrase only announces the items after it: "Lenses: ...", "two bodies (R5 and R6)". */
function isHeading(candidate: Candidate, following: Candidate[]): boolean {
  const [next] = following;
  const isBareBrand = candidate.tokens.every(({ kind }) => kind === 'brand');
  if (!next || (candidate.isSpecific && !isBareBrand)) return false;
  const { closer, classification, quantity, hasDeterminer } = candidate;
  if (closer?.kind === 'colon' && next.opener !== undefined && (quantity === undefined || hasDeterminer))
    return true;
  const category = classification?.category;
  const hasSameCategory = (other: Candidate) =>
    other.isSpecific && other.classification?.category === category;
  if (closer?.kind === 'newline' && next.opener?.kind === 'bullet' && candidate.opener?.kind !== 'bullet')
    return true;
  if (!hasSameCategory(next)) return false;
  if (closer?.kind === 'newline')
    return (
      candidate.opener?.kind !== 'bullet' &&
      quantity === undefined &&
      (isBareBrand ||
        /^(?:camera|lens|lense|light|drone|bodie|body|mic)s?$/.test(candidate.tokens[0]!.folded))
    );
  if (isOneOf(closer, HEADING_CLOSERS)) return true;
  return (
    closer?.kind === 'comma' &&
    quantity !== undefined &&
    quantity > 1 &&
    following.length >= quantity &&
    following.slice(0, quantity).every(hasSameCategory)
  );
}

/** Whether a phrase that the catalog does not know has the form and position of a list entry. */
function looksLikeListEntry({ tokens, opener, closer }: Candidate): boolean {
  const lastWord = tokens[tokens.length - 1];
  return (
    lastWord !== undefined &&
    tokens.length <= MAX_UNKNOWN_WORDS &&
    lastWord.kind !== 'topic' &&
    !/..(?:ly|ed)$|...ing$|^\d+(?:st|nd|rd|th)$|\d:\d/.test(lastWord.folded) &&
    tokens.some(
      ({ kind, folded }) => kind === 'unknown' && /[^\d\W]|[^ -~]/.test(folded) && folded.length > 1,
    ) &&
    (!opener || isOneOf(opener, UNKNOWN_OPENERS)) &&
    (!closer || isOneOf(closer, UNKNOWN_CLOSERS))
  );
}

/** An unknown entry is gear if it is carried, or is listed together with gear. */
function isUnknownGear(
  candidate: Candidate,
  previousItem: Item | undefined,
  following: Candidate[],
  isAfterProse: boolean,
): boolean {
  if (!looksLikeListEntry(candidate)) return false;
  const { opener, closer, hasDeterminer, quantity, tokens } = candidate;
  if (opener?.kind === 'carryVerb' || opener?.kind === 'bullet') return true;
  if (isAfterProse) return hasDeterminer && previousItem !== undefined;
  if (previousItem) return true;
  if (closer?.kind === 'with' || (closer?.kind === 'period' && following.length > 0)) return false;
  if (
    hasDeterminer ||
    quantity !== undefined ||
    (following.length === 0 && tokens.some(({ folded }) => /\d/.test(folded)))
  )
    return true;
  const endIndex = following.findIndex(
    (next) => next.classification !== undefined || !looksLikeListEntry(next),
  );
  if (endIndex < 0) return following.length > 0;
  const { classification, opener: listOpener } = following[endIndex]!;
  return (
    classification !== undefined &&
    isOneOf(listOpener, ['comma', 'conjunction']) &&
    !following.slice(0, endIndex).some((entry) => entry.opener?.kind === 'with')
  );
}

/** Whether the phrase says what something is for ("as the backup body", "for drone work") and adds no item. */
function isPurpose(
  { opener, isSpecific, quantity, tokens, hasDeterminer, closer }: Candidate,
  followsItem: boolean,
): boolean {
  if (opener?.kind === 'activityVerb' && !hasDeterminer)
    return !isSpecific && (closer?.kind === 'with' || tokens.every(({ kind }) => kind !== 'noun'));
  if (opener?.kind === 'preposition' && !isSpecific)
    return (
      !hasDeterminer ||
      (/^(?:bag|case|backpack|key|table|water|level|screen|wrap|prop)$/.test(
        tokens.map(({ folded }) => folded).join(' '),
      ) &&
        !followsItem)
    );
  if (opener?.kind !== 'purpose') return false;
  return followsItem || (!isSpecific && quantity === undefined);
}

/** Decides which phrases are items. */
export function selectItems(phrases: Phrase[]): Item[] {
  const candidates = phrases.map(createCandidate);
  const items: Item[] = [];
  let heading: Candidate | undefined;
  let previous: { candidate: Candidate; item?: Item } | undefined;

  candidates.forEach((candidate, index) => {
    const { tokens, opener } = candidate;
    const following = candidates.slice(index + 1, index + 1 + MAX_UNKNOWN_WORDS);
    const adjacentItem = previous?.candidate.closer === opener ? previous?.item : undefined;
    const isAfterProse =
      previous !== undefined &&
      !previous.item &&
      previous.candidate.closer === opener &&
      !previous.candidate.isNegated &&
      opener?.folded === 'and';
    previous = { candidate };
    if (candidate.isNegated || tokens.length === 0) return;

    if (isPurpose(candidate, adjacentItem !== undefined)) {
      const namesParent =
        candidate.classification &&
        /^(?:for|to)$/.test(opener?.folded ?? '') &&
        (candidate.isSpecific || candidate.classification.highValue);
      if (adjacentItem && opener && namesParent && !adjacentItem.tokens.some(isIdentifier))
        adjacentItem.qualifier = [opener, ...tokens];
      return;
    }
    if (candidate.classification && isHeading(candidate, following)) {
      heading = candidate;
      return;
    }
    // "Mavic 3 (my main drone)", "the R5 is my main body"
    const isRemark =
      isOneOf(opener, ['open', 'copula', 'dash']) &&
      adjacentItem &&
      !candidate.isSpecific &&
      (!candidate.classification || candidate.classification.category === adjacentItem.category);
    if (isRemark) return;

    const previousItem = items[items.length - 1];
    const headingCategory = heading?.closer === opener ? heading?.classification?.category : undefined;
    const isBareFocalLength =
      tokens[0]!.kind === 'number' &&
      isCommonFocalLength(tokens[0]!.folded) &&
      tokens.every(({ kind }) => kind !== 'topic') &&
      tokens.length <= 2 &&
      tokens.every(({ folded }) => folded.length <= 3);
    let classification = candidate.classification;
    if (
      !classification &&
      isBareFocalLength &&
      opener?.kind !== 'purpose' &&
      opener?.kind !== 'functionWord' &&
      opener?.folded !== 'at' &&
      (previousItem || headingCategory || following.some((next) => next.classification))
    ) {
      classification = classifyAs('lens', tokens);
    } else if (
      !classification &&
      isUnknownGear(candidate, previousItem, following, isAfterProse && !headingCategory)
    ) {
      classification = classifyAs(headingCategory ?? 'other', tokens);
    }
    if (!classification) return;

    const isOnlyEntry = headingCategory && following[0]?.classification?.category !== headingCategory;
    const quantity = candidate.quantity ?? (isOnlyEntry ? heading?.quantity : undefined);
    previous.item = { ...classification, tokens, qualifier: [], quantity };
    items.push(previous.item);
  });
  return items;
}
