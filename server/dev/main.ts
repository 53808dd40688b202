import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { loadConfig, loadDatabaseUrl } from '../src/config.js';
import { createDependencies } from '../src/createDependencies.js';
import { migrateDatabase } from '../src/database/migrate.js';
import type { AppDependencies } from '../src/dependencies.js';
import { runProgram } from '../src/runProgram.js';
import { runServer } from '../src/server.js';
import { consoleMailer } from './consoleMailer.js';
import { createDatabaseIfMissing } from './databaseAdministration.js';
import { fakeLanguageModel } from './fakeLanguageModel.js';
import { fakeStoreVerifier } from './fakeStoreVerifier.js';
import { seedProducts } from './seedProducts.js';
import { seedUsers, TEST_USERS } from './seedUsers.js';

await runProgram(async () => {
  const config = loadConfig({
    LOG_LEVEL: 'warn',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'dev@bowlwise.test',
    ...process.env,
    DATABASE_URL: loadDatabaseUrl(process.env),
  });
  const productionDependencies = createDependencies(config);
  const dependencies: AppDependencies = {
    ...productionDependencies,
    mailer: consoleMailer,
    storeVerifier: fakeStoreVerifier,
    languageModel: productionDependencies.languageModel ?? fakeLanguageModel,
  };

  await createDatabaseIfMissing(config.DATABASE_URL);
  await migrateDatabase(dependencies.database);
  await seedProducts(dependencies.database);
  await seedUsers(dependencies.database);

  // The browser preview is served from another origin.
  const app = express().use(cors({ exposedHeaders: 'Retry-After' }), createApp(dependencies));
  await runServer(app, dependencies, (port) => {
    console.log(`Bowlwise server listening on http://localhost:${port}`);
    console.log(`Test logins: ${TEST_USERS.map(({ email }) => email).join(', ')}. Sign-in codes are printed here.`);
  });
});
