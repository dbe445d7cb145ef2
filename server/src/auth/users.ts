import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { calendarLinks } from '../calendar/tables.js';
import type { Queryable } from '../database/database.js';
import { definePreparedQuery } from '../database/definePreparedQuery.js';
import { createAccountDeletedError, createSession } from './sessions.js';
import { users } from './tables.js';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z
      .string()
      .nullable()
      .meta({ description: 'Null for an Apple account without a verified address' }),
    createdAt: z.iso.datetime(),
    calendarLinked: z.boolean(),
    cleanRunCount: z.int(),
  })
  .meta({ id: 'User' });

export const authResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'AuthResponse' });

export type User = z.output<typeof userSchema>;
export type AuthResponse = z.output<typeof authResponseSchema>;

const selectUser = definePreparedQuery('select_user', (database) =>
  database
    .select({
      email: users.email,
      createdAt: users.createdAt,
      cleanRunCount: users.cleanRunCount,
      lastSyncedAt: users.lastSyncedAt,
      calendarOwnerId: calendarLinks.ownerId,
    })
    .from(users)
    .leftJoin(calendarLinks, eq(calendarLinks.ownerId, users.id))
    .where(eq(users.id, sql.placeholder('userId'))),
);

/** Returns the user as the API shows it, with the user's latest sync cursor. */
export async function getUser(
  database: Queryable,
  userId: string,
): Promise<{ user: User; lastSyncedAt: number }> {
  const [row] = await selectUser(database, { userId });
  if (!row) throw createAccountDeletedError();

  const user = {
    id: userId,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    calendarLinked: row.calendarOwnerId !== null,
    cleanRunCount: row.cleanRunCount,
  };
  return { user, lastSyncedAt: row.lastSyncedAt };
}

export async function signIn(database: Queryable, userId: string): Promise<AuthResponse> {
  const token = await createSession(database, userId);
  const { user } = await getUser(database, userId);
  return { token, user };
}

/** Waits for the user's running pushes and sign-ins, and blocks new ones until `transaction` ends. */
export async function lockUser(transaction: Queryable, userId: string) {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  return user;
}
