import { lte } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { calendarLinkStates } from './tables.js';

export async function deleteExpiredLinkStates({ database }: Dependencies): Promise<void> {
  await database.delete(calendarLinkStates).where(lte(calendarLinkStates.expiresAt, new Date()));
}
