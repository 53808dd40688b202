import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, RowGroup, Section, useToast } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { formatDisplayDate } from '@/i18n/format';
import { useToday } from '@/services/useToday';
import { useAccount } from '@/store/hooks';
import { useRestorePurchaseMutation } from '@/store/subscriptionApi';
import { useAppTheme } from '@/theme';

import { BillingOutcomeBanner } from './BillingOutcomeBanner';
import { useManageSubscription } from '../hooks/useManageSubscription';

/** The plan's status with restore and manage, for Profile. */
export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const showToast = useToast();
  const today = useToday();
  const { isPro, proExpiresAt } = useAccount();
  const manageSubscription = useManageSubscription();
  const [restorePurchase, { data: outcome, isLoading: isRestoring, reset }] = useRestorePurchaseMutation();
  // The tab stays mounted, so the outcome would otherwise still show on a later visit.
  useEffect(() => navigation.addListener('blur', reset), [navigation, reset]);

  function formatPlanStatus(): string {
    if (!isPro) return t('subscription.freeStatus');
    const endDate = proExpiresAt && getLocalDate(proExpiresAt);
    // The date is in the past while the store cannot confirm a renewal.
    if (!endDate || endDate < today) return t('subscription.activeStatus');
    return t('subscription.periodStatus', { date: formatDisplayDate(endDate) });
  }

  async function handleRestore(): Promise<void> {
    const { data } = await restorePurchase();
    if (data === 'activated') showToast({ message: t('subscription.activated') });
  }

  return (
    <Section title={t('subscription.section')}>
      {!isRestoring && <BillingOutcomeBanner outcome={outcome} />}
      <RowGroup>
        <ListRow
          icon={Sparkles}
          title={t(isPro ? 'subscription.title' : 'subscription.freePlan')}
          subtitle={formatPlanStatus()}
          onPress={() => navigation.navigate('Paywall')}
        />
        <ListRow
          icon={RotateCcw}
          title={t('subscription.restore')}
          trailing={isRestoring && <ActivityIndicator color={colors.primary} />}
          hasChevron={false}
          onPress={handleRestore}
        />
        <ListRow icon={CreditCard} title={t('subscription.manage')} onPress={manageSubscription} />
      </RowGroup>
    </Section>
  );
}
