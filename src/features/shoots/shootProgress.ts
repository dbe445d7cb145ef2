import { getPackProgress } from '../packing/packingChanges';
import type { Shoot, ShootItem } from '../records/types';
import { getWrapProgress } from '../wrap/wrapProgress';
import { hasReachedState } from './shootState';

/** The figure that matters in the shoot's current state. */
export function getShootProgress(
  shoot: Shoot,
  items: readonly ShootItem[],
): { value: number; total: number; unitLabel: string } {
  if (!hasReachedState(shoot, 'wrapping')) {
    const { packedCount, totalCount } = getPackProgress(items);
    return { value: packedCount, total: totalCount, unitLabel: 'packed' };
  }
  const { resolvedCount, flaggedCount, totalCount } = getWrapProgress(items);
  if (shoot.state === 'done')
    return { value: resolvedCount - flaggedCount, total: totalCount, unitLabel: 'returned' };
  return { value: resolvedCount, total: totalCount, unitLabel: 'accounted for' };
}
