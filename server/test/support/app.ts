import { fakeStoreVerifier } from '../../dev/fakeStoreVerifier.js';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import type { AppDependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { database, databaseUrl } from './database.js';

/** A clock that stands still until the test advances it. */
export function createTestClock(startTime = new Date()) {
  let timeMs = startTime.getTime();
  return {
    now: () => new Date(timeMs),
    advance: (durationMs: number) => {
      timeMs += durationMs;
    },
  };
}

export function createRecordingLogger() {
  const lines: string[] = [];
  return { lines, logger: createLogger('debug', { write: (line) => lines.push(line) }) };
}

export function createTestConfig(environment: NodeJS.ProcessEnv = {}) {
  return loadConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'hello@bowlwise.test',
    ...environment,
  });
}

export function createTestDependencies(overrides: Partial<AppDependencies> = {}): AppDependencies {
  return {
    config: createTestConfig(),
    database,
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    clock: { now: () => new Date() },
    mailer: { sendSignInCode: () => Promise.resolve() },
    openDataClient: { fetchProduct: () => Promise.resolve(undefined) },
    storeVerifier: fakeStoreVerifier,
    languageModel: undefined,
    ...overrides,
  };
}

export function createTestApp(overrides: Partial<AppDependencies> = {}) {
  return createApp(createTestDependencies(overrides));
}
