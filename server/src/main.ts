import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { createDependencies } from './createDependencies.js';
import { migrateDatabase } from './database/migrate.js';
import { runProgram } from './runProgram.js';
import { runServer } from './server.js';

await runProgram(async () => {
  const dependencies = createDependencies(loadConfig(process.env));
  await migrateDatabase(dependencies.database);
  await runServer(createApp(dependencies), dependencies, (port) => dependencies.logger.info({ port }, 'Listening'));
});
