import type { Database } from './Database';
import { CREATE_CATALOGUE_TABLES } from './schema/catalogueTables';
import { CREATE_PRODUCT_TABLES } from './schema/productTables';
import { CREATE_RECORD_TABLES } from './schema/recordTables';
import { CREATE_SUBMISSION_TABLES } from './schema/submissionTables';
import { CREATE_SYNC_TABLES } from './schema/syncTables';

/** Entry N upgrades `user_version` N to N + 1. Append only: a released migration never changes. */
const MIGRATIONS: string[] = [
  CREATE_RECORD_TABLES +
    CREATE_SYNC_TABLES +
    CREATE_PRODUCT_TABLES +
    CREATE_CATALOGUE_TABLES +
    CREATE_SUBMISSION_TABLES,
];

export async function migrateDatabase(database: Database, migrations: string[] = MIGRATIONS): Promise<void> {
  await database.runTransaction(async (transaction) => {
    const row = await transaction.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    const version = row?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Error(`Database user_version ${version} is newer than the supported version ${migrations.length}`);
    }
    for (const migration of migrations.slice(version)) {
      await transaction.execAsync(migration);
    }
    await transaction.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
