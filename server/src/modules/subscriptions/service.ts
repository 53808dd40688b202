import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../database/client.js';
import { cachePreparedQuery } from '../../database/preparedQuery.js';
import type { AppDependencies } from '../../dependencies.js';
import { HttpError } from '../../http/HttpError.js';
import { users, type User } from '../users/tables.js';
import { claimDueSubscriptions, endSubscription, saveSubscription } from './repository.js';
import type { StorePurchase, StoreSubscription } from './storeVerifier.js';
import { subscriptions, type SubscriptionRow } from './tables.js';

type Entitlement = Pick<User, 'isPro' | 'proExpiresAt'>;

interface EntitlementState {
  entitlement: Entitlement;
  hasSubscription: boolean;
  isCheckDue: boolean;
}

const NO_ENTITLEMENT: Entitlement = { isPro: false, proExpiresAt: null };

const getEntitlementQuery = cachePreparedQuery((database) =>
  database
    .select({
      entitlement: { isPro: users.isPro, proExpiresAt: users.proExpiresAt },
      store: subscriptions.store,
      nextCheckAt: subscriptions.nextCheckAt,
    })
    .from(users)
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_entitlement'),
);

async function loadEntitlementState(database: Database, userId: string, now: Date): Promise<EntitlementState> {
  const rows = await getEntitlementQuery(database).execute({ userId });
  return {
    entitlement: rows[0]?.entitlement ?? NO_ENTITLEMENT,
    hasSubscription: rows.some(({ store }) => store !== null),
    isCheckDue: rows.some(({ nextCheckAt }) => nextCheckAt !== null && nextCheckAt <= now),
  };
}

/** Pro that was granted directly in the database has no store to renew it, so it ends at `proExpiresAt`. */
async function expireManualGrant(
  database: Database,
  userId: string,
  entitlement: Entitlement,
  now: Date,
): Promise<Entitlement> {
  if (!entitlement.proExpiresAt || entitlement.proExpiresAt > now) {
    return entitlement;
  }
  // The condition on proExpiresAt preserves a purchase that was saved concurrently.
  await database
    .update(users)
    .set(NO_ENTITLEMENT)
    .where(and(eq(users.id, userId), eq(users.proExpiresAt, entitlement.proExpiresAt)));
  return NO_ENTITLEMENT;
}

/** Saves and then acknowledges `subscription`, and returns its owner's id. */
async function applySubscription(
  { database, storeVerifier, logger }: AppDependencies,
  subscription: StoreSubscription,
  userId: string,
  checkedAt: Date,
): Promise<string | undefined> {
  const ownerId = await saveSubscription(database, subscription, userId, checkedAt);
  if (ownerId && subscription.needsAcknowledgement) {
    // A failure does not withhold Pro: the subscription's next check repeats the acknowledgement.
    await storeVerifier.acknowledgeSubscription(subscription).catch((error: unknown) => {
      logger.error({ err: error, userId, store: subscription.store }, 'Subscription acknowledgement failed');
    });
  }
  return ownerId;
}

async function checkSubscription(dependencies: AppDependencies, row: SubscriptionRow, now: Date): Promise<void> {
  const { store, purchaseId, userId, activeUntil } = row;
  let subscription: StoreSubscription | null;
  try {
    subscription = await dependencies.storeVerifier.fetchSubscription({ store, purchaseId });
  } catch (error) {
    dependencies.logger.error({ err: error, userId, store }, 'Subscription check failed');
    return;
  }
  if (subscription) {
    await applySubscription(dependencies, subscription, userId, now);
  }
  // The App Store can return another subscription of the same customer.
  const isFound = subscription?.subscriptionId === row.subscriptionId;
  // A misconfigured store also reports "not found", so that response does not end a period that is paid for.
  if (!isFound && (!activeUntil || activeUntil <= now)) {
    await endSubscription(dependencies.database, row, now);
  }
}

/**
 * Returns the user's entitlement, with one query unless a subscription is due for a check with its store. Only `isPro`
 * decides access: `proExpiresAt` can be in the past during a store outage.
 * It can wait for the store and lock the user's row, so call it outside a transaction.
 */
export async function refreshEntitlement(dependencies: AppDependencies, userId: string): Promise<Entitlement> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const { entitlement, hasSubscription, isCheckDue } = await loadEntitlementState(database, userId, now);
  if (!hasSubscription) {
    return expireManualGrant(database, userId, entitlement, now);
  }
  if (!isCheckDue) {
    return entitlement;
  }
  const dueRows = await claimDueSubscriptions(database, userId, now);
  await Promise.all(dueRows.map((row) => checkSubscription(dependencies, row, now)));
  return (await loadEntitlementState(database, userId, now)).entitlement;
}

/** Verifies `purchase` with its store and binds it to one account. An ended purchase is stored and grants nothing. */
export async function verifyPurchase(
  dependencies: AppDependencies,
  userId: string,
  purchase: StorePurchase,
): Promise<void> {
  const checkedAt = dependencies.clock.now();
  const subscription = await dependencies.storeVerifier.fetchSubscription(purchase).catch((cause: unknown) => {
    throw new HttpError(503, 'store_unavailable', `Store ${purchase.store} is unavailable or not configured`, {
      cause,
    });
  });
  if (!subscription) {
    throw new HttpError(404, 'purchase_not_found', `Store ${purchase.store} has no Pro subscription for purchaseId`);
  }
  const ownerId = await applySubscription(dependencies, subscription, userId, checkedAt);
  if (ownerId !== userId) {
    throw new HttpError(409, 'purchase_in_use', `purchaseId is bound to an account other than user ${userId}`);
  }
}
