import { defineRoute, type Route } from '../../http/route.js';
import { deleteAccount } from './service.js';

export const accountDeletionRoutes: Route[] = [
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the account with its personal pets, and with the household's pets if no member remains",
    handler: ({ user }, { database }) => deleteAccount(database, user.id),
  }),
];
