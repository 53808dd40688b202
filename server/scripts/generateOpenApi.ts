import { writeFile } from 'node:fs/promises';
import { routes } from '../src/app.js';
import { createOpenApiDocument } from './openApiDocument.js';

const document = createOpenApiDocument(routes);
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
