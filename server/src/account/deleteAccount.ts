import { eq } from 'drizzle-orm';
import { revokeAppleGrant } from '../auth/appleAuth.js';
import { deletedAccountTokens, sessions, users } from '../auth/tables.js';
import { lockUser } from '../auth/users.js';
import { unlinkCalendar } from '../calendar/unlinkCalendar.js';
import type { Database } from '../database/database.js';
import { runTransaction } from '../database/runTransaction.js';
import type { Dependencies } from '../dependencies.js';
import { deleteAccountPhotoFiles } from '../photos/deleteAccountPhotoFiles.js';

/** Returns the deleted row, or `undefined` if a concurrent request deleted it. Every other row cascades. */
const deleteUserRows = (database: Database, ownerId: string) =>
  runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, ownerId);
    await transaction
      .insert(deletedAccountTokens)
      .select(
        transaction
          .select({ tokenHash: sessions.tokenHash })
          .from(sessions)
          .where(eq(sessions.ownerId, ownerId)),
      );
    await transaction.delete(users).where(eq(users.id, ownerId));
    return user;
  });

/** A failure of Google, Apple or the photo store is logged and does not stop the deletion. */
export async function deleteAccount(dependencies: Dependencies, ownerId: string): Promise<void> {
  await unlinkCalendar(dependencies, ownerId);
  const user = await deleteUserRows(dependencies.database, ownerId);
  if (!user) return;
  await deleteAccountPhotoFiles(dependencies, ownerId);
  await revokeAppleGrant(dependencies, user).catch((error: unknown) =>
    dependencies.logger.error({ err: error }, 'Revoking the Apple grant failed'),
  );
}
