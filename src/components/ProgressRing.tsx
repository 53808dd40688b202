import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import { getToneColors, useAppTheme, type Tone } from '@/theme';

import { AppText } from './AppText';

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Shown in the centre. */
  text: string;
  /** The accessible name. */
  label: string;
  size?: number;
  tone?: Tone;
}

export function ProgressRing({ progress, text, label, size = 56, tone = 'primary' }: ProgressRingProps): ReactElement {
  const { colors } = useAppTheme();
  const clampedProgress = Math.min(Math.max(progress, 0), 1);
  // The warning token is dark enough for text, and reads as brown in a shape.
  const color = tone === 'warning' ? colors.chartTertiary : getToneColors(colors, tone).foreground;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedProgress * 100)}
      style={{ width: size, height: size }}
    >
      <Circle
        animated={false}
        progress={clampedProgress}
        size={size}
        thickness={Math.round(size / 9.5)}
        borderWidth={0}
        strokeCap="round"
        color={color}
        unfilledColor={colors.surfaceVariant}
      />
      <View style={styles.center}>
        <AppText variant="section" maxFontSizeMultiplier={1}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
