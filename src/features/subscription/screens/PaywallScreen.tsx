import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button, Screen } from '@/components';
import { useAccount } from '@/store/hooks';
import { AppThemeProvider } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { HouseholdPlanBanner } from '../components/HouseholdPlanBanner';
import { OfferList } from '../components/OfferList';
import { PaywallBackground } from '../components/PaywallBackground';
import { PaywallHeader } from '../components/PaywallHeader';
import { ProFeatureList } from '../components/ProFeatureList';
import { PurchaseFooter } from '../components/PurchaseFooter';
import { useManageSubscription } from '../hooks/useManageSubscription';
import { usePaywall } from '../hooks/usePaywall';

/** In a shorter window the offers precede the features, so that the prices are visible without scrolling. */
const MIN_TALL_WINDOW_HEIGHT = 760;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useAccount();
  const paywall = usePaywall();
  const manageSubscription = useManageSubscription();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const reason = route.params?.reason;
  const reasonMessages = reason ? [t(`subscription.reasons.${reason}`)] : [];

  const proFooter = (
    <>
      <Button label={t('common.done')} onPress={navigation.goBack} />
      <Button variant="text" size="compact" label={t('subscription.manage')} onPress={manageSubscription} />
    </>
  );

  return (
    <AppThemeProvider appearance="dark">
      <Screen background={<PaywallBackground />} footer={isPro ? proFooter : <PurchaseFooter paywall={paywall} />}>
        {isPro ? (
          <PaywallHeader title={t('subscription.proTitle')} messages={[t('subscription.proMessage')]} />
        ) : (
          <PaywallHeader title={t('subscription.title')} messages={[...reasonMessages, t('subscription.tagline')]} />
        )}
        <HouseholdPlanBanner />
        {isTallWindow && <ProFeatureList />}
        {!isPro && <OfferList paywall={paywall} />}
        {!isTallWindow && <ProFeatureList />}
      </Screen>
    </AppThemeProvider>
  );
}
