import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useConfirm, useMutationFeedback } from '@/components';
import { useLeaveHouseholdMutation } from '@/store/householdApi';

import type { HouseholdSectionProps } from './HouseholdSectionProps';
import { usePushBeforeLeaving } from '../hooks/usePushBeforeLeaving';
import { getHouseholdErrorMessage } from '../utils/getHouseholdErrorMessage';

export function LeaveButton({ household, isCreator, isOffline }: HouseholdSectionProps): ReactElement {
  const { t } = useTranslation();
  const pushChanges = usePushBeforeLeaving();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback(getHouseholdErrorMessage);
  const [leaveHousehold] = useLeaveHouseholdMutation();
  const [isLeaving, setIsLeaving] = useState(false);

  async function confirmLeaving(): Promise<void> {
    const successor = household.members.find((member) => member.id !== household.creatorId);
    const isConfirmed = await confirm({
      title: t('household.leave.title'),
      message: isCreator
        ? t('household.leave.creatorMessage', { name: successor?.displayName })
        : t('household.leave.message'),
      confirmLabel: t('household.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsLeaving(true);
    if (await pushChanges()) await reportMutation(leaveHousehold(household.id), { message: t('household.leave.done') });
    setIsLeaving(false);
  }

  return (
    <Button
      variant="destructiveText"
      icon={LogOut}
      label={t('household.leave.action')}
      isLoading={isLeaving}
      isDisabled={isOffline}
      onPress={confirmLeaving}
    />
  );
}
