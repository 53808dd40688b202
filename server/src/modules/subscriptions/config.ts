import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    // Google's key file and single-line environment variables escape the line breaks.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('Expected a PEM-encoded private key');
    return z.NEVER;
  }
}

const privateKeySchema = z.string().transform(parsePrivateKey);

/** The stores' environment variables. A store without credentials is disabled. */
export const storeConfigSchema = z.object({
  APP_STORE_ISSUER_ID: z.string().optional(),
  APP_STORE_KEY_ID: z.string().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySchema
    .refine((key) => key.asymmetricKeyType === 'ec', 'Expected an EC key')
    .optional(),
  APP_STORE_API_URL: z.url().default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_API_URL: z.url().default('https://api.storekit-sandbox.apple.com'),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema
    .refine((key) => key.asymmetricKeyType === 'rsa', 'Expected an RSA key')
    .optional(),
  GOOGLE_PLAY_API_URL: z.url().default('https://androidpublisher.googleapis.com'),
  GOOGLE_PLAY_TOKEN_URL: z.url().default('https://oauth2.googleapis.com/token'),
  // A user's request waits for the store, so the default is short.
  STORE_TIMEOUT_MS: z.coerce.number().int().positive().default(4000),
});

export type StoreConfig = z.infer<typeof storeConfigSchema>;
