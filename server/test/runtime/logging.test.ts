import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { HttpError } from '../../src/http/HttpError.js';
import { createRecordingLogger, createTestApp } from '../support/app.js';
import { createAnonymousClient } from '../support/clients.js';
import { database } from '../support/database.js';

describe('the log', () => {
  it('has one line per request', async () => {
    const { lines, logger } = createRecordingLogger();
    const client = await createAnonymousClient(createTestApp({ logger }));

    await client.get('/health');

    expect(lines.map((line) => JSON.parse(line))).toMatchObject([{ method: 'GET', path: '/health', status: 200 }]);
  });

  it('holds no request headers or bodies', async () => {
    const { lines, logger } = createRecordingLogger();
    const client = await createAnonymousClient(createTestApp({ logger }));

    await client
      .post('/auth/verify')
      .auth('secret-token', { type: 'bearer' })
      .send({ email: 'secret@bowlwise.test', code: 'secret' });

    expect(lines).toEqual([expect.not.stringContaining('secret')]);
  });

  it.each([
    ['a failed query', (error: unknown) => error],
    ['a failed query as a cause', (cause: unknown) => new HttpError(503, 'database_unavailable', 'Failed', { cause })],
  ])('holds the message of %s without its values', async (_name, wrapError) => {
    const { lines, logger } = createRecordingLogger();
    const error = await database
      .execute(sql`insert into users (email) values (${'secret@bowlwise.test'})`)
      .catch(wrapError);

    logger.error({ err: error }, 'Request failed');

    expect(lines[0]).toContain('display_name');
    expect(lines[0]).not.toContain('secret@');
  });
});
