import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getToneColors, radii, spacing, useAppTheme, type Tone } from '@/theme';

import { AppText } from './AppText';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A read-only tag. In a column, wrap it in a WrapRow so that it does not stretch. */
export function Pill({ label, tone = 'neutral', icon: Icon }: PillProps): ReactElement {
  const { foreground, background } = getToneColors(useAppTheme().colors, tone);

  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {Icon && <Icon size={15} color={foreground} />}
      <AppText variant="captionStrong" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});
