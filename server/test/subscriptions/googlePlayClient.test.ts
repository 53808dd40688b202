import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { storeConfigSchema } from '../../src/modules/subscriptions/config.js';
import { createStoreVerifier } from '../../src/modules/subscriptions/createStoreVerifier.js';
import { TEST_TIMEOUT_MS } from '../support/timeouts.js';
import { startStoreServer, type StoreReply } from './storeServer.js';

const PURCHASE = { store: 'google', purchaseId: 'token-1' } as const;
const PURCHASES_PATH = '/androidpublisher/v3/applications/app.bowlwise.mobile/purchases';
const PRODUCT_ID = 'bowlwise_pro_yearly';
const CLIENT_EMAIL = 'billing@bowlwise.test';
const FUTURE_TIME = new Date('9999-01-01T00:00:00Z');
const PAST_TIME = new Date('1971-01-01T00:00:00Z');

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function buildReply({ state = 'ACTIVE', expiryTime = FUTURE_TIME, fields = {} } = {}) {
  return {
    status: 200,
    body: {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
      lineItems: [{ productId: PRODUCT_ID, expiryTime }],
      ...fields,
    },
  };
}

function buildTokenReply(lifetimeSeconds = 3599): StoreReply {
  return { status: 200, body: { access_token: 'access-1', expires_in: lifetimeSeconds } };
}

async function startGooglePlay(apiReplies: StoreReply[], tokenReply = buildTokenReply()) {
  const apiServer = await startStoreServer(...apiReplies);
  const tokenServer = await startStoreServer(tokenReply);
  const config = storeConfigSchema.parse({
    GOOGLE_PLAY_CLIENT_EMAIL: CLIENT_EMAIL,
    GOOGLE_PLAY_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    GOOGLE_PLAY_API_URL: apiServer.url,
    GOOGLE_PLAY_TOKEN_URL: tokenServer.url,
    STORE_TIMEOUT_MS: TEST_TIMEOUT_MS,
  });
  return { verifier: createStoreVerifier(config), apiServer, tokenServer };
}

