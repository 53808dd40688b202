import { describe, expect, it } from 'vitest';
import { closeDatabase, createDatabase } from '../src/database/client.js';
import { createTestApp } from './support/app.js';
import { createAnonymousClient } from './support/clients.js';
import { databaseUrl } from './support/database.js';

describe('GET /health', () => {
  it('returns 200 without a session', async () => {
    const client = await createAnonymousClient();

    const response = await client.get('/health');

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ status: 'ok' });
  });

  it('returns 503 when the database is unavailable', async () => {
    const closedDatabase = createDatabase(databaseUrl, 1);
    await closeDatabase(closedDatabase);
    const client = await createAnonymousClient(createTestApp({ database: closedDatabase }));

    const response = await client.get('/health');

    expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  });
});
