import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Pill, WrapRow } from '@/components';
import { formatRelativeDay } from '@/i18n/format';
import { spacing } from '@/theme';

import { DailyCheckSummary } from './DailyCheckSummary';
import type { DietDay } from '../utils/dietDays';

export function DietDayCard({ day, onPress }: { day: DietDay; onPress?: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="row">{t('eliminationDiet.dayNumber', { dayNumber: day.dayNumber })}</AppText>
        <AppText variant="caption" tone="muted">
          {formatRelativeDay(day.date)}
        </AppText>
      </View>
      {day.check ? (
        <DailyCheckSummary check={day.check} />
      ) : (
        <WrapRow>
          {onPress ? (
            <Pill tone="primary" icon={Plus} label={t('eliminationDiet.history.add')} />
          ) : (
            <Pill tone="neutral" label={t('eliminationDiet.history.noCheck')} />
          )}
        </WrapRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm, paddingVertical: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
