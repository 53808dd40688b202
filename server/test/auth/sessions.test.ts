import { describe, expect, it } from 'vitest';
import { routes } from '../../src/app.js';
import { DAY_MS } from '../../src/durations.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createTestApp, createTestClock } from '../support/app.js';
import { createAnonymousClient, createSignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';

describe('sessions', () => {
  it('are required by every route except sign-in and health', () => {
    const publicPaths = routes.filter((route) => route.isPublic).map((route) => route.path);

    expect(publicPaths).toEqual(['/health', '/auth/code', '/auth/verify']);
  });

  it.each(routes.filter((route) => !route.isPublic))(
    '$method $path returns 401 without a token',
    async ({ method, path }) => {
      const client = await createAnonymousClient();

      const response = await client[method](path);

      expect(response.body).toMatchObject({ status: 401, code: 'unauthorized' });
    },
  );

  it.each(['Bearer unknown-token', 'Bearer', 'Basic c2FtOnNhbQ=='])('refuse the header %j', async (authorization) => {
    const client = await createAnonymousClient();

    const response = await client.get('/me').set({ authorization });

    expect(response.status).toBe(401);
  });

  it('expire after a year without use', async () => {
    const clock = createTestClock();
    const client = await createSignedInClient({ app: createTestApp({ clock }) });
    clock.advance(366 * DAY_MS);

    expect((await client.get('/me')).status).toBe(401);
  });

  it('are renewed by use', async () => {
    const clock = createTestClock();
    const client = await createSignedInClient({ app: createTestApp({ clock }) });
    clock.advance(300 * DAY_MS);
    await client.get('/me');
    clock.advance(300 * DAY_MS);

    expect((await client.get('/me')).status).toBe(200);
  });
});

describe('POST /auth/sign-out', () => {
  it('ends the session', async () => {
    const client = await createSignedInClient();

    await client.post('/auth/sign-out').expect(204);

    expect((await client.get('/me')).status).toBe(401);
  });

  it("keeps the user's other sessions", async () => {
    const client = await createSignedInClient();
    const otherToken = await createSession(database, client.user.id, new Date());

    await client.post('/auth/sign-out');

    expect((await client.get('/me').auth(otherToken, { type: 'bearer' })).status).toBe(200);
  });
});
