import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { SectionLabel, type SectionLabelProps } from './SectionLabel';

interface SectionProps extends SectionLabelProps {
  children: ReactNode;
}

export function Section({ children, ...labelProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  content: { gap: spacing.md },
});
