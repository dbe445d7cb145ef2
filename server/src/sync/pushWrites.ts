import { and, eq, sql } from 'drizzle-orm';
import { createUnauthorizedError } from '../auth/sessions.js';
import { users } from '../auth/tables.js';
import type { CoreDependencies } from '../dependencies.js';
import { formatValidationError } from '../http/ApiError.js';
import { LIMITS } from '../limits.js';
import { applyChange } from './applyChange.js';
import { updateCleanRuns } from './cleanRuns.js';
import { isAnyOf, loadRecords } from './loadRecords.js';
import type { RecordScope } from './recordRows.js';
import { type StoredRecord, WriteRejection } from './records.js';
import type { RecordRevision, RecordSet } from './RecordSet.js';
import { saveRecords } from './saveRecords.js';
import { type SyncWrite, type UnvalidatedWrite, type WriteResult, writeSchema } from './syncSchemas.js';
import { appliedWrites } from './tables.js';

export type PushOutcome = {
  results: WriteResult[];
  /** The `verifiedPhotoPath` values that this push replaced or deleted. Other items may still hold them. */
  releasedPhotoPaths: string[];
};

function validateWrite(write: UnvalidatedWrite): SyncWrite | WriteRejection {
  if (write.changes.length > LIMITS.changesPerWrite) {
    return new WriteRejection('invalid_write', `changes: exceeds ${LIMITS.changesPerWrite} changes`);
  }
  const result = writeSchema.safeParse(write);
  return result.success
    ? result.data
    : new WriteRejection('invalid_write', formatValidationError(result.error));
}

/** Applies `write` whole, or returns the rejection and leaves `records` unchanged. */
function applyWrite(records: RecordSet, write: SyncWrite, serverTime: number): WriteRejection | undefined {
  const time = Math.min(Date.parse(write.updatedAt), serverTime);
  try {
    records.runAtomically(() => {
      for (const change of write.changes) applyChange(records, change, time);
      updateCleanRuns(records);
    });
    return undefined;
  } catch (error) {
    if (error instanceof WriteRejection) return error;
    throw error;
  }
}

const getPhotoPath = (record?: StoredRecord) =>
  record?.deleted === false ? record.fields.verifiedPhotoPath : null;

const listReleasedPhotoPaths = (revisions: RecordRevision[]) =>
  revisions
    .filter(({ before, after }) => getPhotoPath(before) !== getPhotoPath(after))
    .map(({ before }) => getPhotoPath(before))
    .filter((path) => typeof path === 'string');

async function selectAppliedIds(
  { transaction, ownerId }: RecordScope,
  writeIds: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .select({ id: appliedWrites.id })
    .from(appliedWrites)
    .where(and(eq(appliedWrites.ownerId, ownerId), isAnyOf(appliedWrites.id, writeIds)));
  return new Set(rows.map(({ id }) => id));
}

/**
 * Applies writes in order, in one transaction. The lock on the user's row serializes that user's
 * pushes, so `synced_at` increases in commit order and no commit lands behind a pull's cursor.
 */
export function pushWrites(
  { database, cipher }: CoreDependencies,
  ownerId: string,
  unvalidatedWrites: UnvalidatedWrite[],
): Promise<PushOutcome> {
  const entries = unvalidatedWrites.map((write) => ({ id: write.id, write: validateWrite(write) }));

  return database.transaction(async (transaction) => {
    const scope = { transaction, cipher, ownerId };
    const [user] = await transaction
      .select({ lastSyncedAt: users.lastSyncedAt, cleanRunCount: users.cleanRunCount })
      .from(users)
      .where(eq(users.id, ownerId))
      .for('no key update');
    if (!user) throw createUnauthorizedError();

    const appliedIds = await selectAppliedIds(
      scope,
      entries.map(({ id }) => id),
    );
    const records = await loadRecords(
      scope,
      entries.flatMap(({ id, write }) =>
        write instanceof WriteRejection || appliedIds.has(id) ? [] : write.changes,
      ),
    );

    const serverTime = Date.now();
    const newWriteIds: string[] = [];
    const results = entries.map(({ id, write }): WriteResult => {
      if (appliedIds.has(id)) return { id, status: 'applied' };
      const rejection = write instanceof WriteRejection ? write : applyWrite(records, write, serverTime);
      if (rejection)
        return { id, status: 'rejected', error: { code: rejection.code, message: rejection.message } };
      appliedIds.add(id);
      newWriteIds.push(id);
      return { id, status: 'applied' };
    });

    const revisions = records.listRevisions();
    if (revisions.length > 0) {
      const firstSyncedAt = Math.max(serverTime, user.lastSyncedAt + 1);
      await saveRecords(scope, revisions, firstSyncedAt);
      await transaction
        .update(users)
        .set({
          lastSyncedAt: firstSyncedAt + revisions.length - 1,
          cleanRunCount: user.cleanRunCount + records.cleanRunDelta,
        })
        .where(eq(users.id, ownerId));
    }
    await transaction
      .insert(appliedWrites)
      .select(sql`select ${ownerId}::uuid, unnest(${sql.param(newWriteIds)}::uuid[])`);
    return { results, releasedPhotoPaths: listReleasedPhotoPaths(revisions) };
  });
}
