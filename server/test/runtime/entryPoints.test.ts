import type { Response } from 'express';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { dropDatabase } from '../../dev/databaseAdministration.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createUser } from '../support/clients.js';
import { database, databaseUrl } from '../support/database.js';
import { startHttpServer } from '../support/httpServer.js';
import { startEntryPoint } from '../support/processes.js';
import { createUniqueBarcode } from '../support/products.js';

const MAIL_ENVIRONMENT = { SMTP_URL: 'smtp://mail.invalid', MAIL_FROM: 'hello@bowlwise.test' };

function getMissingDatabaseUrl() {
  const url = new URL(databaseUrl);
  url.pathname += '_missing';
  return url.href;
}

describe('the production entry', () => {
  it('exits with 1 and names a missing variable', async () => {
    const { result } = startEntryPoint('src/main.ts', { ...MAIL_ENVIRONMENT, SMTP_URL: '' });

    expect(await result).toMatchObject({ exitCode: 1, output: expect.stringContaining('SMTP_URL') });
  });

  it('exits with one line that names DATABASE_URL when it cannot open the database', async () => {
    const { result } = startEntryPoint('src/main.ts', { ...MAIL_ENVIRONMENT, DATABASE_URL: getMissingDatabaseUrl() });

    expect(await result).toMatchObject({ exitCode: 1, output: expect.stringMatching(/^.*DATABASE_URL.*\n$/) });
  });

  it('finishes a request in flight after SIGTERM, then exits with 0', async () => {
    const pendingResponses: Response[] = [];
    const provider = await startHttpServer((_request, response) => pendingResponses.push(response));
    const server = startEntryPoint('src/main.ts', {
      ...MAIL_ENVIRONMENT,
      OPEN_DATA_BASE_URL: provider.url,
      LOG_LEVEL: 'info',
    });
    const port = await server.waitForOutput(/"port":(\d+)/);
    const token = await createSession(database, (await createUser()).id, new Date());
    const lookup = fetch(`http://127.0.0.1:${port}/products/${createUniqueBarcode()}`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    const providerResponse = await vi.waitUntil(() => pendingResponses[0], 10_000);

    server.child.kill('SIGTERM');
    await server.waitForOutput(/(Shutting down)/);
    providerResponse.status(404).json({ result: { id: 'product_not_found' } });

    expect(await (await lookup).json()).toMatchObject({ code: 'product_not_found' });
    expect((await server.result).exitCode).toBe(0);
  });
});

describe('the dev entry', () => {
  it('serves a sample product to a test login from a database that it created', async () => {
    const DATABASE_URL = getMissingDatabaseUrl();
    onTestFinished(() => dropDatabase(DATABASE_URL));
    const provider = await startHttpServer((_request, response) => response.sendStatus(503));
    const server = startEntryPoint('dev/main.ts', { DATABASE_URL, OPEN_DATA_BASE_URL: provider.url });
    const client = supertest(await server.waitForOutput(/listening on (\S+)/));
    await client.post('/auth/code').send({ email: 'pro@bowlwise.test' });
    const code = await server.waitForOutput(/^Sign-in code for pro@bowlwise\.test: (\d{6})$/m);
    const { token } = (await client.post('/auth/verify').send({ email: 'pro@bowlwise.test', code })).body;

    const response = await client.get('/products/2000000000015').auth(token, { type: 'bearer' });

    expect(response.body.name).toBe('Tender Bites Adult');
  });

  it('exits with one line that names DATABASE_URL when no PostgreSQL answers there', async () => {
    const httpServer = await startHttpServer(() => {});

    const { result } = startEntryPoint('dev/main.ts', { DATABASE_URL: httpServer.url.replace('http', 'postgres') });

    expect(await result).toMatchObject({ exitCode: 1, output: expect.stringMatching(/^.*DATABASE_URL.*\n$/) });
  });
});
