import { singularizeWord } from '../gear-parser/inflection';
import { foldText } from '../gear-parser/words';

const UNIT_NUMBER = / #\d+$/;
const OPTIONAL_WORDS =
  /\b(?:eos|mark|mk)\b|(?:mark|mk)(?=[iv\d])|(?<=\d) ?mm|(?<=\d|mm) ?f\/?(?=\d)|(?<=\d.*) (?:lens|camera|body|drone)$/g;

/** "Canon R6 #2" is "Canon R6". */
export const removeUnitNumber = (name: string): string => name.replace(UNIT_NUMBER, '');

/** Equal for spellings of one product: "Canon EOS R6 Mark II #2" and "canon r6ii", "SD cards" and "SD card". */
export function getGearNameKey(name: string): string {
  const folded = foldText(removeUnitNumber(name.trim()));
  // "A7S" and "Air 2S" are models, not plurals.
  const singular = /\d ?s$/.test(folded) ? folded : singularizeWord(folded);
  return singular.replace(OPTIONAL_WORDS, '').replace(/[\s!-/:-@[-`{-~]/g, '') || folded;
}
