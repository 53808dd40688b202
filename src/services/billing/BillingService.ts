export interface Offer {
  id: string;
  period: 'monthly' | 'yearly';
  /** The recurring price, formatted by the store for the user's storefront. */
  displayPrice: string;
  /** Null unless the store reports that this user is eligible for a free trial. */
  trial: { unit: 'day' | 'month'; count: number } | null;
}

/** The identifier that the server verifies with the store: the body of `POST /subscriptions`. */
export interface StorePurchase {
  store: 'apple' | 'google';
  /** An App Store transaction id or a Google Play purchase token. */
  purchaseId: string;
}

export interface Entitlement {
  purchase: StorePurchase;
  /** False while the purchase still has to be sent to the server and finished. */
  isFinished: boolean;
}

export type PurchaseResult =
  { status: 'purchased'; purchase: StorePurchase } | { status: 'cancelled' } | { status: 'pending' };

export type PurchaseListener = (purchase: StorePurchase) => void;

/** The phone's store. It only reports purchases: the server decides whether an account has Pro. */
export interface BillingService {
  /** Returns the offers, yearly first. Rejects if the store is unreachable or has none. */
  getOffers(): Promise<Offer[]>;
  /**
   * Opens the store's payment sheet, and rejects if the purchase fails. If the store account is already
   * subscribed, returns that purchase without charging again.
   */
  purchase(offerId: string, accountId: string): Promise<PurchaseResult>;
  /** Reloads the store account's purchases. It can prompt for the store password, so call it only on a tap. */
  restore(): Promise<Entitlement | null>;
  /** Returns the store account's active subscription, without a prompt. */
  getEntitlement(): Promise<Entitlement | null>;
  /** Marks `purchase` as delivered. Call it only after the server has accepted the purchase. */
  finishPurchase(purchase: StorePurchase): Promise<void>;
  /**
   * Calls `listener` for changes outside `purchase`, such as a pending payment that completes or a refund.
   * Returns a function that removes the listener.
   */
  addPurchaseListener(listener: PurchaseListener): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  manageSubscription(): Promise<void>;
}
