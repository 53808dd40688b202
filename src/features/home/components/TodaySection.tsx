import { useNavigation } from '@react-navigation/native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/components';
import { useTodayCheckIns } from '@/features/eliminationDiet';
import { OccurrenceRow, OfflineDoseBanner, useTodayOccurrences } from '@/features/reminders';

/** Renders nothing on a day without check-ins, doses or appointments. */
export function TodaySection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkIns = useTodayCheckIns();
  const occurrences = useTodayOccurrences();
  if (checkIns.length === 0 && occurrences.length === 0) return null;

  return (
    <Section title={t('formats.today')}>
      <OfflineDoseBanner petReminders={occurrences} />
      <RowGroup>
        {checkIns.map(({ pet, isDone }) => (
          <ListRow
            key={pet.id}
            icon={ClipboardCheck}
            tone={isDone ? 'success' : 'primary'}
            title={t('home.checkIn', { name: pet.name })}
            subtitle={t(isDone ? 'home.checkInDone' : 'home.checkInHint')}
            onPress={() => navigation.navigate('EliminationDiet', { petId: pet.id })}
          />
        ))}
        {occurrences.map((occurrence) => (
          <OccurrenceRow key={occurrence.key} occurrence={occurrence} />
        ))}
      </RowGroup>
    </Section>
  );
}
