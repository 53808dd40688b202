import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { assertSuccess, sendStoreRequest, type StoreResponse } from './sendStoreRequest.js';
import { APP_ID, PRO_PRODUCT_IDS, type StoreSubscription, type StoreVerifier } from '../storeVerifier.js';

interface GooglePlayOptions {
  apiUrl: string;
  tokenUrl: string;
  clientEmail: string;
  privateKey: KeyObject;
  timeoutMs: number;
}

interface AccessToken {
  value: string;
  expiresAtMs: number;
}

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const TOKEN_EXPIRY_MARGIN_MS = 60_000;
// 400 is a malformed token or another package's; 410 is a subscription that ended more than 60 days ago.
const UNKNOWN_TOKEN_HTTP_STATUSES = [400, 404, 410];
const ACTIVE_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];
const UNPAID_STATES = ['SUBSCRIPTION_STATE_PENDING', 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED'];

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

async function fetchAccessToken(options: GooglePlayOptions): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: 'https://www.googleapis.com/auth/androidpublisher' })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(options.clientEmail)
    .setAudience(options.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(options.privateKey);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const response = await sendStoreRequest(new URL(options.tokenUrl), { method: 'POST', body }, options.timeoutMs);
  assertSuccess('Google access token request', response);
  const token = tokenResponseSchema.parse(JSON.parse(response.body));
  return { value: token.access_token, expiresAtMs: Date.now() + token.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS };
}

function isActive(subscriptionState: string, expiryTime: Date): boolean {
  if (subscriptionState === 'SUBSCRIPTION_STATE_CANCELED') {
    return expiryTime > new Date();
  }
  return ACTIVE_STATES.includes(subscriptionState);
}

function parseSubscription(purchaseToken: string, responseBody: string): StoreSubscription | null {
  const purchase = purchaseSchema.parse(JSON.parse(responseBody));
  const proItems = purchase.lineItems.filter(({ productId }) => PRO_PRODUCT_IDS.includes(productId));
  // A deferred plan change lists both plans; the current one has the greater expiryTime.
  const [currentItem] = proItems.sort(
    (first, second) => Number(second.expiryTime ?? 0) - Number(first.expiryTime ?? 0),
  );
  if (!currentItem) {
    return null;
  }
  const { productId, expiryTime } = currentItem;
  const activeUntil = expiryTime && isActive(purchase.subscriptionState, expiryTime) ? expiryTime : null;
  // The linked subscription stays valid until its replacement is paid for.
  const isUnpaid = UNPAID_STATES.includes(purchase.subscriptionState);
  return {
    store: 'google',
    purchaseId: purchaseToken,
    subscriptionId: purchaseToken,
    productId,
    accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    activeUntil,
    replacedSubscriptionId: isUnpaid ? null : (purchase.linkedPurchaseToken ?? null),
    needsAcknowledgement: activeUntil !== null && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function createGooglePlayClient(options: GooglePlayOptions): StoreVerifier {
  let accessToken: AccessToken | null = null;

  async function sendAuthorizedRequest(path: string, request: RequestInit = {}): Promise<StoreResponse> {
    if (!accessToken || accessToken.expiresAtMs <= Date.now()) {
      accessToken = await fetchAccessToken(options);
    }
    const headers = { authorization: `Bearer ${accessToken.value}`, 'content-type': 'application/json' };
    const url = new URL(PURCHASES_PATH + path, options.apiUrl);
    const response = await sendStoreRequest(url, { ...request, headers }, options.timeoutMs);
    if (response.status === 401) {
      accessToken = null;
    }
    return response;
  }

  return {
    async fetchSubscription({ purchaseId }): Promise<StoreSubscription | null> {
      const response = await sendAuthorizedRequest(`/subscriptionsv2/tokens/${encodeURIComponent(purchaseId)}`);
      if (UNKNOWN_TOKEN_HTTP_STATUSES.includes(response.status)) {
        return null;
      }
      assertSuccess('Google Play subscription request', response);
      return parseSubscription(purchaseId, response.body);
    },

    async acknowledgeSubscription({ productId, purchaseId }): Promise<void> {
      const path = `/subscriptions/${productId}/tokens/${encodeURIComponent(purchaseId)}:acknowledge`;
      assertSuccess('Google Play acknowledgement', await sendAuthorizedRequest(path, { method: 'POST', body: '{}' }));
    },
  };
}
