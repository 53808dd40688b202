import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useAppTheme } from '@/theme';

interface InputFrameProps {
  isFocused: boolean;
  hasError: boolean;
  children: ReactNode;
}

export function InputFrame({ isFocused, hasError, children }: InputFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const accentColor = hasError ? colors.error : colors.primary;
  const borderColor = hasError || isFocused ? accentColor : colors.outlineVariant;

  return (
    <View
      collapsable={false}
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${accentColor}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.input,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
  },
});
