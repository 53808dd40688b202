import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const databaseConfigSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
});

const configSchema = z.object({
  ...databaseConfigSchema.shape,
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  OPEN_DATA_BASE_URL: httpUrlSchema.default('https://world.openpetfoodfacts.org'),
  AI_BASE_URL: httpUrlSchema.optional(),
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each invalid variable. An empty variable counts as unset. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ''));
  const result = configSchema.safeParse(variables);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
