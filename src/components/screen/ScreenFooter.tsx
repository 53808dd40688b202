import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing, useAppTheme } from '@/theme';

import { useBottomInsets } from './useBottomInsets';

interface ScreenFooterProps {
  children: ReactNode;
  /** Receives the height without the safe-area inset. */
  onHeightChange: (height: number) => void;
}

export function ScreenFooter({ children, onHeightChange }: ScreenFooterProps): ReactElement {
  const { colors } = useAppTheme();
  const { contentInset, windowOffset } = useBottomInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: windowOffset }}
      style={{ backgroundColor: colors.background, paddingBottom: contentInset }}
    >
      <View
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.content, { borderTopColor: colors.outlineVariant }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md, borderTopWidth: 1 },
});
