import { fakeStoreVerifier } from '../../dev/fakeStoreVerifier.js';
import { createApp } from '../../src/app.js';
import { loadConfig } from '../../src/config.js';
import type { AppDependencies } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { database } from './database.js';
import { TEST_ENVIRONMENT } from './environment.js';

/** Returns a clock whose time changes only through `advance`. */
export function createTestClock() {
  let timeMs = Date.now();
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
  return loadConfig({ ...TEST_ENVIRONMENT, ...environment });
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
