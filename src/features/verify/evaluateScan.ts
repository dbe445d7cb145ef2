import type { GearItem, RecordReader } from '../records/types';
import { compareSerial, type SerialComparison } from './compareSerial';
import { containsSerial, findGearBySerial, getSerial } from './serial';

export type ScanOutcome =
  | { kind: 'match' | 'noSerial' | 'unreadable' | 'readerFailed' }
  | { kind: 'mismatch'; comparison: SerialComparison }
  | { kind: 'otherGear'; gear: GearItem };

/** Decides what a photo shows about the gear. `text` is `null` if the text reader failed. */
export function evaluateScan(records: RecordReader, gearId: string, text: string | null): ScanOutcome {
  const serial = getSerial(records.get('gearItem', gearId));
  if (text === null) return { kind: serial ? 'readerFailed' : 'noSerial' };
  if (serial && containsSerial(text, serial)) return { kind: 'match' };

  const otherGear = findGearBySerial(records.list('gearItem'), text);
  if (otherGear) return { kind: 'otherGear', gear: otherGear };
  if (!serial) return { kind: 'noSerial' };

  const comparison = compareSerial(serial, text);
  return comparison ? { kind: 'mismatch', comparison } : { kind: 'unreadable' };
}
