import { eq, or, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../database/client.js';
import { HttpError } from '../../http/HttpError.js';
import { users, type User } from './tables.js';

/** To prevent deadlocks, a transaction locks its household first, and then all its users in one call. */
export function lockUsers(transaction: Transaction, condition: SQL | undefined): Promise<User[]> {
  return transaction.select().from(users).where(condition).orderBy(users.id).for('no key update');
}

/** Locks and returns the signed-in user. With `householdId`, it also locks the members of that household. */
export async function lockUser(transaction: Transaction, userId: string, householdId?: string): Promise<User> {
  const isMember = householdId ? eq(users.householdId, householdId) : undefined;
  const lockedUsers = await lockUsers(transaction, or(eq(users.id, userId), isMember));
  const user = lockedUsers.find(({ id }) => id === userId);
  if (!user) {
    throw new HttpError(401, 'unauthorized', `User ${userId} was deleted`);
  }
  return user;
}
