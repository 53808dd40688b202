import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import type { BillingOutcome } from '@/store/subscriptionApi';
import type { Tone } from '@/theme';

const OUTCOME_TONES: Record<Exclude<BillingOutcome, 'activated'>, Tone> = {
  cancelled: 'neutral',
  pending: 'primary',
  failed: 'error',
  storeUnreachable: 'error',
  nothingToRestore: 'neutral',
  expired: 'neutral',
  notFound: 'error',
  inUse: 'error',
  rateLimited: 'warning',
  undelivered: 'warning',
};

/** Explains a purchase or a restore that did not grant Pro. */
export function BillingOutcomeBanner({ outcome }: { outcome: BillingOutcome | undefined }): ReactElement | null {
  const { t } = useTranslation();
  if (!outcome || outcome === 'activated') return null;

  return (
    <Banner
      tone={OUTCOME_TONES[outcome]}
      title={t(`subscription.outcomes.${outcome}.title`)}
      message={t(`subscription.outcomes.${outcome}.message`)}
    />
  );
}
