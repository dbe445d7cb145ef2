import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { calendarLinks } from '../calendar/tables.js';
import type { Queryable } from '../database/database.js';
import { createUnauthorizedError } from './sessions.js';
import { users } from './tables.js';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    createdAt: z.iso.datetime(),
    calendarLinked: z.boolean(),
    cleanRunCount: z.int(),
  })
  .meta({ id: 'User' });

export type User = z.output<typeof userSchema>;

/** Returns the user as the API shows it, with the user's latest sync cursor. */
export async function getUser(
  database: Queryable,
  userId: string,
): Promise<{ user: User; lastSyncedAt: number }> {
  const [row] = await database
    .select({
      email: users.email,
      createdAt: users.createdAt,
      cleanRunCount: users.cleanRunCount,
      lastSyncedAt: users.lastSyncedAt,
      calendarOwnerId: calendarLinks.ownerId,
    })
    .from(users)
    .leftJoin(calendarLinks, eq(calendarLinks.ownerId, users.id))
    .where(eq(users.id, userId));
  if (!row) throw createUnauthorizedError();

  const user = {
    id: userId,
    email: row.email,
    createdAt: row.createdAt.toISOString(),
    calendarLinked: row.calendarOwnerId !== null,
    cleanRunCount: row.cleanRunCount,
  };
  return { user, lastSyncedAt: row.lastSyncedAt };
}
