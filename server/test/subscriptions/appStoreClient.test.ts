import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { expect, it } from 'vitest';
import { storeConfigSchema } from '../../src/modules/subscriptions/config.js';
import { createStoreVerifier } from '../../src/modules/subscriptions/createStoreVerifier.js';
import { TEST_TIMEOUT_MS } from '../support/timeouts.js';
import { startStoreServer, type StoreReply } from './storeServer.js';

const PURCHASE = { store: 'apple', purchaseId: '2002' } as const;
const EXPIRES_AT = new Date('2090-02-01T00:00:00Z');
const GRACE_EXPIRES_AT = new Date('2090-02-17T00:00:00Z');
const NOT_FOUND_REPLY = { status: 404, body: { errorCode: 4040010 } };

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function signPayload(payload: JWTPayload) {
  return new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(privateKey);
}

async function buildLastTransaction({ status = 1, originalTransactionId = '1001', ...overrides }: JWTPayload) {
  return {
    status,
    originalTransactionId,
    signedTransactionInfo: await signPayload({
      bundleId: 'app.bowlwise.mobile',
      productId: 'bowlwise_pro_monthly',
      expiresDate: EXPIRES_AT.getTime(),
      ...overrides,
    }),
    signedRenewalInfo: await signPayload(status === 4 ? { gracePeriodExpiresDate: GRACE_EXPIRES_AT.getTime() } : {}),
  };
}

async function buildReply(...transactions: JWTPayload[]) {
  const lastTransactions = await Promise.all(transactions.map(buildLastTransaction));
  return { status: 200, body: { data: [{ subscriptionGroupIdentifier: '1', lastTransactions }] } };
}

async function startAppStore(productionReply: StoreReply, sandboxReply: StoreReply = NOT_FOUND_REPLY) {
  const production = await startStoreServer(productionReply);
  const sandbox = await startStoreServer(sandboxReply);
  const config = storeConfigSchema.parse({
    APP_STORE_ISSUER_ID: 'issuer-1',
    APP_STORE_KEY_ID: 'key-1',
    APP_STORE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    APP_STORE_API_URL: production.url,
    APP_STORE_SANDBOX_API_URL: sandbox.url,
    STORE_TIMEOUT_MS: productionReply === 'timeout' ? 50 : TEST_TIMEOUT_MS,
  });
  return { verifier: createStoreVerifier(config), production, sandbox };
}

it("requests the transaction's statuses from production only", async () => {
  const { verifier, production, sandbox } = await startAppStore(await buildReply({}));

  await verifier.fetchSubscription(PURCHASE);

  expect(production.requests).toMatchObject([{ method: 'GET', url: '/inApps/v1/subscriptions/2002' }]);
  expect(sandbox.requests).toEqual([]);
});

it('authorizes the request with an ES256 token for the bundle', async () => {
  const { verifier, production } = await startAppStore(await buildReply({}));

  await verifier.fetchSubscription(PURCHASE);

  const token = production.requests[0]!.headers.authorization!.replace('Bearer ', '');
  expect(await jwtVerify(token, publicKey, { requiredClaims: ['iat', 'exp'] })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-1', typ: 'JWT' },
    payload: { iss: 'issuer-1', aud: 'appstoreconnect-v1', bid: 'app.bowlwise.mobile' },
  });
});

it('identifies a renewal by its original transaction and account token', async () => {
  const accountId = randomUUID();
  const { verifier } = await startAppStore(await buildReply({ appAccountToken: accountId }));

  const subscription = await verifier.fetchSubscription(PURCHASE);

  expect(subscription).toMatchObject({ subscriptionId: '1001', purchaseId: '1001', accountId });
});

it.each([
  [1, EXPIRES_AT],
  [2, null],
  [3, null],
  [4, GRACE_EXPIRES_AT],
  [5, null],
])('maps status %i to activeUntil %s', async (status, expectedActiveUntil) => {
  const { verifier } = await startAppStore(await buildReply({ status }));

  expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({ activeUntil: expectedActiveUntil });
});

it("selects the active one of a customer's subscriptions for a renewal's id", async () => {
  const { verifier } = await startAppStore(await buildReply({ status: 2, originalTransactionId: '900' }, {}));

  expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({ subscriptionId: '1001' });
});

it('selects the subscription whose original transaction was requested, even if it has ended', async () => {
  const { verifier } = await startAppStore(await buildReply({}, { status: 2, originalTransactionId: '2002' }));

  expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({ subscriptionId: '2002', activeUntil: null });
});

it.each([{ bundleId: 'com.example.other' }, { productId: 'other_product' }])('returns null for %o', async (fields) => {
  const { verifier } = await startAppStore(await buildReply(fields));

  expect(await verifier.fetchSubscription(PURCHASE)).toBeNull();
});

it.each([401, 404])('uses the sandbox when production returns %i', async (status) => {
  const { verifier } = await startAppStore({ status }, await buildReply({}));

  expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({ activeUntil: EXPIRES_AT });
});

it.each([400, 404])('returns null when both environments return %i', async (status) => {
  const { verifier } = await startAppStore({ status }, { status });

  expect(await verifier.fetchSubscription(PURCHASE)).toBeNull();
});

it.each([401, 429, 500])('rejects when production returns %i and the sandbox lacks the transaction', async (status) => {
  const { verifier } = await startAppStore({ status });

  await expect(verifier.fetchSubscription(PURCHASE)).rejects.toThrow(`status ${status}`);
});

it('rejects a response without data', async () => {
  const { verifier } = await startAppStore({ status: 200, body: {} });

  await expect(verifier.fetchSubscription(PURCHASE)).rejects.toThrow('data');
});

it('rejects after the timeout', async () => {
  const { verifier } = await startAppStore('timeout');

  await expect(verifier.fetchSubscription(PURCHASE)).rejects.toThrow('timeout');
});
