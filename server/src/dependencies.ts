import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/client.js';
import type { LanguageModel } from './modules/ai/languageModel.js';
import type { Mailer } from './modules/auth/mailer.js';
import type { OpenDataClient } from './modules/openData/client.js';
import type { StoreVerifier } from './modules/subscriptions/storeVerifier.js';

export interface Clock {
  now: () => Date;
}

export interface AppDependencies {
  config: Config;
  database: Database;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  openDataClient: OpenDataClient;
  storeVerifier: StoreVerifier;
  /** Undefined when AI help is not configured. */
  languageModel: LanguageModel | undefined;
}
