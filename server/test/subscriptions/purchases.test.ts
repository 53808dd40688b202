import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/durations.js';
import { fakeStoreVerifier } from '../../dev/fakeStoreVerifier.js';
import { createStoreVerifier } from '../../src/modules/subscriptions/createStoreVerifier.js';
import type { StorePurchase } from '../../src/modules/subscriptions/storeVerifier.js';
import { users } from '../../src/modules/users/tables.js';
import { createTestApp, createTestConfig } from '../support/app.js';
import { createSignedInClient, type SignedInClient } from '../support/clients.js';
import { database } from '../support/database.js';
import { createTestStore, type TestStore } from './testStore.js';

const UNKNOWN_PURCHASE = { store: 'apple', purchaseId: '1001' } as const;

let store: TestStore;

beforeEach(() => {
  store = createTestStore();
});

function createClient() {
  return createSignedInClient({ app: createTestApp(store.dependencies) });
}

function postPurchase(client: SignedInClient, purchase: StorePurchase) {
  return client.post('/subscriptions').send({ store: purchase.store, purchaseId: purchase.purchaseId });
}

async function hasPro(client: SignedInClient) {
  const [user] = await database.select().from(users).where(eq(users.id, client.user.id));
  return user!.isPro;
}

describe('POST /subscriptions', () => {
  it("grants Pro until the end of the store's period", async () => {
    const client = await createClient();
    const subscription = store.addSubscription({ accountId: client.user.id });

    const response = await postPurchase(client, subscription);

    expect(response.body).toMatchObject({ isPro: true, proExpiresAt: subscription.activeUntil!.toISOString() });
  });

  it('accepts the same purchase again', async () => {
    const client = await createClient();
    const subscription = store.addSubscription();
    await postPurchase(client, subscription);

    expect((await postPurchase(client, subscription)).body).toMatchObject({ isPro: true });
  });

  it('grants nothing for an ended subscription, whatever the body claims', async () => {
    const client = await createClient();
    const { purchaseId } = store.addSubscription({ activeUntil: null });

    const response = await client
      .post('/subscriptions')
      .send({ store: 'google', purchaseId, isPro: true, role: 'moderator', activeUntil: '2090-01-01T00:00:00Z' });

    expect(response.body).toMatchObject({ isPro: false, proExpiresAt: null, role: 'user' });
  });

  it("keeps Pro from one store when the other store's subscription has ended", async () => {
    const client = await createClient();
    await postPurchase(client, store.addSubscription({ store: 'apple' }));

    const response = await postPurchase(client, store.addSubscription({ store: 'google', activeUntil: null }));

    expect(response.body).toMatchObject({ isPro: true });
  });

  it('grants Pro when the acknowledgement fails', async () => {
    store.acknowledgeSubscription.mockRejectedValue(new Error('status 500'));

    const response = await postPurchase(await createClient(), store.addSubscription({ needsAcknowledgement: true }));

    expect(response.body).toMatchObject({ isPro: true });
  });

  it('returns 404 for a purchase that the store does not have', async () => {
    const response = await postPurchase(await createClient(), UNKNOWN_PURCHASE);

    expect(response.body).toMatchObject({ status: 404, code: 'purchase_not_found' });
  });

  it('returns 503 when the store is unavailable', async () => {
    store.fetchSubscription.mockRejectedValue(new Error('status 500'));

    const response = await postPurchase(await createClient(), store.addSubscription());

    expect(response.body).toMatchObject({ status: 503, code: 'store_unavailable' });
  });

  it.each(['apple', 'google'] as const)('returns 503 when store %s has no credentials', async (storeName) => {
    const app = createTestApp({ storeVerifier: createStoreVerifier(createTestConfig()) });

    const response = await postPurchase(await createSignedInClient({ app }), { store: storeName, purchaseId: '1001' });

    expect(response.body).toMatchObject({ status: 503, code: 'store_unavailable' });
  });

  it.each([
    ['an unknown store', { store: 'amazon' }],
    ['an empty purchaseId', { purchaseId: '' }],
    ['a relative path as purchaseId', { purchaseId: '..' }],
    ['a purchaseId with U+0000', { purchaseId: '10\0' }],
    ['a purchaseId of 2001 characters', { purchaseId: '1'.repeat(2001) }],
  ])('returns 400 for %s', async (_description, fields) => {
    const client = await createClient();

    const response = await client.post('/subscriptions').send({ ...UNKNOWN_PURCHASE, ...fields });

    expect(response.status).toBe(400);
  });

  it('returns 429 after 60 requests in an hour', async () => {
    const client = await createClient();
    await Promise.all(Array.from({ length: 60 }, () => postPurchase(client, UNKNOWN_PURCHASE)));

    expect((await postPurchase(client, UNKNOWN_PURCHASE)).status).toBe(429);
  });
});

