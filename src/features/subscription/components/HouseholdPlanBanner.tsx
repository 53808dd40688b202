import { skipToken } from '@reduxjs/toolkit/query';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useAccount } from '@/store/hooks';
import { useGetHouseholdQuery } from '@/store/householdApi';

/** Tells a member, before a purchase, that only the creator's Pro lifts the limit of the household's pets. */
export function HouseholdPlanBanner(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const { currentData: household } = useGetHouseholdQuery(account.householdId ?? skipToken);
  if (!household || household.isCreatorPro || household.creatorId === account.id) return null;

  return <Banner icon={UsersRound} tone="warning" message={t('subscription.householdPlan')} />;
}
