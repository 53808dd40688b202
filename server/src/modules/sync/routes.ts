import { defineRoute, type Route } from '../../http/route.js';
import { syncRequestSchema, syncResponseSchema } from './schemas.js';
import { syncRecords } from './service.js';

export const syncRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/sync',
    summary: 'Push changed records, and pull one page of the records that changed after `since`',
    body: syncRequestSchema,
    response: syncResponseSchema,
    handler: ({ body, user }, dependencies) => syncRecords(dependencies, user.id, body),
  }),
];
