import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodContentObject,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { downloadSchema, getSuccessStatus, uploadSchema, type Route } from '../src/http/route.js';
import { SERVER_VERSION } from '../src/version.js';

/** Returns the route's own error codes and those that the middleware sends for it, by status. */
function collectErrorCodes(route: Route): Record<number, string[]> {
  const codesByStatus = { ...route.errors };
  function addCode(status: number, code: string): void {
    codesByStatus[status] = [...new Set([code, ...(codesByStatus[status] ?? [])])];
  }
  if (route.params ?? route.query ?? route.body) addCode(400, 'invalid_request');
  if (!route.isPublic) addCode(401, 'unauthorized');
  if (route.requiredRole) addCode(403, 'moderator_required');
  if (route.body) addCode(413, 'payload_too_large');
  addCode(500, 'internal_error');
  return codesByStatus;
}

function createProblemSchema(routes: Route[]): z.ZodType {
  const routeCodes = routes.flatMap((route) => Object.values(collectErrorCodes(route)).flat());
  const codes = [...new Set([...routeCodes, 'route_not_found'])].sort();
  return z
    .object({ title: z.string(), status: z.int(), code: z.enum(codes).meta({ id: 'ProblemCode' }), detail: z.string() })
    .meta({ id: 'Problem', description: 'RFC 9457 problem details' });
}

function describeContent(schema: z.ZodType): ZodContentObject {
  if (schema === uploadSchema || schema === downloadSchema) {
    return { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } };
  }
  return { 'application/json': { schema } };
}

function describeRoute(route: Route, problemSchema: z.ZodType): RouteConfig {
  const responses: RouteConfig['responses'] = {
    [getSuccessStatus(route)]: { description: 'Success', content: route.response && describeContent(route.response) },
  };
  for (const [status, codes] of Object.entries(collectErrorCodes(route))) {
    responses[status] = {
      description: codes.join(', '),
      content: { 'application/problem+json': { schema: problemSchema } },
    };
  }
  return {
    method: route.method,
    path: route.path,
    summary: route.summary,
    security: route.isPublic ? [] : [{ session: [] }],
    request: {
      params: route.params,
      query: route.query,
      body: route.body && { required: true, content: describeContent(route.body) },
    },
    responses,
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  const problemSchema = createProblemSchema(routes);
  for (const route of routes) {
    registry.registerPath(describeRoute(route, problemSchema));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Bowlwise API', version: SERVER_VERSION },
  });
}
