import { LIMITS } from '../../services/api/generated/constants';
import { MIN_DISTINCTIVE_LENGTH, normalizeSerial } from './serial';

const MAX_CANDIDATE_COUNT = 6;
const MAX_CAPTION_LENGTH = 24;

const WORD = /[a-z\d]+(?:[-\u2010-\u2015][a-z\d]+)*/gi;
/** A serial printed in groups, such as "0320 2100 4417" or "AB 1234". */
const GROUPED_WORDS = /\b(?:(?!SN|NO)[A-Z]{1,3}(?= \d)|[A-Z]*\d[A-Z\d]*)(?: [A-Z]*\d[A-Z\d]*)+\b/g;
const SERIAL_CAPTION = /\b(?:s\/?n|serial(?: number)?|no)[\s.:#]*$/i;
const CAPTION_WORD = /^(?:serial|number)$/i;
const MEASUREMENT = /^[\d-]+(?:v|ma|mah|w|wh|hz|mm|gb)$/i;

type Candidate = { text: string; hasCaption: boolean };

const findCandidates = (text: string, pattern: RegExp): Candidate[] =>
  [...text.matchAll(pattern)].map(({ 0: match, index }) => ({
    text: match,
    hasCaption: SERIAL_CAPTION.test(text.slice(Math.max(0, index - MAX_CAPTION_LENGTH), index)),
  }));

const isPlausible = ({ text, hasCaption }: Candidate) =>
  normalizeSerial(text).length >= MIN_DISTINCTIVE_LENGTH &&
  text.length <= LIMITS.serialLength &&
  (hasCaption ? !CAPTION_WORD.test(text) : /\d/.test(text) && !MEASUREMENT.test(text));

const countDigits = (text: string) => text.replace(/\D/g, '').length;

/** Every word and group of words in `text`, however unlike a serial. */
export const listFragments = (text: string): string[] => [
  ...(text.match(WORD) ?? []),
  ...(text.match(GROUPED_WORDS) ?? []),
];

/** The parts of a label's text that could be its serial: those after "S/N" or "No." first, then by digit count. */
export function listSerialCandidates(text: string): string[] {
  const candidates = [...findCandidates(text, WORD), ...findCandidates(text, GROUPED_WORDS)]
    .filter(isPlausible)
    .sort(
      (first, second) =>
        Number(second.hasCaption) - Number(first.hasCaption) ||
        countDigits(second.text) - countDigits(first.text),
    );
  return [...new Set(candidates.map((candidate) => candidate.text))].slice(0, MAX_CANDIDATE_COUNT);
}
