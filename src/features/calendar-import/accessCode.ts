import { LIMITS } from '../../services/api/generated/constants';

const CODE_WORD = '(?:code|combo|combination|pin)';
const BOX_LABEL = `(?:lock|key)[ -]?(?:box|safe)(?: ${CODE_WORD})?`;
const ENTRANCE_LABEL = `(?:gate|door|garage|building|entry|access|alarm|keypad) ${CODE_WORD}`;
const SEPARATOR = '(?: is)?[ :=–-]{1,4}|(?=#)';
/** "4 0 7 1". */
const SPACED_CODE = String.raw`\d(?: \d){2,}[#*]?`;
/** Three or more characters, with a digit near the start: "4071", "#1234", "C1958X", "12-34-B". */
const COMPACT_CODE = String.raw`(?=[\w#*-]{3})[#*]?[a-z]{0,3}-?\d[a-z\d]*(?:[#*-](?:[a-z]?\d[a-z\d]*|[a-z]\b))*[#*]?`;
/** Refuses "2nd" and "9am". */
const CODE_START = String.raw`(?!\d{1,2}(?:st|nd|rd|th|am|pm)\b)`;
/** Refuses a match that would be only the start of a longer number, as in "123 456" or "10:30". */
const CODE_END = String.raw`(?![\w#*]|[ :./-]\d)`;

const LABELLED_CODE = new RegExp(
  String.raw`\b(${BOX_LABEL}|${ENTRANCE_LABEL})(${SEPARATOR})${CODE_START}(${SPACED_CODE}|${COMPACT_CODE})${CODE_END}`,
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
