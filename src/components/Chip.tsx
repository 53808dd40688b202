import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Touchable, type PressHandler } from './Touchable';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** Omit for a chip that acts as a button. */
  isSelected?: boolean;
  /** The role of a selectable chip. */
  role?: 'checkbox' | 'radio';
  icon?: LucideIcon;
  /** Replaces the icon, for example with a 32 px Avatar. */
  leading?: ReactNode;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  role = 'checkbox',
  icon,
  leading,
  isDisabled,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const foreground = isSelected ? colors.inverseOnSurface : colors.onSurface;
  const backgroundColor = isSelected ? colors.inverseSurface : colors.surface;
  const Icon = isSelected && role === 'checkbox' ? Check : icon;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-label={ariaLabel}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor, borderColor: colors.outlineVariant },
        Boolean(leading) && styles.withLeading,
      ]}
    >
      {leading ?? (Icon && <Icon size={16} color={foreground} strokeWidth={2.5} />)}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  withLeading: { paddingLeft: 5 },
  label: { flexShrink: 1 },
});
