import express, { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import type { AppDependencies } from '../dependencies.js';
import { createSessionMiddleware } from '../modules/auth/sessionMiddleware.js';
import { HttpError } from './HttpError.js';
import { downloadSchema, getSuccessStatus, uploadSchema, type Download, type Route } from './route.js';

const PATH_PARAMETER_PATTERN = /\{(\w+)\}/g;

const parseJsonBody = express.json({ limit: '2mb' });
const parseUploadBody = express.raw({ limit: '10mb', type: () => true });

function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (result?.error) {
    throw new HttpError(400, 'invalid_request', z.prettifyError(result.error));
  }
  return result?.data;
}

function createRouteHandler(route: Route, dependencies: AppDependencies): RequestHandler {
  return async (request, response) => {
    const result = await route.handler(
      {
        params: parseInput(route.params, request.params),
        query: parseInput(route.query, request.query),
        body: parseInput(route.body, request.body),
        user: response.locals.user,
        ipAddress: request.ip ?? '',
      },
      dependencies,
    );

    response.status(getSuccessStatus(route));
    if (route.response === downloadSchema) {
      const { content, contentType } = result as Download;
      response.type(contentType).send(content);
    } else if (route.response) {
      response.json(result);
    } else {
      response.end();
    }
  };
}

export function createRouter(routes: Route[], dependencies: AppDependencies): Router {
  const router = Router();
  for (const route of routes) {
    // The session is checked first, so that the body of an unauthorized request is never buffered.
    const middleware: RequestHandler[] = [];
    if (!route.isPublic) {
      middleware.push(createSessionMiddleware(dependencies, route.requiredRole));
    }
    if (route.body) {
      middleware.push(route.body === uploadSchema ? parseUploadBody : parseJsonBody);
    }
    const expressPath = route.path.replace(PATH_PARAMETER_PATTERN, ':$1');
    router[route.method](expressPath, ...middleware, createRouteHandler(route, dependencies));
  }
  return router;
}
