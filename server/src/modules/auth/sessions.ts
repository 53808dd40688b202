import { hash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/client.js';
import { cachePreparedQuery } from '../../database/preparedQuery.js';
import { DAY_MS } from '../../durations.js';
import { users, type User } from '../users/tables.js';
import { sessions } from './tables.js';

/** A session expires after this long without use. */
const SESSION_TTL_MS = 365 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;
const TOKEN_BYTE_COUNT = 32;

export interface SessionUser extends Pick<User, 'id' | 'role'> {
  tokenHash: string;
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

function computeExpiry(now: Date): Date {
  return new Date(now.getTime() + SESSION_TTL_MS);
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt: computeExpiry(now) });
  return token;
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

const getSessionQuery = cachePreparedQuery((database) =>
  database
    .select({ id: users.id, role: users.role, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

/** Returns the user of an unexpired session, and renews the session. */
export async function resolveSession(database: Database, token: string, now: Date): Promise<SessionUser | undefined> {
  const tokenHash = hashToken(token);
  const [session] = await getSessionQuery(database).execute({ tokenHash });
  if (!session || session.expiresAt <= now) {
    return undefined;
  }
  const expiresAt = computeExpiry(now);
  if (expiresAt.getTime() - session.expiresAt.getTime() > SESSION_RENEWAL_INTERVAL_MS) {
    await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { id: session.id, role: session.role, tokenHash };
}
