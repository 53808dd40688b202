import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/client.js';

export interface Clock {
  now: () => Date;
}

export interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  clock: Clock;
}
