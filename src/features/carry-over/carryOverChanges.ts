import { pickVerification, UNPACKED_FIELDS, UNWRAPPED_FIELDS } from '../packing/itemFields';
import { isVerified } from '../packing/packingChanges';
import { createRecord, updateRecord } from '../records/changes';
import { getShootItemId } from '../records/naturalIds';
import { requireRecord } from '../records/requireRecord';
import { RuleError } from '../records/RuleError';
import type { RecordChange, RecordReader, Shoot, ShootItem } from '../records/types';
import { createShoot } from '../shoots/shootChanges';
import { hasReachedState, listShootItems } from '../shoots/shootState';
import { getReturnedCount, listReturnedItems } from '../wrap/wrapProgress';

export type ContinuationDetails = Pick<Shoot, 'title' | 'address' | 'start' | 'end'>;

function requireDoneShoot(records: RecordReader, shootId: string): Shoot {
  const shoot = requireRecord(records, 'shoot', shootId);
  if (shoot.state !== 'done') throw new RuleError('Finish the wrap first.');
  return shoot;
}

/** Copies the snapshot and not the gear, so that gear deleted during the shoot still reaches the next wrap. */
function copyItem(source: ShootItem, shootId: string): RecordChange {
  const { gearId, nameSnapshot, categorySnapshot, highValue, quantity, required } = source;
  return createRecord('shootItem', getShootItemId(shootId, gearId), {
    shootId,
    gearId,
    nameSnapshot,
    categorySnapshot,
    highValue,
    quantity,
    required,
    ...UNPACKED_FIELDS,
    ...UNWRAPPED_FIELDS,
  });
}

type TargetItem = Pick<ShootItem, 'quantity' | 'highValue' | 'packedCount'>;

/** Packs the returned units of `source`. If they exceed the target's quantity it grows, so that the wrap counts them all. */
function packReturnedUnits(source: ShootItem, shootId: string, target: TargetItem): RecordChange[] {
  const packedCount = getReturnedCount(source);
  const lacksVerification = target.highValue && !isVerified(source);
  if (packedCount <= target.packedCount || lacksVerification) return [];
  return [
    updateRecord('shootItem', getShootItemId(shootId, source.gearId), {
      ...(packedCount > target.quantity && { quantity: packedCount }),
      packed: packedCount >= target.quantity,
      packedCount,
      ...pickVerification(source),
    }),
  ];
}

/** The packing is an update of its own, because a create changes nothing if another device added the item first. */
const addItem = (source: ShootItem, shootId: string): RecordChange[] => [
  copyItem(source, shootId),
  ...packReturnedUnits(source, shootId, { ...source, packedCount: 0 }),
];

const startPacking = (shootId: string, itemChanges: RecordChange[]): RecordChange[] =>
  itemChanges.length > 0 ? [...itemChanges, updateRecord('shoot', shootId, { state: 'packing' })] : [];

/**
 * Packs for `nextShootId` what was returned on `doneShootId`. Returned gear that the next shoot does
 * not list is added as optional, because it is in the bag and must reach that wrap.
 */
export function carryOverToShoot(
  records: RecordReader,
  doneShootId: string,
  nextShootId: string,
): RecordChange[] {
  requireDoneShoot(records, doneShootId);
  if (hasReachedState(requireRecord(records, 'shoot', nextShootId), 'on_site'))
    throw new RuleError('That shoot has already started.');
  const targetsByGearId = new Map(listShootItems(records, nextShootId).map((item) => [item.gearId, item]));
  const itemChanges = listReturnedItems(listShootItems(records, doneShootId)).flatMap((source) => {
    const target = targetsByGearId.get(source.gearId);
    return target
      ? packReturnedUnits(source, nextShootId, target)
      : addItem({ ...source, quantity: getReturnedCount(source), required: false }, nextShootId);
  });
  return startPacking(nextShootId, itemChanges);
}

/** Creates `newShootId` with the client, notes and list of `doneShootId`, and packs what was returned. */
export function continueAtLocation(
  records: RecordReader,
  doneShootId: string,
  newShootId: string,
  details: ContinuationDetails,
): RecordChange[] {
  const { clientName, notes, kitIds } = requireDoneShoot(records, doneShootId);
  if (records.get('shoot', newShootId)) return [];
  const itemChanges = listShootItems(records, doneShootId).flatMap((source) => addItem(source, newShootId));
  return [
    ...createShoot(records, newShootId, {
      ...details,
      clientName,
      notes,
      kitIds,
      lockboxCode: null,
      lines: [],
    }),
    ...startPacking(newShootId, itemChanges),
  ];
}
