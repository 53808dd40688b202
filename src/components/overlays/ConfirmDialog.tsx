import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { radii, spacing, useAppTheme } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { useAnnouncement } from '../useAnnouncement';

// On iOS, Paper splits the dialog's style between two nested views. A percentage would refer to the outer view, which
// is as large as the content, so the sizes are computed from the window.
const WIDTH_FRACTION = 0.88;
const MAX_WIDTH = 400;
const MAX_HEIGHT_FRACTION = 0.85;

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onResolve: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResolve,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const size = { width: Math.min(width * WIDTH_FRACTION, MAX_WIDTH), maxHeight: height * MAX_HEIGHT_FRACTION };
  useAnnouncement(title);

  return (
    <Animated.View entering={FadeIn.duration(150)} style={StyleSheet.absoluteFill}>
      <Dialog
        visible
        onDismiss={() => onResolve(false)}
        style={[styles.dialog, size, { borderColor: colors.outlineVariant }]}
      >
        <ScrollView
          role="alertdialog"
          aria-label={title}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? <AppText tone="muted">{message}</AppText> : null}
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onResolve(true)}
            />
            <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={() => onResolve(false)} />
          </View>
        </ScrollView>
      </Dialog>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: radii.largeCard, borderWidth: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
