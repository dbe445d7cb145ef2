import { type Candidate, createCandidate, getCategory } from './candidates';
import { type Classification, classifyAs } from './classifyTokens';
import { hasTrait } from './lexicon';
import { isCircumstance, isHeading, isRemark } from './proseRoles';
import type { Phrase } from './splitPhrases';
import type { Token } from './token';
import { isBareFocalLength, isUnknownGear, type ListContext } from './unknownEntries';

export type Item = Classification & {
  tokens: Token[];
  /** What an accessory fits, which ends its name: "for Canon R6". */
  qualifier: Token[];
  quantity: number | undefined;
};

/** How many of the following phrases the rules see. */
const LOOKAHEAD = 4;

/** "Charger for the R6" keeps its "for R6". "Tripod for interiors" and "R6 for video" do not. */
function getQualifier(
  accessory: Candidate,
  { opener, tokens, classification, isSpecific }: Candidate,
): Token[] {
  const namesDevice = classification !== undefined && (isSpecific || classification.highValue);
  return opener && hasTrait(opener.key, 'ownerLink') && namesDevice && !accessory.isSpecific
    ? [opener, ...tokens]
    : [];
}

function classifyCandidate(candidate: Candidate, context: ListContext, heading: Candidate | undefined) {
  if (candidate.classification) return candidate.classification;
  if (isBareFocalLength(candidate, context)) return classifyAs('lens', candidate.tokens);
  return isUnknownGear(candidate, context)
    ? classifyAs(getCategory(heading) ?? 'other', candidate.tokens)
    : undefined;
}

/** Decides which phrases are items. */
export function selectItems(phrases: readonly Phrase[]): Item[] {
  const candidates = phrases.map(createCandidate);
  const items = new Map<Candidate | undefined, Item>();
  const headings = new Set<Candidate | undefined>();
  let followsGear = false;

  candidates.forEach((candidate, index) => {
    const following = candidates.slice(index + 1, index + 1 + LOOKAHEAD);
    const previous = candidates[index - 1];
    /** The phrase that only `candidate.opener` separates from this one. */
    const neighbor = previous?.closer === candidate.opener ? previous : undefined;
    const neighborItem = items.get(neighbor);
    const heading = headings.has(neighbor) ? neighbor : undefined;
    followsGear ||= previous?.classification !== undefined || items.size > 0;

    if (candidate.isNegated || candidate.tokens.length === 0) return;
    if (isCircumstance(candidate, neighborItem !== undefined)) {
      if (neighbor && neighborItem) neighborItem.qualifier = getQualifier(neighbor, candidate);
      return;
    }
    if (neighbor && neighborItem && isRemark(candidate, neighbor)) return;
    if (candidate.classification && isHeading(candidate, following)) {
      headings.add(candidate);
      return;
    }

    const continuesProse = candidate.opener?.key === 'and' && neighbor !== undefined && !neighborItem;
    const classification = classifyCandidate(candidate, { followsGear, continuesProse, following }, heading);
    if (!classification) return;
    // "Two lights: Aputure 300d" counts its only example.
    const inheritedQuantity =
      getCategory(following[0]) === classification.category ? undefined : heading?.quantity;
    const quantity = candidate.quantity ?? inheritedQuantity;
    items.set(candidate, { ...classification, tokens: candidate.tokens, qualifier: [], quantity });
  });
  return [...items.values()];
}
