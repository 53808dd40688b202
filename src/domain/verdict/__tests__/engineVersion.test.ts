import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ENGINE_VERSION } from '..';

const DOMAIN_DIRECTORY = path.join(__dirname, '../..');
const ENGINE_FILE_PATTERN = /^(allergens|ingredients|verdict|vocabulary)\/(?!.*(__tests__|engineVersion)).*\.ts$/;

function hashEngineSource() {
  const filePaths = readdirSync(DOMAIN_DIRECTORY, { recursive: true })
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => ENGINE_FILE_PATTERN.test(filePath))
    .sort();
  const source = filePaths.map((filePath) => readFileSync(path.join(DOMAIN_DIRECTORY, filePath), 'utf8')).join('');
  return createHash('sha256').update(source.replaceAll('\r\n', '\n')).digest('hex').slice(0, 12);
}

// After a change to the engine, copy the expected value into engineVersion.ts. Phones then recompute stored summaries.
it('sets ENGINE_VERSION to the hash of the rules and the vocabulary', () => {
  expect(ENGINE_VERSION).toBe(hashEngineSource());
});
