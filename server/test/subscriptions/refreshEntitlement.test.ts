import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/durations.js';
import { refreshEntitlement, verifyPurchase } from '../../src/modules/subscriptions/service.js';
import type { StoreSubscription } from '../../src/modules/subscriptions/storeVerifier.js';
import { createUser } from '../support/clients.js';
import { createTestStore, type TestStore } from './testStore.js';

const NO_ENTITLEMENT = { isPro: false, proExpiresAt: null };

let store: TestStore;

beforeEach(() => {
  store = createTestStore();
});

async function createSubscriber(overrides: Partial<StoreSubscription> = {}) {
  const { id: userId } = await createUser();
  const subscription = store.addSubscription(overrides);
  await verifyPurchase(store.dependencies, userId, subscription);
  store.fetchSubscription.mockClear();
  return { userId, subscription };
}

function refreshAfter(durationMs: number, userId: string) {
  store.clock.advance(durationMs);
  return refreshEntitlement(store.dependencies, userId);
}

describe('without a subscription', () => {
  it('grants nothing to a free user', async () => {
    const user = await createUser();

    expect(await refreshAfter(0, user.id)).toEqual(NO_ENTITLEMENT);
  });

  it('keeps a manual grant before proExpiresAt', async () => {
    const user = await createUser({ isPro: true, proExpiresAt: store.getTimeAfter(3 * DAY_MS) });

    expect(await refreshAfter(2 * DAY_MS, user.id)).toEqual({ isPro: true, proExpiresAt: user.proExpiresAt });
  });

  it('ends a manual grant at proExpiresAt', async () => {
    const user = await createUser({ isPro: true, proExpiresAt: store.getTimeAfter(3 * DAY_MS) });

    expect(await refreshAfter(3 * DAY_MS, user.id)).toEqual(NO_ENTITLEMENT);
  });
});

describe('with a subscription', () => {
  it('sends no store request within a day of the last one', async () => {
    const { userId, subscription } = await createSubscriber();

    const entitlement = await refreshAfter(DAY_MS - 1, userId);

    expect(entitlement).toEqual({ isPro: true, proExpiresAt: subscription.activeUntil });
    expect(store.fetchSubscription).not.toHaveBeenCalled();
  });

  it('ends Pro at the daily check after a refund', async () => {
    const { userId, subscription } = await createSubscriber();
    subscription.activeUntil = null;

    expect(await refreshAfter(DAY_MS, userId)).toEqual(NO_ENTITLEMENT);
  });

  it('extends Pro when the period ends with a renewal', async () => {
    const { userId, subscription } = await createSubscriber({ activeUntil: store.getTimeAfter(MINUTE_MS) });
    subscription.activeUntil = store.getTimeAfter(30 * DAY_MS);

    expect(await refreshAfter(MINUTE_MS, userId)).toEqual({ isPro: true, proExpiresAt: subscription.activeUntil });
  });

  it('ends Pro when the period ends without a renewal', async () => {
    const { userId, subscription } = await createSubscriber({ activeUntil: store.getTimeAfter(MINUTE_MS) });
    subscription.activeUntil = null;

    expect(await refreshAfter(MINUTE_MS, userId)).toEqual(NO_ENTITLEMENT);
  });

  it('grants Pro again when a failed payment recovers', async () => {
    const { userId, subscription } = await createSubscriber({ activeUntil: null });
    subscription.activeUntil = store.getTimeAfter(30 * DAY_MS);

    expect(await refreshAfter(DAY_MS, userId)).toMatchObject({ isPro: true });
  });

  it('does not repeat the request while the store processes a renewal', async () => {
    const { userId } = await createSubscriber({ activeUntil: store.getTimeAfter(MINUTE_MS) });

    await refreshAfter(MINUTE_MS, userId);
    await refreshAfter(MINUTE_MS, userId);

    expect(store.fetchSubscription).toHaveBeenCalledTimes(1);
  });

  it('sends one store request for concurrent calls', async () => {
    const { userId } = await createSubscriber();
    store.clock.advance(DAY_MS);

    await Promise.all(Array.from({ length: 10 }, () => refreshEntitlement(store.dependencies, userId)));

    expect(store.fetchSubscription).toHaveBeenCalledTimes(1);
  });

  it('discards a response that arrives after a newer one', async () => {
    const { userId, subscription } = await createSubscriber();
    store.fetchSubscription.mockImplementationOnce(async () => {
      store.clock.advance(1);
      await verifyPurchase(store.dependencies, userId, subscription);
      return { ...subscription, activeUntil: null };
    });

    expect(await refreshAfter(DAY_MS, userId)).toMatchObject({ isPro: true });
  });

  it('repeats a failed acknowledgement after 15 minutes', async () => {
    store.acknowledgeSubscription.mockRejectedValueOnce(new Error('status 500'));
    const { userId } = await createSubscriber({ needsAcknowledgement: true });

    await refreshAfter(15 * MINUTE_MS, userId);

    expect(store.acknowledgeSubscription).toHaveBeenCalledTimes(2);
  });
});

describe('during a store outage', () => {
  it('keeps Pro after the period has ended', async () => {
    const { userId } = await createSubscriber();
    store.fetchSubscription.mockRejectedValue(new Error('status 503'));

    expect(await refreshAfter(31 * DAY_MS, userId)).toMatchObject({ isPro: true });
  });

  it('sends no second request for 15 minutes', async () => {
    const { userId } = await createSubscriber();
    store.fetchSubscription.mockRejectedValue(new Error('status 503'));

    await refreshAfter(31 * DAY_MS, userId);
    await refreshAfter(15 * MINUTE_MS - 1, userId);

    expect(store.fetchSubscription).toHaveBeenCalledTimes(1);
  });

  it("applies the store's response once it is available again", async () => {
    const { userId, subscription } = await createSubscriber();
    subscription.activeUntil = null;
    store.fetchSubscription.mockRejectedValueOnce(new Error('status 503'));
    await refreshAfter(31 * DAY_MS, userId);

    expect(await refreshAfter(15 * MINUTE_MS, userId)).toEqual(NO_ENTITLEMENT);
  });
});

describe('when the store no longer finds the purchase', () => {
  it('keeps Pro for the paid period', async () => {
    const { userId } = await createSubscriber();
    store.fetchSubscription.mockResolvedValue(null);

    expect(await refreshAfter(29 * DAY_MS, userId)).toMatchObject({ isPro: true });
  });

  it('ends Pro after the paid period', async () => {
    const { userId } = await createSubscriber();
    store.fetchSubscription.mockResolvedValue(null);

    expect(await refreshAfter(30 * DAY_MS, userId)).toEqual(NO_ENTITLEMENT);
  });

  it("ends Pro after the paid period if the store returns the customer's other, ended subscription", async () => {
    const { userId } = await createSubscriber();
    store.fetchSubscription.mockResolvedValue(store.addSubscription({ activeUntil: null }));

    expect(await refreshAfter(30 * DAY_MS, userId)).toEqual(NO_ENTITLEMENT);
  });

  it('stops checking an ended subscription', async () => {
    const { userId } = await createSubscriber({ activeUntil: null });
    store.fetchSubscription.mockResolvedValue(null);

    await refreshAfter(DAY_MS, userId);
    await refreshAfter(DAY_MS, userId);

    expect(store.fetchSubscription).toHaveBeenCalledTimes(1);
  });
});
