import type { EntityName } from './enums.js';
import { CHILD_QUERIES, selectReferencedRecords } from './recordQueries.js';
import { mapByEntity, type RecordScope } from './recordRows.js';
import { listParents, type RecordReference } from './records.js';
import { RecordSet } from './RecordSet.js';
import type { RecordChange } from './syncSchemas.js';

const listIds = (references: RecordReference[], entity: EntityName) => [
  ...new Set(references.filter((reference) => reference.entity === entity).map(({ id }) => id)),
];

/** Loads every record that `changes` can read or change, with a number of queries that does not grow with them. */
export async function loadRecords(scope: RecordScope, changes: RecordChange[]): Promise<RecordSet> {
  const references = changes.flatMap((change): RecordReference[] =>
    change.operation === 'create' ? [change, ...listParents(change.entity, change.fields)] : [change],
  );
  const idsByEntity = mapByEntity((entity) => listIds(references, entity));
  const referencedRecords = await selectReferencedRecords(scope, {
    ...idsByEntity,
    tombstone: Object.values(idsByEntity).flat(),
  });
  const records = new RecordSet();
  records.addLoaded(referencedRecords);

  // Deletions cascade to children, and a done shoot's clean-run result depends on its items.
  const parents = [
    ...changes.filter((change) => change.operation === 'delete' || change.fields.state === 'done'),
    ...referencedRecords.filter((record) => !record.deleted && record.fields.state === 'done'),
  ];
  for (const { parentEntity, selectChildren } of CHILD_QUERIES) {
    const ids = listIds(parents, parentEntity);
    if (ids.length > 0) records.addLoaded(await selectChildren(scope, { ids }));
  }
  return records;
}
