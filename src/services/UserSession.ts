import type { AxiosInstance } from 'axios';

import { createSessionHttpClient } from './api/httpClient';
import type { AppServices } from './AppServices';
import { createDatabase, type Database } from './database/Database';
import { migrateDatabase } from './database/migrations';
import type { FileStorage } from './files/FileStorage';

/** The resources of one signed-in user. */
export interface UserSession {
  userId: string;
  database: Database;
  files: FileStorage;
  http: AxiosInstance;
  /** Aborts when the session closes. Background work must stop on it. */
  signal: AbortSignal;
  close(): Promise<void>;
}

/** The part of a session that background work uses. */
export type SessionResources = Pick<UserSession, 'database' | 'files' | 'http' | 'signal'>;

function getDatabaseFileName(userId: string): string {
  return `${userId}.db`;
}

export async function openUserSession(
  services: Pick<AppServices, 'httpOptions' | 'sqlDriver' | 'openFileStorage'>,
  { userId, token, onUnauthorized }: { userId: string; token: string; onUnauthorized: () => void },
): Promise<UserSession> {
  const database = createDatabase(await services.sqlDriver.openDatabaseAsync(getDatabaseFileName(userId)));
  try {
    await migrateDatabase(database);
  } catch (error) {
    // expo-sqlite counts references to a connection, and refuses to delete a database while one remains.
    await database.close();
    throw error;
  }
  const abortController = new AbortController();
  const { signal } = abortController;
  return {
    userId,
    database,
    signal,
    files: services.openFileStorage(userId),
    http: createSessionHttpClient(services.httpOptions, { token, signal, onUnauthorized }),
    async close() {
      abortController.abort();
      await database.close();
    },
  };
}

/** Deletes the database and the files of a user whose session is closed. */
export async function deleteUserData(services: AppServices, userId: string): Promise<void> {
  await services.sqlDriver.deleteDatabaseAsync(getDatabaseFileName(userId));
  await services.openFileStorage(userId).deleteAllFiles();
}
