import { defineRoute, type Route } from '../../http/route.js';
import { cataloguePageSchema, catalogueQuerySchema } from './schemas.js';
import { getCataloguePage } from './service.js';

export const catalogueRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/catalogue',
    summary: 'List the approved products with ingredients that changed after a cursor',
    query: catalogueQuerySchema,
    response: cataloguePageSchema,
    handler: ({ query }, { database }) => getCataloguePage(database, query),
  }),
];
