import { eq, sql } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { definePreparedQuery } from '../database/definePreparedQuery.js';
import { hasOwnerAndAnyId } from './recordRows.js';
import { appliedWrites } from './tables.js';

const isOwner = eq(users.id, sql.placeholder('ownerId'));

export const lockSyncState = definePreparedQuery('lock_sync_state', (database) =>
  database
    .select({ lastSyncedAt: users.lastSyncedAt, cleanRunCount: users.cleanRunCount })
    .from(users)
    .where(isOwner)
    .for('no key update'),
);

export const updateSyncState = definePreparedQuery('update_sync_state', (database) =>
  database
    .update(users)
    .set({
      lastSyncedAt: sql`${sql.placeholder('lastSyncedAt')}`,
      cleanRunCount: sql`${sql.placeholder('cleanRunCount')}`,
    })
    .where(isOwner),
);

/** Records `ids` as applied, and returns those that were not recorded before. */
export const claimWriteIds = definePreparedQuery('claim_write_ids', (database) =>
  database
    .insert(appliedWrites)
    .select(sql`select ${sql.placeholder('ownerId')}::uuid, unnest(${sql.placeholder('ids')}::uuid[])`)
    .onConflictDoNothing()
    .returning({ id: appliedWrites.id }),
);

/** Undoes the claim of rejected writes, so that a retry is not reported as applied. */
export const releaseWriteIds = definePreparedQuery('release_write_ids', (database) =>
  database.delete(appliedWrites).where(hasOwnerAndAnyId(appliedWrites, appliedWrites.id)),
);
