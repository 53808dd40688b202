import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm } from '@/components';
import { useDissolveHouseholdMutation } from '@/store/householdApi';

import type { HouseholdSectionProps } from './HouseholdSectionProps';
import { useHouseholdFeedback } from '../hooks/useHouseholdFeedback';

export function DissolveButton({ household, isOffline }: HouseholdSectionProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportChange = useHouseholdFeedback();
  const [dissolveHousehold, { isLoading }] = useDissolveHouseholdMutation();

  async function confirmDissolution(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('household.dissolve.title'),
      message: t('household.dissolve.message'),
      confirmLabel: t('household.dissolve.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await reportChange(dissolveHousehold(household.id), t('household.dissolve.done'));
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
