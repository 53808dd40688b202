import type {
  BillingService,
  Entitlement,
  Offer,
  PurchaseListener,
  PurchaseResult,
  StorePurchase,
} from '@/services/billing/BillingService';

export type PurchaseOutcome = 'succeed' | 'cancel' | 'fail' | 'pending';

interface Order {
  offer: Offer;
  accountId: string;
}

const OFFERS: Offer[] = [
  { id: 'bowlwise_pro_yearly', period: 'yearly', displayPrice: '€24.99', trial: { unit: 'day', count: 7 } },
  { id: 'bowlwise_pro_monthly', period: 'monthly', displayPrice: '€2.99', trial: { unit: 'day', count: 7 } },
];

/** The dev server shares no state with the app, so `server/dev/fakeStoreVerifier.ts` parses it from `purchaseId`. */
function createPurchase(accountId: string, expiresAt: Date): StorePurchase {
  return { store: 'apple', purchaseId: `fake.${accountId}.${expiresAt.getTime()}` };
}

/** An in-memory store. Reloading the app resets it; the server keeps the purchases that it received. */
export class FakeBilling implements BillingService {
  private outcome: PurchaseOutcome = 'succeed';
  private pendingOrder: Order | null = null;
  private subscription: (Entitlement & { accountId: string }) | null = null;
  private readonly listeners = new Set<PurchaseListener>();

  async getOffers(): Promise<Offer[]> {
    return OFFERS;
  }

  async purchase(offerId: string, accountId: string): Promise<PurchaseResult> {
    const offer = OFFERS.find(({ id }) => id === offerId);
    if (!offer) {
      throw new Error(`Unknown offerId ${offerId}`);
    }
    switch (this.outcome) {
      case 'succeed':
        return { status: 'purchased', purchase: this.startSubscription({ offer, accountId }) };
      case 'cancel':
        return { status: 'cancelled' };
      case 'pending':
        this.pendingOrder = { offer, accountId };
        return { status: 'pending' };
      case 'fail':
        throw new Error(`Purchase of offerId ${offerId} failed because outcome is "fail"`);
    }
  }

  restore(): Promise<Entitlement | null> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement | null> {
    return this.subscription && { purchase: this.subscription.purchase, isFinished: this.subscription.isFinished };
  }

  async finishPurchase({ purchaseId }: StorePurchase): Promise<void> {
    if (this.subscription?.purchase.purchaseId === purchaseId) {
      this.subscription.isFinished = true;
    }
  }

  addPurchaseListener(listener: PurchaseListener): () => void {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** There is no store page to open, so this acts as a cancellation that takes effect immediately. */
  async manageSubscription(): Promise<void> {
    this.expireSubscription();
  }

  /** Sets the result of every later `purchase` call. */
  setOutcome(outcome: PurchaseOutcome): void {
    this.outcome = outcome;
  }

  /** Completes the pending purchase, if there is one, and reports it to the listeners. */
  completePendingPurchase(): void {
    if (!this.pendingOrder) {
      return;
    }
    const purchase = this.startSubscription(this.pendingOrder);
    this.pendingOrder = null;
    this.notifyListeners(purchase);
  }

  /** Ends the subscription, if there is one. The listeners receive an expired purchase, which ends Pro on the server. */
  expireSubscription(): void {
    if (!this.subscription) {
      return;
    }
    // The epoch is in the past whatever the offset between the phone's clock and the server's.
    const purchase = createPurchase(this.subscription.accountId, new Date(0));
    this.subscription = null;
    this.notifyListeners(purchase);
  }

  private startSubscription({ offer, accountId }: Order): StorePurchase {
    const expiresAt = new Date();
    expiresAt.setMonth(expiresAt.getMonth() + (offer.period === 'yearly' ? 12 : 1));
    this.subscription ??= { accountId, purchase: createPurchase(accountId, expiresAt), isFinished: false };
    return this.subscription.purchase;
  }

  private notifyListeners(purchase: StorePurchase): void {
    this.listeners.forEach((listener) => listener(purchase));
  }
}
