import type { ParsedGear } from '../gear-parser/parseGearDescription';
import type { GearItem } from '../records/types';
import { compareNames } from '../text/text';
import { getGearNameKey } from './gearNameKey';

export type OwnedGearIndex = ReadonlyMap<string, readonly GearItem[]>;

const joinKey = (brand: string | null, name: string) => getGearNameKey(brand ? `${brand} ${name}` : name);

/** Indexes gear by its name, with and without its brand, and by its brand and model. */
export function createOwnedGearIndex(gearItems: readonly GearItem[]): OwnedGearIndex {
  const index = new Map<string, GearItem[]>();
  for (const gear of gearItems) {
    const keys = [getGearNameKey(gear.name)];
    if (gear.brand) keys.push(joinKey(gear.brand, gear.name));
    if (gear.model) keys.push(joinKey(gear.brand, gear.model));
    for (const key of new Set(keys)) {
      const matches = index.get(key);
      if (matches) matches.push(gear);
      else index.set(key, [gear]);
    }
  }
  return index;
}

/** Returns the user's gear that `proposal` names, sorted by name. */
export function findOwnedGear(index: OwnedGearIndex, proposal: ParsedGear): GearItem[] {
  const { name, brand, model, category } = proposal;
  const nameKey = getGearNameKey(name);
  // The model of "R6 cage" and of "R6 strap" is "R6", so only a name that ends with its model is found by it.
  const modelKeys =
    model && nameKey.endsWith(getGearNameKey(model)) ? [joinKey(brand, model), getGearNameKey(model)] : [];
  const candidates = [nameKey, joinKey(brand, name), ...modelKeys].flatMap((key) => index.get(key) ?? []);

  const isCompatible = (gear: GearItem) =>
    gear.category === category &&
    (!brand || !gear.brand || getGearNameKey(gear.brand) === getGearNameKey(brand));
  return [...new Set(candidates)]
    .filter((gear) => getGearNameKey(gear.name) === nameKey || isCompatible(gear))
    .sort((first, second) => compareNames(first.name, second.name));
}
