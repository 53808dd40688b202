import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing, useAppTheme } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Mascot } from './mascot/Mascot';
import type { MascotMood } from './mascot/mascotShapes';

const MAX_BACKDROP_SIZE = 214;
const COMPACT_BACKDROP_SIZE = 120;

interface EmptyStateProps {
  title: string;
  message: string;
  mood?: MascotMood;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
  /** For one section of a screen, a card or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  title,
  message,
  mood = 'sleepy',
  action,
  secondaryAction,
  isCompact = false,
}: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  const { height: windowHeight } = useWindowDimensions();
  const backdropSize = isCompact ? COMPACT_BACKDROP_SIZE : Math.min(MAX_BACKDROP_SIZE, windowHeight / 4);

  return (
    <View style={[styles.container, !isCompact && styles.expanded]}>
      <View
        style={[
          styles.backdrop,
          { width: backdropSize, height: backdropSize, backgroundColor: colors.primaryContainer },
        ]}
      >
        <Mascot mood={mood} size={Math.round(backdropSize * 0.84)} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant={isCompact ? 'section' : 'heading'} align="center">
          {title}
        </AppText>
        <AppText tone="muted" align="center">
          {message}
        </AppText>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} style={styles.action} />}
          {secondaryAction && <Button {...secondaryAction} variant="text" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  expanded: { flexGrow: 1, gap: spacing.xxl },
  backdrop: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  text: { gap: spacing.sm, width: '100%', maxWidth: 320 },
  actions: { gap: spacing.xs, maxWidth: '100%' },
  action: { paddingHorizontal: spacing.xxl },
});
