import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconTile } from '@/components';
import type { Tone } from '@/theme';

interface FeatureTileProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

export function FeatureTile({ icon, tone, title, subtitle, onPress }: FeatureTileProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
});
