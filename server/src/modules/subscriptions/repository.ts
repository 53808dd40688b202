import { and, eq, inArray, lte, max, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database, Transaction } from '../../database/client.js';
import { lockUsers } from '../users/locks.js';
import { users } from '../users/tables.js';
import { computeNextCheckTime, computeRetryTime } from './checkSchedule.js';
import type { StoreSubscription } from './storeVerifier.js';
import { subscriptions, type SubscriptionRow } from './tables.js';

type SubscriptionKey = Pick<SubscriptionRow, 'store' | 'subscriptionId'>;

const KEY_COLUMNS = [subscriptions.store, subscriptions.subscriptionId];

// Google Play accepts any text as an account id, and PostgreSQL rejects a comparison of a uuid with other text.
const accountIdSchema = z.guid().toLowerCase();

function matchKey({ store, subscriptionId }: SubscriptionKey): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.subscriptionId, subscriptionId));
}

/** Takes an advisory lock, because a subscription that is not stored yet has no row to lock. */
async function lockSubscription(transaction: Transaction, key: SubscriptionKey): Promise<SubscriptionRow | undefined> {
  const lockName = `subscription:${key.store}:${key.subscriptionId}`;
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
  const [row] = await transaction.select().from(subscriptions).where(matchKey(key));
  return row;
}

/** Derives `isPro` and `proExpiresAt` from the user's subscriptions. The caller holds the user's row lock. */
async function updateEntitlement(transaction: Transaction, userId: string): Promise<void> {
  const [latest] = await transaction
    .select({ activeUntil: max(subscriptions.activeUntil) })
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId));
  const proExpiresAt = latest?.activeUntil ?? null;
  await transaction
    .update(users)
    .set({ isPro: proExpiresAt !== null, proExpiresAt })
    .where(eq(users.id, userId));
}

/** Inserts the row if it is missing, so that another account cannot submit the replaced purchase later. */
async function markReplaced(
  transaction: Transaction,
  key: SubscriptionKey,
  userId: string,
  checkedAt: Date,
): Promise<void> {
  const state = { userId, checkedAt, isReplaced: true, activeUntil: null, nextCheckAt: null };
  await transaction
    .insert(subscriptions)
    .values({ ...key, ...state, purchaseId: key.subscriptionId })
    .onConflictDoUpdate({ target: KEY_COLUMNS, set: state });
}

/**
 * Stores the store's response to a request that started at `checkedAt`, and updates the entitlement of each affected
 * user. Returns the id of the subscription's owner, which can differ from `requesterId`.
 */
export function saveSubscription(
  database: Database,
  subscription: StoreSubscription,
  requesterId: string,
  checkedAt: Date,
): Promise<string | undefined> {
  const { store, subscriptionId, purchaseId, activeUntil, replacedSubscriptionId } = subscription;
  const replacedKey = replacedSubscriptionId ? { store, subscriptionId: replacedSubscriptionId } : undefined;
  const buyerId = accountIdSchema.safeParse(subscription.accountId).data;

  return database.transaction(async (transaction) => {
    const storedRow = await lockSubscription(transaction, subscription);
    if (storedRow && (storedRow.isReplaced || storedRow.checkedAt > checkedAt)) {
      return storedRow.userId;
    }
    const replacedRow = replacedKey && (await lockSubscription(transaction, replacedKey));
    const previousOwnerIds = [storedRow?.userId, replacedRow?.userId].filter((userId) => userId !== undefined);

    // The owner is the first of these accounts that exists, so deleting an account makes its purchase restorable.
    const candidateIds = [buyerId, ...previousOwnerIds, requesterId].filter((userId) => userId !== undefined);
    const existingUsers = await lockUsers(transaction, inArray(users.id, candidateIds));
    const ownerId = candidateIds.find((userId) => existingUsers.some(({ id }) => id === userId));
    if (!ownerId) {
      return undefined;
    }

    const nextCheckAt = computeNextCheckTime(subscription, checkedAt);
    const state = { userId: ownerId, purchaseId, activeUntil, checkedAt, nextCheckAt };
    await transaction
      .insert(subscriptions)
      .values({ store, subscriptionId, ...state })
      .onConflictDoUpdate({ target: KEY_COLUMNS, set: state });
    if (replacedKey) {
      await markReplaced(transaction, replacedKey, ownerId, checkedAt);
    }
    for (const userId of new Set([ownerId, ...previousOwnerIds])) {
      await updateEntitlement(transaction, userId);
    }
    return ownerId;
  });
}

/** Ends the subscription and its checks, unless a request that started after `checkedAt` has updated it. */
export async function endSubscription(database: Database, key: SubscriptionKey, checkedAt: Date): Promise<void> {
  await database.transaction(async (transaction) => {
    const storedRow = await lockSubscription(transaction, key);
    if (!storedRow || storedRow.checkedAt > checkedAt) {
      return;
    }
    await lockUsers(transaction, eq(users.id, storedRow.userId));
    await transaction
      .update(subscriptions)
      .set({ activeUntil: null, nextCheckAt: null, checkedAt })
      .where(matchKey(key));
    await updateEntitlement(transaction, storedRow.userId);
  });
}

/**
 * Returns the user's due subscriptions and schedules their retry in the same statement. Concurrent requests on any
 * instance therefore cause one store request, and a failed request is not repeated before the retry time.
 */
export function claimDueSubscriptions(database: Database, userId: string, now: Date): Promise<SubscriptionRow[]> {
  return database
    .update(subscriptions)
    .set({ nextCheckAt: computeRetryTime(now) })
    .where(and(eq(subscriptions.userId, userId), lte(subscriptions.nextCheckAt, now)))
    .returning();
}
