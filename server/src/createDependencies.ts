import type { Config } from './config.js';
import { createDatabase } from './database/client.js';
import type { AppDependencies } from './dependencies.js';
import { createLogger } from './logger.js';
import { createLanguageModel } from './modules/ai/languageModel.js';
import { createSmtpMailer } from './modules/auth/mailer.js';
import { createOpenDataClient } from './modules/openData/client.js';
import { createStoreVerifier } from './modules/subscriptions/createStoreVerifier.js';

/** Returns the production dependencies. None of them connects before its first use. */
export function createDependencies(config: Config): AppDependencies {
  return {
    config,
    database: createDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
    logger: createLogger(config.LOG_LEVEL),
    clock: { now: () => new Date() },
    mailer: createSmtpMailer(config),
    openDataClient: createOpenDataClient(config),
    storeVerifier: createStoreVerifier(config),
    languageModel: createLanguageModel(config),
  };
}
