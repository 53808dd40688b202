import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useMutationFeedback } from '@/components';
import { formatList } from '@/i18n/format';
import { useAccount } from '@/store/hooks';
import { useCreateHouseholdMutation } from '@/store/householdApi';
import { usePets } from '@/store/petHooks';

import { JoinSheet } from './JoinSheet';
import { getHouseholdErrorMessage } from '../utils/getHouseholdErrorMessage';

export function HouseholdSetupButtons({ isOffline }: { isOffline: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback(getHouseholdErrorMessage);
  const { isPro } = useAccount();
  const petNames = usePets().map((pet) => pet.name);
  const [createHousehold, { isLoading: isCreating }] = useCreateHouseholdMutation();
  const [isJoinSheetVisible, setIsJoinSheetVisible] = useState(false);

  async function confirmCreation(): Promise<void> {
    if (!isPro) return navigation.navigate('Paywall', { reason: 'household' });
    const isConfirmed = await confirm({
      title: t('household.create.title'),
      message:
        petNames.length > 0
          ? t('household.create.message', { count: petNames.length, names: formatList(petNames) })
          : t('household.create.noPetsMessage'),
      confirmLabel: t('household.create.confirm'),
    });
    if (isConfirmed) await reportMutation(createHousehold(), { message: t('household.create.done') });
  }

  return (
    <>
      <Button
        label={t('household.create.action')}
        isLoading={isCreating}
        isDisabled={isOffline}
        onPress={confirmCreation}
      />
      <Button
        variant="secondary"
        label={t('household.join.action')}
        isDisabled={isOffline || isCreating}
        onPress={() => setIsJoinSheetVisible(true)}
      />
      <JoinSheet isVisible={isJoinSheetVisible} onClose={() => setIsJoinSheetVisible(false)} />
    </>
  );
}
