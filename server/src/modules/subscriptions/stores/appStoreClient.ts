import type { KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { assertSuccess, sendStoreRequest, type StoreResponse } from './sendStoreRequest.js';
import { APP_ID, PRO_PRODUCT_IDS, type StoreSubscription, type StoreVerifier } from '../storeVerifier.js';

interface AppStoreOptions {
  productionUrl: string;
  sandboxUrl: string;
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  timeoutMs: number;
}

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
const UNKNOWN_TRANSACTION_HTTP_STATUSES = [400, 404];

const lastTransactionSchema = z.object({
  status: z.number(),
  originalTransactionId: z.string(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

const transactionInfoSchema = z.object({
  bundleId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
});

const renewalInfoSchema = z.object({ gracePeriodExpiresDate: z.number() });

type LastTransaction = z.infer<typeof lastTransactionSchema>;

function signToken({ issuerId, keyId, privateKey }: AppStoreOptions): Promise<string> {
  return new SignJWT({ bid: APP_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}

/** Returns null if neither the production nor the sandbox environment has `transactionId`. */
async function requestStatuses(options: AppStoreOptions, transactionId: string): Promise<StoreResponse | null> {
  const path = `/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
  const request = { headers: { authorization: `Bearer ${await signToken(options)}` } };

  const productionResponse = await sendStoreRequest(new URL(path, options.productionUrl), request, options.timeoutMs);
  // App Review buys in the sandbox, and production returns 401 until the app is approved.
  const isUnauthorized = productionResponse.status === 401;
  if (!isUnauthorized && !UNKNOWN_TRANSACTION_HTTP_STATUSES.includes(productionResponse.status)) {
    return productionResponse;
  }

  const sandboxResponse = await sendStoreRequest(new URL(path, options.sandboxUrl), request, options.timeoutMs);
  if (!UNKNOWN_TRANSACTION_HTTP_STATUSES.includes(sandboxResponse.status)) {
    return sandboxResponse;
  }
  // After a 401 the transaction can still exist in production, so the result is a failure and not "unknown".
  return isUnauthorized ? productionResponse : null;
}

function getActiveUntil({ status, signedRenewalInfo }: LastTransaction, expiresDate: number): Date | null {
  if (status === STATUS_GRACE_PERIOD) {
    return new Date(renewalInfoSchema.parse(decodeJwt(signedRenewalInfo)).gracePeriodExpiresDate);
  }
  return status === STATUS_ACTIVE ? new Date(expiresDate) : null;
}

function parseSubscription(lastTransaction: LastTransaction): StoreSubscription | null {
  // The JWS signature is not verified: the payload comes from Apple over TLS, never from the phone.
  const transaction = transactionInfoSchema.parse(decodeJwt(lastTransaction.signedTransactionInfo));
  if (transaction.bundleId !== APP_ID || !PRO_PRODUCT_IDS.includes(transaction.productId)) {
    return null;
  }
  return {
    store: 'apple',
    purchaseId: lastTransaction.originalTransactionId,
    subscriptionId: lastTransaction.originalTransactionId,
    productId: transaction.productId,
    accountId: transaction.appAccountToken ?? null,
    activeUntil: getActiveUntil(lastTransaction, transaction.expiresDate),
    replacedSubscriptionId: null,
    needsAcknowledgement: false,
  };
}

async function fetchSubscription(options: AppStoreOptions, transactionId: string): Promise<StoreSubscription | null> {
  const response = await requestStatuses(options, transactionId);
  if (!response) {
    return null;
  }
  assertSuccess('App Store subscription status request', response);

  // The response lists every subscription of the customer, whichever of their transactions was requested.
  const subscriptions = statusResponseSchema
    .parse(JSON.parse(response.body))
    .data.flatMap((group) => group.lastTransactions.map(parseSubscription))
    .filter((subscription) => subscription !== null);
  return (
    subscriptions.find(({ subscriptionId }) => subscriptionId === transactionId) ??
    subscriptions.find(({ activeUntil }) => activeUntil !== null) ??
    subscriptions[0] ??
    null
  );
}

export function createAppStoreClient(options: AppStoreOptions): StoreVerifier {
  return {
    fetchSubscription: ({ purchaseId }) => fetchSubscription(options, purchaseId),
    // The App Store has no server-side acknowledgement: the phone finishes the transaction.
    acknowledgeSubscription: () => Promise.resolve(),
  };
}
