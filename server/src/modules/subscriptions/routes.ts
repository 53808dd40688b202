import { HOUR_MS } from '../../durations.js';
import { defineRoute, type Route } from '../../http/route.js';
import { consumeRateLimit, type RateLimit } from '../rateLimits/service.js';
import { accountSchema } from '../users/schemas.js';
import { getAccount } from '../users/service.js';
import { purchaseSchema } from './schemas.js';
import { verifyPurchase } from './service.js';

// Each request uses the store's API quota, which all users share.
const PURCHASE_RATE_LIMIT: RateLimit = { name: 'purchases', maxCount: 60, windowMs: HOUR_MS };

export const subscriptionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/subscriptions',
    summary: 'Verify a purchase with its store and bind it to the signed-in account',
    body: purchaseSchema,
    response: accountSchema,
    errors: {
      404: ['purchase_not_found'],
      409: ['purchase_in_use'],
      429: ['rate_limited'],
      503: ['store_unavailable'],
    },
    handler: async ({ user, body }, dependencies) => {
      await consumeRateLimit(dependencies.database, PURCHASE_RATE_LIMIT, user.id);
      await verifyPurchase(dependencies, user.id, body);
      return getAccount(dependencies, user.id);
    },
  }),
];
