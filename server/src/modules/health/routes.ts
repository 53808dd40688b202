import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { HttpError } from '../../http/HttpError.js';
import { definePublicRoute, type Route } from '../../http/route.js';

export const healthRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    response: z.object({ status: z.literal('ok') }),
    errors: { 503: ['database_unavailable'] },
    handler: async (_request, { database }) => {
      try {
        await database.execute(sql`select 1`);
      } catch (cause) {
        throw new HttpError(503, 'database_unavailable', 'The database query failed', { cause });
      }
      return { status: 'ok' as const };
    },
  }),
];
