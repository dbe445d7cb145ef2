import { appendLines, type GearLine } from '../../features/gear/gearLines';
import type { AddedGear } from '../../navigation/routes';

/** New gear becomes a required line. Gear that is listed already keeps the larger of the two quantities. */
export function mergeAddedGear(lines: readonly GearLine[], addedGear: readonly AddedGear[]): GearLine[] {
  const quantitiesByGearId = new Map(addedGear.map(({ gearId, quantity }) => [gearId, quantity]));
  return appendLines(
    lines.map((line) => ({
      ...line,
      quantity: Math.max(line.quantity, quantitiesByGearId.get(line.gearId) ?? 0),
    })),
    addedGear.map((gear) => ({ ...gear, required: true })),
  );
}
