import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { AppText } from '@/components';
import { getToneColors, spacing, type Tone, useAppTheme } from '@/theme';

const BAR_HEIGHT = 8;

interface DayCountBarProps {
  /** States both counts in words, because the bar is hidden from screen readers. */
  label: string;
  dayCount: number;
  totalDayCount: number;
  tone: Tone;
}

export function DayCountBar({ label, dayCount, totalDayCount, tone }: DayCountBarProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={styles.container}>
      <AppText variant="captionStrong">{label}</AppText>
      <View aria-hidden>
        <Bar
          progress={dayCount / totalDayCount}
          animated={false}
          width={null}
          height={BAR_HEIGHT}
          borderRadius={BAR_HEIGHT / 2}
          borderWidth={0}
          color={getToneColors(colors, tone).foreground}
          unfilledColor={colors.surfaceVariant}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
