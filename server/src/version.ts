import { createRequire } from 'node:module';

const packageManifest = createRequire(import.meta.url)('../package.json') as { version: string };

export const SERVER_VERSION = packageManifest.version;
