import { createAppError, type ErrorCode } from '@/services/api/AppError';
import type { Offer, StorePurchase } from '@/services/billing/BillingService';

import { baseApi, createQueryFn, type EndpointContext } from './baseApi';
import { type Account, accountUpdated } from './sessionSlice';

export type BillingOutcome =
  | 'activated'
  | 'cancelled'
  | 'pending'
  | 'failed'
  | 'storeUnreachable'
  | 'nothingToRestore'
  | 'expired'
  | 'notFound'
  | 'inUse'
  | 'rateLimited'
  | 'undelivered';

const OUTCOMES_BY_ERROR_CODE: Partial<Record<ErrorCode, BillingOutcome>> = {
  purchase_not_found: 'notFound',
  purchase_in_use: 'inUse',
  rate_limited: 'rateLimited',
};

/** A purchase stays unfinished until the server has accepted it, so `usePurchaseDelivery` can post it again. */
async function deliverPurchase(
  purchase: StorePurchase,
  { http, services, dispatch }: EndpointContext,
): Promise<BillingOutcome> {
  try {
    const { data: account } = await http.post<Account>('/subscriptions', purchase);
    dispatch(accountUpdated(account));
    // The server has the purchase, so a failure here only causes a redundant delivery later.
    await services.billing.finishPurchase(purchase).catch(() => undefined);
    return account.isPro ? 'activated' : 'expired';
  } catch (error) {
    return OUTCOMES_BY_ERROR_CODE[createAppError(error).code] ?? 'undelivered';
  }
}

async function purchaseOffer(offerId: string, context: EndpointContext): Promise<BillingOutcome> {
  try {
    const result = await context.services.billing.purchase(offerId, context.userId);
    return result.status === 'purchased' ? deliverPurchase(result.purchase, context) : result.status;
  } catch {
    return 'failed';
  }
}

async function restorePurchase(_argument: void, context: EndpointContext): Promise<BillingOutcome> {
  try {
    const entitlement = await context.services.billing.restore();
    return entitlement ? deliverPurchase(entitlement.purchase, context) : 'nothingToRestore';
  } catch {
    return 'storeUnreachable';
  }
}

export const { useDeliverPurchaseMutation, useListOffersQuery, usePurchaseOfferMutation, useRestorePurchaseMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      listOffers: build.query<Offer[], void>({
        queryFn: createQueryFn((_argument, { services }) => services.billing.getOffers()),
        // A cached offer could promise a trial that the user has since taken.
        keepUnusedDataFor: 0,
      }),
      purchaseOffer: build.mutation({ queryFn: createQueryFn(purchaseOffer), invalidatesTags: ['household'] }),
      restorePurchase: build.mutation({ queryFn: createQueryFn(restorePurchase), invalidatesTags: ['household'] }),
      deliverPurchase: build.mutation({ queryFn: createQueryFn(deliverPurchase), invalidatesTags: ['household'] }),
    }),
  });
