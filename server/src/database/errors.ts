import { DrizzleQueryError } from 'drizzle-orm';

/** Returns the driver's error. Drizzle's wrapper lists the query's parameters, which hold users' data. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns a one-line error that names DATABASE_URL without its password. */
export function createConnectionError(cause: unknown): Error {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(`Cannot open the PostgreSQL database at DATABASE_URL: ${message || code}`, { cause });
}
