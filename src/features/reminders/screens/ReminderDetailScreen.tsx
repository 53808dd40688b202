import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPlaceholder } from '@/components';
import { MissingPetScreen } from '@/features/pets';
import { usePet } from '@/store/petHooks';
import { useGetReminderQuery } from '@/store/remindersApi';
import type { ScreenProps } from '@/types/navigation';

import { ReminderDetail } from '../components/ReminderDetail';

export function ReminderDetailScreen({ route }: ScreenProps<'ReminderDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetReminderQuery(route.params.reminderId);
  const reminder = query.currentData;
  const pet = usePet(reminder?.petId);

  if (!reminder) return <RecordPlaceholder query={query} missingTitle={t('reminders.missingTitle')} />;
  if (!pet) return <MissingPetScreen />;
  return <ReminderDetail reminder={reminder} pet={pet} />;
}
