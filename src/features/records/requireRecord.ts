import { RuleError } from './RuleError';
import type { EntityName, EntityRecord, RecordReader } from './types';

export function requireRecord<Entity extends EntityName>(
  records: RecordReader,
  entity: Entity,
  id: string,
): EntityRecord<Entity> {
  const record = records.get(entity, id);
  if (!record) throw new RuleError('This was deleted on another device.');
  return record;
}
