import { eq, sql } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import type { Queryable } from '../database/database.js';
import { definePreparedQuery } from '../database/definePreparedQuery.js';
import { hasOwnerAndAnyId } from './recordRows.js';
import { appliedWrites } from './tables.js';

const isOwner = eq(users.id, sql.placeholder('ownerId'));

/**
 * Locks the user's row, then records the write `ids` as applied. `claimedIds` are those that were not
 * recorded before: a conflict also sees the push that committed while this one waited for the lock.
 */
export const lockUserAndClaimWrites = definePreparedQuery('lock_user_and_claim_writes', (database) => {
  const { id, lastSyncedAt } = users;
  const user = database
    .$with('locked_user')
    .as(database.select({ id, lastSyncedAt }).from(users).where(isOwner).for('no key update'));
  const claims = database.$with('claims').as(
    database
      .insert(appliedWrites)
      .select(sql`select ${user.id}, unnest(${sql.placeholder('ids')}::uuid[]) from ${user}`)
      .onConflictDoNothing()
      .returning({ id: appliedWrites.id }),
  );
  return database
    .with(user, claims)
    .select({
      lastSyncedAt: user.lastSyncedAt,
      claimedIds: sql<string[]>`to_json(array(select id from ${claims}))`,
    })
    .from(user);
});

/** Undoes the claim of rejected writes, so that a retry is not reported as applied. */
export const releaseWriteIds = definePreparedQuery('release_write_ids', (database) =>
  database.delete(appliedWrites).where(hasOwnerAndAnyId(appliedWrites, appliedWrites.id)),
);

/** A `with` clause that sets the user's cursor to `lastSyncedAt`, in the statement that stores records. */
export const withCursorUpdate = (database: Queryable) =>
  database.with(
    database.$with('cursor_update').as(
      database
        .update(users)
        .set({ lastSyncedAt: sql`${sql.placeholder('lastSyncedAt')}` })
        .where(isOwner),
    ),
  );

export const updateCleanRunCount = definePreparedQuery('update_clean_run_count', (database) =>
  database
    .update(users)
    .set({ cleanRunCount: sql`${users.cleanRunCount} + ${sql.placeholder('delta')}` })
    .where(isOwner),
);
