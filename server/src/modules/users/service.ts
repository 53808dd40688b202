import { eq } from 'drizzle-orm';
import type { Database, Queryable } from '../../database/client.js';
import type { AppDependencies } from '../../dependencies.js';
import { HttpError } from '../../http/HttpError.js';
import { refreshEntitlement } from '../subscriptions/service.js';
import type { Account, AccountUpdate } from './schemas.js';
import { MAX_DISPLAY_NAME_LENGTH, users, type User } from './tables.js';

export async function findOrCreateUser(database: Queryable, email: string): Promise<User> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));
  const [user] = await database
    .insert(users)
    .values({ email, displayName })
    // Unlike DO NOTHING, an update returns the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return user!;
}

export async function getAccount(dependencies: AppDependencies, userId: string): Promise<Account> {
  const [user] = await dependencies.database.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw new HttpError(401, 'unauthorized', `User ${userId} no longer exists`);
  }
  const { isPro, proExpiresAt } = await refreshEntitlement(dependencies, userId);
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    phoneNumber: user.phoneNumber,
    role: user.role,
    householdId: user.householdId,
    isPro,
    proExpiresAt: proExpiresAt?.toISOString() ?? null,
    introSeen: user.introSeen,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function updateUser(database: Database, userId: string, update: AccountUpdate): Promise<void> {
  if (Object.keys(update).length > 0) {
    await database.update(users).set(update).where(eq(users.id, userId));
  }
}

export async function setUserRole(database: Database, email: string, role: User['role']): Promise<void> {
  const { rowCount } = await database.update(users).set({ role }).where(eq(users.email, email));
  if (rowCount === 0) {
    throw new Error(`No user has the address ${email}. The user must sign in once first.`);
  }
}
