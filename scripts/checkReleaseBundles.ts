import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 9_000_000;

function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJsonFile<{ fileMetadata: Record<string, { bundle: string }> }>(
  path.join(OUTPUT_DIRECTORY, 'metadata.json'),
);

for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  const { sources } = readJsonFile<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx, so its paths cannot be checked`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);

  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle has ${byteCount} bytes, more than MAX_BUNDLE_BYTES (${MAX_BUNDLE_BYTES})`);
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, no module from dev/`);
}
