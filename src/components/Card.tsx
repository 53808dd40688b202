import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, shadows, spacing, useAppTheme } from '@/theme';

import { Touchable, type PressHandler } from './Touchable';

const TINT_TOKENS = { purple: 'tintPurple', blue: 'tintBlue' } as const;

interface CardProps {
  children: ReactNode;
  tint?: keyof typeof TINT_TOKENS;
  onPress?: PressHandler;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, tint, onPress, 'aria-label': ariaLabel, style }: CardProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    !isDark && styles.shadow,
    style,
  ];
  const gradient = tint && (
    <LinearGradient
      colors={[colors.surface, colors[TINT_TOKENS[tint]]]}
      start={{ x: 0.4, y: 0.7 }}
      end={{ x: 1, y: 0.2 }}
      locations={[0.3, 1]}
      style={styles.gradient}
    />
  );

  if (onPress) {
    return (
      <Touchable aria-label={ariaLabel} onPress={onPress} style={cardStyle}>
        {gradient}
        {children}
      </Touchable>
    );
  }
  return (
    <View aria-label={ariaLabel} style={cardStyle}>
      {gradient}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1, isolation: 'isolate' },
  shadow: { boxShadow: shadows.card },
  gradient: { position: 'absolute', inset: 0, zIndex: -1, borderRadius: radii.card - 1 },
});
