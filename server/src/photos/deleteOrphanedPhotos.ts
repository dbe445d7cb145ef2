import { and, sql } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import type { Dependencies } from '../dependencies.js';
import { deletePhotos } from './deletePhotos.js';
import { isUnreferenced } from './photoRows.js';
import { photos } from './tables.js';

/** An offline device can still send a reference: the item that an upload preceded, or a carried-over one. */
const RETENTION_DAYS = 30;

const hasNoOwner = sql`not exists (select from ${users} where ${users.id} = ${photos.ownerId})`;

const isPastRetention = sql`greatest(${photos.uploadedAt}, ${photos.releasedAt}) < now() - make_interval(days => ${RETENTION_DAYS})`;

export async function deleteOrphanedPhotos(dependencies: Dependencies): Promise<void> {
  await deletePhotos(dependencies, hasNoOwner);
  await deletePhotos(dependencies, and(isPastRetention, isUnreferenced));
}
