import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, useAnnouncement } from '@/components';
import { spacing } from '@/theme';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  useAnnouncement(title);

  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText tone="muted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingVertical: spacing.xs },
});
