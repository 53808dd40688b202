import { defineRoute, type Route } from '../../http/route.js';
import { accountSchema, accountUpdateSchema } from './schemas.js';
import { getAccount, updateUser } from './service.js';

export const userRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in account',
    response: accountSchema,
    handler: ({ user }, dependencies) => getAccount(dependencies, user.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Update the signed-in account',
    body: accountUpdateSchema,
    response: accountSchema,
    handler: async ({ user, body }, dependencies) => {
      await updateUser(dependencies.database, user.id, body);
      return getAccount(dependencies, user.id);
    },
  }),
];
