import type { RequestHandler } from 'express';
import type { AppDependencies } from '../../dependencies.js';
import { HttpError } from '../../http/HttpError.js';
import { resolveSession, type SessionUser } from './sessions.js';

declare module 'express-serve-static-core' {
  interface Locals {
    user?: SessionUser;
  }
}

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

/** Sets `response.locals.user`, or rejects the request with 401 or 403. */
export function createSessionMiddleware(
  { database, clock }: AppDependencies,
  requiredRole?: 'moderator',
): RequestHandler {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(BEARER_TOKEN_PATTERN)?.[1];
    const user = token ? await resolveSession(database, token, clock.now()) : undefined;
    if (!user) {
      throw new HttpError(401, 'unauthorized', 'The Authorization header holds no valid session token');
    }
    if (requiredRole && user.role !== requiredRole) {
      throw new HttpError(403, 'moderator_required', `User ${user.id} lacks the role ${requiredRole}`);
    }
    response.locals.user = user;
    next();
  };
}
