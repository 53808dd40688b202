import { useTranslation } from 'react-i18next';

import { useMutationFeedback } from '@/components';
import type { Dose } from '@/domain/records';
import { playSuccessHaptic } from '@/services/haptics';
import { useAccount } from '@/store/hooks';
import { useDeleteDoseMutation, useSaveDoseMutation } from '@/store/remindersApi';

import type { Occurrence } from '../utils/listDayOccurrences';

/** Returns `toggleDose`, which ticks the dose off in the user's name, or removes its tick. */
export function useDoseToggle({ reminder, scheduledAt, dose }: Occurrence): () => Promise<void> {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const reportMutation = useMutationFeedback();
  const [saveDose] = useSaveDoseMutation();
  const [deleteDose] = useDeleteDoseMutation();

  async function addDose(): Promise<void> {
    const mutation = saveDose({
      petId: reminder.petId,
      reminderId: reminder.id,
      scheduledAt,
      givenAt: new Date().toISOString(),
      givenByName: displayName,
    });
    if (await reportMutation(mutation)) playSuccessHaptic();
  }

  async function removeDose(givenDose: Dose): Promise<void> {
    await reportMutation(deleteDose(givenDose.id), {
      message: t('reminders.dose.removed'),
      tone: 'neutral',
      onUndo: () => reportMutation(saveDose(givenDose)),
    });
  }

  return () => (dose ? removeDose(dose) : addDose());
}
