import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { loadDatabaseUrl } from '../src/config.js';
import { CONNECTION_TIMEOUT_MS } from '../src/database/client.js';
import { createConnectionError } from '../src/database/errors.js';

const MISSING_DATABASE_ERROR_CODE = '3D000';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function createClient(databaseUrl: string): pg.Client {
  return new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
}

/** Runs `statement` in the maintenance database of the cluster that `databaseUrl` points to. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = createClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    throw createConnectionError(cause);
  } finally {
    await client.end();
  }
}

async function createEmptyDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `create database ${getDatabaseIdentifier(databaseUrl)} template template0 encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = createClient(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== MISSING_DATABASE_ERROR_CODE) {
      throw createConnectionError(error);
    }
    await createEmptyDatabase(databaseUrl);
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name in the cluster of DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    loadDatabaseUrl(process.env),
    `bowlwise_test_${randomBytes(6).toString('hex')}`,
  );
  if (templateUrl) {
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${getDatabaseIdentifier(databaseUrl)} template ${getDatabaseIdentifier(templateUrl)}`,
    );
  } else {
    await createEmptyDatabase(databaseUrl);
  }
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(databaseUrl, `drop database ${getDatabaseIdentifier(databaseUrl)} with (force)`);
}
