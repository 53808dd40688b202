import { generateKeyPairSync } from 'node:crypto';
import { expect, it } from 'vitest';
import { storeConfigSchema } from '../../src/modules/subscriptions/config.js';
import { createStoreVerifier } from '../../src/modules/subscriptions/createStoreVerifier.js';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const EC_KEY_PEM = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();

it('accepts a private key with escaped line breaks', () => {
  const config = storeConfigSchema.parse({ APP_STORE_PRIVATE_KEY: EC_KEY_PEM.replaceAll('\n', '\\n') });

  expect(config.APP_STORE_PRIVATE_KEY?.equals(privateKey)).toBe(true);
});

it.each([
  ['APP_STORE_PRIVATE_KEY', 'Expected a PEM-encoded private key', './AuthKey.p8'],
  ['GOOGLE_PLAY_PRIVATE_KEY', 'Expected an RSA key', EC_KEY_PEM],
])('refuses an invalid %s with "%s"', (variableName, expectedMessage, value) => {
  const { error } = storeConfigSchema.safeParse({ [variableName]: value });

  expect(error?.issues).toMatchObject([{ path: [variableName], message: expectedMessage }]);
});

it('names the missing variables of a partly configured store', () => {
  const config = storeConfigSchema.parse({ APP_STORE_KEY_ID: 'key-1' });

  expect(() => createStoreVerifier(config)).toThrow('APP_STORE_ISSUER_ID, APP_STORE_PRIVATE_KEY');
});
