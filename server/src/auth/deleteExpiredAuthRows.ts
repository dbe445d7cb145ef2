import { lte } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { passwordResetCodes, rateLimits, sessions } from './tables.js';

export async function deleteExpiredAuthRows({ database }: Dependencies): Promise<void> {
  const now = new Date();
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
  await database.delete(passwordResetCodes).where(lte(passwordResetCodes.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
