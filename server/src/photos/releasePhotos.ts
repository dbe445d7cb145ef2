import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/database.js';
import { photoPath } from './photoRows.js';
import { photos } from './tables.js';

/** Starts the retention period of the photos at `paths`. Those that no item refers to are no longer served. */
export async function releasePhotos(database: Queryable, ownerId: string, paths: string[]): Promise<void> {
  if (paths.length === 0) return;
  await database
    .update(photos)
    .set({ releasedAt: sql`now()` })
    .where(and(eq(photos.ownerId, ownerId), sql`${photoPath} = any(${sql.param(paths)})`));
}
