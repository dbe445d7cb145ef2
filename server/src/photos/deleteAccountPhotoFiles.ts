import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { deletePhotos } from './deletePhotos.js';
import { photos } from './tables.js';

/** Call it after the user's row is deleted. A failure is logged, and `deleteOrphanedPhotos` finishes the work. */
export async function deleteAccountPhotoFiles(dependencies: Dependencies, ownerId: string): Promise<void> {
  await deletePhotos(dependencies, eq(photos.ownerId, ownerId)).catch((error: unknown) =>
    dependencies.logger.error({ err: error }, 'Deleting the photos of a deleted account failed'),
  );
}
