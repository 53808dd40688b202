import { hash, randomBytes } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/client.js';
import type { AppDependencies } from '../../dependencies.js';
import { users, type User } from '../users/tables.js';
import { sessions } from './tables.js';

const DAY_MS = 24 * 60 * 60 * 1000;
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

type SessionResolver = (token: string) => Promise<SessionUser | undefined>;

/** Returns a function that finds the user of an unexpired session and renews the session. */
export function createSessionResolver({ database, clock }: AppDependencies): SessionResolver {
  // Prepared, because it runs for every request.
  const sessionQuery = database
    .select({ id: users.id, role: users.role, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (token) => {
    const tokenHash = hashToken(token);
    const now = clock.now();
    const [session] = await sessionQuery.execute({ tokenHash });
    if (!session || session.expiresAt <= now) {
      return undefined;
    }
    const expiresAt = computeExpiry(now);
    if (expiresAt.getTime() - session.expiresAt.getTime() > SESSION_RENEWAL_INTERVAL_MS) {
      await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
    return { id: session.id, role: session.role, tokenHash };
  };
}
