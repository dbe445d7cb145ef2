import { createRecord, deleteRecord, pickChangedFields, updateRecordIfChanged } from '../records/changes';
import { requireRecord } from '../records/requireRecord';
import type { CreateFields, RecordChange, RecordReader } from '../records/types';
import { setHighValueOnShoots } from '../shoots/shootChanges';

export type GearFields = CreateFields<'gearItem'>;

export const EMPTY_GEAR: GearFields = {
  name: '',
  brand: null,
  model: null,
  serial: null,
  category: 'other',
  highValue: false,
  value: null,
  purchaseDate: null,
};

export const createGear = (gearId: string, fields: GearFields): RecordChange[] => [
  createRecord('gearItem', gearId, fields),
];

/** `before` is what the editor opened with, so that a field changed meanwhile on another device is kept. */
export function updateGear(
  records: RecordReader,
  gearId: string,
  before: GearFields,
  after: GearFields,
): RecordChange[] {
  requireRecord(records, 'gearItem', gearId);
  return [
    ...updateRecordIfChanged('gearItem', gearId, pickChangedFields(before, after)),
    ...(after.highValue === before.highValue ? [] : setHighValueOnShoots(records, gearId, after.highValue)),
  ];
}

/** The deletion cascades to kit items and flags. Shoots keep their snapshots. */
export const deleteGear = (gearId: string): RecordChange[] => [deleteRecord('gearItem', gearId)];
