import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Express } from 'express';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { users, type User } from '../../src/modules/users/tables.js';
import { createTestApp } from './app.js';
import { database } from './database.js';

const PRO_PERIOD_MS = 30 * DAY_MS;

const defaultApp = createTestApp();
const servers: Server[] = [];

afterAll(() => {
  servers.forEach((server) => server.close());
});

export async function createUser(overrides: Partial<User> = {}) {
  const [user] = await database
    .insert(users)
    .values({
      email: `${randomUUID()}@bowlwise.test`,
      displayName: 'Alex',
      proExpiresAt: overrides.isPro ? new Date(Date.now() + PRO_PERIOD_MS) : null,
      ...overrides,
    })
    .returning();
  return user!;
}

/** Returns a supertest agent without a session. */
export async function createAnonymousClient(app: Express = defaultApp) {
  // supertest closes a server that it started after each response, which breaks concurrent requests.
  const server = app.listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return supertest.agent(server);
}

/** Returns a supertest agent signed in as a new user: `createSignedInClient({ app, role: 'moderator', isPro: true })`. */
export async function createSignedInClient({ app, ...userOverrides }: Partial<User> & { app?: Express } = {}) {
  const user = await createUser(userOverrides);
  const token = await createSession(database, user.id, new Date());
  const client = await createAnonymousClient(app);
  client.auth(token, { type: 'bearer' });
  return Object.assign(client, { user });
}

export type SignedInClient = Awaited<ReturnType<typeof createSignedInClient>>;
