import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { AppText } from '@/components';
import { parseLocalDate } from '@/domain/dates';
import { formatDisplayDate, formatDisplayNumber } from '@/i18n/format';
import type { WeightPoint } from '@/services/database/healthRecords';
import { fontFamilies, spacing, useAppTheme } from '@/theme';

import { computeChartDomain } from '../utils/computeChartDomain';
import { convertFromKg, formatWeight, type WeightUnit } from '../utils/weights';

const CHART_HEIGHT = 176;
/** More dots than this would merge into a band. */
const MAX_DOT_COUNT = 24;

/** `points` are oldest first. Their x values are dates, which gives the chart a time scale. */
export function WeightChart({ points, unit }: { points: WeightPoint[]; unit: WeightUnit }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [width, setWidth] = useState(0);
  const first = points.at(0);
  const last = points.at(-1);
  if (!first || !last || first === last) {
    return (
      <AppText variant="caption" tone="muted">
        {t('healthRecords.weight.chartHint')}
      </AppText>
    );
  }

  const data = points.map(({ date, kg }) => ({ date: parseLocalDate(date), weight: convertFromKg(kg, unit) }));
  const startDate = formatDisplayDate(first.date);
  const endDate = formatDisplayDate(last.date);
  const description = t('healthRecords.weight.chart', {
    startDate,
    endDate,
    startWeight: formatWeight(first.kg, unit),
    endWeight: formatWeight(last.kg, unit),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.container}
    >
      <View aria-hidden style={styles.chart}>
        {width > 0 && (
          <LineChart
            data={data}
            xKey="date"
            series={[{ yKey: 'weight', color: colors.chartPrimary, strokeWidth: 2.5, area: true }]}
            width={width}
            height={CHART_HEIGHT}
            showDots={points.length <= MAX_DOT_COUNT}
            showHorizontalGridLines
            legend={false}
            // The library labels each point, so the labels of unevenly spaced dates would collide.
            labelStrategy="hide"
            yDomain={{ ...computeChartDomain(data.map(({ weight }) => weight)), nice: true }}
            formatYLabel={(weight) => formatDisplayNumber(weight, 3)}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.chartGrid,
              mutedText: colors.onSurfaceVariant,
              typography: { fontFamily: fontFamilies.medium, axisLabelSize: 12 },
            }}
          />
        )}
      </View>
      <View style={styles.axis}>
        <AppText variant="footnote" tone="muted">
          {startDate}
        </AppText>
        <AppText variant="footnote" tone="muted">
          {endDate}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chart has padding of its own.
  container: { marginHorizontal: -spacing.md },
  chart: { height: CHART_HEIGHT },
  axis: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: 40,
    paddingRight: spacing.lg,
  },
});