describe('purchase ownership', () => {
  let buyer: SignedInClient;
  let otherClient: SignedInClient;

  beforeEach(async () => {
    buyer = await createClient();
    otherClient = await createClient();
  });

  it('returns 409 for a purchase that is bound to another account', async () => {
    const subscription = store.addSubscription();
    await postPurchase(buyer, subscription);

    const response = await postPurchase(otherClient, subscription);

    expect(response.body).toMatchObject({ status: 409, code: 'purchase_in_use' });
  });

  it('grants Pro to the buyer when another account posts the purchase first', async () => {
    await postPurchase(otherClient, store.addSubscription({ accountId: buyer.user.id.toUpperCase() }));

    expect(await hasPro(buyer)).toBe(true);
    expect(await hasPro(otherClient)).toBe(false);
  });

  it('binds a purchase to one of several accounts that post it concurrently', async () => {
    const clients = await Promise.all(Array.from({ length: 6 }, createClient));
    const subscription = store.addSubscription();

    await Promise.all(clients.map((client) => postPurchase(client, subscription)));

    expect((await Promise.all(clients.map(hasPro))).filter(Boolean)).toHaveLength(1);
  });

  it('ignores an account id that is not a UUID', async () => {
    await postPurchase(buyer, store.addSubscription({ accountId: 'not-a-uuid' }));

    expect(await hasPro(buyer)).toBe(true);
  });

  it("restores a deleted account's purchase to a new account", async () => {
    const subscription = store.addSubscription({ accountId: buyer.user.id });
    await postPurchase(buyer, subscription);
    await buyer.delete('/me').expect(204);

    await postPurchase(otherClient, subscription);

    expect(await hasPro(otherClient)).toBe(true);
  });

  it('moves Pro to the account that resubscribes with the same store account', async () => {
    const subscription = store.addSubscription({ store: 'apple', accountId: buyer.user.id });
    await postPurchase(buyer, subscription);
    subscription.accountId = otherClient.user.id;

    await postPurchase(otherClient, subscription);

    expect(await hasPro(buyer)).toBe(false);
    expect(await hasPro(otherClient)).toBe(true);
  });

  it("binds a replacement to the replaced subscription's account", async () => {
    const original = store.addSubscription();
    const replacement = store.addSubscription({ replacedSubscriptionId: original.subscriptionId });
    await postPurchase(buyer, original);

    expect((await postPurchase(otherClient, replacement)).status).toBe(409);
  });

  it('ends a subscription that another account has replaced', async () => {
    const original = store.addSubscription({ accountId: buyer.user.id });
    const replacedSubscriptionId = original.subscriptionId;
    await postPurchase(buyer, original);

    await postPurchase(otherClient, store.addSubscription({ accountId: otherClient.user.id, replacedSubscriptionId }));

    expect(await hasPro(buyer)).toBe(false);
    expect(await hasPro(otherClient)).toBe(true);
  });

  it('grants nothing for a replaced purchase that is posted after its replacement', async () => {
    const original = store.addSubscription({ accountId: otherClient.user.id });
    await postPurchase(buyer, store.addSubscription({ replacedSubscriptionId: original.subscriptionId }));

    await postPurchase(otherClient, original);

    expect(await hasPro(otherClient)).toBe(false);
  });
});

describe('fakeStoreVerifier', () => {
  let client: SignedInClient;

  beforeEach(async () => {
    client = await createSignedInClient({ app: createTestApp({ storeVerifier: fakeStoreVerifier }) });
  });

  function postFakePurchase(expiresAtMs: number) {
    return postPurchase(client, { store: 'apple', purchaseId: `fake.${client.user.id}.${expiresAtMs}` });
  }

  it('grants Pro until the expiry in purchaseId', async () => {
    const expiresAt = store.getTimeAfter(DAY_MS);

    const response = await postFakePurchase(expiresAt.getTime());

    expect(response.body).toMatchObject({ isPro: true, proExpiresAt: expiresAt.toISOString() });
  });

  it('ends Pro when an expired purchase follows the active one', async () => {
    await postFakePurchase(Date.now() + DAY_MS);

    expect((await postFakePurchase(0)).body).toMatchObject({ isPro: false });
  });

  it('returns 404 for a purchaseId in another format', async () => {
    expect((await postPurchase(client, UNKNOWN_PURCHASE)).status).toBe(404);
  });
});
