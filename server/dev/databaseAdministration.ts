import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/bowlwise';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

/** Runs `statement` in the maintenance database of the cluster that `databaseUrl` points to. */
async function runMaintenanceStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createEmptyDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceStatement(
    databaseUrl,
    `create database ${getDatabaseIdentifier(databaseUrl)} template template0 encoding 'UTF8'`,
  );
}

/** Creates a database with a random name in the cluster of DATABASE_URL, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(DEV_DATABASE_URL, `bowlwise_test_${randomBytes(6).toString('hex')}`);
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
