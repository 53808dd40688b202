import { pino, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './database/errors.js';

/** Copies only the listed fields, because others hold users' data: PostgreSQL's `detail` quotes the failing row. */
function serializeError(thrownValue: unknown): object {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  const { name, message, code, stack, cause }: NodeJS.ErrnoException = error;
  return { type: name, message, code, stack, cause: cause === undefined ? undefined : serializeError(cause) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
