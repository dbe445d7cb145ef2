import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { deletePhotos } from './deletePhotos.js';
import { photos } from './tables.js';

/** Call it after the user's row is deleted. If it fails, `deleteOrphanedPhotos` finishes the work. */
export const deleteAccountPhotoFiles = (dependencies: Dependencies, ownerId: string): Promise<void> =>
  deletePhotos(dependencies, eq(photos.ownerId, ownerId));
