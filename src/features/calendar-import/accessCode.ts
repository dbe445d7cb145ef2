import { LIMITS } from '../../services/api/generated/constants';

const CODE_WORD = '(?:code|combo|combination|pin)';
const BOX_LABEL = `(?:lock|key)[ -]?(?:box|safe)(?: ${CODE_WORD})?`;
const ENTRANCE_LABEL = `(?:gate|door|garage|building|entry|access|alarm|keypad) ${CODE_WORD}`;
const SEPARATOR = '(?: is)?[ :=–-]{1,4}|(?=#)';
/** "4 0 7 1", or three or more characters with a digit among the first four: "4071", "#1234", "B-12-7". */
const CODE = String.raw`\d(?: \d){2,}[#*]?|(?=[\w#*-]{3})[#*]?[a-z]{0,3}-?\d[a-z\d]*(?:[#*-][a-z\d]+)*[#*]?`;
/** Refuses a match that would be only the start of a longer number, as in "123 456" or "10:30". */
const CODE_END = String.raw`(?![\w#*]|[ :./-]\d)`;

const LABELLED_CODE = new RegExp(
  String.raw`\b(${BOX_LABEL}|${ENTRANCE_LABEL})(${SEPARATOR})(${CODE})${CODE_END}`,
  'gi',
);

const CODE_MASK = '••••';

/**
 * Moves the access codes in `text` to a value for the lockbox field, and masks them in the text. Several
 * codes keep their labels. Returns `null` if there is no code, or if the codes do not fit in the field.
 */
export function extractAccessCode(text: string): { lockboxCode: string; maskedText: string } | null {
  const labelsByCode = new Map<string, string>();
  const maskedText = text.replace(LABELLED_CODE, (_match, label: string, separator: string, code: string) => {
    labelsByCode.set(code, label);
    return `${label}${separator}${CODE_MASK}`;
  });
  const lockboxCode = [...labelsByCode]
    .map(([code, label]) => (labelsByCode.size > 1 ? `${label} ${code}` : code))
    .join(', ');
  return lockboxCode !== '' && lockboxCode.length <= LIMITS.lockboxCodeLength
    ? { lockboxCode, maskedText }
    : null;
}
