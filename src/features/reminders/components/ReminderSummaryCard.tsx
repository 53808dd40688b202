import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Pill, WrapRow } from '@/components';
import { joinDetails } from '@/domain/text';
import { PetAvatar } from '@/features/pets';
import { spacing } from '@/theme';

import { formatOccurrenceTime, formatScheduleLine } from '../utils/formatSchedule';
import type { ReminderItem } from '../utils/listReminderItems';

export function ReminderSummaryCard({ reminder, pet, status, nextAt }: ReminderItem): ReactElement {
  const { t } = useTranslation();

  return (
    <Card tint="purple">
      <View style={styles.heading}>
        <PetAvatar pet={pet} size={56} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {reminder.title}
          </AppText>
          <AppText tone="muted">{joinDetails([pet.name, reminder.dose])}</AppText>
        </View>
      </View>
      <AppText>{formatScheduleLine(reminder)}</AppText>
      <WrapRow>
        {status === 'upcoming' && nextAt ? (
          <Pill
            tone="primary"
            icon={BellRing}
            label={t('reminders.detail.next', { time: formatOccurrenceTime(nextAt) })}
          />
        ) : (
          <Pill icon={BellOff} label={t(`reminders.status.${status}`)} />
        )}
      </WrapRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
