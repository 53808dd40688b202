import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, RowGroup } from '@/components';
import { useToday } from '@/services/useToday';
import { spacing } from '@/theme';

import type { DietProps } from './DietProps';
import { ScoreChart } from './ScoreChart';
import { listDietDays } from '../utils/dietDays';

export function ProgressCard({ pet, diet }: DietProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const days = listDietDays(diet, today);
  const missedCount = days.filter(({ check, date }) => !check && date !== today).length;
  if (days.length === 0) return null;

  return (
    <RowGroup>
      {diet.checks.length > 0 && (
        <View style={styles.chart}>
          <ScoreChart days={days} />
        </View>
      )}
      <ListRow
        icon={CalendarDays}
        title={t('eliminationDiet.history.title')}
        subtitle={
          missedCount > 0
            ? t('eliminationDiet.history.missed', { count: missedCount })
            : t('eliminationDiet.history.noneMissed')
        }
        onPress={() => navigation.navigate('DailyChecks', { petId: pet.id, planId: diet.plan.id })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.lg },
});
