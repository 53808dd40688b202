import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ProgressRing } from '@/components';
import { joinDetails } from '@/domain/text';
import { useToday } from '@/services/useToday';
import { spacing } from '@/theme';

import type { DietProps } from './DietProps';
import { getDayNumber, listRunningChallenges } from '../utils/dietDays';
import { formatChallengedFood, formatDateRange, formatDietStatus, formatPlanFood } from '../utils/dietLabels';
import { CHALLENGE_LENGTH_DAYS, getDietStage } from '../utils/dietRules';

export function DietStatusCard({ pet, diet }: DietProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { plan } = diet;
  const stage = getDietStage(diet, today);
  const challenge = listRunningChallenges(diet).at(0);
  const dayNumber = Math.max(0, getDayNumber(challenge ?? plan, plan.completedOn ?? today));
  const lengthDays = challenge ? CHALLENGE_LENGTH_DAYS[pet.species] : plan.lengthDays;
  const food = formatPlanFood(plan);
  const foodLine = challenge
    ? t('eliminationDiet.foodWithChallenge', { food, allergen: formatChallengedFood(diet) })
    : t('eliminationDiet.foodOnly', { food });

  return (
    <Card tint="purple">
      <View style={styles.row}>
        <ProgressRing
          size={68}
          progress={dayNumber / lengthDays}
          text={String(dayNumber)}
          label={t('eliminationDiet.chart.title')}
        />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {formatDietStatus(diet, today)}
          </AppText>
          <AppText variant="caption" tone="muted">
            {joinDetails([pet.name, foodLine])}
          </AppText>
        </View>
      </View>
      <AppText variant="caption">
        {stage === 'done' ? formatDateRange(plan.startDate, plan.completedOn) : t(`eliminationDiet.guidance.${stage}`)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
