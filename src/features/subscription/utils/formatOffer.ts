import { i18n } from '@/i18n';
import type { Offer } from '@/services/billing/BillingService';

function formatTrial({ unit, count }: NonNullable<Offer['trial']>): string {
  return i18n.t(`subscription.trial.${unit}`, { count });
}

/** "7 days free, then once a year" */
export function formatOfferSchedule({ period, trial }: Offer): string {
  if (!trial) return i18n.t(`subscription.offers.${period}.schedule`);
  return i18n.t(`subscription.offers.${period}.trialSchedule`, { trial: formatTrial(trial) });
}

/** "€24.99 a year after the trial. Renews until you cancel." */
export function formatOfferTerms({ period, trial, displayPrice }: Offer): string {
  const price = i18n.t(`subscription.offers.${period}.price`, { price: displayPrice });
  return i18n.t(trial ? 'subscription.trialTerms' : 'subscription.terms', { price });
}
