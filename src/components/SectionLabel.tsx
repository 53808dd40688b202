import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

export interface SectionLabelProps {
  title: string;
  action?: ButtonAction;
}

export function SectionLabel({ title, action }: SectionLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" tone="muted" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="text" size="compact" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: '60%', paddingRight: 0 },
});
