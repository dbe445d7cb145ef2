import type { Verification } from '../packing/itemFields';
import { packItem } from '../packing/packingChanges';
import { updateRecord } from '../records/changes';
import { getShootItemId } from '../records/naturalIds';
import { requireRecord } from '../records/requireRecord';
import type { RecordChange, RecordReader } from '../records/types';
import { createShootItem } from '../shoots/shootChanges';
import { requireOpenShoot } from '../shoots/shootState';

const createVerification = (
  verifyResult: Verification['verifyResult'],
  verifiedPhotoPath: string | null,
  overrideReason: string | null = null,
): Verification => ({ verifyResult, verifiedPhotoPath, overrideReason });

/** `none` is for gear that has no serial to match. */
export const packWithPhoto = (
  records: RecordReader,
  shootItemId: string,
  photoPath: string,
  verifyResult: 'match' | 'none',
): RecordChange[] =>
  packItem(records, shootItemId, { verification: createVerification(verifyResult, photoPath) });

/** `photoPath` is `null` if the camera could not be used. */
export const packWithOverride = (
  records: RecordReader,
  shootItemId: string,
  photoPath: string | null,
  reason: string,
): RecordChange[] =>
  packItem(records, shootItemId, {
    verification: createVerification('mismatch_override', photoPath, reason),
  });

/** Packs the gear whose serial the photo shows, and adds it to the shoot if it is not on the list. */
export function packMatchedGear(
  records: RecordReader,
  shootId: string,
  gearId: string,
  photoPath: string,
): RecordChange[] {
  const shootItemId = getShootItemId(shootId, gearId);
  if (records.get('shootItem', shootItemId)) return packWithPhoto(records, shootItemId, photoPath, 'match');

  const shoot = requireOpenShoot(records, shootId);
  requireRecord(records, 'gearItem', gearId);
  return [
    ...createShootItem(records, shootId, { gearId, quantity: 1, required: true }),
    updateRecord('shootItem', shootItemId, {
      packed: true,
      packedCount: 1,
      ...createVerification('match', photoPath),
    }),
    ...(shoot.state === 'planned' ? [updateRecord('shoot', shootId, { state: 'packing' })] : []),
  ];
}

export function setGearSerial(records: RecordReader, gearId: string, serial: string): RecordChange[] {
  requireRecord(records, 'gearItem', gearId);
  return [updateRecord('gearItem', gearId, { serial })];
}
