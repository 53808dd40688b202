import { FakeBilling, type PurchaseOutcome } from '../FakeBilling';

const ACCOUNT_ID = 'account-1';
const YEARLY_ID = 'bowlwise_pro_yearly';

function createBilling(outcome: PurchaseOutcome = 'succeed') {
  const billing = new FakeBilling();
  const listener = jest.fn();
  billing.setOutcome(outcome);
  const removeListener = billing.addPurchaseListener(listener);
  return { billing, listener, removeListener };
}

afterEach(() => {
  jest.useRealTimers();
});

it('offers a yearly and a monthly subscription, each with a trial', async () => {
  const { billing } = createBilling();

  expect(await billing.getOffers()).toMatchObject([
    { period: 'yearly', trial: { unit: 'day', count: 7 } },
    { period: 'monthly', trial: { unit: 'day', count: 7 } },
  ]);
});

it.each([
  [YEARLY_ID, new Date(2031, 0, 15)],
  ['bowlwise_pro_monthly', new Date(2030, 1, 15)],
])('encodes the account and the expiry of %s in purchaseId', async (offerId, expectedExpiry) => {
  jest.useFakeTimers({ now: new Date(2030, 0, 15) });
  const { billing } = createBilling();

  const result = await billing.purchase(offerId, ACCOUNT_ID);

  expect(result).toMatchObject({ purchase: { purchaseId: `fake.${ACCOUNT_ID}.${expectedExpiry.getTime()}` } });
});

it('reports a purchase as unfinished until finishPurchase', async () => {
  const { billing } = createBilling();
  await billing.purchase(YEARLY_ID, ACCOUNT_ID);
  const initialEntitlement = await billing.getEntitlement();

  await billing.finishPurchase(initialEntitlement!.purchase);

  expect(initialEntitlement).toMatchObject({ isFinished: false });
  expect(await billing.restore()).toMatchObject({ isFinished: true });
});

it.each([
  ['cancel', 'cancelled'],
  ['pending', 'pending'],
] as const)('grants nothing when the outcome is %s', async (outcome, expectedStatus) => {
  const { billing } = createBilling(outcome);

  const result = await billing.purchase(YEARLY_ID, ACCOUNT_ID);

  expect(result).toEqual({ status: expectedStatus });
  expect(await billing.getEntitlement()).toBeNull();
});

it('rejects when the outcome is fail', async () => {
  const { billing } = createBilling('fail');

  await expect(billing.purchase(YEARLY_ID, ACCOUNT_ID)).rejects.toThrow('failed');
});

it('rejects an unknown offer', async () => {
  const { billing } = createBilling();

  await expect(billing.purchase('weekly', ACCOUNT_ID)).rejects.toThrow('Unknown offerId weekly');
});

it('reports a pending purchase when it completes', async () => {
  const { billing, listener } = createBilling('pending');
  await billing.purchase(YEARLY_ID, ACCOUNT_ID);

  billing.completePendingPurchase();

  const entitlement = await billing.getEntitlement();
  expect(listener).toHaveBeenCalledWith(entitlement!.purchase);
});

it('reports an expired purchase when the subscription expires', async () => {
  const { billing, listener } = createBilling();
  await billing.purchase(YEARLY_ID, ACCOUNT_ID);

  billing.expireSubscription();

  expect(listener).toHaveBeenCalledWith({ store: 'apple', purchaseId: `fake.${ACCOUNT_ID}.0` });
  expect(await billing.getEntitlement()).toBeNull();
});

it('does not call a removed listener', async () => {
  const { billing, listener, removeListener } = createBilling();
  await billing.purchase(YEARLY_ID, ACCOUNT_ID);

  removeListener();
  billing.expireSubscription();

  expect(listener).not.toHaveBeenCalled();
});
