import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing, useAppTheme, type ThemeColors } from '@/theme';

import { AppText } from './AppText';
import { Touchable, type PressHandler } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'text' | 'destructive' | 'destructiveText';

interface VariantTokens {
  foreground: keyof ThemeColors;
  background?: keyof ThemeColors;
  border?: keyof ThemeColors;
}

const VARIANT_TOKENS: Record<ButtonVariant, VariantTokens> = {
  primary: { foreground: 'inverseOnSurface', background: 'inverseSurface' },
  secondary: { foreground: 'onSurface', background: 'surface', border: 'outlineVariant' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', background: 'error' },
  destructiveText: { foreground: 'error' },
};

/** Describes a button that another component renders. */
export interface ButtonAction {
  label: string;
  onPress: PressHandler;
  icon?: LucideIcon;
  /** Defaults to `label`. */
  'aria-label'?: string;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  'aria-label': ariaLabel = label,
  variant = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { foreground, background, border } = VARIANT_TOKENS[variant];

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && Icon && <Icon size={sizes.icon} color={colors[foreground]} />}
      <AppText variant="button" color={colors[foreground]} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
