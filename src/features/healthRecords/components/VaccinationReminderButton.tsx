import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useMutationFeedback, useToast } from '@/components';
import type { Vaccination } from '@/domain/records';
import { formatOccurrenceTime, useNotificationPermission } from '@/features/reminders';
import { useToday } from '@/services/useToday';
import { useGetVaccinationReminderQuery, useSaveVaccinationReminderMutation } from '@/store/healthRecordsApi';

/** Creates the vaccination's reminder in one press, or opens the existing one. */
export function VaccinationReminderButton({ vaccination }: { vaccination: Vaccination }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const showToast = useToast();
  const reportMutation = useMutationFeedback();
  const { permission, requestPermission } = useNotificationPermission();
  const { currentData: reminder } = useGetVaccinationReminderQuery(vaccination.id);
  const [saveReminder] = useSaveVaccinationReminderMutation();

  async function addReminder(): Promise<void> {
    const title = t('healthRecords.vaccinations.reminderTitle', { vaccine: vaccination.name });
    const mutation = saveReminder({ vaccination, title });
    if (!(await reportMutation(mutation))) return;
    const { at } = await mutation.unwrap();
    showToast({ message: t('healthRecords.vaccinations.reminderSaved', { time: formatOccurrenceTime(at) }) });
    await requestPermission();
  }

  if (!reminder?.active || reminder.at < today) {
    return (
      <Button
        variant="tonal"
        size="compact"
        icon={BellPlus}
        label={t('healthRecords.vaccinations.remind')}
        onPress={addReminder}
      />
    );
  }
  const isMuted = permission === 'denied' || permission === 'promptable';
  return (
    <Button
      variant="secondary"
      size="compact"
      icon={isMuted ? BellOff : BellRing}
      label={t(isMuted ? 'reminders.permission.title' : 'healthRecords.vaccinations.reminderSet')}
      onPress={() => navigation.navigate('ReminderDetail', { reminderId: reminder.id })}
    />
  );
}
