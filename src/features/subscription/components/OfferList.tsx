import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, OptionCard, Skeleton } from '@/components';
import { radii, spacing } from '@/theme';

import type { Paywall } from '../hooks/usePaywall';
import { formatOfferSchedule } from '../utils/formatOffer';

const OFFER_CARD_HEIGHT = 69;

export function OfferList({ paywall }: { paywall: Paywall }): ReactElement | null {
  const { t } = useTranslation();
  const { offers, selectedOffer, isStoreUnreachable, isBusy, selectOffer } = paywall;
  if (isStoreUnreachable) return null;

  if (!offers) {
    return (
      <View accessible role="progressbar" aria-busy aria-label={t('subscription.loadingOffers')} style={styles.list}>
        <Skeleton height={OFFER_CARD_HEIGHT} radius={radii.card} />
        <Skeleton height={OFFER_CARD_HEIGHT} radius={radii.card} />
      </View>
    );
  }
  return (
    <View role="radiogroup" style={styles.list}>
      {offers.map((offer) => (
        <OptionCard
          key={offer.id}
          title={t(`subscription.offers.${offer.period}.title`)}
          subtitle={formatOfferSchedule(offer)}
          trailing={<AppText variant="section">{offer.displayPrice}</AppText>}
          isSelected={offer === selectedOffer}
          isDisabled={isBusy}
          onPress={() => selectOffer(offer.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
