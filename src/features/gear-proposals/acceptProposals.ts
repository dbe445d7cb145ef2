import { LIMITS } from '../../services/api/generated/constants';
import { createGear, EMPTY_GEAR } from '../gear/gearChanges';
import type { GearLine } from '../gear/gearLines';
import type { ParsedGear } from '../gear-parser/parseGearDescription';
import type { GearItem, RecordChange } from '../records/types';
import { truncateText } from '../text/text';
import { removeUnitNumber } from './gearNameKey';
import { findOwnedGear, type OwnedGearIndex } from './ownedGear';
import { mergeEqualItems } from './proposalList';

/** The gear items that a proposal stands for. */
export type GearPlan = {
  /** The proposal, with the category and high-value setting of the gear that it reuses. */
  item: ParsedGear;
  reusedGear: GearItem[];
  newGearNames: string[];
};

export type Acceptance = { changes: RecordChange[]; addedGear: Omit<GearLine, 'required'>[] };

function listUnitNames(name: string, count: number, ownedGear: readonly GearItem[]): string[] {
  if (count === 1 && ownedGear.length === 0) return [name];
  const baseName = removeUnitNumber(ownedGear[0]?.name ?? name);
  const names: string[] = [];
  for (let unitNumber = ownedGear.length + 1; names.length < count; unitNumber++) {
    const suffix = ` #${unitNumber}`;
    const unitName = truncateText(baseName, LIMITS.gearNameLength - suffix.length) + suffix;
    if (!ownedGear.some((gear) => gear.name === unitName)) names.push(unitName);
  }
  return names;
}

/** Each high-value unit is a gear item of its own, because each has its own serial. */
export function planGear(index: OwnedGearIndex, proposal: ParsedGear): GearPlan {
  const ownedGear = findOwnedGear(index, proposal);
  const { category, highValue } = ownedGear[0] ?? proposal;
  const gearCount = highValue ? proposal.quantity : 1;
  const reusedGear = ownedGear.slice(0, gearCount);
  return {
    item: { ...proposal, category, highValue },
    reusedGear,
    newGearNames: listUnitNames(proposal.name, gearCount - reusedGear.length, ownedGear),
  };
}

/** Returns the changes that create the missing gear, and one line for every gear item, new or reused. */
export function acceptProposals(
  index: OwnedGearIndex,
  proposals: readonly ParsedGear[],
  createId: () => string,
): Acceptance {
  const changes: RecordChange[] = [];
  const quantitiesByGearId = new Map<string, number>();
  // A correction can give two proposals the same name.
  for (const proposal of mergeEqualItems(proposals).values()) {
    const { item, reusedGear, newGearNames } = planGear(index, proposal);
    const { category, highValue, brand, model } = item;
    const quantity = highValue ? 1 : item.quantity;
    for (const gear of reusedGear) quantitiesByGearId.set(gear.id, quantity);
    for (const name of newGearNames) {
      const gearId = createId();
      changes.push(...createGear(gearId, { ...EMPTY_GEAR, name, category, highValue, brand, model }));
      quantitiesByGearId.set(gearId, quantity);
    }
  }
  return { changes, addedGear: [...quantitiesByGearId].map(([gearId, quantity]) => ({ gearId, quantity })) };
}
