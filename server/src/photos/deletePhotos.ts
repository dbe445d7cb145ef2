import { or, type SQL } from 'drizzle-orm';
import { runTransaction } from '../database/runTransaction.js';
import type { Dependencies } from '../dependencies.js';
import { getFileKey, hasKey } from './photoRows.js';
import { photos } from './tables.js';

const BATCH_SIZE = 50;

/** The row locks make an upload of the same id wait, and a failure of the store keeps the rows for a retry. */
const deleteBatch = ({ database, photoStore }: Dependencies, condition: SQL | undefined): Promise<number> =>
  runTransaction(database, async (transaction) => {
    const keys = await transaction
      .select({ ownerId: photos.ownerId, id: photos.id })
      .from(photos)
      .where(condition)
      .orderBy(photos.ownerId, photos.id)
      .limit(BATCH_SIZE)
      .for('update');
    if (keys.length === 0) return 0;
    await Promise.all(keys.map((key) => photoStore.delete(getFileKey(key))));
    await transaction.delete(photos).where(or(...keys.map(hasKey)));
    return keys.length;
  });

/** Deletes the files and rows of the photos that meet `condition`. */
export async function deletePhotos(dependencies: Dependencies, condition: SQL | undefined): Promise<void> {
  let deletedCount: number;
  do deletedCount = await deleteBatch(dependencies, condition);
  while (deletedCount === BATCH_SIZE);
}
