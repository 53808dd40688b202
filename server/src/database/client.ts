import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** The parameter type of a query that runs both inside and outside a transaction. */
export type Queryable = Database | Transaction;

export const CONNECTION_TIMEOUT_MS = 10_000;

export function createDatabase(databaseUrl: string, poolSize: number): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection emits 'error', which ends the process unless it has a listener. The pool replaces the
  // connection, and a query that was using it rejects with the same error, so the listeners have nothing to do.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}
