import type { GearItem } from '../records/types';

// Unicode's White_Space and Dash properties, and the invisible characters that come with pasted text.
const IGNORED_CHARACTERS =
  /[\s\u0085\u00ad\u200b\u058a\u05be\u1400\u1806\u2010-\u2015\u2053\u207b\u208b\u2212\u2e17\u2e1a\u2e3a\u2e3b\u2e40\u2e5d\u301c\u3030\u30a0\ufe31\ufe32\ufe58\ufe63\uff0d\u{10d6e}\u{10ead}-]/gu;

/** A shorter serial turns up on unrelated labels by chance. */
export const MIN_DISTINCTIVE_LENGTH = 4;

export const normalizeSerial = (text: string): string => text.replace(IGNORED_CHARACTERS, '').toUpperCase();

/** Returns `undefined` for deleted gear, and for a serial that holds only ignored characters. */
export const getSerial = (gear: GearItem | undefined): string | undefined =>
  gear?.serial && normalizeSerial(gear.serial) ? gear.serial : undefined;

export const containsSerial = (text: string, serial: string): boolean =>
  normalizeSerial(text).includes(normalizeSerial(serial));

/** Returns the gear whose serial is in `text`. The longest serial wins, because it may contain another. */
export function findGearBySerial(gearItems: readonly GearItem[], text: string): GearItem | undefined {
  const normalizedText = normalizeSerial(text);
  return gearItems
    .map((gear) => ({ gear, serial: normalizeSerial(gear.serial ?? '') }))
    .filter(({ serial }) => serial.length >= MIN_DISTINCTIVE_LENGTH && normalizedText.includes(serial))
    .sort((first, second) => second.serial.length - first.serial.length)[0]?.gear;
}
