/** One gear item on a kit or a shoot, as the editors hold it. */
export type GearLine = { gearId: string; quantity: number; required: boolean };

export type LineDifference<Line> = {
  added: Line[];
  removed: Line[];
  kept: { before: Line; after: Line }[];
};

export function diffLines<Line extends GearLine>(
  before: readonly Line[],
  after: readonly Line[],
): LineDifference<Line> {
  const beforeByGearId = new Map(before.map((line) => [line.gearId, line]));
  const afterGearIds = new Set(after.map((line) => line.gearId));
  return {
    added: after.filter((line) => !beforeByGearId.has(line.gearId)),
    removed: before.filter((line) => !afterGearIds.has(line.gearId)),
    kept: after.flatMap((line) => {
      const previous = beforeByGearId.get(line.gearId);
      return previous ? [{ before: previous, after: line }] : [];
    }),
  };
}

/** Appends the lines of `additions` whose gear is not in `lines` yet. */
export const appendLines = <Line extends GearLine>(
  lines: readonly Line[],
  additions: readonly Line[],
): Line[] => [...lines, ...diffLines(lines, additions).added];

export const pickLineSettings = ({ quantity, required }: GearLine) => ({ quantity, required });
