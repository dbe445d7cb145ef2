import { buildGear } from '../../../test/builders';
import { containsSerial, findGearBySerial, getSerial, normalizeSerial } from './serial';

const buildGearRecord = (serial) => ({ id: serial, ...buildGear({ serial }).fields });

describe('containsSerial', () => {
  it.each([
    ['AB-1234', 'ab1234'],
    ['AB1234', 'S/N: AB\u00a012\u201334 Made in Japan'],
    ['032021004417', 'No. 032021\n004417'],
  ])('finds %j in %j', (serial, text) => {
    expect(containsSerial(text, serial)).toBe(true);
  });

  it.each([
    ['AB-1234', 'AB-123'],
    ['AB-1034', 'AB-1O34'],
    ['AB-1234', 'AB.1234'],
    ['A.C', 'ABC'],
  ])('does not find %j in %j', (serial, text) => {
    expect(containsSerial(text, serial)).toBe(false);
  });
});

it('removes every Unicode space, line break and dash', () => {
  const characters = Array.from({ length: 0x11000 }, (_, codePoint) => String.fromCodePoint(codePoint));

  const ignoredText = characters.filter((character) => /[\p{White_Space}\p{Dash}]/u.test(character)).join('');

  expect(normalizeSerial(ignoredText)).toBe('');
});

it('counts a serial of only spaces and dashes as no serial', () => {
  expect(getSerial(buildGearRecord(' - \u2013'))).toBeUndefined();
});

describe('findGearBySerial', () => {
  it('prefers the longest serial in the text', () => {
    const gearItems = ['4417', '032021004417', null].map(buildGearRecord);

    expect(findGearBySerial(gearItems, 'No. 032021004417').serial).toBe('032021004417');
  });

  it('ignores a serial that is short enough to appear by chance', () => {
    expect(findGearBySerial([buildGearRecord('100')], 'Input 100-240V')).toBeUndefined();
  });
});
