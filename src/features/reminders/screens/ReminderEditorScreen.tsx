import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPlaceholder } from '@/components';
import { useGetReminderQuery } from '@/store/remindersApi';
import type { ScreenProps } from '@/types/navigation';

import { ReminderForm } from '../components/ReminderForm';
import { createNewReminderValues, createReminderValues } from '../utils/reminderForm';

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const { t } = useTranslation();
  const { petId, reminderId, type = 'medication' } = route.params;
  const query = useGetReminderQuery(reminderId ?? skipToken);
  const reminder = query.currentData;

  if (!reminderId) return <ReminderForm initialValues={createNewReminderValues(petId, type)} />;
  if (!reminder) return <RecordPlaceholder query={query} missingTitle={t('reminders.missingTitle')} />;
  return <ReminderForm reminder={reminder} initialValues={createReminderValues(reminder)} />;
}
