import type { CreateFields, GearCategory } from '../src/features/records/types';
import { buildGear, buildShoot, buildShootItem } from './builders';

/** Gear fields and shoot item fields of one line. */
export type Line = { name: string; category?: GearCategory; serial?: string } & Partial<
  CreateFields<'shootItem'>
>;

export const VERIFIED = {
  highValue: true,
  verifyResult: 'match',
  verifiedPhotoPath: 'photos/label.jpg',
} as const;

export const RETURNED = { packed: true, wrapResult: 'returned' } as const;

/** A shoot with new gear and an item for each line. `changes` creates them all. */
export function buildShootWithItems(shootFields: Partial<CreateFields<'shoot'>>, ...lines: Line[]) {
  const shoot = buildShoot(shootFields);
  const gear = lines.map(({ name, category = 'support', serial = null, highValue = false }) =>
    buildGear({ name, category, serial, highValue }),
  );
  const items = lines.map(({ name, category, serial, ...fields }, index) =>
    buildShootItem(shoot, gear[index], fields),
  );
  return { shoot, gear, items, changes: [...gear, shoot, ...items] };
}

/** Lines named "Item 01", "Item 02" and so on. */
export const buildLines = (lineCount: number, fields: Partial<Line> = {}): Line[] =>
  Array.from({ length: lineCount }, (_, index) => ({
    name: `Item ${String(index + 1).padStart(2, '0')}`,
    ...fields,
  }));
