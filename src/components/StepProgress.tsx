import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';

interface StepProgressProps {
  /** Starts at 1. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const label = t('common.stepProgress', { step, stepCount });

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={step}
      style={styles.container}
    >
      <Bar
        animated={false}
        progress={step / stepCount}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.surfaceVariant}
      />
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
