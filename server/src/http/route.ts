import { z } from 'zod';
import type { AppDependencies } from '../dependencies.js';
import type { SessionUser } from '../modules/auth/sessions.js';

/** As a route's `body`: the request body is a file of at most 10 MB, whatever its Content-Type. */
export const uploadSchema = z.custom<Buffer>((body) => Buffer.isBuffer(body), 'Expected a file as the request body');

export interface Download {
  content: Buffer;
  contentType: string;
}

/** As a route's `response`: the handler returns a file. */
export const downloadSchema = z.custom<Download>();

interface RouteRequest<Params, Query, Body, User> {
  params: Params;
  query: Query;
  body: Body;
  user: User;
  ipAddress: string;
}

interface RouteDefinition<Params, Query, Body, Result, User> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI syntax: `/products/{barcode}`. */
  path: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** `.meta({ id: 'Name' })` on a schema makes it a named OpenAPI component. */
  response?: z.ZodType<Result>;
  /** Defaults to 200, or to 204 without a `response`. */
  status?: number;
  /** The handler's HttpError codes by status: `{ 404: ['product_not_found'] }`. */
  errors?: Record<number, string[]>;
  requiredRole?: 'moderator';
  handler(request: RouteRequest<Params, Query, Body, User>, dependencies: AppDependencies): Promise<NoInfer<Result>>;
}

export interface Route extends RouteDefinition<unknown, unknown, unknown, unknown, SessionUser | undefined> {
  isPublic: boolean;
}

/** Declares a route for signed-in users. Its schemas validate the request and describe it in openapi.json. */
export function defineRoute<Params, Query, Body, Result = void>(
  definition: RouteDefinition<Params, Query, Body, Result, SessionUser>,
): Route {
  return { ...definition, isPublic: false };
}

/** Declares a route that needs no session. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  definition: Omit<RouteDefinition<Params, Query, Body, Result, undefined>, 'requiredRole'>,
): Route {
  return { ...definition, isPublic: true };
}

export function getSuccessStatus(route: Route): number {
  return route.status ?? (route.response ? 200 : 204);
}
