import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useMutationFeedback } from '@/components';
import { useDissolveHouseholdMutation } from '@/store/householdApi';

import type { HouseholdSectionProps } from './HouseholdSectionProps';
import { getHouseholdErrorMessage } from '../utils/getHouseholdErrorMessage';

export function DissolveButton({ household, isOffline }: HouseholdSectionProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback(getHouseholdErrorMessage);
  const [dissolveHousehold, { isLoading }] = useDissolveHouseholdMutation();

  async function confirmDissolution(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('household.dissolve.title'),
      message: t('household.dissolve.message'),
      confirmLabel: t('household.dissolve.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await reportMutation(dissolveHousehold(household.id), { message: t('household.dissolve.done') });
  }

  return (
    <Button
      variant="destructiveText"
      label={t('household.dissolve.action')}
      isLoading={isLoading}
      isDisabled={isOffline}
      onPress={confirmDissolution}
    />
  );
}
