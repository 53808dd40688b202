import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { radii, shadows, sizes, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText';
import { TONE_ICONS } from '../toneIcons';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'error' | 'neutral';
  /** Adds an Undo button. */
  onUndo?: () => unknown;
}

interface ToastProps extends ToastOptions {
  onDismiss: () => void;
}

export function Toast({ message, tone = 'success', onUndo, onDismiss }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const Icon = TONE_ICONS[tone];
  const isError = tone === 'error';
  const foreground = isError ? colors.onError : colors.inverseOnSurface;
  useAnnouncement(message);

  function handleUndo(): void {
    onDismiss();
    onUndo?.();
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      style={[styles.toast, { backgroundColor: isError ? colors.error : colors.inverseSurface }]}
    >
      <Icon size={sizes.icon} color={foreground} />
      <AppText role={isError ? 'alert' : 'status'} variant="row" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable onPress={handleUndo} style={styles.undo}>
          <AppText variant="button" color={isError ? foreground : colors.inversePrimary}>
            {t('common.undo')}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  undo: { alignItems: 'center', justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
