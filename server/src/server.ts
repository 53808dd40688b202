import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { deleteExpiredRows } from './cleanup.js';
import { closeDatabase } from './database/client.js';
import type { AppDependencies } from './dependencies.js';
import { HOUR_MS } from './durations.js';

/** Longer than the slowest request, an AI call. */
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function closeServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle now. A busy one would stay alive after its response.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(timeout);
}

/** Serves until SIGINT or SIGTERM, then finishes the requests in flight and closes the database. */
export async function runServer(
  app: RequestListener,
  { config, database, logger, clock }: AppDependencies,
  onListening: (port: number) => void,
): Promise<void> {
  // The first run is at startup, because an instance may be replaced before the interval elapses.
  await deleteExpiredRows(database, clock.now());
  const cleanupTimer = setInterval(() => {
    deleteExpiredRows(database, clock.now()).catch((error: unknown) => logger.error({ err: error }, 'Cleanup failed'));
  }, HOUR_MS);

  const shutdownSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = createServer(app).listen(config.PORT);
  await once(server, 'listening');
  onListening((server.address() as AddressInfo).port);

  logger.info({ signal: await shutdownSignal }, 'Shutting down');
  clearInterval(cleanupTimer);
  await closeServer(server);
  await closeDatabase(database);
}
