import { describe, expect, it } from 'vitest';
import { closeDatabase, createDatabase } from '../../src/database/client.js';
import { createTestApp } from '../support/app.js';
import { createAnonymousClient, createSignedInClient } from '../support/clients.js';
import { databaseUrl } from '../support/database.js';

async function createClosedDatabase() {
  const database = createDatabase(databaseUrl, 1);
  await closeDatabase(database);
  return database;
}

describe('GET /health', () => {
  it('returns 200 without a session', async () => {
    const client = await createAnonymousClient();

    expect((await client.get('/health').expect(200)).body).toEqual({ status: 'ok' });
  });

  it('returns 503 when the database is unavailable', async () => {
    const client = await createAnonymousClient(createTestApp({ database: await createClosedDatabase() }));

    expect((await client.get('/health')).body).toMatchObject({ status: 503, code: 'database_unavailable' });
  });
});

describe('errors', () => {
  it('are RFC 9457 problem details', async () => {
    const client = await createAnonymousClient();

    const response = await client.get('/unknown').expect(404);

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toEqual({
      title: 'Not Found',
      status: 404,
      code: 'route_not_found',
      detail: 'No route matches GET /unknown',
    });
  });

  it.each([
    { name: 'malformed JSON', body: '{"email":', expected: { status: 400, code: 'invalid_request' } },
    { name: 'a missing body', body: undefined, expected: { status: 400, code: 'invalid_request' } },
    {
      name: 'a body over 2 MB',
      body: JSON.stringify({ email: 'a'.repeat(2 * 1024 * 1024) }),
      expected: { status: 413, code: 'payload_too_large' },
    },
  ])('have code $expected.code for $name', async ({ body, expected }) => {
    const client = await createAnonymousClient();

    expect((await client.post('/auth/code').type('json').send(body)).body).toMatchObject(expected);
  });

  it('forbid HTTP caching', async () => {
    const client = await createSignedInClient();

    const response = await client.get('/products/96385074').expect(404);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('have status 400 for malformed percent-encoding', async () => {
    const client = await createSignedInClient();

    expect((await client.get('/products/%E0%A4')).status).toBe(400);
  });

  it('do not reveal the cause of a 500', async () => {
    const client = await createSignedInClient({ app: createTestApp({ database: await createClosedDatabase() }) });

    const response = await client.get('/me');

    expect(response.body).toMatchObject({
      status: 500,
      code: 'internal_error',
      detail: 'The request failed with an unexpected error',
    });
  });
});
