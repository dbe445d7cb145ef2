import { listSerialCandidates } from './serialCandidates';

it.each([
  ['Canon DS126831\nDC 7.2V\nNo.032021004417\nMADE IN JAPAN', '032021004417'],
  ['FCC ID 20191234567890\nS/N: AB-1234', 'AB-1234'],
  ['Model 99887766554433\nSerial number\nQWERTY', 'QWERTY'],
  ['SONY ILCE-7M4\n5074123', '5074123'],
  ['SN 0320 2100 4417', '0320 2100 4417'],
  ['Serial No. AB 1234', 'AB 1234'],
])('puts the serial of %j first', (text, expected) => {
  expect(listSerialCandidates(text)[0]).toBe(expected);
});

it('leaves out words, ratings and short numbers', () => {
  expect(listSerialCandidates('Lithium battery\n2130mAh\n100-240V\n24-70mm\nR6')).toEqual([]);
});

it('lists a repeated serial once', () => {
  expect(listSerialCandidates('5074123\n5074123')).toEqual(['5074123']);
});

it('leaves out a number that is too long to save as a serial', () => {
  expect(listSerialCandidates('1'.repeat(65))).toEqual([]);
});

it('lists at most six candidates', () => {
  const text = Array.from({ length: 20 }, (_, index) => 10_000 + index).join('\n');

  expect(listSerialCandidates(text)).toHaveLength(6);
});
