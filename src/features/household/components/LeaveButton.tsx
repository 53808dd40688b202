import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Button, useConfirm } from '@/components';
import type { RootState } from '@/store/createAppStore';
import { useAppDispatch } from '@/store/hooks';
import { useLeaveHouseholdMutation } from '@/store/householdApi';
import { runSync } from '@/store/syncThunks';

import type { HouseholdSectionProps } from './HouseholdSectionProps';
import { useHouseholdFeedback } from '../hooks/useHouseholdFeedback';

export function LeaveButton({ household, isCreator, isOffline }: HouseholdSectionProps): ReactElement {
  const { t } = useTranslation();
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportChange = useHouseholdFeedback();
  const [leaveHousehold] = useLeaveHouseholdMutation();
  const [isLeaving, setIsLeaving] = useState(false);

  /** Leaving deletes the shared pets from this phone. Resolves to false if the user keeps unsent changes instead. */
  async function pushChanges(): Promise<boolean> {
    await dispatch(runSync());
    const { unsyncedCount } = store.getState().sync;
    if (unsyncedCount === 0) return true;
    return confirm({
      title: t('household.leave.unsyncedTitle'),
      message: t('household.leave.unsyncedMessage', { count: unsyncedCount }),
      confirmLabel: t('household.leave.unsyncedConfirm'),
      isDestructive: true,
    });
  }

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
    if (await pushChanges()) await reportChange(leaveHousehold(household.id), t('household.leave.done'));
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
