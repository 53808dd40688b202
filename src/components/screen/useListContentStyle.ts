import type { ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { useBottomInsets } from './useBottomInsets';

/** Returns the `contentContainerStyle` for the FlashList of a `<Screen layout="list">`. */
export function useListContentStyle(): ViewStyle {
  const { contentInset } = useBottomInsets();
  return { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: contentInset + spacing.xxl };
}
