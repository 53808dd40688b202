import { z } from 'zod';
import { storeConfigSchema } from './modules/subscriptions/config.js';

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/bowlwise';
const TRAILING_SLASH_PATTERN = /\/$/;

const baseUrlSchema = z.url({ protocol: /^https?$/ }).overwrite((url) => url.replace(TRAILING_SLASH_PATTERN, ''));

const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

const configSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    ...storeConfigSchema.shape,
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.email(),
    OPEN_DATA_BASE_URL: baseUrlSchema.default('https://world.openpetfoodfacts.org'),
    AI_BASE_URL: baseUrlSchema.optional(),
    AI_MODEL: z.string().optional(),
    AI_API_KEY: z.string().optional(),
  })
  .refine((config) => !config.AI_BASE_URL || config.AI_MODEL, {
    path: ['AI_MODEL'],
    error: 'Required with AI_BASE_URL',
  });

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
function parseEnvironment<Result>(schema: z.ZodType<Result>, environment: NodeJS.ProcessEnv): Result {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')));
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}

/** For commands and development, where DATABASE_URL defaults to the local database. The server requires it. */
export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  const schema = z.object({ DATABASE_URL: databaseUrlSchema.default(LOCAL_DATABASE_URL) });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
