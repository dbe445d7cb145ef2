import type { Shoot, ShootItem } from '../records/types';

export const listWrappedItems = (items: readonly ShootItem[]): ShootItem[] =>
  items.filter((item) => item.packedCount > 0);

export const isFlaggedAtWrap = (item: ShootItem): item is ShootItem & { wrapResult: 'missing' | 'damaged' } =>
  item.wrapResult === 'missing' || item.wrapResult === 'damaged';

export function getWrapProgress(items: readonly ShootItem[]) {
  const wrappedItems = listWrappedItems(items);
  const pendingCount = wrappedItems.filter((item) => item.wrapResult === 'pending').length;
  return {
    totalCount: wrappedItems.length,
    pendingCount,
    resolvedCount: wrappedItems.length - pendingCount,
    flaggedCount: wrappedItems.filter(isFlaggedAtWrap).length,
  };
}

export function isCleanRun(shoot: Pick<Shoot, 'leftWithMissing'>, items: readonly ShootItem[]): boolean {
  const { totalCount, pendingCount, flaggedCount } = getWrapProgress(items);
  return shoot.leftWithMissing.length === 0 && totalCount > 0 && pendingCount === 0 && flaggedCount === 0;
}

/** The item's missing or damaged result, in the shape of a flag. */
export const getWrapFlag = (item: ShootItem) =>
  isFlaggedAtWrap(item)
    ? { kind: item.wrapResult, count: item.flaggedCount || item.packedCount, totalCount: item.packedCount }
    : undefined;
