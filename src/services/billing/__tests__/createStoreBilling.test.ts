import { StoreBilling } from '../../../../modules/store-billing';
import { createStoreBilling } from '../createStoreBilling';

jest.mock('../../../../modules/store-billing', () => {
  const { EventEmitter } = jest.requireActual('expo');
  return {
    StoreBilling: Object.assign(new EventEmitter(), {
      store: 'google',
      getProducts: jest.fn(),
      purchaseProduct: jest.fn(),
      getActivePurchases: jest.fn(),
      restorePurchases: jest.fn(),
      finishPurchase: jest.fn(),
      manageSubscriptions: jest.fn(),
    }),
  };
});

const ACCOUNT_ID = '7b0c1f0e-55a4-4c57-9d53-0d5b1f3f8a11';
const MONTHLY_ID = 'bowlwise_pro_monthly';
const YEARLY_ID = 'bowlwise_pro_yearly';
const NATIVE_PURCHASE = { purchaseId: 'token-1', isFinished: false };
const STORE_PURCHASE = { store: 'google', purchaseId: 'token-1' } as const;

const nativeModule = jest.mocked(StoreBilling);
const billing = createStoreBilling();

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getActivePurchases.mockResolvedValue([]);
});

describe('getOffers', () => {
  it("returns the yearly offer first, with the store's prices", async () => {
    nativeModule.getProducts.mockResolvedValue([
      { productId: MONTHLY_ID, displayPrice: '2,99 €' },
      { productId: YEARLY_ID, displayPrice: '24,99 €' },
    ]);

    expect(await billing.getOffers()).toEqual([
      { id: YEARLY_ID, period: 'yearly', displayPrice: '24,99 €', trial: null },
      { id: MONTHLY_ID, period: 'monthly', displayPrice: '2,99 €', trial: null },
    ]);
  });

  it('omits a product that the store does not sell', async () => {
    nativeModule.getProducts.mockResolvedValue([{ productId: MONTHLY_ID, displayPrice: '$2.99' }]);

    expect(await billing.getOffers()).toMatchObject([{ id: MONTHLY_ID }]);
  });

  it('rejects when the store returns no product', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getOffers()).rejects.toThrow('returned no product');
  });

  it.each([
    ['P3D', { unit: 'day', count: 3 }],
    ['P1W', { unit: 'day', count: 7 }],
    ['P4W2D', { unit: 'day', count: 30 }],
    ['P2M', { unit: 'month', count: 2 }],
    ['P1Y', { unit: 'month', count: 12 }],
    ['P0D', null],
    ['7 days', null],
    [null, null],
  ])('parses trialPeriod %s as %j', async (trialPeriod, expectedTrial) => {
    nativeModule.getProducts.mockResolvedValue([{ productId: YEARLY_ID, displayPrice: '$24.99', trialPeriod }]);

    expect(await billing.getOffers()).toMatchObject([{ trial: expectedTrial }]);
  });
});

describe('purchase', () => {
  it('passes the account id to the store', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'cancelled' });

    await billing.purchase(YEARLY_ID, ACCOUNT_ID);

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(YEARLY_ID, ACCOUNT_ID);
  });

  it('returns a completed purchase without finishing it', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'purchased', purchase: NATIVE_PURCHASE });

    const result = await billing.purchase(YEARLY_ID, ACCOUNT_ID);

    expect(result).toEqual({ status: 'purchased', purchase: STORE_PURCHASE });
    expect(nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it.each(['cancelled', 'pending'] as const)('returns status %s', async (status) => {
    nativeModule.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.purchase(YEARLY_ID, ACCOUNT_ID)).toEqual({ status });
  });

  it('rejects when the purchase fails', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(new Error('responseCode 6'));

    await expect(billing.purchase(YEARLY_ID, ACCOUNT_ID)).rejects.toThrow('responseCode 6');
  });

  it('returns the active subscription instead of buying a second one', async () => {
    nativeModule.getActivePurchases.mockResolvedValue([NATIVE_PURCHASE]);

    const result = await billing.purchase(YEARLY_ID, ACCOUNT_ID);

    expect(result).toEqual({ status: 'purchased', purchase: STORE_PURCHASE });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });
});

describe('getEntitlement', () => {
  it('returns null without an active purchase', async () => {
    expect(await billing.getEntitlement()).toBeNull();
  });

  it('prefers an unfinished purchase', async () => {
    nativeModule.getActivePurchases.mockResolvedValue([{ purchaseId: 'token-0', isFinished: true }, NATIVE_PURCHASE]);

    expect(await billing.getEntitlement()).toEqual({ purchase: STORE_PURCHASE, isFinished: false });
  });
});

describe('addPurchaseListener', () => {
  it('reports a purchase that completes later', () => {
    const listener = jest.fn();
    billing.addPurchaseListener(listener);

    nativeModule.emit('onPurchaseUpdated', NATIVE_PURCHASE);

    expect(listener).toHaveBeenCalledWith(STORE_PURCHASE);
  });

  it('does not call a removed listener', () => {
    const listener = jest.fn();
    const removeListener = billing.addPurchaseListener(listener);

    removeListener();
    nativeModule.emit('onPurchaseUpdated', NATIVE_PURCHASE);

    expect(listener).not.toHaveBeenCalled();
  });
});

it('restores a purchase that was finished on another device', async () => {
  nativeModule.restorePurchases.mockResolvedValue([{ ...NATIVE_PURCHASE, isFinished: true }]);

  expect(await billing.restore()).toEqual({ purchase: STORE_PURCHASE, isFinished: true });
});

it('finishes a purchase by its id', async () => {
  await billing.finishPurchase(STORE_PURCHASE);

  expect(nativeModule.finishPurchase).toHaveBeenCalledWith('token-1');
});

it("opens the store's subscription page", async () => {
  await billing.manageSubscription();

  expect(nativeModule.manageSubscriptions).toHaveBeenCalledTimes(1);
});