describe('authorization', () => {
  it("exchanges the service account's signed assertion for an access token", async () => {
    const { verifier, tokenServer } = await startGooglePlay([buildReply()]);

    await verifier.fetchSubscription(PURCHASE);

    const form = tokenServer.requests[0]!.body;
    const { payload } = await jwtVerify(form.assertion, publicKey, { requiredClaims: ['iat', 'exp'] });
    expect(form.grant_type).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
    expect(payload).toMatchObject({
      iss: CLIENT_EMAIL,
      aud: tokenServer.url,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
  });

  it.each([
    { behaviour: 'reuses a valid access token', lifetimeSeconds: 3599, expectedRequestCount: 1 },
    { behaviour: 'replaces an access token that is about to expire', lifetimeSeconds: 30, expectedRequestCount: 2 },
  ])('$behaviour', async ({ lifetimeSeconds, expectedRequestCount }) => {
    const { verifier, tokenServer } = await startGooglePlay([buildReply()], buildTokenReply(lifetimeSeconds));

    await verifier.fetchSubscription(PURCHASE);
    await verifier.fetchSubscription(PURCHASE);

    expect(tokenServer.requests).toHaveLength(expectedRequestCount);
  });

  it('replaces an access token after a 401', async () => {
    const { verifier, tokenServer } = await startGooglePlay([{ status: 401 }, buildReply()]);
    await verifier.fetchSubscription(PURCHASE).catch(() => null);

    await verifier.fetchSubscription(PURCHASE);

    expect(tokenServer.requests).toHaveLength(2);
  });

  it('rejects when the service account is refused', async () => {
    const { verifier } = await startGooglePlay([buildReply()], { status: 400, body: { error: 'invalid_grant' } });

    await expect(verifier.fetchSubscription(PURCHASE)).rejects.toThrow('invalid_grant');
  });
});

describe('fetchSubscription', () => {
  it("requests the encoded token under the app's package", async () => {
    const { verifier, apiServer } = await startGooglePlay([buildReply()]);

    await verifier.fetchSubscription({ store: 'google', purchaseId: 'a/b?c' });

    expect(apiServer.requests).toMatchObject([
      { url: `${PURCHASES_PATH}/subscriptionsv2/tokens/a%2Fb%3Fc`, headers: { authorization: 'Bearer access-1' } },
    ]);
  });

  it.each([
    ['ACTIVE', FUTURE_TIME, FUTURE_TIME],
    ['ACTIVE', PAST_TIME, PAST_TIME],
    ['IN_GRACE_PERIOD', FUTURE_TIME, FUTURE_TIME],
    ['CANCELED', FUTURE_TIME, FUTURE_TIME],
    ['CANCELED', PAST_TIME, null],
    ['PENDING', FUTURE_TIME, null],
    ['ON_HOLD', FUTURE_TIME, null],
    ['PAUSED', FUTURE_TIME, null],
    ['EXPIRED', FUTURE_TIME, null],
  ])('maps state %s with expiryTime %s to activeUntil %s', async (state, expiryTime, expectedActiveUntil) => {
    const { verifier } = await startGooglePlay([buildReply({ state, expiryTime })]);

    expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({ activeUntil: expectedActiveUntil });
  });

  it('returns the obfuscated account id', async () => {
    const fields = { externalAccountIdentifiers: { obfuscatedExternalAccountId: 'account-1' } };
    const { verifier } = await startGooglePlay([buildReply({ fields })]);

    expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({ accountId: 'account-1' });
  });

  it.each([
    ['ACTIVE', 'token-0'],
    ['PENDING', null],
    ['PENDING_PURCHASE_CANCELED', null],
  ])('maps linkedPurchaseToken in state %s to replacedSubscriptionId %s', async (state, expectedId) => {
    const { verifier } = await startGooglePlay([buildReply({ state, fields: { linkedPurchaseToken: 'token-0' } })]);

    expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({ replacedSubscriptionId: expectedId });
  });

  it('uses the current plan during a deferred plan change', async () => {
    const lineItems = [{ productId: 'bowlwise_pro_monthly' }, { productId: PRODUCT_ID, expiryTime: FUTURE_TIME }];
    const { verifier } = await startGooglePlay([buildReply({ fields: { lineItems } })]);

    expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({
      productId: PRODUCT_ID,
      activeUntil: FUTURE_TIME,
    });
  });

  it('returns null for another product', async () => {
    const lineItems = [{ productId: 'other_product', expiryTime: FUTURE_TIME }];
    const { verifier } = await startGooglePlay([buildReply({ fields: { lineItems } })]);

    expect(await verifier.fetchSubscription(PURCHASE)).toBeNull();
  });

  it.each([400, 404, 410])('returns null for status %i', async (status) => {
    const { verifier } = await startGooglePlay([{ status }]);

    expect(await verifier.fetchSubscription(PURCHASE)).toBeNull();
  });

  it.each([401, 403, 429, 503])('rejects for status %i', async (status) => {
    const { verifier } = await startGooglePlay([{ status }]);

    await expect(verifier.fetchSubscription(PURCHASE)).rejects.toThrow(`status ${status}`);
  });
});

describe('acknowledgement', () => {
  it.each([
    ['ACTIVE', 'ACKNOWLEDGEMENT_STATE_PENDING', true],
    ['ACTIVE', 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED', false],
    ['PENDING', 'ACKNOWLEDGEMENT_STATE_PENDING', false],
  ])('maps state %s with %s to needsAcknowledgement %s', async (state, acknowledgementState, expectedValue) => {
    const { verifier } = await startGooglePlay([buildReply({ state, fields: { acknowledgementState } })]);

    expect(await verifier.fetchSubscription(PURCHASE)).toMatchObject({ needsAcknowledgement: expectedValue });
  });

  it("posts to the product's acknowledge method", async () => {
    const { verifier, apiServer } = await startGooglePlay([buildReply(), { status: 204 }]);
    const subscription = await verifier.fetchSubscription(PURCHASE);

    await verifier.acknowledgeSubscription(subscription!);

    expect(apiServer.requests[1]).toMatchObject({
      method: 'POST',
      url: `${PURCHASES_PATH}/subscriptions/${PRODUCT_ID}/tokens/token-1:acknowledge`,
    });
  });

  it('rejects when the store fails', async () => {
    const { verifier } = await startGooglePlay([buildReply(), { status: 500 }]);
    const subscription = await verifier.fetchSubscription(PURCHASE);

    await expect(verifier.acknowledgeSubscription(subscription!)).rejects.toThrow('status 500');
  });
});
