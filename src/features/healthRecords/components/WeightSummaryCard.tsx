import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, ErrorState, Pill, SegmentedControl } from '@/components';
import { addLocalMonths } from '@/domain/dates';
import type { WeightEntry } from '@/domain/records';
import { formatRelativeDay } from '@/i18n/format';
import { useToday } from '@/services/useToday';
import { useSampleWeightsQuery } from '@/store/healthRecordsApi';
import { usePreferences } from '@/store/hooks';
import { spacing } from '@/theme';

import { WeightChart } from './WeightChart';
import { formatWeight, formatWeightChange } from '../utils/weights';

const PERIODS = [
  { name: 'quarter', monthCount: 3 },
  { name: 'year', monthCount: 12 },
  { name: 'all', monthCount: Infinity },
] as const;

export function WeightSummaryCard({ latest, hasHistory }: { latest: WeightEntry; hasHistory: boolean }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { weightUnit } = usePreferences();
  const [monthCount, setMonthCount] = useState(Infinity);
  const startDate = monthCount === Infinity ? null : addLocalMonths(today, -monthCount);
  // `data` keeps the previous period's chart in place while the next one loads.
  const { data: points, isError, refetch } = useSampleWeightsQuery({ petId: latest.petId, startDate });
  const first = points && points.length > 1 ? points[0] : undefined;

  return (
    <Card>
      <View style={styles.heading}>
        <View>
          <AppText variant="title">{formatWeight(latest.kg, weightUnit)}</AppText>
          <AppText variant="caption" tone="muted">
            {formatRelativeDay(latest.date)}
          </AppText>
        </View>
        {first && <Pill tone="primary" label={formatWeightChange(latest.kg - first.kg, weightUnit)} />}
      </View>
      {isError ? (
        <ErrorState isCompact onRetry={refetch} />
      ) : (
        points && <WeightChart points={points} unit={weightUnit} />
      )}
      {(hasHistory || startDate !== null) && (
        <SegmentedControl
          label={t('healthRecords.weight.period')}
          isLabelHidden
          options={PERIODS.map((period) => ({
            value: period.monthCount,
            label: t(`healthRecords.weight.periods.${period.name}`),
          }))}
          value={monthCount}
          onChange={setMonthCount}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
