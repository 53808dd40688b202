import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm, useMutationFeedback } from '@/components';
import { useDeleteReminderMutation, useSaveReminderMutation, useSetReminderActiveMutation } from '@/store/remindersApi';

import { useNotificationPermission } from './useNotificationPermission';
import type { PetReminder } from '../utils/listDayOccurrences';

interface ReminderActions {
  setActive: (active: boolean) => Promise<void>;
  removeReminder: () => Promise<void>;
}

export function useReminderActions({ reminder, pet }: PetReminder): ReminderActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const { requestPermission } = useNotificationPermission();
  const [saveReminder] = useSaveReminderMutation();
  const [deleteReminder] = useDeleteReminderMutation();
  const [setReminderActive] = useSetReminderActiveMutation();

  async function setActive(active: boolean): Promise<void> {
    if (pet.isReadOnly) {
      const isConfirmed = await confirm({
        title: t('reminders.detail.switchOffTitle'),
        message: t('reminders.detail.switchOffMessage', { name: pet.name }),
        confirmLabel: t('reminders.detail.switchOff'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
    }
    const isSaved = await reportMutation(setReminderActive({ id: reminder.id, active }));
    if (isSaved && active) await requestPermission();
  }

  async function removeReminder(): Promise<void> {
    navigation.goBack();
    await reportMutation(deleteReminder(reminder.id), {
      message: t('reminders.deleted'),
      onUndo: () => reportMutation(saveReminder(reminder)),
    });
  }

  return { setActive, removeReminder };
}
