import type { Token, TokenKind } from './tokenize';
import { isGearToken, isIdentifier, isNameToken, isNoun } from './tokenKinds';

/** A run of name tokens, with what the surrounding grammar says about it. */
export type Phrase = {
  tokens: Token[];
  /** The last token before the phrase that is not a determiner or a quantity. */
  opener: Token | undefined;
  /** The first token after the phrase that is not its quantity. */
  closer: Token | undefined;
  quantity: number | undefined;
  hasDeterminer: boolean;
  isNegated: boolean;
};

/** These end the scope of a negation. "No drone or gimbal" continues it. */
const CLAUSE_ENDS = new Set<TokenKind>([
  'comma',
  'period',
  'newline',
  'bullet',
  'contrast',
  'dash',
  'close',
  'colon',
  'conjunction',
  'subject',
]);

/** Between an item and its trailing quantity: "batteries (4)", "batteries: 4", "batteries - qty 4". */
const QUANTITY_LINKS = new Set<TokenKind>(['open', 'colon', 'dash', 'countingUnit', 'determiner', 'comma']);

/** "Leaving the drone and the gimbal at home" negates both. */
const LIST_NEGATION = /^(?:leav|left|skip|sold|ditch|without|except|dont|do not|don't|won't|wont|not)/;

/** Whether `token` starts another item although nothing separates it: "a7iv 24-70", "tripod Canon R6". */
function startsNewItem(tokens: Token[], token: Token): boolean {
  if (!isGearToken(token)) return false;
  const previous = tokens.filter(isGearToken).pop();
  if (!previous) return false;
  const model = tokens.find(({ kind }) => kind === 'model');
  const hasFocalLength = tokens.some(({ kind }) => kind === 'focalLength');
  switch (token.kind) {
    case 'brand':
      return (
        (token.brand !== previous.brand &&
          (model !== undefined ||
            (isNoun(previous) && (previous.category !== token.category || tokens.some(isIdentifier)))) &&
          !hasFocalLength) ||
        (hasFocalLength && token.category !== 'camera')
      );
    case 'focalLength':
      return (
        hasFocalLength ||
        (model?.category === 'camera' && !/67|645|gfx|eos$/.test(model.folded)) ||
        model?.category === 'drone'
      );
    case 'model':
      return previous.kind === 'model'
        ? previous.brand !== token.brand && previous.category !== token.category && token.category !== 'power'
        : hasFocalLength && token.category !== 'lens';
    default:
      return (
        isNoun(previous) &&
        token.kind === 'noun' &&
        previous.isPlural === true &&
        previous.category !== token.category
      );
  }
}

/** Whether the quantity at `index` counts the phrase before it, because no name follows. */
function isTrailingQuantity(tokens: Token[], index: number, isAdjacent: boolean): boolean {
  if (isAdjacent && tokens[index]!.folded.startsWith('x')) return true;
  const next = tokens
    .slice(index + 1, index + 4)
    .find(({ kind }) => kind !== 'countingUnit' && kind !== 'filler' && kind !== 'determiner');
  return !next || !isNameToken(next);
}

export function splitPhrases(tokens: Token[]): Phrase[] {
  const phrases: Phrase[] = [];
  let current: Phrase | undefined;
  /** The phrase that a trailing quantity or an exclusion would apply to. */
  let preceding: Phrase | undefined;
  let opener: Token | undefined;
  let quantity: number | undefined;
  let hasDeterminer = false;
  let negation: Token | undefined;

  tokens.forEach((token, index) => {
    if (isNameToken(token)) {
      if (current && startsNewItem(current.tokens, token)) {
        opener = current.closer = { kind: 'comma', text: ',', folded: ',' };
        current = undefined;
      }
      if (!current && token.kind === 'filler') return;
      if (!current) {
        current = preceding = {
          tokens: [],
          opener,
          closer: undefined,
          quantity,
          hasDeterminer,
          isNegated: negation !== undefined,
        };
        phrases.push(current);
        quantity = undefined;
        hasDeterminer = false;
      }
      current.tokens.push(token);
      return;
    }

    const ended = current;
    current = undefined;
    if (token.kind === 'quantity' && preceding && isTrailingQuantity(tokens, index, ended !== undefined)) {
      const isPronoun = token.folded === 'one' || token.folded === 'both';
      if (!isPronoun) preceding.quantity ??= token.quantity;
      opener = { kind: 'comma', text: ',', folded: ',' };
      return;
    }
    if (preceding) preceding.closer ??= token;
    if (token.kind === 'exclusion' && preceding) preceding.isNegated = true;
    if (!QUANTITY_LINKS.has(token.kind)) preceding = undefined;

    if (token.kind === 'quantity' || token.kind === 'determiner' || token.kind === 'countingUnit') {
      if (token.kind === 'quantity')
        quantity =
          token.folded === 'pair of' && tokens[index + 1]?.folded.endsWith('phones') ? 1 : token.quantity;
      hasDeterminer = true;
      // After a name, these start the next item: "for audio a Zoom H6".
      if (ended) opener = token;
      return;
    }
    if (token.kind !== 'close') {
      quantity = undefined;
      hasDeterminer = false;
    }
    opener = token;
    if (token.kind === 'negation') negation = token;
    else if (
      CLAUSE_ENDS.has(token.kind) &&
      !(token.folded === 'and' && LIST_NEGATION.test(negation?.folded ?? ''))
    )
      negation = undefined;
  });
  return phrases;
}
