import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databaseAdministration.js';
import { closeDatabase, createDatabase } from '../../src/database/client.js';
import { migrateDatabase } from '../../src/database/migrate.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one template database per run. Each test file works on its own copy. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  const database = createDatabase(templateDatabaseUrl, 1);
  await migrateDatabase(database);
  await closeDatabase(database);
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
  return () => dropDatabase(templateDatabaseUrl);
}
