import { loadDatabaseUrl } from '../config.js';
import { closeDatabase, createDatabase, type Database } from '../database/client.js';
import { migrateDatabase } from '../database/migrate.js';

const POOL_SIZE = 1;

/** Opens and migrates the database at DATABASE_URL for the duration of `operation`. */
export async function runWithDatabase<Result>(operation: (database: Database) => Promise<Result>): Promise<Result> {
  const database = createDatabase(loadDatabaseUrl(process.env), POOL_SIZE);
  try {
    await migrateDatabase(database);
    return await operation(database);
  } finally {
    await closeDatabase(database);
  }
}
