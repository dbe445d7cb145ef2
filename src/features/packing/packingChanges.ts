import { LIMITS } from '../../services/api/generated/constants';
import { pickChangedFields, updateRecord, updateRecordIfChanged } from '../records/changes';
import { RuleError } from '../records/RuleError';
import type { RecordChange, RecordReader, ShootItem } from '../records/types';
import { hasReachedState, listShootItems, requireOpenItem, requireOpenShoot } from '../shoots/shootState';
import { adjustWrapResult, resetWrapResult } from '../wrap/wrapChanges';
import { isCountInRange, pickVerification, UNPACKED_FIELDS, type Verification } from './itemFields';

export const isVerified = (verification: Verification): boolean =>
  verification.verifiedPhotoPath !== null || verification.verifyResult !== 'none';

export const needsVerification = (item: ShootItem): boolean => item.highValue && !isVerified(item);

/** Some of the item's units are packed, but not all. */
export const isPartlyPacked = (item: ShootItem): boolean => item.packedCount > 0 && !item.packed;

type PackOptions = {
  /** From 1 to the item's quantity, which is the default. */
  count?: number;
  /** Required for a high-value item that is not verified yet. */
  verification?: Verification;
};

export function packItem(
  records: RecordReader,
  shootItemId: string,
  options: PackOptions = {},
): RecordChange[] {
  const { item, shoot } = requireOpenItem(records, shootItemId);
  const { count = item.quantity, verification = item } = options;
  if (!isCountInRange(count, item.quantity)) throw new RuleError(`Pack from 1 to ${item.quantity} of these.`);
  if (item.highValue && !isVerified(verification))
    throw new RuleError('Verify this item before you pack it.');
  const reasonLength = verification.overrideReason?.trim().length ?? 0;
  if (verification.verifyResult === 'mismatch_override' && reasonLength < LIMITS.overrideReasonMinLength) {
    throw new RuleError(`Give a reason of at least ${LIMITS.overrideReasonMinLength} characters.`);
  }
  return [
    updateRecord('shootItem', item.id, {
      packed: count >= item.quantity,
      packedCount: count,
      ...pickVerification(verification),
    }),
    ...adjustWrapResult(records, item, count),
    ...(shoot.state === 'planned' ? [updateRecord('shoot', shoot.id, { state: 'packing' })] : []),
  ];
}

/** Clears the item's verification, and its wrap result if it has one. */
export function unpackItem(records: RecordReader, shootItemId: string): RecordChange[] {
  const { item } = requireOpenItem(records, shootItemId);
  return [
    updateRecord('shootItem', item.id, UNPACKED_FIELDS),
    ...(item.wrapResult === 'pending' ? [] : resetWrapResult(records, item.id)),
  ];
}

export const listBlockingItems = (items: readonly ShootItem[]): ShootItem[] =>
  items.filter((item) => item.required && !item.packed);

/**
 * Moves the shoot on site, and records the required items that stay behind. If the shoot is on site
 * already, it only adds the items that are not recorded yet.
 */
export function leaveForShoot(records: RecordReader, shootId: string): RecordChange[] {
  const shoot = requireOpenShoot(records, shootId);
  const blockingIds = listBlockingItems(listShootItems(records, shootId)).map((item) => item.id);
  if (!hasReachedState(shoot, 'on_site'))
    return [updateRecord('shoot', shootId, { state: 'on_site', leftWithMissing: blockingIds })];
  const leftWithMissing = [...new Set([...shoot.leftWithMissing, ...blockingIds])];
  return updateRecordIfChanged('shoot', shootId, pickChangedFields(shoot, { leftWithMissing }));
}

export const getPackProgress = (items: readonly ShootItem[]) => ({
  packedCount: items.filter((item) => item.packed).length,
  totalCount: items.length,
  blockingCount: listBlockingItems(items).length,
});
