import { sql } from 'drizzle-orm';
import { afterAll, inject, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdministration.js';
import { closeDatabase, createDatabase } from '../../src/database/client.js';
import { TEST_TIMEOUT_MS } from './timeouts.js';

const POOL_SIZE = 6;

export const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));

/** A migrated database that belongs to the importing test file. */
export const database = createDatabase(databaseUrl, POOL_SIZE);

afterAll(async () => {
  await closeDatabase(database);
  await dropDatabase(databaseUrl);
});

/** Resolves when a query on this file's database waits for a lock. */
export async function waitForBlockedQuery() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await database.execute(query)).rows.length > 0, TEST_TIMEOUT_MS);
}
