import type { GearItem } from '../records/types';

/** Adds in thousandths, the precision of a stored value, so that the sum has no floating-point error. */
export const sumValues = (gearItems: readonly GearItem[]): number =>
  gearItems.reduce((sum, gear) => sum + Math.round((gear.value ?? 0) * 1000), 0) / 1000;

export const summarizeInventory = (gearItems: readonly GearItem[]) => ({
  itemCount: gearItems.length,
  totalValue: sumValues(gearItems),
  valueCount: gearItems.filter((gear) => gear.value !== null).length,
  serialCount: gearItems.filter((gear) => gear.serial).length,
});

/** What an insurer would ask about: any item's value, and a high-value item's serial. */
export const listMissingDetails = (gear: GearItem): string[] => [
  ...(gear.value === null ? ['No value'] : []),
  ...(gear.highValue && !gear.serial ? ['No serial'] : []),
];
