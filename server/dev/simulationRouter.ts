import { randomUUID } from 'node:crypto';
import { Router } from 'express';
import { users } from '../src/auth/tables.js';
import { signIn } from '../src/auth/users.js';
import type { CoreDependencies } from '../src/dependencies.js';

/**
 * What the sync simulation needs from its server: sessions without the cost of a password hash, and a
 * clock that the schedule controls. The clock is global, so a process serves one schedule at a time.
 */
export const createSimulationRouter = ({ database }: CoreDependencies): Router =>
  Router()
    .use((request, _response, next) => {
      const { simulatedTime } = request.query;
      if (simulatedTime) {
        Date.now = () => Number(simulatedTime);
        // Compressing and expanding the replies would take much of a schedule's time.
        request.headers['accept-encoding'] = 'identity';
      }
      next();
    })
    .post('/dev/users/:userId/sessions', async (request, response) => {
      const { userId } = request.params;
      await database.insert(users).values({ id: userId, appleSubject: randomUUID() }).onConflictDoNothing();
      response.json(await signIn(database, userId));
    });
