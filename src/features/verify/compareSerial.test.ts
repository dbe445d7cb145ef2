import { compareSerial } from './compareSerial';

/** Puts each run of differences in brackets. */
const formatMarks = (characters) =>
  characters
    .map(({ character, isDifferent }) => (isDifferent ? `[${character}]` : character))
    .join('')
    .replaceAll('][', '');

it.each([
  ['wrong characters', '032021009852', 'Canon DS126831\nNo. 032021004417', '032021009852', '03202100[4417]'],
  ['a missing character', 'AB-1234', 'ab134', 'AB1[2]34', 'AB134'],
  ['an extra character', 'AB-1234', 'ab12934', 'AB1234', 'AB12[9]34'],
  ['a letter read for a digit', '5074123', 'SONY\n5O74123', '5074123', '5[O]74123'],
  ['a serial printed in groups', '032021009852', '0320 2100 9853', '032021009852', '03202100985[3]'],
])('marks %s', (_name, serial, text, expected, read) => {
  const comparison = compareSerial(serial, text);

  expect([formatMarks(comparison.expected), formatMarks(comparison.read)]).toEqual([expected, read]);
});

it('prefers a likely serial to a word that is as distant', () => {
  expect(formatMarks(compareSerial('111111', 'Japan\n999999').read)).toBe('[999999]');
});

it('finds nothing to compare in punctuation', () => {
  expect(compareSerial('AB-1234', ' -- . |')).toBeUndefined();
});
