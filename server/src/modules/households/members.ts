import { eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../database/client.js';
import { issueTimestamp } from '../sync/timestamps.js';
import { users, type User } from '../users/tables.js';
import type { HouseholdMember } from './schemas.js';
import { households, type HouseholdRow } from './tables.js';

/** The longest-standing member comes first. */
export async function listMembers(database: Queryable, householdId: string): Promise<HouseholdMember[]> {
  const members = await database
    .select()
    .from(users)
    .where(eq(users.householdId, householdId))
    .orderBy(users.householdJoinedAt);
  return members.map(({ id, displayName, householdJoinedAt, createdAt }) => ({
    id,
    displayName,
    joinedAt: (householdJoinedAt ?? createdAt).toISOString(),
  }));
}

/** The caller holds the locks of `household` and `user`. */
export async function attachMember(transaction: Transaction, household: HouseholdRow, user: User): Promise<void> {
  // The household issues the user's sync timestamps from now on, and they must keep increasing.
  if (user.syncedAt > household.syncedAt) {
    await transaction.update(households).set({ syncedAt: user.syncedAt }).where(eq(households.id, household.id));
  }
  const householdJoinedAt = await issueTimestamp({ transaction, user, household });
  await transaction.update(users).set({ householdId: household.id, householdJoinedAt }).where(eq(users.id, user.id));
}

/**
 * Ends a membership, and makes the longest-standing member the creator if the creator left.
 * The caller holds the lock of `household`. Returns the remaining members.
 */
export async function detachMember(
  transaction: Transaction,
  household: HouseholdRow,
  userId: string,
): Promise<HouseholdMember[]> {
  // The user's row issues the sync timestamps from now on, and they must keep increasing.
  await transaction
    .update(users)
    .set({ householdId: null, householdJoinedAt: null, syncedAt: household.syncedAt })
    .where(eq(users.id, userId));
  const remainingMembers = await listMembers(transaction, household.id);
  const [successor] = remainingMembers;
  if (household.creatorId === userId && successor) {
    await transaction.update(households).set({ creatorId: successor.id }).where(eq(households.id, household.id));
  }
  return remainingMembers;
}
