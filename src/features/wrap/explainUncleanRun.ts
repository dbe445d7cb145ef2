import type { Shoot, ShootItem } from '../records/types';
import { formatCount } from '../text/text';
import { getWrapProgress } from './wrapProgress';

/** Why a finished shoot is not a clean run, in the user's words. */
export function explainUncleanRun(
  shoot: Pick<Shoot, 'leftWithMissing'>,
  items: readonly ShootItem[],
): string {
  const { flaggedCount, totalCount } = getWrapProgress(items);
  const skippedCount = shoot.leftWithMissing.length;
  if (flaggedCount > 0) return `${formatCount(flaggedCount, 'item is', 'items are')} flagged in your gear.`;
  if (skippedCount > 0)
    return `Not a clean run: you left without ${formatCount(skippedCount, 'required item')}.`;
  if (totalCount === 0) return 'Not a clean run: nothing was packed.';
  return 'Not a clean run: gear that was packed on another device was not checked.';
}
