import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { overlayColors, radii, sizes, useAppTheme } from '@/theme';

import { Touchable, type PressHandler } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: PressHandler;
  /** `overlay` is for a gradient or the camera preview. */
  variant?: 'surface' | 'filled' | 'plain' | 'overlay';
  /** Overrides the variant's icon colour. */
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { iconColor, ...variantStyle } = {
    surface: { iconColor: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
    filled: { iconColor: colors.inverseOnSurface, backgroundColor: colors.inverseSurface, borderWidth: 0 },
    plain: { iconColor: colors.onSurfaceVariant, borderWidth: 0 },
    overlay: {
      iconColor: overlayColors.foreground,
      backgroundColor: overlayColors.control,
      borderColor: overlayColors.controlOutline,
    },
  }[variant];

  return (
    <Touchable aria-label={label} isDisabled={isDisabled} onPress={onPress} style={[styles.button, variantStyle]}>
      <Icon size={sizes.icon} color={color ?? iconColor} strokeWidth={2.25} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
  },
});
