import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../database/client.js';
import { households, type HouseholdRow } from '../households/tables.js';
import { lockUser } from '../users/locks.js';
import { users, type User } from '../users/tables.js';

/** A transaction that holds the row locks of a user, the user's household and its members. */
export interface LockedScope {
  transaction: Transaction;
  user: User;
  household: HouseholdRow | undefined;
}

async function lockHouseholdOfUser(transaction: Transaction, userId: string): Promise<HouseholdRow | undefined> {
  const householdId = transaction.select({ id: users.householdId }).from(users).where(eq(users.id, userId));
  const [household] = await transaction
    .select()
    .from(households)
    .where(eq(households.id, householdId))
    .for('no key update');
  return household;
}

/** Runs `operation` in a transaction during which neither the user's records nor the membership can change. */
export async function runInLockedScope<Result>(
  database: Database,
  userId: string,
  operation: (scope: LockedScope) => Promise<Result>,
): Promise<Result> {
  const outcome = await database.transaction(async (transaction) => {
    const household = await lockHouseholdOfUser(transaction, userId);
    const user = await lockUser(transaction, userId, household?.id);
    // The membership changed between the two locks. Locking the new household now would break the lock order.
    if (user.householdId !== (household?.id ?? null)) {
      return undefined;
    }
    return { result: await operation({ transaction, user, household }) };
  });
  return outcome ? outcome.result : runInLockedScope(database, userId, operation);
}
