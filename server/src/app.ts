import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppDependencies } from './dependencies.js';
import { createErrorHandler } from './http/errorHandler.js';
import { HttpError } from './http/HttpError.js';
import { createRequestLogger } from './http/requestLogger.js';
import type { Route } from './http/route.js';
import { createRouter } from './http/router.js';
import { accountDeletionRoutes } from './modules/accountDeletion/routes.js';
import { aiRoutes } from './modules/ai/routes.js';
import { attachmentRoutes } from './modules/attachments/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { catalogueRoutes } from './modules/catalogue/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { householdRoutes } from './modules/households/routes.js';
import { moderationRoutes } from './modules/moderation/routes.js';
import { productRoutes } from './modules/products/routes.js';
import { submissionRoutes } from './modules/submissions/routes.js';
import { subscriptionRoutes } from './modules/subscriptions/routes.js';
import { syncRoutes } from './modules/sync/routes.js';
import { userRoutes } from './modules/users/routes.js';

/** A smaller response fits into three packets, so compressing it costs more time than it saves. */
const COMPRESSION_THRESHOLD_BYTES = 4096;

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...userRoutes,
  ...accountDeletionRoutes,
  ...subscriptionRoutes,
  ...syncRoutes,
  ...attachmentRoutes,
  ...householdRoutes,
  ...productRoutes,
  ...catalogueRoutes,
  ...submissionRoutes,
  ...moderationRoutes,
  ...aiRoutes,
];

export function createApp(dependencies: AppDependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet({ contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } } }));
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }));
  app.use((_request, response, next) => {
    // A phone's HTTP cache would keep personal data after sign-out, and a 404 after the product was added.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(createRouter(routes, dependencies));
  app.use((request) => {
    throw new HttpError(404, 'route_not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
