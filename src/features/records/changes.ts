import type { CreateFields, EntityName, RecordChange, UpdateFields } from './types';

export const createRecord = <Entity extends EntityName>(
  entity: Entity,
  id: string,
  fields: CreateFields<Entity>,
) => ({ entity, id, operation: 'create', fields }) as RecordChange;

export const updateRecord = <Entity extends EntityName>(
  entity: Entity,
  id: string,
  fields: UpdateFields<Entity>,
) => ({ entity, id, operation: 'update', fields }) as RecordChange;

export const deleteRecord = (entity: EntityName, id: string): RecordChange => ({
  entity,
  id,
  operation: 'delete',
});

/** Returns the entries of `after` that differ from `before`. */
export function pickChangedFields<Fields extends object>(
  before: NoInfer<Fields>,
  after: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

/** Returns one `update`, or no change if `fields` is empty. */
export const updateRecordIfChanged = <Entity extends EntityName>(
  entity: Entity,
  id: string,
  fields: UpdateFields<Entity>,
): RecordChange[] => (Object.keys(fields).length > 0 ? [updateRecord(entity, id, fields)] : []);
