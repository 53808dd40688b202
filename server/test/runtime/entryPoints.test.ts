import { eq, sql } from 'drizzle-orm';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { dropDatabase } from '../../dev/databaseAdministration.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { sessions } from '../../src/modules/auth/tables.js';
import { createUser } from '../support/clients.js';
import { database, databaseUrl, waitForBlockedQuery } from '../support/database.js';
import { startHttpServer } from '../support/httpServer.js';
import { startEntryPoint } from '../support/processes.js';

async function startProductionServer() {
  const server = startEntryPoint('src/main.ts', { LOG_LEVEL: 'info' });
  return { ...server, url: `http://127.0.0.1:${await server.waitForOutput(/"port":(\d+)/)}` };
}

function getMissingDatabaseUrl() {
  const url = new URL(databaseUrl);
  url.pathname += '_missing';
  return url.href;
}

describe('the production entry', () => {
  it('exits with 1 and names a missing variable', async () => {
    const { result } = startEntryPoint('src/main.ts', { SMTP_URL: '' });

    expect(await result).toMatchObject({ exitCode: 1, output: expect.stringContaining('SMTP_URL') });
  });

  it('exits with one line that names DATABASE_URL when it cannot open the database', async () => {
    const { result } = startEntryPoint('src/main.ts', { DATABASE_URL: getMissingDatabaseUrl() });

    expect(await result).toMatchObject({ exitCode: 1, output: expect.stringMatching(/^.*DATABASE_URL.*\n$/) });
  });

  it('finishes a request in flight after SIGTERM, then exits with 0', async () => {
    const server = await startProductionServer();
    const token = await createSession(database, (await createUser()).id, new Date());

    const { request } = await database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table ${sessions}`);
      const request = fetch(`${server.url}/me`, { headers: { Authorization: `Bearer ${token}` } });
      await waitForBlockedQuery();
      server.child.kill('SIGTERM');
      await server.waitForOutput(/(Shutting down)/);
      return { request };
    });

    expect((await request).status).toBe(200);
    expect((await server.result).exitCode).toBe(0);
  });

  it('deletes expired rows at startup', async () => {
    const user = await createUser();
    await createSession(database, user.id, new Date(0));

    await startProductionServer();

    expect(await database.$count(sessions, eq(sessions.userId, user.id))).toBe(0);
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

  it('exits with one line that names DATABASE_URL when the server at that address is not PostgreSQL', async () => {
    const httpServer = await startHttpServer(() => {});

    const { result } = startEntryPoint('dev/main.ts', { DATABASE_URL: httpServer.url.replace('http', 'postgres') });

    expect(await result).toMatchObject({ exitCode: 1, output: expect.stringMatching(/^.*DATABASE_URL.*\n$/) });
  });
});
