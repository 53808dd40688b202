export type SqlValue = string | number | null;

/** A SQL list whose one parameter is a JSON array, so that a statement serves any number of values. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export interface SqlReader {
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
}

interface SqlWriter extends SqlReader {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
}

/** The methods of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection extends SqlWriter {
  closeAsync(): Promise<void>;
}

export interface SqlDriver {
  openDatabaseAsync(fileName: string): Promise<SqlConnection>;
  deleteDatabaseAsync(fileName: string): Promise<void>;
}

export interface Transaction extends SqlWriter {
  /** Epoch milliseconds at the start of the transaction. */
  startTime: number;
}

export interface Database extends SqlReader {
  /** `operation` must query through its `transaction` argument: a query on the database would wait for it forever. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Serializes all access, because a transaction includes every other query that runs on its connection. */
export function createDatabase(connection: SqlConnection, getCurrentTime: () => number = () => Date.now()): Database {
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  async function runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await operation({
        startTime: getCurrentTime(),
        execAsync: (sql) => connection.execAsync(sql),
        runAsync: (sql, parameters) => connection.runAsync(sql, parameters),
        getAllAsync: (sql, parameters) => connection.getAllAsync(sql, parameters),
        getFirstAsync: (sql, parameters) => connection.getFirstAsync(sql, parameters),
      });
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and the error of ROLLBACK would hide the cause.
      await connection.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    getAllAsync: (sql, parameters) => enqueueTask(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => enqueueTask(() => connection.getFirstAsync(sql, parameters)),
    runTransaction: (operation) => enqueueTask(() => runTransaction(operation)),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
