import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, ErrorState, LoadingState, NavigationHeader, Screen } from '@/components';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { useIsOnline } from '@/services/appLifecycle';
import { useAccount } from '@/store/hooks';

import { DissolveButton } from '../components/DissolveButton';
import { HouseholdIntro } from '../components/HouseholdIntro';
import { HouseholdSetupButtons } from '../components/HouseholdSetupButtons';
import { InviteSection } from '../components/InviteSection';
import { LeaveButton } from '../components/LeaveButton';
import { MemberSection } from '../components/MemberSection';
import { PetSections } from '../components/PetSections';
import { useHousehold } from '../hooks/useHousehold';

export function HouseholdScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOffline = !useIsOnline();
  const { household, requestTime, error, refreshHousehold } = useHousehold();
  const header = <NavigationHeader title={t('household.title')} />;
  const offlineText = { title: t('household.offline.title'), message: t('household.offline.message') };
  const offlineBanner = isOffline && <Banner icon={WifiOff} tone="neutral" {...offlineText} />;

  if (household === null) {
    return (
      <Screen key="intro" header={header} footer={<HouseholdSetupButtons isOffline={isOffline} />}>
        {offlineBanner}
        <HouseholdIntro />
      </Screen>
    );
  }
  if (!household && isOffline) {
    return (
      <Screen header={header}>
        <EmptyState {...offlineText} />
      </Screen>
    );
  }
  if (!household) {
    return (
      <Screen header={header}>
        {error ? <ErrorState message={getErrorMessage(error)} onRetry={refreshHousehold} /> : <LoadingState />}
      </Screen>
    );
  }

  const sectionProps = { household, isOffline, isCreator: household.creatorId === account.id };
  return (
    <Screen header={header} onRefresh={refreshHousehold}>
      {offlineBanner}
      <InviteSection {...sectionProps} currentTime={requestTime} />
      <MemberSection {...sectionProps} />
      <PetSections {...sectionProps} />
      {household.members.length > 1 ? <LeaveButton {...sectionProps} /> : <DissolveButton {...sectionProps} />}
    </Screen>
  );
}
