import { getGearStatus } from '../gear/gearStatus';
import { unpackItem } from '../packing/packingChanges';
import { deleteRecord } from '../records/changes';
import { requireRecord } from '../records/requireRecord';
import { RuleError } from '../records/RuleError';
import type { GearItem, RecordChange, RecordReader, Shoot, ShootItem } from '../records/types';
import { createShootItem } from '../shoots/shootChanges';
import { listShootItems, requireOpenItem } from '../shoots/shootState';
import { compareNames } from '../text/text';

/** The open shoots that run at the same time. One that starts as `shoot` ends does not overlap it. */
export const listOverlappingShoots = (shoots: readonly Shoot[], shoot: Shoot): Shoot[] =>
  shoots.filter(
    (other) =>
      other.id !== shoot.id && other.state !== 'done' && other.start < shoot.end && other.end > shoot.start,
  );

const hasGear = (records: RecordReader, shootId: string, gearId: string) =>
  listShootItems(records, shootId).some((item) => item.gearId === gearId);

export const findShootNeedingGear = (
  records: RecordReader,
  shoots: readonly Shoot[],
  gearId: string,
): Shoot | undefined => shoots.find((shoot) => hasGear(records, shoot.id, gearId));

export const listFlaggedItems = (records: RecordReader, shootId: string): ShootItem[] =>
  listShootItems(records, shootId).filter((item) => getGearStatus(records, item.gearId) !== 'ok');

/** The shoot's items whose gear one of `overlappingShoots` needs too. */
export function listDoubleBookedItems(
  records: RecordReader,
  shootId: string,
  overlappingShoots: readonly Shoot[],
): ShootItem[] {
  const neededGearIds = new Set(
    overlappingShoots.flatMap((shoot) => listShootItems(records, shoot.id)).map((item) => item.gearId),
  );
  return listShootItems(records, shootId).filter((item) => neededGearIds.has(item.gearId));
}

/** The OK gear of the item's category that is not on its shoot yet, by name. */
export const listSwapCandidates = (records: RecordReader, item: ShootItem): GearItem[] =>
  records
    .list('gearItem')
    .filter((gear) => gear.category === item.categorySnapshot)
    .filter((gear) => getGearStatus(records, gear.id) === 'ok' && !hasGear(records, item.shootId, gear.id))
    .sort((first, second) => compareNames(first.name, second.name));

/** Replaces an item on its shoot only. The replacement keeps the line's settings and starts unpacked. */
export function swapItem(records: RecordReader, shootItemId: string, gearId: string): RecordChange[] {
  const { item, shoot } = requireOpenItem(records, shootItemId);
  const gear = requireRecord(records, 'gearItem', gearId);
  if (hasGear(records, shoot.id, gearId)) throw new RuleError(`${gear.name} is already on this shoot.`);
  return [
    ...(item.packedCount > 0 ? unpackItem(records, item.id) : []),
    deleteRecord('shootItem', item.id),
    ...createShootItem(records, shoot.id, { gearId, quantity: item.quantity, required: item.required }),
  ];
}
