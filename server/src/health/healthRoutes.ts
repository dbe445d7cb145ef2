import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../http/ApiError.js';
import { defineRoute } from '../http/route.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

const livenessRoute = defineRoute(
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the process is alive',
    isPublic: true,
    response: healthSchema,
  },
  async () => ({ status: 'ok' as const }),
);

const readinessRoute = defineRoute(
  {
    method: 'get',
    path: '/health/ready',
    summary: 'Check that the process can reach its database',
    isPublic: true,
    response: healthSchema,
    errors: { 503: 'not_ready' },
  },
  async (_input, { database }) => {
    await database.execute(sql`select 1`).catch(() => {
      throw new ApiError(503, 'not_ready', 'The database is unreachable');
    });
    return { status: 'ok' as const };
  },
);

export const healthRoutes = [livenessRoute, readinessRoute];
