import { useNavigation } from '@react-navigation/native';
import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiscardGuard, useMutationFeedback } from '@/components';
import type { Reminder } from '@/domain/records';
import { createRecordId } from '@/services/ids';
import { useSaveReminderMutation } from '@/store/remindersApi';
import type { ScreenProps } from '@/types/navigation';

import { useNotificationPermission } from './useNotificationPermission';
import { createReminderSchema, parseReminderValues, type ReminderFormValues } from '../utils/reminderForm';

/** `reminder` is undefined for a new reminder. */
export function useReminderEditor(
  reminder: Reminder | undefined,
  initialValues: ReminderFormValues,
): FormikProps<ReminderFormValues> {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ReminderEditor'>['navigation']>();
  const reportMutation = useMutationFeedback();
  const { requestPermission } = useNotificationPermission();
  const [saveReminder] = useSaveReminderMutation();
  const [id] = useState(() => reminder?.id ?? createRecordId());

  const formik = useFormik({
    initialValues,
    validationSchema: () => createReminderSchema(reminder),
    async onSubmit(values) {
      const active = reminder?.active ?? true;
      const mutation = saveReminder({ ...parseReminderValues(values), id, active });
      const message = t(active ? 'reminders.saved' : 'reminders.savedWhileOff');
      if (!(await reportMutation(mutation, { message }))) return;
      // Moving a reminder to another pet changes its id.
      const savedReminder = await mutation.unwrap();
      navigation.popTo('ReminderDetail', { reminderId: savedReminder.id });
      if (active) await requestPermission();
    },
  });
  useDiscardGuard(formik);
  return formik;
}
