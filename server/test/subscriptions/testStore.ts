import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import type { StoreSubscription, StoreVerifier } from '../../src/modules/subscriptions/storeVerifier.js';
import { createTestClock, createTestDependencies } from '../support/app.js';

/** Returns an in-memory store, and app dependencies that use it. Mutating a subscription changes it in the store. */
export function createTestStore() {
  const clock = createTestClock();
  const storeSubscriptions: StoreSubscription[] = [];
  const storeVerifier = {
    fetchSubscription: vi.fn<StoreVerifier['fetchSubscription']>(({ purchaseId }) =>
      Promise.resolve(storeSubscriptions.find((subscription) => subscription.purchaseId === purchaseId) ?? null),
    ),
    acknowledgeSubscription: vi.fn<StoreVerifier['acknowledgeSubscription']>(() => Promise.resolve()),
  };

  function getTimeAfter(durationMs: number) {
    return new Date(clock.now().getTime() + durationMs);
  }

  function addSubscription(overrides: Partial<StoreSubscription> = {}) {
    const purchaseId = randomUUID();
    const subscription: StoreSubscription = {
      store: 'google',
      purchaseId,
      subscriptionId: purchaseId,
      productId: 'bowlwise_pro_monthly',
      accountId: null,
      activeUntil: getTimeAfter(30 * DAY_MS),
      replacedSubscriptionId: null,
      needsAcknowledgement: false,
      ...overrides,
    };
    storeSubscriptions.push(subscription);
    return subscription;
  }

  const dependencies = createTestDependencies({ clock, storeVerifier });
  return { ...storeVerifier, addSubscription, getTimeAfter, clock, dependencies };
}

export type TestStore = ReturnType<typeof createTestStore>;
