import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';
import { unwrapQueryError } from './database/errors.js';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializeError = (error: unknown): unknown => stdSerializers.err(unwrapQueryError(error) as Error);
  return pino({ level, serializers: { err: serializeError } }, destination);
}
