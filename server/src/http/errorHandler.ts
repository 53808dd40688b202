import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { HttpError } from './HttpError.js';

/** What Express and its body parsers throw for a malformed request. */
const clientErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError) {
    const code = clientError.status === 413 ? 'payload_too_large' : 'invalid_request';
    return new HttpError(clientError.status, code, clientError.message);
  }
  return new HttpError(500, 'internal_error', 'The request failed with an unexpected error');
}

/** Sends every error as RFC 9457 problem details. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, options } = convertToHttpError(error);
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (options.retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(options.retryAfterSeconds));
    }
    if (status === 401) {
      response.set('WWW-Authenticate', 'Bearer');
    }
    response
      .status(status)
      .type('application/problem+json')
      .json({ title: STATUS_CODES[status], status, code, detail: message });
  };
}
