import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle, Line, Svg } from 'react-native-svg';

import { AppText } from '@/components';
import { DAYS_PER_WEEK } from '@/domain/dates';
import { fontFamilies, spacing, typography, useAppTheme } from '@/theme';

import type { DietDay } from '../utils/dietDays';

const CHART_HEIGHT = 160;
/** Beyond this many days, thick strokes would close the gaps. */
const MAX_THICK_STROKE_DAY_COUNT = 42;
// The chart pads itself, so it extends into the card's padding.
const CHART_OVERFLOW = spacing.sm;
const CHART_INSET = spacing.gutter + spacing.lg - CHART_OVERFLOW;

/** Fills the width of a card. Missed days are gaps. */
export function ScoreChart({ days }: { days: DietDay[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const points = Array.from({ length: Math.max(days.length, DAYS_PER_WEEK) }, (_, index) => ({
    dayNumber: index + 1,
    itch: days.at(index)?.check?.itch ?? null,
    stool: days.at(index)?.check?.stool ?? null,
  }));
  const strokeWidth = days.length > MAX_THICK_STROKE_DAY_COUNT ? 1.5 : 2.25;
  const series = [
    { yKey: 'itch' as const, color: colors.chartPrimary, strokeWidth },
    { yKey: 'stool' as const, color: colors.chartSecondary, strokeWidth, strokeDasharray: [3, 5] },
  ];

  function isIsolatedCheck(index: number): boolean {
    return !days[index - 1]?.check && !days[index + 1]?.check;
  }

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" variant="section" style={styles.title}>
          {t('eliminationDiet.chart.title')}
        </AppText>
        {series.map(({ yKey, color, strokeDasharray }) => (
          <View key={yKey} aria-hidden style={styles.legendItem}>
            <Svg width={16} height={4}>
              <Line
                x1={2}
                y1={2}
                x2={14}
                y2={2}
                stroke={color}
                strokeWidth={2.5}
                strokeLinecap="round"
                strokeDasharray={strokeDasharray}
              />
            </Svg>
            <AppText variant="captionStrong" color={color}>
              {t(`eliminationDiet.${yKey}.label`)}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.chart}>
        <LineChart
          accessibilityLabel={t('eliminationDiet.chart.label')}
          data={points}
          xKey="dayNumber"
          series={series}
          width={width - 2 * CHART_INSET}
          height={CHART_HEIGHT}
          yDomain={[0, 3]}
          legend={false}
          showHorizontalGridLines
          labelStrategy="skip"
          labelMinGap={spacing.xxl}
          formatXLabel={(dayNumber) => t('eliminationDiet.dayNumber', { dayNumber })}
          // A line needs two points, so a check between two gaps is drawn as a dot.
          renderDot={({ x, y, color, dataIndex, seriesKey }) =>
            isIsolatedCheck(dataIndex) && <Circle cx={x} cy={y} r={seriesKey === 'itch' ? 4 : 2.5} fill={color} />
          }
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            grid: colors.chartGrid,
            axis: colors.chartGrid,
            mutedText: colors.onSurfaceVariant,
            typography: { fontFamily: fontFamilies.medium, axisLabelSize: typography.footnote.fontSize },
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chart: { marginHorizontal: -CHART_OVERFLOW },
});
