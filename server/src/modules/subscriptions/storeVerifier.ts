/** The bundle identifier on the App Store and the package name on Google Play. */
export const APP_ID = 'app.bowlwise.mobile';
export const PRO_PRODUCT_IDS = ['bowlwise_pro_monthly', 'bowlwise_pro_yearly'];
export const STORE_NAMES = ['apple', 'google'] as const;

export interface StorePurchase {
  store: (typeof STORE_NAMES)[number];
  /** An App Store transaction id or a Google Play purchase token. */
  purchaseId: string;
}

/** A subscription as its store reports it. Its `purchaseId` is the one to fetch it with again. */
export interface StoreSubscription extends StorePurchase {
  /** Constant across renewals. */
  subscriptionId: string;
  productId: string;
  /** The user id that the app passed to the store. Null for a purchase made outside the app. */
  accountId: string | null;
  /** The end of the paid, trial or grace period. Null if the subscription does not grant Pro. */
  activeUntil: Date | null;
  /** The subscription that this one supersedes after a plan change or a resubscription. */
  replacedSubscriptionId: string | null;
  needsAcknowledgement: boolean;
}

export interface StoreVerifier {
  /**
   * Returns null if the store has no Pro subscription of this app for `purchase`.
   * Rejects if the store is unavailable or not configured.
   */
  fetchSubscription: (purchase: StorePurchase) => Promise<StoreSubscription | null>;
  acknowledgeSubscription: (subscription: StoreSubscription) => Promise<void>;
}
