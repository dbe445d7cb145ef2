import { eq, inArray, sql } from 'drizzle-orm';
import { Router } from 'express';
import { sessions, users } from '../src/auth/tables.js';
import type { DevDependencies } from './createDevDependencies.js';

/** What the browser preview and its tests need in place of Apple's sheet, an inbox and the passing of time. */
export const createAuthStandInRouter = ({
  database,
  localAppleServer,
  printingMailer,
}: DevDependencies): Router =>
  Router()
    .post('/apple-credentials/:email', async ({ params: { email } }, response) => {
      response.json(await localAppleServer.createCredential({ sub: email, email }));
    })
    .get('/reset-codes/:email', ({ params: { email } }, response) => {
      response.json(printingMailer.listResetCodes(email));
    })
    .post('/backdate-sessions/:email', async ({ params: { email } }, response) => {
      const userIds = database.select({ id: users.id }).from(users).where(eq(users.email, email));
      await database
        .update(sessions)
        .set({ createdAt: sql`${sessions.createdAt} - interval '1 hour'` })
        .where(inArray(sessions.ownerId, userIds));
      response.status(204).end();
    });
