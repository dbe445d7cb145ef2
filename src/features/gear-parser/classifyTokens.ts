import type { GearCategory } from '../records/types';
import { isCommonFocalLength, isTStop } from './lensNotation';
import type { Token, TokenKind } from './tokenize';

export type Classification = { category: GearCategory; highValue: boolean };

/** An accessory of one of these does not share its category. */
const DEVICE_CATEGORIES: (GearCategory | undefined)[] = ['camera', 'lens', 'drone'];

const isDevice = ({ category }: Token) => DEVICE_CATEGORIES.includes(category);

function findLast(tokens: readonly Token[], ...kinds: TokenKind[]): Token | undefined {
  return tokens.filter((token) => kinds.includes(token.kind)).pop();
}

function getNounCategory(tokens: readonly Token[], noun: Token, model: Token | undefined) {
  if (noun.kind === 'dependentNoun') {
    const qualifiers = tokens.slice(0, tokens.indexOf(noun));
    const qualifier = findLast(qualifiers, 'noun', 'model') ?? findLast(qualifiers, 'brand');
    const isLensAdapter = noun.category === 'lens' && qualifier?.kind === 'brand';
    return qualifier && !isDevice(qualifier) && !isLensAdapter ? qualifier.category : noun.category;
  }
  // "Mavic 3 camera" is a drone, and "camera LP-E6" a battery.
  const yieldsToModel =
    model && isDevice(noun) && (model.category === 'drone' || tokens.indexOf(model) > tokens.indexOf(noun));
  return yieldsToModel && noun.category !== 'lens' ? model.category : noun.category;
}

/** The evidence from strongest to weakest: noun, accessory model, lens notation, device model, brand. */
function getCategory(tokens: readonly Token[]): GearCategory | undefined {
  const models = tokens.filter((token) => token.kind === 'model');
  const model = models.find((token) => token.category !== 'camera') ?? models[0];
  const noun = findLast(tokens, 'noun', 'dependentNoun');
  if (noun) return getNounCategory(tokens, noun, model);

  const weakNoun = findLast(tokens, 'weakNoun');
  const brand = tokens.find((token) => token.kind === 'brand');
  const hasAperture = findLast(tokens, 'aperture') !== undefined;
  if (hasAperture) return 'lens';
  if (
    weakNoun?.category === 'media' &&
    weakNoun === tokens[tokens.length - 1] &&
    (!model || weakNoun.folded !== 'film' || model.brand === 'Fujifilm')
  )
    return 'media';
  if (model && model.category !== 'camera') return model.category;
  if (findLast(tokens, 'focalLength'))
    return brand?.category === 'other' || (brand?.category === 'media' && brand.brand !== 'Samsung')
      ? brand.category
      : 'lens';
  if (model) return model.category;
  if (weakNoun && (!brand || isDevice(brand))) return weakNoun.category;
  if (brand) return brand.category;
  const hasMount = findLast(tokens, 'mount', 'cinemaMarker') !== undefined;
  return hasMount && tokens.some(({ folded }) => isCommonFocalLength(folded)) ? 'lens' : undefined;
}

/** Cameras, drones and cinema lenses are high-value. */
export function classifyAs(category: GearCategory, tokens: readonly Token[]): Classification {
  const isCinemaLens =
    category === 'lens' &&
    !tokens.some(({ kind }) => kind === 'dependentNoun') &&
    tokens.some((token) => token.isCinemaLens || isTStop(token.folded));
  return { category, highValue: category === 'camera' || category === 'drone' || isCinemaLens };
}

/** Returns `undefined` if the catalog recognizes nothing in `tokens`, which are the tokens of one name. */
export function classifyTokens(tokens: readonly Token[]): Classification | undefined {
  const category = getCategory(tokens);
  return category && classifyAs(category, tokens);
}
