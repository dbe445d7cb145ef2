import type { GearCategory } from '../records/types';
import { isTStop } from './lensNotation';
import { findLastToken, type Token } from './token';

export type Classification = { category: GearCategory; highValue: boolean };

/** The accessories of a device do not share its category. */
const isDevice = ({ category }: Token) =>
  category === 'camera' || category === 'lens' || category === 'drone';

/** "XLR adapter" is audio and "Godox transmitter" is lighting, but "Canon adapter" stays a lens adapter. */
function getDependentCategory(tokens: readonly Token[], noun: Token): GearCategory | undefined {
  const precedingTokens = tokens.slice(0, tokens.indexOf(noun));
  // Makers of every kind of accessory sell lens adapters.
  const brand = noun.category === 'lens' ? undefined : findLastToken(precedingTokens, 'brand');
  const qualifier = findLastToken(precedingTokens, 'noun', 'weakNoun', 'model') ?? brand;
  return qualifier && !isDevice(qualifier) ? qualifier.category : noun.category;
}

function getNounCategory(tokens: readonly Token[], noun: Token, model: Token | undefined) {
  if (noun.kind === 'dependentNoun') return getDependentCategory(tokens, noun);
  if (!model || noun.category === 'lens' || !isDevice(noun)) return noun.category;
  // "Mavic 3 camera" is a drone, and "camera LP-E6" is a battery.
  const yieldsToModel = model.category === 'drone' || tokens.indexOf(model) > tokens.indexOf(noun);
  return yieldsToModel ? model.category : noun.category;
}

/** Goes through the evidence from the strongest to the weakest. */
function getCategory(tokens: readonly Token[]): GearCategory | undefined {
  const models = tokens.filter(({ kind }) => kind === 'model');
  const model = models.find(({ category }) => category !== 'camera') ?? models[0];
  const noun = findLastToken(tokens, 'noun', 'dependentNoun');
  if (noun) return getNounCategory(tokens, noun, model);
  if (findLastToken(tokens, 'aperture')) return 'lens';
  if (model && model.category !== 'camera') return model.category;

  const weakNoun = findLastToken(tokens, 'weakNoun');
  const brand = tokens.find(({ kind }) => kind === 'brand');
  // "Instax film", "R6 cards"
  const endsWithMedia = weakNoun?.category === 'media' && weakNoun === tokens[tokens.length - 1];
  if (endsWithMedia && weakNoun.key.length > 3) return 'media';
  // The millimeters of "Tiffen 82mm" are a filter thread.
  if (findLastToken(tokens, 'focalLength')) return brand?.category === 'other' ? 'other' : 'lens';
  if (model) return model.category;
  return weakNoun && (!brand || isDevice(brand)) ? weakNoun.category : brand?.category;
}

/** Cameras, drones and cinema lenses are high-value. */
export function classifyAs(category: GearCategory, tokens: readonly Token[]): Classification {
  const isCinemaLens =
    category === 'lens' &&
    !findLastToken(tokens, 'dependentNoun') &&
    tokens.some((token) => token.isCinemaLens || isTStop(token.folded));
  return { category, highValue: category === 'camera' || category === 'drone' || isCinemaLens };
}

/** Classifies the tokens of one name. Returns `undefined` if the catalog recognizes none of them. */
export function classifyTokens(tokens: readonly Token[]): Classification | undefined {
  const category = getCategory(tokens);
  return category && classifyAs(category, tokens);
}
