import type { BillingService, Entitlement, Offer, PurchaseResult, StorePurchase } from './BillingService';
import { type NativePurchase, StoreBilling } from '../../../modules/store-billing';

const PRO_PRODUCTS: Pick<Offer, 'id' | 'period'>[] = [
  { id: 'bowlwise_pro_yearly', period: 'yearly' },
  { id: 'bowlwise_pro_monthly', period: 'monthly' },
];

const ISO_PERIOD_PATTERN = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;

function parseTrialPeriod(trialPeriod?: string | null): Offer['trial'] {
  const [, years = 0, months = 0, weeks = 0, days = 0] = trialPeriod?.match(ISO_PERIOD_PATTERN) ?? [];
  const monthCount = Number(years) * 12 + Number(months);
  const dayCount = Number(weeks) * 7 + Number(days);
  if (monthCount > 0) {
    return { unit: 'month', count: monthCount };
  }
  return dayCount > 0 ? { unit: 'day', count: dayCount } : null;
}

function toStorePurchase({ purchaseId }: NativePurchase): StorePurchase {
  return { store: StoreBilling.store, purchaseId };
}

function selectEntitlement(purchases: NativePurchase[]): Entitlement | null {
  // An unfinished purchase has priority because the server may not have it yet.
  const purchase = purchases.find(({ isFinished }) => !isFinished) ?? purchases[0];
  return purchase ? { purchase: toStorePurchase(purchase), isFinished: purchase.isFinished } : null;
}

async function getOffers(): Promise<Offer[]> {
  const productIds = PRO_PRODUCTS.map(({ id }) => id);
  const products = await StoreBilling.getProducts(productIds);
  if (products.length === 0) {
    throw new Error(`Store ${StoreBilling.store} returned no product for productIds ${productIds.join(', ')}`);
  }
  return PRO_PRODUCTS.flatMap(({ id, period }) =>
    products
      .filter(({ productId }) => productId === id)
      .map(({ displayPrice, trialPeriod }) => ({ id, period, displayPrice, trial: parseTrialPeriod(trialPeriod) })),
  );
}

async function getEntitlement(): Promise<Entitlement | null> {
  return selectEntitlement(await StoreBilling.getActivePurchases());
}

async function purchaseOffer(offerId: string, accountId: string): Promise<PurchaseResult> {
  // Google Play would bill the monthly and the yearly product concurrently.
  const entitlement = await getEntitlement();
  if (entitlement) {
    return { status: 'purchased', purchase: entitlement.purchase };
  }
  const result = await StoreBilling.purchaseProduct(offerId, accountId);
  if (result.status === 'purchased') {
    return { status: 'purchased', purchase: toStorePurchase(result.purchase) };
  }
  return { status: result.status };
}

export function createStoreBilling(): BillingService {
  return {
    getOffers,
    getEntitlement,
    purchase: purchaseOffer,
    restore: async () => selectEntitlement(await StoreBilling.restorePurchases()),
    finishPurchase: ({ purchaseId }) => StoreBilling.finishPurchase(purchaseId),
    manageSubscription: () => StoreBilling.manageSubscriptions(),
    addPurchaseListener: (listener) => {
      const subscription = StoreBilling.addListener('onPurchaseUpdated', (purchase) => {
        listener(toStorePurchase(purchase));
      });
      return () => subscription.remove();
    },
  };
}
