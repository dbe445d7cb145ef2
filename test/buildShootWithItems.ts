import type { CreateFields, GearCategory } from '../src/features/records/types';
import { buildGear, buildRecords, buildShoot, buildShootItem } from './builders';

/** Gear fields and shoot item fields of one line. */
export type Line = { name: string; category?: GearCategory; serial?: string } & Partial<
  CreateFields<'shootItem'>
>;

export const VERIFIED = {
  highValue: true,
  verifyResult: 'match',
  verifiedPhotoPath: 'photos/0b8f6f1e-5c0a-4c57-9d0e-3a1f2b7c9e41',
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

/** `buildShootWithItems` as records for a feature function. `itemId` and `getItem` are those of the first line. */
export function buildShootRecords(shootFields: Partial<CreateFields<'shoot'>>, ...lines: Line[]) {
  const { shoot, gear, items, changes } = buildShootWithItems(shootFields, ...lines);
  const { records, apply } = buildRecords(...changes);
  return {
    records,
    apply,
    gear,
    shootId: shoot.id,
    itemId: items[0]?.id,
    itemIds: items.map((item) => item.id),
    getShoot: () => records.get('shoot', shoot.id),
    getItem: () => records.get('shootItem', items[0].id),
    listItems: () => records.listBy('shootItem', 'shootId', shoot.id),
  };
}

/** Lines named "Item 01", "Item 02" and so on. */
export const buildLines = (lineCount: number, fields: Partial<Line> = {}): Line[] =>
  Array.from({ length: lineCount }, (_, index) => ({
    name: `Item ${String(index + 1).padStart(2, '0')}`,
    ...fields,
  }));
