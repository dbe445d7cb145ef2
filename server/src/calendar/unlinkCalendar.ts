import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { getRefreshTokenContext } from './calendarLinks.js';
import { calendarLinks } from './tables.js';

/** Deletes the owner's link, then revokes its token. A failed revocation is only logged. */
export async function unlinkCalendar(
  { database, cipher, calendarSource, logger }: Dependencies,
  ownerId: string,
): Promise<void> {
  const [link] = await database.delete(calendarLinks).where(eq(calendarLinks.ownerId, ownerId)).returning();
  if (!link) return;
  try {
    await calendarSource?.revokeToken(
      cipher.decrypt(link.encryptedRefreshToken, getRefreshTokenContext(ownerId)),
    );
  } catch (error) {
    logger.warn({ err: error }, 'Calendar token revocation failed');
  }
}
