import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useAppTheme } from '@/theme';

interface SelectionIndicatorProps {
  type: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectionIndicator({ type, isSelected }: SelectionIndicatorProps): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };

  return (
    <View style={[styles.indicator, styles[type], colorStyle]}>
      {isSelected && <Check size={15} color={colors.onPrimary} strokeWidth={3.25} />}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: radii.highlight },
});
