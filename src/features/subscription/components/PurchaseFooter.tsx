import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Touchable } from '@/components';
import { sizes, spacing } from '@/theme';

import { BillingOutcomeBanner } from './BillingOutcomeBanner';
import type { Paywall } from '../hooks/usePaywall';
import { formatOfferTerms } from '../utils/formatOffer';

function PurchaseButton({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedOffer, isStoreUnreachable, isBusy, outcome, reloadOffers, purchaseOffer } = paywall;

  if (isStoreUnreachable) return <Button icon={RotateCw} label={t('common.retry')} onPress={reloadOffers} />;
  if (!selectedOffer) return <Button isLoading label={t('subscription.loadingOffers')} onPress={reloadOffers} />;
  if (outcome === 'pending') return <Button label={t('common.done')} onPress={navigation.goBack} />;
  if (outcome === 'undelivered' || outcome === 'rateLimited') {
    // The store returns the existing purchase without charging again.
    return <Button icon={RotateCw} label={t('common.retry')} onPress={() => purchaseOffer(selectedOffer)} />;
  }
  return (
    <>
      <Button
        label={t(selectedOffer.trial ? 'subscription.startTrial' : 'subscription.subscribe')}
        isLoading={isBusy}
        onPress={() => purchaseOffer(selectedOffer)}
      />
      <AppText variant="caption" tone="muted" align="center">
        {formatOfferTerms(selectedOffer)}
      </AppText>
    </>
  );
}

export function PurchaseFooter({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = [
    { name: 'restore', onPress: paywall.restorePurchase },
    { name: 'terms', onPress: () => navigation.navigate('LegalDocument', { document: 'terms' }) },
    { name: 'privacy', onPress: () => navigation.navigate('LegalDocument', { document: 'privacy' }) },
  ] as const;
  const offersOutcome = paywall.isStoreUnreachable ? 'storeUnreachable' : undefined;

  return (
    <>
      <BillingOutcomeBanner outcome={paywall.outcome ?? offersOutcome} />
      <PurchaseButton paywall={paywall} />
      <View style={styles.links}>
        {links.map(({ name, onPress }) => (
          <Touchable key={name} isDisabled={paywall.isBusy} onPress={onPress} style={styles.link}>
            <AppText variant="caption" tone="muted" style={styles.linkLabel}>
              {t(`subscription.links.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the footer's padding.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    margin: -spacing.md,
    marginTop: -spacing.sm,
  },
  link: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: 6 },
  linkLabel: { textDecorationLine: 'underline' },
});
