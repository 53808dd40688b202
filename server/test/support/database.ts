import { afterAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdministration.js';
import { closeDatabase, createDatabase } from '../../src/database/client.js';

const POOL_SIZE = 6;

export const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));

/** A migrated database that belongs to the importing test file. */
export const database = createDatabase(databaseUrl, POOL_SIZE);

afterAll(async () => {
  await closeDatabase(database);
  await dropDatabase(databaseUrl);
});
