import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText } from '../AppText';

interface LargeHeaderProps {
  title: string;
  /** An uppercase line above the title. */
  eyebrow?: string;
  /** Usually an IconButton. */
  action?: ReactNode;
}

/** The header of a tab's root screen. */
export function LargeHeader({ title, eyebrow, action }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        {eyebrow ? (
          <AppText variant="label" tone="muted">
            {eyebrow}
          </AppText>
        ) : null}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
});
