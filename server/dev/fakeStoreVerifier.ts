import type { StorePurchase, StoreSubscription, StoreVerifier } from '../src/modules/subscriptions/storeVerifier.js';

/** `fake.<accountId>.<expiry in epoch milliseconds>`, as the app's `dev/FakeBilling.ts` creates it. */
const FAKE_PURCHASE_ID_PATTERN = /^fake\.([\w-]+)\.(\d{1,14})$/;

function parseFakePurchase(purchase: StorePurchase): StoreSubscription | null {
  const [, accountId, expiresAtMs] = FAKE_PURCHASE_ID_PATTERN.exec(purchase.purchaseId) ?? [];
  if (!accountId) {
    return null;
  }
  const expiresAt = new Date(Number(expiresAtMs));
  return {
    ...purchase,
    // An account has one fake subscription, so an expired purchase overwrites the active one.
    subscriptionId: `fake.${accountId}`,
    productId: 'bowlwise_pro_yearly',
    accountId,
    activeUntil: expiresAt > new Date() ? expiresAt : null,
    replacedSubscriptionId: null,
    needsAcknowledgement: false,
  };
}

export const fakeStoreVerifier: StoreVerifier = {
  fetchSubscription: (purchase) => Promise.resolve(parseFakePurchase(purchase)),
  acknowledgeSubscription: () => Promise.resolve(),
};
