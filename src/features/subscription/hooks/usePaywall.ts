import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components';
import { addReconnectListener } from '@/services/appLifecycle';
import type { Offer } from '@/services/billing/BillingService';
import {
  type BillingOutcome,
  useListOffersQuery,
  usePurchaseOfferMutation,
  useRestorePurchaseMutation,
} from '@/store/subscriptionApi';

export interface Paywall {
  /** Undefined while the offers load, and if the store is unreachable. */
  offers: Offer[] | undefined;
  selectedOffer: Offer | undefined;
  isStoreUnreachable: boolean;
  isBusy: boolean;
  /** The outcome of the last purchase or restore. */
  outcome: BillingOutcome | undefined;
  selectOffer: (offerId: string) => void;
  reloadOffers: () => unknown;
  purchaseOffer: (offer: Offer) => Promise<void>;
  restorePurchase: () => Promise<void>;
}

export function usePaywall(): Paywall {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { data: offers, isError, refetch } = useListOffersQuery();
  const [purchaseOffer, { isLoading: isPurchasing }] = usePurchaseOfferMutation();
  const [restorePurchase, { isLoading: isRestoring }] = useRestorePurchaseMutation();
  const [selectedOfferId, selectOffer] = useState<string>();
  const [outcome, setOutcome] = useState<BillingOutcome>();
  useEffect(() => addReconnectListener(refetch), [refetch]);

  async function reportOutcome(mutation: PromiseLike<{ data?: BillingOutcome }>): Promise<void> {
    setOutcome(undefined);
    const { data: nextOutcome = 'failed' } = await mutation;
    setOutcome(nextOutcome);
    if (nextOutcome !== 'activated') return;
    showToast({ message: t('subscription.activated') });
    // The user can close the paywall while the server verifies the purchase.
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    offers,
    selectedOffer: offers?.find((offer) => offer.id === selectedOfferId) ?? offers?.[0],
    isStoreUnreachable: isError && !offers,
    isBusy: isPurchasing || isRestoring,
    outcome,
    selectOffer,
    reloadOffers: refetch,
    purchaseOffer: (offer) => reportOutcome(purchaseOffer(offer.id)),
    restorePurchase: () => reportOutcome(restorePurchase()),
  };
}
