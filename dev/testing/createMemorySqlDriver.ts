import initializeSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import {
  createDatabase,
  type Database,
  type SqlConnection,
  type SqlDriver,
  type SqlValue,
} from '@/services/database/Database';
import { migrateDatabase } from '@/services/database/migrations';

function createConnection(database: SqlJsDatabase): SqlConnection {
  let isOpen = true;

  function getOpenDatabase(): SqlJsDatabase {
    if (!isOpen) throw new Error('The SQLite connection is closed');
    return database;
  }

  function selectRows<Row>(sql: string, parameters: SqlValue[]): Row[] {
    const statement = getOpenDatabase().prepare(sql, parameters);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    statement.free();
    return rows;
  }

  return {
    async execAsync(sql) {
      getOpenDatabase().exec(sql);
    },
    runAsync: async (sql, parameters) => ({ changes: getOpenDatabase().run(sql, parameters).getRowsModified() }),
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) => selectRows<Row>(sql, parameters)[0] ?? null,
    async closeAsync() {
      isOpen = false;
    },
  };
}

/** Real SQLite in memory. A database keeps its rows across close and open, as a file does. */
export function createMemorySqlDriver(): SqlDriver {
  const databases = new Map<string, SqlJsDatabase>();
  return {
    async openDatabaseAsync(fileName) {
      const sqlJs = await initializeSqlJs();
      const database = databases.get(fileName) ?? new sqlJs.Database();
      databases.set(fileName, database);
      return createConnection(database);
    },
    async deleteDatabaseAsync(fileName) {
      databases.delete(fileName);
    },
  };
}

export async function createTestDatabase(getCurrentTime?: () => number): Promise<Database> {
  const database = createDatabase(await createMemorySqlDriver().openDatabaseAsync('test.db'), getCurrentTime);
  await migrateDatabase(database);
  return database;
}
