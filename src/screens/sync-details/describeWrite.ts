import type { EntityName, RecordChange, RecordReader, SyncWrite } from '../../features/records/types';

const ENTITY_NOUNS: Record<EntityName, string> = {
  accountSettings: 'a setting',
  gearItem: 'a gear item',
  kit: 'a kit',
  kitItem: 'a kit item',
  shoot: 'a shoot',
  shootItem: 'a checklist item',
  flagEvent: 'a flag',
};

const OPERATION_VERBS = { create: 'Adding', update: 'Changing', delete: 'Deleting' };

function getVerb(change: RecordChange): string {
  if (change.entity === 'shootItem' && change.operation === 'update') {
    if (change.fields.packedCount !== undefined)
      return change.fields.packedCount > 0 ? 'Packing' : 'Unpacking';
    if (change.fields.wrapResult !== undefined) return 'Wrapping';
  }
  return OPERATION_VERBS[change.operation];
}

function findName(records: RecordReader, change: RecordChange): string | undefined {
  const fields: { name?: string; title?: string; nameSnapshot?: string; id: string } = {
    id: change.id,
    ...records.get(change.entity, change.id),
    ...('fields' in change && change.fields),
  };
  return fields.name ?? fields.title ?? fields.nameSnapshot;
}

/** Names a write by its first change, in the user's words: "Adding Tripod". */
export function describeWrite(records: RecordReader, { changes: [change] }: SyncWrite): string {
  if (!change) return 'A change';
  return `${getVerb(change)} ${findName(records, change) ?? ENTITY_NOUNS[change.entity]}`;
}
